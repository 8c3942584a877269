import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/shared/components';
import { useAppNavigation } from '@/shared/hooks';
import type { FileContent, MediaPreview, Message } from '@/shared/services/messaging/models';
import { formatFileSize, formatTimecode } from '@/shared/utils';
import { useStyles } from '@/theme';

import {
  MAX_AUTOMATIC_DOWNLOAD_BYTES,
  useAttachmentActions,
  useAttachmentState,
  useAttachmentUri,
} from '../../hooks/useAttachment';
import { useOpenMessageMenu } from '../../hooks/useOpenMessageMenu';
import { isVideo } from '../../utils/describeMessage';
import { getPreviewAspectRatio, getThumbnailUri } from '../../utils/files';
import { MessageFooter } from '../messages/MessageFooter';
import { MessageText } from '../messages/MessageText';
import { createStyles } from './styles/MediaMessage.styles';
import { TransferProgress } from './TransferProgress';

interface MediaMessageProps {
  message: Message;
  content: FileContent;
  media: MediaPreview;
}

export function MediaMessage({ message, content, media }: MediaMessageProps): ReactNode {
  const { attachment, caption } = content;
  const { t } = useTranslation('attachments');
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const openMenu = useOpenMessageMenu(message.id);
  const isUploading = useAttachmentState(attachment.id).status === 'uploading';
  const { cancelTransfer } = useAttachmentActions(message.id, attachment);
  const isPhoto = !isVideo(content);
  const { data: uri } = useAttachmentUri(
    attachment.id,
    isPhoto && attachment.sizeBytes <= MAX_AUTOMATIC_DOWNLOAD_BYTES,
  );

  return (
    <View style={styles.content}>
      <Touchable
        aria-label={t(isUploading ? 'cancelUpload' : 'open', { name: attachment.name })}
        onPress={() =>
          isUploading
            ? cancelTransfer()
            : navigation.navigate('MediaViewer', { messageId: message.id })
        }
        onLongPress={openMenu}
        style={[styles.preview, { aspectRatio: getPreviewAspectRatio(media) }]}
      >
        {/* A disk cache would keep the image after its message expires. */}
        <Image
          source={isPhoto && uri ? uri : getThumbnailUri(media)}
          alt={attachment.name}
          cachePolicy="memory"
          recyclingKey={attachment.id}
          style={styles.image}
        />
        {(isUploading || !isPhoto) && (
          <View style={styles.control}>
            <Icon name={isUploading ? 'close' : 'play'} color="onFill" />
          </View>
        )}
        {!isPhoto && (
          <Text variant="caption" color="onFill" style={styles.duration}>
            {formatTimecode((media.durationMs ?? 0) / 1000)} ·{' '}
            {formatFileSize(attachment.sizeBytes)}
          </Text>
        )}
      </Touchable>
      <TransferProgress attachment={attachment} />
      <MessageFooter message={message}>
        <MessageText text={caption} />
      </MessageFooter>
    </View>
  );
}
