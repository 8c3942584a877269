import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, Tag, Text } from '@/shared/components';
import { useAppNavigation } from '@/shared/hooks';
import { useStyles } from '@/theme';

import { useRoomStatusText } from '../hooks/useRoomStatus';
import { getEnabledAiFlags } from '../utils/formatMeeting';
import { FlipCameraButton } from './CaptureButton';
import type { RoomSectionProps } from './Room';
import { createStyles } from './styles/RoomHeader.styles';

export function RoomHeader({ session, snapshot, onOpenSheet }: RoomSectionProps): ReactNode {
  const { t } = useTranslation('meetings');
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const statusText = useRoomStatusText(snapshot);
  const { preview, media } = session.context;
  const meeting = snapshot.meeting ?? preview;

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-down" label={t('room.minimise')} onPress={navigation.goBack} />
      <View style={styles.titles}>
        <Text role="heading" variant="bodyStrong" numberOfLines={1}>
          {meeting.title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.status}>
          {statusText}
        </Text>
      </View>
      {getEnabledAiFlags(meeting).length > 0 && (
        <Tag tone="warning" icon="sparkles" label={t('ai.on')} style={styles.tag} />
      )}
      {preview.e2ee && (
        <View style={styles.lock}>
          <Icon name="lock-closed" size={14} color="secure" label={t('encrypted')} />
        </View>
      )}
      {snapshot.media.camera === 'on' && <FlipCameraButton media={media.session} />}
      <IconButton
        icon="volume-high-outline"
        label={t('audio.title')}
        onPress={() => onOpenSheet('audio')}
      />
    </View>
  );
}
