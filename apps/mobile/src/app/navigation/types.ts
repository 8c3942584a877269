import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AuthParamList } from '@/features/auth';
import type { BackupParamList } from '@/features/backup';
import type { CallsParamList } from '@/features/calls';
import type { ChatsParamList } from '@/features/chats';
import type { ContactsParamList } from '@/features/contacts';
import type { GroupsParamList } from '@/features/groups';
import type { NotificationsParamList } from '@/features/notifications';
import type { MeetingsParamList } from '@/features/meetings';
import type { MinutesParamList } from '@/features/minutes';
import type { RoomDevicesParamList } from '@/features/room-devices';
import type { SettingsParamList } from '@/features/settings';

export type HomeTabParamList = {
  Chats: undefined;
  Meetings: undefined;
  Calls: undefined;
  Settings: undefined;
};

export type HomeParamList = { Home: NavigatorScreenParams<HomeTabParamList> | undefined };

/** The intersection of every feature's param list. */
export type RootStackParamList = HomeParamList &
  AuthParamList &
  BackupParamList &
  CallsParamList &
  ChatsParamList &
  ContactsParamList &
  GroupsParamList &
  NotificationsParamList &
  MeetingsParamList &
  MinutesParamList &
  RoomDevicesParamList &
  SettingsParamList;

export type ScreenName = keyof RootStackParamList;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<RootStackParamList, Name>;
export type AppNavigation = NativeStackNavigationProp<RootStackParamList>;

export interface ScreenDefinition<Name extends ScreenName> {
  component: ComponentType<ScreenProps<Name>>;
  /** No `presentation`: on iOS a native modal would cover sheets, dialogs and toasts. */
  options?: Omit<NativeStackNavigationOptions, 'presentation'>;
  /** The link pattern that opens the screen, such as `j/:token`. */
  path?: string;
  /** Renders the screen in the meeting theme. */
  isAlwaysDark?: boolean;
  /** Keeps the screen usable while the app lock hides every other. */
  isLockExempt?: boolean;
}

export type ScreenTable<ParamList> = {
  [Name in keyof ParamList & ScreenName]: ScreenDefinition<Name>;
};
