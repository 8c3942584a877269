import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { translateError } from '@/i18n';
import { FieldError, ProgressBar, Text } from '@/shared/components';
import { useIsOnline } from '@/shared/hooks';
import type { AttachmentInfo } from '@/shared/services/messaging/models';
import { formatFileSize } from '@/shared/utils';
import { useStyles } from '@/theme';

import { useAttachmentState } from '../../hooks/useAttachment';
import { createStyles } from './styles/TransferProgress.styles';

/** The progress of an upload or download, or the reason why the last download failed. */
export function TransferProgress({ attachment }: { attachment: AttachmentInfo }): ReactNode {
  const { t } = useTranslation('attachments');
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const { status, transferredBytes, error } = useAttachmentState(attachment.id);

  if (status === 'remote' && error) return <FieldError message={translateError(error)} />;
  if (status !== 'uploading' && status !== 'downloading') return null;

  const progress = t('progress', {
    transferred: formatFileSize(transferredBytes),
    total: formatFileSize(attachment.sizeBytes),
  });
  return (
    <View style={styles.progress}>
      <ProgressBar
        fraction={transferredBytes / Math.max(1, attachment.sizeBytes)}
        label={attachment.name}
      />
      <Text variant="caption" color="textMuted">
        {isOnline ? progress : `${progress} · ${t('waitingForNetwork')}`}
      </Text>
    </View>
  );
}
