import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Divider, ListRow, SectionHeader, Text } from '@/shared/components';
import { useStyles } from '@/theme';

import { CurrentBackup } from '../components/CurrentBackup';
import { QueryScreen } from '../components/QueryScreen';
import { useBackups } from '../hooks/useBackups';
import { formatBackupSummary } from '../utils/formatBackupSummary';
import { createStyles } from './styles/RecoveryBackupScreen.styles';

export function RecoveryBackupScreen({ navigation }: ScreenProps<'RecoveryBackup'>): ReactNode {
  const { t } = useTranslation('backup');
  const styles = useStyles(createStyles);
  const query = useBackups();
  return (
    <QueryScreen title={t('title')} query={query}>
      {({ current, earlier }) => (
        <>
          <CurrentBackup backup={current} />
          {earlier.length > 0 && (
            <>
              <Divider variant="section" />
              <SectionHeader title={t('earlier.title')} />
              <Text variant="small" color="textMuted" style={styles.note}>
                {t('earlier.message')}
              </Text>
            </>
          )}
          {earlier.map((backup) => (
            <ListRow
              key={backup.id}
              icon="cloud-download-outline"
              title={t('restore.title')}
              subtitle={formatBackupSummary(backup)}
              hasChevron
              onPress={() => navigation.navigate('RestoreHistory', { backup })}
            />
          ))}
        </>
      )}
    </QueryScreen>
  );
}
