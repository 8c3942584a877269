import { accountSetupScreens } from '@/features/auth';

import { HomeTabs } from './HomeTabs';
import type { HomeParamList, ScreenTable } from './types';

const homeScreens: ScreenTable<HomeParamList> = { Home: { component: HomeTabs, path: '' } };

/** Screens that require a signed-in account. The first is the initial screen. */
export const accountScreens = {
  ...homeScreens,
  ...accountSetupScreens,
};

/** Screens that guests can open too. */
export const publicScreens = {};
