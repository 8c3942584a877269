import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { MediaHandle } from '@/platform/mediaEngine';
import { Avatar } from '@/shared/components';
import { sizes, useStyles } from '@/theme';

import { useMeetingSession } from '../hooks/useMeetingSession';
import { usePreviewLayout } from '../hooks/usePreviewMedia';
import { CaptureButton, FlipCameraButton } from './CaptureButton';
import { CaptureNotices } from './CaptureNotice';
import { createStyles } from './styles/CapturePreview.styles';

interface CapturePreviewProps {
  media: MediaHandle;
  /** For the avatar that is shown while the camera is off. */
  name: string;
}

/** Draws the video until a meeting takes `media` over. */
function PreviewSurface({ media }: { media: MediaHandle }): ReactNode {
  return useMeetingSession()?.context.media === media ? null : <media.Surface />;
}

export const CapturePreview = memo(function CapturePreview({
  media,
  name,
}: CapturePreviewProps): ReactNode {
  const styles = useStyles(createStyles);
  const handleLayout = usePreviewLayout(media);

  return (
    <>
      <View style={styles.preview} onLayout={handleLayout}>
        <View style={styles.avatar}>
          <Avatar name={name} size={80} />
        </View>
        <PreviewSurface media={media} />
        <View style={styles.controls}>
          <CaptureButton media={media.session} device="microphone" size={sizes.control} />
          <CaptureButton media={media.session} device="camera" size={sizes.control} />
          <FlipCameraButton media={media.session} backgroundColor="control" size={sizes.control} />
        </View>
      </View>
      <CaptureNotices media={media.session} />
    </>
  );
});
