import type { ScreenTable } from '@/app/navigation/types';

import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { OwnProfileScreen } from './screens/OwnProfileScreen';

export type SettingsParamList = {
  OwnProfile: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export const settingsScreens: ScreenTable<SettingsParamList> = {
  OwnProfile: { component: OwnProfileScreen },
  ChangePassword: { component: ChangePasswordScreen },
  DeleteAccount: { component: DeleteAccountScreen },
};
