import { accountSetupScreens } from '@/features/auth';
import { settingsScreens } from '@/features/settings';

import { HomeTabs } from './HomeTabs';
import type { HomeParamList, ScreenTable } from './types';

const homeScreens: ScreenTable<HomeParamList> = { Home: { component: HomeTabs, path: '' } };

/** Screens that require a signed-in account. The first is the initial screen. */
export const accountScreens = {
  ...homeScreens,
  ...accountSetupScreens,
  ...settingsScreens,
};

/** Screens that guests can open too. */
export const publicScreens = {};
