import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useSignOut } from '@/features/auth';
import { ExposedKeyBanner, OwnDevicesRow, RecoveryBackupRow, useBackups } from '@/features/backup';
import { BlockedUsersRow } from '@/features/contacts';
import { NotificationsRow } from '@/features/notifications';
import { RoomDevicesRow } from '@/features/room-devices';
import {
  Avatar,
  Banner,
  Divider,
  ListRow,
  OfflineBanner,
  Screen,
  TabHeader,
  Text,
} from '@/shared/components';
import { useAccount, useAppNavigation, useIsOnline } from '@/shared/hooks';
import { useStyles } from '@/theme';

import {
  AppearanceRow,
  AppLockRow,
  InterfaceLanguageRow,
  MeetingLanguageRows,
} from '../components/PreferenceRows';
import { createStyles } from './styles/SettingsScreen.styles';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'auth', 'legal']);
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const backups = useBackups();
  const signOut = useSignOut({ isBackupOff: backups.isSuccess && !backups.data.current });

  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <OfflineBanner isOffline={!isOnline} />
      <ScrollView>
        <ListRow
          aria-label={t('profile.label', { name: account.display_name })}
          leading={<Avatar name={account.display_name} size={64} />}
          title={account.display_name}
          subtitle={account.organisation?.name ?? account.email}
          hasChevron
          onPress={() => navigation.navigate('OwnProfile')}
        />
        {!account.is_email_confirmed && (
          <Banner
            tone="warning"
            icon="mail-unread-outline"
            message={t('unconfirmed.message')}
            action={{
              label: t('unconfirmed.action'),
              onPress: () => navigation.navigate('ConfirmEmail'),
            }}
            style={styles.banner}
          />
        )}
        <ExposedKeyBanner style={styles.banner} />

        <Divider variant="section" />
        <MeetingLanguageRows />
        <InterfaceLanguageRow />
        <NotificationsRow />
        <AppearanceRow />

        <Divider variant="section" />
        <RecoveryBackupRow />
        <OwnDevicesRow />
        <RoomDevicesRow />
        <BlockedUsersRow />
        <AppLockRow />
        <ListRow
          icon="document-text-outline"
          title={t('legal:title')}
          hasChevron
          onPress={() => navigation.navigate('Legal')}
        />

        <Divider variant="section" />
        <ListRow
          icon="log-out-outline"
          title={t('auth:signOut.action')}
          isDestructive
          onPress={signOut}
        />
        <ListRow
          icon="trash-outline"
          title={t('deleteAccount.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
        <Text variant="caption" color="textMuted" align="center" style={styles.version}>
          {t('version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollView>
    </Screen>
  );
}
