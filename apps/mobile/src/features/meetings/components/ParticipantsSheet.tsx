import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, SectionHeader, Sheet } from '@/shared/components';
import { useSheetSelection, useToast } from '@/shared/hooks';
import type { Attendee } from '@/shared/services/meetings';
import { useStyles } from '@/theme';

import { AttendeeActionSheet } from './AttendeeActionSheet';
import { AccessSettings, AiSettings } from './HostSettings';
import { AttendeeRow, WaitingRow } from './ParticipantRows';
import type { RoomSectionProps, RoomSheetProps } from './Room';
import { createStyles } from './styles/ParticipantsSheet.styles';

/** The participant list. For the host it is Host controls. */
export function ParticipantsSheet({
  session,
  snapshot,
  onOpenSheet,
  isOpen,
  onClose,
}: RoomSheetProps & RoomSectionProps): ReactNode {
  const { t } = useTranslation('meetings');
  const styles = useStyles(createStyles);
  const { showToast, showError } = useToast();
  const selection = useSheetSelection<Attendee>();
  const { isHost, meeting, attendees, waitingParticipants, self } = snapshot;
  const isMember = self.kind === 'member';
  const sortedAttendees = [...attendees].sort(
    (first, second) =>
      Number(second.isLocal) - Number(first.isLocal) ||
      Number(second.isHandRaised) - Number(first.isHandRaised),
  );

  function openActions(attendee: Attendee): void {
    onClose();
    selection.open(attendee);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        title={t(isHost ? 'host.title' : 'participants.title')}
      >
        {isHost && meeting && <AiSettings session={session} meeting={meeting} />}
        {waitingParticipants.length > 0 && (
          <SectionHeader
            title={t('participants.waiting', { number: waitingParticipants.length })}
          />
        )}
        {waitingParticipants.map((participant) => (
          <WaitingRow key={participant.id} session={session} participant={participant} />
        ))}
        <SectionHeader title={t('participants.present', { number: attendees.length })} />
        {sortedAttendees.map((attendee) => {
          const hasActions =
            !attendee.isLocal && (isHost || (isMember && attendee.userId !== null));
          return (
            <AttendeeRow
              key={attendee.identity}
              attendee={attendee}
              showsVerification={isMember}
              onOpenActions={hasActions ? () => openActions(attendee) : undefined}
            />
          );
        })}
        {isHost && meeting && (
          <>
            <AccessSettings session={session} meeting={meeting} />
            <View style={styles.actions}>
              <Button
                variant="neutral"
                label={t('host.muteAll')}
                onPress={() =>
                  session.muteAll().then(() => showToast(t('host.allMuted')), showError)
                }
                style={styles.action}
              />
              <Button
                variant="danger"
                label={t('host.endForAll')}
                onPress={() => onOpenSheet('leave')}
                style={styles.action}
              />
            </View>
          </>
        )}
      </Sheet>
      {selection.item && (
        <AttendeeActionSheet
          session={session}
          snapshot={snapshot}
          attendee={selection.item}
          isOpen={selection.isOpen}
          onClose={selection.close}
        />
      )}
    </>
  );
}
