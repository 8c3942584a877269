import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile, Text, Touchable } from '@/shared/components';
import { useAppNavigation } from '@/shared/hooks';
import type { FileContent, Message } from '@/shared/services/messaging/models';
import { useStyles } from '@/theme';

import { useAttachmentActions, useAttachmentState } from '../../hooks/useAttachment';
import { useOpenMessageMenu } from '../../hooks/useOpenMessageMenu';
import { formatFileDetails } from '../../utils/files';
import { MessageFooter } from '../messages/MessageFooter';
import { MessageText } from '../messages/MessageText';
import { createStyles } from './styles/FileMessage.styles';
import { TransferProgress } from './TransferProgress';

const CONTROLS_BY_STATUS = {
  uploading: { icon: 'close', labelKey: 'cancelUpload' },
  downloading: { icon: 'pause', labelKey: 'cancelDownload' },
  remote: { icon: 'arrow-down', labelKey: 'download' },
  local: { icon: 'document-text', labelKey: 'open' },
  deleted: { icon: 'document-outline', labelKey: 'unavailable' },
} as const;

interface FileMessageProps {
  message: Message;
  content: FileContent;
}

export function FileMessage({
  message,
  content: { attachment, caption },
}: FileMessageProps): ReactNode {
  const { t } = useTranslation('attachments');
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const openMenu = useOpenMessageMenu(message.id);
  const { status } = useAttachmentState(attachment.id);
  const { openFile, shareFile, cancelTransfer } = useAttachmentActions(message.id, attachment);
  const { icon, labelKey } = CONTROLS_BY_STATUS[status];
  const isTransferring = status === 'uploading' || status === 'downloading';

  // A long download must not open the share sheet over another screen.
  const shareIfFocused = (): void => {
    if (navigation.isFocused()) shareFile();
  };

  return (
    <View style={styles.content}>
      <Touchable
        aria-label={t(labelKey, { name: attachment.name })}
        onPress={() => (isTransferring ? cancelTransfer() : openFile(shareIfFocused))}
        onLongPress={openMenu}
        style={styles.file}
      >
        <IconTile icon={icon} size={44} />
        <View style={styles.details}>
          <Text variant="smallStrong" numberOfLines={2} style={styles.name}>
            {attachment.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatFileDetails(attachment)}
          </Text>
        </View>
      </Touchable>
      <TransferProgress attachment={attachment} />
      <MessageFooter message={message}>
        <MessageText text={caption} />
      </MessageFooter>
    </View>
  );
}
