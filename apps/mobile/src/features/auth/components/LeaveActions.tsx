import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/shared/components';
import { useAppNavigation } from '@/shared/hooks';
import { useStyles } from '@/theme';

import { useSignOut } from '../hooks/useSignOut';
import { createStyles } from './styles/LeaveActions.styles';

/** Sign out and Delete account, for the setup screens from which Settings cannot be reached. */
export function LeaveActions(): ReactNode {
  const { t } = useTranslation(['auth', 'settings']);
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const signOut = useSignOut();
  return (
    <View style={styles.row}>
      <Button variant="text" size="small" label={t('signOut.action')} onPress={signOut} />
      <Button
        variant="text"
        size="small"
        label={t('settings:deleteAccount.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </View>
  );
}
