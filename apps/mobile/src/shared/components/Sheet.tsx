import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, ThemeContext, useStyles, useTheme } from '@/theme';

import { useIsAppCovered } from '../hooks/useIsAppVisible';
import { useSheetPresentation } from '../hooks/useSheetPresentation';
import { createStyles } from './styles/Sheet.styles';
import { Text } from './Text';

const ANIMATION_CONFIG = { duration: 220 };

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet or its screen loses focus, not when `isOpen` becomes false. */
  onClose: () => void;
  title?: string;
  /** Adds side padding and gaps, for content other than full-width rows. */
  isPadded?: boolean;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('actions.close')}
      accessibilityHint=""
    />
  );
}

// The default background is a screen reader element with an untranslated label.
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} />;
}

export function Sheet({
  isOpen,
  onClose,
  title,
  isPadded = false,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles(createStyles);
  const theme = useTheme();
  const navigation = useContext(NavigationContext);
  const insets = useSafeAreaInsets();
  const isCovered = useIsAppCovered();
  const { modalRef, handleDismiss } = useSheetPresentation(isOpen, onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + sizes.touchTarget}
      animationConfigs={ANIMATION_CONFIG}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      backgroundStyle={styles.background}
      handleComponent={null}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        {/* The content renders in a portal, outside the providers of the calling screen. */}
        <ThemeContext value={theme}>
          <NavigationContext value={navigation}>
            <View
              role="dialog"
              aria-label={title}
              aria-modal
              onAccessibilityEscape={onClose}
              style={[{ paddingBottom: insets.bottom + spacing.md }, isCovered && styles.covered]}
            >
              <View style={styles.handle} />
              {title ? (
                <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                  {title}
                </Text>
              ) : null}
              <View style={isPadded && styles.padded}>{children}</View>
            </View>
          </NavigationContext>
        </ThemeContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
