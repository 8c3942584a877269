import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Divider, IconTile, ListRow, Text } from '@/shared/components';
import { useAppNavigation } from '@/shared/hooks';
import type { BackupInfo } from '@/shared/services/backup';
import { useStyles } from '@/theme';

import { useBackupActions } from '../hooks/useBackupActions';
import { formatBackupSummary } from '../utils/formatBackupSummary';
import { createStyles } from './styles/CurrentBackup.styles';

function BackupStatus({ isOn, children }: { isOn: boolean; children: ReactNode }): ReactNode {
  const { t } = useTranslation('backup');
  const styles = useStyles(createStyles);
  return (
    <View style={styles.status}>
      <IconTile
        icon={isOn ? 'cloud-done-outline' : 'cloud-offline-outline'}
        tone={isOn ? 'secure' : 'warning'}
        size={80}
        isRound
      />
      <Text role="heading" variant="heading" align="center">
        {t(isOn ? 'on.title' : 'off.title')}
      </Text>
      <Text color="textMuted" align="center">
        {t(isOn ? 'on.message' : 'off.message')}
      </Text>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

export function CurrentBackup({ backup }: { backup: BackupInfo | undefined }): ReactNode {
  const { t } = useTranslation('backup');
  const navigation = useAppNavigation();
  const { backUpNow, isBackingUp, deleteBackup, isDeleting } = useBackupActions();
  const openPassphrase = (): void => navigation.navigate('BackupPassphrase');

  if (!backup) {
    return (
      <BackupStatus isOn={false}>
        <Button label={t('off.action')} onPress={openPassphrase} />
      </BackupStatus>
    );
  }
  return (
    <>
      <BackupStatus isOn>
        {backup.isUpdatedByDevice ? (
          <Button label={t('on.backUpNow')} isLoading={isBackingUp} onPress={backUpNow} />
        ) : (
          <Button
            label={t('on.enterPassphrase')}
            onPress={() => navigation.navigate('RestoreHistory', { backup })}
          />
        )}
      </BackupStatus>
      <Divider variant="section" />
      <ListRow
        icon="time-outline"
        title={t('on.lastBackup')}
        subtitle={formatBackupSummary(backup)}
      />
      <ListRow
        icon="key-outline"
        title={t('on.changePassphrase')}
        hasChevron
        onPress={openPassphrase}
      />
      <ListRow
        icon="trash-outline"
        title={t('turnOff.action')}
        isDestructive
        isDisabled={isDeleting}
        onPress={() => void deleteBackup(backup.id)}
      />
    </>
  );
}
