import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/components';
import { useStyles } from '@/theme';

import { createStyles } from './styles/VideoPlayerView.styles';

export function VideoPlayerView({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation('attachments');
  const styles = useStyles(createStyles);
  const player = useVideoPlayer(uri, (newPlayer) => newPlayer.play());
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  if (status === 'error')
    return (
      <EmptyState icon="videocam-off-outline" tone="neutral" title={t('errors.media_unplayable')} />
    );
  return <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />;
}
