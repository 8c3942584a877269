import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { Icon, Text } from '@/shared/components';
import { useStyles } from '@/theme';

import type { StageTile } from '../hooks/useStageLayout';
import { getAttendeeRole, joinDetails } from '../utils/formatMeeting';
import { AttendeeAvatar } from './AttendeeAvatar';
import { createStyles } from './styles/Tile.styles';

// In a narrower tile the role has its own badge, since it would leave no room for the name.
const MIN_INLINE_ROLE_WIDTH = 240;
const MAX_AVATAR_SIZE = 112;

export function getTileStyle({ video }: StageTile): ViewStyle {
  const { x, y, width, height } = video.rectangle;
  return { position: 'absolute', start: x, top: y, width, height };
}

/** What a tile shows while it has no video. */
export function TilePlaceholder({ tile }: { tile: StageTile }): ReactNode {
  const { t } = useTranslation('meetings');
  const styles = useStyles(createStyles);
  const { width, height } = tile.video.rectangle;
  const { name, kind, isVideoPaused } = tile.attendee;
  const avatarSize = Math.min(MAX_AVATAR_SIZE, Math.min(width, height) * 0.42);
  return (
    <View style={styles.placeholder}>
      {tile.source === 'camera' && <AttendeeAvatar name={name} kind={kind} size={avatarSize} />}
      {isVideoPaused && !tile.video.isFloating && (
        <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {t('stage.videoPaused')}
        </Text>
      )}
    </View>
  );
}

interface TileLabelsProps {
  tile: StageTile;
  isHighlighted?: boolean;
}

export function TileLabels({
  tile: { attendee, source, video },
  isHighlighted,
}: TileLabelsProps): ReactNode {
  const { t } = useTranslation(['meetings', 'common']);
  const styles = useStyles(createStyles);
  const personName = attendee.isLocal ? t('common:you') : attendee.name;
  const name = source === 'screen' ? t('stage.screen', { name: personName }) : personName;
  const role = getAttendeeRole(attendee);
  const isRoleInline = attendee.isLocal || video.rectangle.width >= MIN_INLINE_ROLE_WIDTH;
  const label = joinDetails(
    name,
    role,
    !attendee.isMicrophoneOn && t('participants.muted'),
    attendee.isHandRaised && t('participants.handRaised'),
    attendee.hasWeakConnection && t('participants.weakConnection'),
  );
  const textProps = {
    variant: 'captionStrong',
    color: 'onFill',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.3,
  } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.labels, isHighlighted && styles.highlighted]}
    >
      <View style={styles.badges}>
        {attendee.isHandRaised && (
          <View style={styles.hand}>
            <Icon name="hand-left" size={16} color="warning" />
          </View>
        )}
        {role && !isRoleInline && (
          <View style={styles.tag}>
            <Text {...textProps}>{role}</Text>
          </View>
        )}
      </View>
      <View style={styles.tag}>
        {!attendee.isMicrophoneOn && <Icon name="mic-off-outline" size={14} color="onFill" />}
        {isHighlighted && <Icon name="volume-high" size={14} color="success" />}
        {attendee.hasWeakConnection && <Icon name="cellular-outline" size={14} color="warning" />}
        <Text {...textProps} style={styles.name}>
          {name}
        </Text>
        {role && isRoleInline && !video.isFloating && (
          <Text {...textProps} style={styles.role}>{`· ${role}`}</Text>
        )}
      </View>
    </View>
  );
}
