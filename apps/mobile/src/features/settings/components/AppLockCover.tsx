import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { Button, EmptyState, Logo, Screen } from '@/shared/components';
import { useHardwareBack } from '@/shared/hooks';
import { useStyles } from '@/theme';

import { useUnlockPrompt } from '../hooks/useAppLock';
import { createStyles } from './styles/AppLockGate.styles';

function LockScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const promptToUnlock = useUnlockPrompt();
  useHardwareBack(true, () => BackHandler.exitApp());
  return (
    <Screen>
      <EmptyState
        icon="lock-closed-outline"
        tone="secure"
        title={t('appLock.lockedTitle')}
        message={t('appLock.lockedMessage')}
      >
        <Button label={t('appLock.unlock')} onPress={promptToUnlock} />
      </EmptyState>
    </Screen>
  );
}

/** The lock screen, or the logo that the app switcher shows instead of an unlocked app. */
export function AppLockCover({ isLocked }: { isLocked: boolean }): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={StyleSheet.absoluteFill}>
      {isLocked ? (
        <LockScreen />
      ) : (
        <Screen style={styles.logoCover}>
          <Logo />
        </Screen>
      )}
    </View>
  );
}
