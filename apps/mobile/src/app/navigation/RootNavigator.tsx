import type { ReactNode } from 'react';

import {
  DeviceKeysScreen,
  MembershipScreen,
  signedOutScreens,
  SigningOutScreen,
  SignInScreen,
} from '@/features/auth';
import { settingsScreens } from '@/features/settings';

import { renderScreens, RootStack } from './RootStack';
import { accountScreens, publicScreens } from './screens';

const { DeleteAccount } = settingsScreens;

// The first route is `Home` in every status, so links and guests can always return to it.
const SCREENS_BY_STATUS = {
  signedOut: { Home: { component: SignInScreen }, ...signedOutScreens },
  membershipRequired: { Home: { component: MembershipScreen }, DeleteAccount },
  keysRequired: { Home: { component: DeviceKeysScreen }, DeleteAccount },
  ready: accountScreens,
  signingOut: { Home: { component: SigningOutScreen } },
};

export function RootNavigator({ status }: { status: keyof typeof SCREENS_BY_STATUS }): ReactNode {
  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      <RootStack.Group navigationKey={status}>
        {renderScreens(SCREENS_BY_STATUS[status])}
        {renderScreens(publicScreens)}
      </RootStack.Group>
    </RootStack.Navigator>
  );
}
