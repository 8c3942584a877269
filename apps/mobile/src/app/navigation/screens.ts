import { accountSetupScreens } from '@/features/auth';
import { backupScreens } from '@/features/backup';
import { callScreens } from '@/features/calls';
import { chatScreens } from '@/features/chats';
import { contactScreens } from '@/features/contacts';
import { groupScreens } from '@/features/groups';
import { notificationScreens } from '@/features/notifications';
import { guestMeetingScreens, meetingScreens } from '@/features/meetings';
import { minutesScreens } from '@/features/minutes';
import { roomDeviceScreens } from '@/features/room-devices';
import { settingsScreens } from '@/features/settings';

import { HomeTabs } from './HomeTabs';
import type { HomeParamList, ScreenTable } from './types';

const homeScreens: ScreenTable<HomeParamList> = { Home: { component: HomeTabs, path: '' } };

/** Screens that require a signed-in account. The first is the initial screen. */
export const accountScreens = {
  ...homeScreens,
  ...accountSetupScreens,
  ...backupScreens,
  ...callScreens,
  ...chatScreens,
  ...contactScreens,
  ...groupScreens,
  ...notificationScreens,
  ...roomDeviceScreens,
  ...settingsScreens,
  ...meetingScreens,
};

/** Screens that guests can open too. */
export const publicScreens = { ...guestMeetingScreens, ...minutesScreens };
