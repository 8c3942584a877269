import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  NavigationContainer,
  type LinkingOptions,
  type NavigationContainerProps,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { PropsWithChildren, ReactNode } from 'react';

import { ConfirmDialogHost, InertView, ToastHost } from '@/shared/components';
import { confirmRequestAtom, openSheetCountAtom } from '@/shared/state/overlays';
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

function BehindSheets({ children }: PropsWithChildren): ReactNode {
  return <InertView isInert={useAtomValue(openSheetCountAtom) > 0}>{children}</InertView>;
}

function BehindDialog({ children }: PropsWithChildren): ReactNode {
  return <InertView isInert={useAtomValue(confirmRequestAtom) !== null}>{children}</InertView>;
}

interface NavigationRootProps extends Pick<
  NavigationContainerProps,
  'children' | 'onReady' | 'onUnhandledAction'
> {
  linking?: LinkingOptions<RootStackParamList>;
}

/** The navigation container, with the sheets, dialog and toast that overlay every screen. */
export function NavigationRoot({ children, ...containerProps }: NavigationRootProps): ReactNode {
  const navigationTheme = useStyles(createNavigationTheme);
  return (
    <NavigationContainer theme={navigationTheme} {...containerProps}>
      <BehindDialog>
        <BottomSheetModalProvider>
          <BehindSheets>{children}</BehindSheets>
        </BottomSheetModalProvider>
      </BehindDialog>
      <ConfirmDialogHost />
      <ToastHost />
    </NavigationContainer>
  );
}
