import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { VerifiedBadge } from '@/features/contacts';
import { Button, Icon, IconButton, Text } from '@/shared/components';
import { useToast } from '@/shared/hooks';
import type {
  Attendee,
  MeetingSession,
  Participant,
  ParticipantAction,
} from '@/shared/services/meetings';
import { useStyles } from '@/theme';

import { getAttendeeRole } from '../utils/formatMeeting';
import { AttendeeAvatar } from './AttendeeAvatar';
import { createStyles } from './styles/ParticipantRows.styles';

interface PersonLineProps extends Pick<Attendee, 'name' | 'kind'> {
  title?: string;
  role?: string;
  /** The user whose verification is shown. */
  userId: string | null;
  children: ReactNode;
}

function PersonLine({
  name,
  kind,
  title = name,
  role,
  userId,
  children,
}: PersonLineProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <AttendeeAvatar name={name} kind={kind} size={40} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {userId && <VerifiedBadge userId={userId} />}
        </View>
        {role && (
          <Text variant="caption" color="textMuted">
            {role}
          </Text>
        )}
      </View>
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

interface AttendeeRowProps {
  attendee: Attendee;
  /** False for a guest, who has no contacts. */
  showsVerification: boolean;
  onOpenActions?: () => void;
}

export function AttendeeRow({
  attendee,
  showsVerification,
  onOpenActions,
}: AttendeeRowProps): ReactNode {
  const { t } = useTranslation(['meetings', 'common']);
  const styles = useStyles(createStyles);
  const { name, isLocal, isMicrophoneOn } = attendee;
  return (
    <PersonLine
      name={name}
      kind={attendee.kind}
      title={isLocal ? t('common:you') : name}
      role={getAttendeeRole(attendee)}
      userId={showsVerification ? attendee.userId : null}
    >
      {attendee.isHandRaised && (
        <Icon name="hand-left" size={20} color="warning" label={t('participants.handRaised')} />
      )}
      <Icon
        name={isMicrophoneOn ? 'mic' : 'mic-off-outline'}
        size={20}
        color={isMicrophoneOn ? 'secure' : 'textMuted'}
        label={t(isMicrophoneOn ? 'participants.unmuted' : 'participants.muted')}
      />
      <View style={styles.menuSlot}>
        {onOpenActions && (
          <IconButton
            icon="ellipsis-vertical"
            iconSize={18}
            color="textMuted"
            label={t('participants.options', { name })}
            onPress={onOpenActions}
          />
        )}
      </View>
    </PersonLine>
  );
}

interface WaitingRowProps {
  session: MeetingSession;
  participant: Participant;
}

export function WaitingRow({ session, participant }: WaitingRowProps): ReactNode {
  const { t } = useTranslation('meetings');
  const { showError } = useToast();
  const { id, display_name: name, kind, user_id: userId } = participant;
  const decision = useMutation({
    mutationFn: (action: ParticipantAction) => session.manageParticipant(id, action),
    onError: showError,
  });
  // In a high-security room, an admitted participant waits until the host signs their account key.
  const refusal = participant.state === 'admitted' ? 'remove' : 'deny';
  return (
    <PersonLine
      name={name}
      kind={kind}
      role={getAttendeeRole({ kind, isHost: false })}
      userId={userId}
    >
      <Button
        variant="text"
        size="small"
        label={t('host.deny')}
        accessibilityLabel={t('host.denyName', { name })}
        isDisabled={decision.isPending}
        onPress={() => decision.mutate(refusal)}
      />
      <Button
        size="small"
        label={t('host.admit')}
        accessibilityLabel={t('host.admitName', { name })}
        isDisabled={decision.isPending}
        onPress={() => decision.mutate('admit')}
      />
    </PersonLine>
  );
}
