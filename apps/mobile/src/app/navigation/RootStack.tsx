import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

import { LightStatusBar } from '@/shared/components';
import { meetingTheme, ThemeContext } from '@/theme';

import type { RootStackParamList, ScreenDefinition, ScreenName, ScreenTable } from './types';

export const RootStack = createNativeStackNavigator<RootStackParamList>();

function renderDarkLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <ThemeContext value={meetingTheme}>
      <LightStatusBar />
      {children}
    </ThemeContext>
  );
}

export function renderScreens(table: Partial<ScreenTable<RootStackParamList>>): ReactNode {
  const entries = Object.entries(table) as [ScreenName, ScreenDefinition<ScreenName>][];
  return entries.map(([name, { component, options, isAlwaysDark }]) => (
    <RootStack.Screen
      key={name}
      name={name}
      component={component}
      options={options}
      layout={isAlwaysDark ? renderDarkLayout : undefined}
    />
  ));
}
