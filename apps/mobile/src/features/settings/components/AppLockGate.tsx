import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, Logo, Screen } from '@/shared/components';
import { AppCoveredContext } from '@/shared/hooks';
import { useStyles } from '@/theme';

import { useAppLock } from '../hooks/useAppLock';
import { createStyles } from './styles/AppLockGate.styles';

/** Covers `children` without unmounting them, so calls continue and drafts stay. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('settings');
  const styles = useStyles(createStyles);
  const { isLocked, isContentHidden, unlock } = useAppLock();

  return (
    <>
      <View aria-hidden={isContentHidden} collapsable={false} style={styles.content}>
        <AppCoveredContext value={isContentHidden}>{children}</AppCoveredContext>
      </View>
      {isContentHidden && (
        <View style={StyleSheet.absoluteFill}>
          <Screen style={!isLocked && styles.logoCover}>
            {isLocked ? (
              <EmptyState
                icon="lock-closed-outline"
                tone="secure"
                title={t('appLock.lockedTitle')}
                message={t('appLock.lockedMessage')}
              >
                <Button label={t('appLock.unlock')} onPress={unlock} />
              </EmptyState>
            ) : (
              <Logo />
            )}
          </Screen>
        </View>
      )}
    </>
  );
}
