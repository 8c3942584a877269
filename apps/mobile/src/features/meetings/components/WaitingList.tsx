import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, SectionHeader } from '@/shared/components';
import { useToast } from '@/shared/hooks';
import type { Participant } from '@/shared/services/meetings';

import type { RoomProps } from '../hooks/useMeetingSession';
import { WaitingRow } from './ParticipantRows';

export function WaitingList({ session, snapshot: { waitingParticipants } }: RoomProps): ReactNode {
  const { t } = useTranslation('meetings');
  const { showError } = useToast();
  const admission = useMutation({
    // One at a time: in a high-security room, each admission extends the host's signed list.
    async mutationFn(participants: Participant[]) {
      for (const { id } of participants) await session.manageParticipant(id, 'admit');
    },
    onError: showError,
  });

  if (waitingParticipants.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('participants.waiting', { number: waitingParticipants.length })} />
      {waitingParticipants.map((participant) => (
        <WaitingRow key={participant.id} session={session} participant={participant} />
      ))}
      {waitingParticipants.length > 1 && (
        <ListRow
          icon="checkmark-done-outline"
          title={t('host.admitAll')}
          isDisabled={admission.isPending}
          onPress={() => admission.mutate(waitingParticipants)}
        />
      )}
    </>
  );
}
