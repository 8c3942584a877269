import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  NavigationContainer,
  type LinkingOptions,
  type NavigationContainerProps,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ConfirmDialogHost, ToastHost } from '@/shared/components';
import { fonts, useStyles, type Theme } from '@/theme';

import type { RootStackParamList } from './types';

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.primary,
    },
    // Each weight is its own font family, so fontWeight stays 'normal'.
    fonts: {
      regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
      medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
      bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
    },
  };
}

interface NavigationRootProps extends Pick<
  NavigationContainerProps,
  'children' | 'onUnhandledAction'
> {
  linking?: LinkingOptions<RootStackParamList>;
}

/** The navigation container, with the sheets, dialog and toast that overlay every screen. */
export function NavigationRoot({ children, ...containerProps }: NavigationRootProps): ReactNode {
  const navigationTheme = useStyles(createNavigationTheme);
  return (
    <NavigationContainer theme={navigationTheme} {...containerProps}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      <ConfirmDialogHost />
      <ToastHost />
    </NavigationContainer>
  );
}
