import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, type PropsWithChildren, type ReactNode } from 'react';

import { LockedLayout, LockExemptLayout } from '@/features/settings';
import { LightStatusBar } from '@/shared/components';
import { meetingTheme, ThemeContext } from '@/theme';

import type { RootStackParamList, ScreenDefinition, ScreenName, ScreenTable } from './types';

export const RootStack = createNativeStackNavigator<RootStackParamList>();

function DarkLayout({ children }: PropsWithChildren): ReactNode {
  return (
    <ThemeContext value={meetingTheme}>
      <LightStatusBar />
      {children}
    </ThemeContext>
  );
}

export function renderScreens(table: Partial<ScreenTable<RootStackParamList>>): ReactNode {
  const entries = Object.entries(table) as [ScreenName, ScreenDefinition<ScreenName>][];
  return entries.map(([name, { component, options, isAlwaysDark, isLockExempt }]) => {
    const LockLayout = isLockExempt ? LockExemptLayout : LockedLayout;
    const ThemeLayout = isAlwaysDark ? DarkLayout : Fragment;
    return (
      <RootStack.Screen
        key={name}
        name={name}
        component={component}
        options={options}
        layout={({ children }) => (
          <LockLayout>
            <ThemeLayout>{children}</ThemeLayout>
          </LockLayout>
        )}
      />
    );
  });
}
