import type { ReactNode } from 'react';

import { renderScreens, RootStack } from './RootStack';
import { accountScreens, publicScreens } from './screens';

export function RootNavigator(): ReactNode {
  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      {renderScreens(accountScreens)}
      {renderScreens(publicScreens)}
    </RootStack.Navigator>
  );
}
