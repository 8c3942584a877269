import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import {
  Button,
  EmptyState,
  ErrorState,
  Header,
  IconButton,
  Screen,
  Text,
  ZoomableView,
} from '@/shared/components';
import { useIsAudioSessionReserved } from '@/shared/hooks';
import type { FileContent, Message } from '@/shared/services/messaging/models';
import { formatDayAndTime } from '@/shared/utils';
import { useStyles } from '@/theme';

import { TransferProgress } from '../components/attachments/TransferProgress';
import { VideoPlayerView } from '../components/attachments/VideoPlayerView';
import { useAttachmentActions, useAttachmentUri } from '../hooks/useAttachment';
import { useMessage } from '../hooks/useChatQueries';
import { isVideo } from '../utils/describeMessage';
import { createStyles } from './styles/MediaViewerScreen.styles';

function MediaViewer({ message, content }: { message: Message; content: FileContent }): ReactNode {
  const { attachment, caption } = content;
  const { t } = useTranslation(['common', 'attachments']);
  const isAudioReserved = useIsAudioSessionReserved();
  const styles = useStyles(createStyles);
  const { data: uri, error, refetch } = useAttachmentUri(attachment.id);
  const { shareFile, cancelTransfer } = useAttachmentActions(message.id, attachment);

  const renderMedia = (): ReactNode => {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!uri) {
      return (
        <View style={styles.download}>
          <TransferProgress attachment={attachment} />
          <Button label={t('actions.cancel')} variant="neutral" onPress={cancelTransfer} />
        </View>
      );
    }
    if (isVideo(content)) {
      return isAudioReserved ? (
        <EmptyState
          icon="videocam-off-outline"
          tone="neutral"
          title={t('attachments:audioInUse')}
        />
      ) : (
        <VideoPlayerView uri={uri} />
      );
    }
    return (
      <ZoomableView>
        <Image
          source={uri}
          alt={attachment.name}
          contentFit="contain"
          cachePolicy="memory"
          style={styles.media}
        />
      </ZoomableView>
    );
  };

  return (
    <Screen
      header={
        <Header
          title={message.isOwn ? t('you') : message.senderName}
          backIcon="close"
          actions={
            <IconButton
              icon="share-outline"
              label={t('actions.share')}
              isDisabled={!uri}
              onPress={shareFile}
            />
          }
        />
      }
    >
      <View style={styles.media}>{renderMedia()}</View>
      <View style={styles.details}>
        {caption ? <Text numberOfLines={4}>{caption}</Text> : null}
        <Text variant="caption" color="textMuted">
          {formatDayAndTime(message.sentAt)}
        </Text>
      </View>
    </Screen>
  );
}

export function MediaViewerScreen({ route }: ScreenProps<'MediaViewer'>): ReactNode {
  const { t } = useTranslation('attachments');
  const message = useMessage(route.params.messageId);
  if (message?.content.kind === 'file')
    return <MediaViewer message={message} content={message.content} />;
  return (
    <Screen header={<Header backIcon="close" />}>
      <EmptyState icon="image-outline" tone="neutral" title={t('unavailable')} />
    </Screen>
  );
}
