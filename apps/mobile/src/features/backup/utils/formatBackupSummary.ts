import i18next from 'i18next';

import type { BackupInfo } from '@/shared/services/backup';
import { formatDayAndTime, formatFileSize } from '@/shared/utils';

/** "Today 08:12 · 18 MB" */
export function formatBackupSummary({ updatedAt, sizeBytes }: BackupInfo): string {
  return i18next.t('backup:summary', {
    time: formatDayAndTime(updatedAt),
    size: formatFileSize(sizeBytes),
  });
}
