import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, SectionHeader } from '@/shared/components';
import type { Attendee, OpenMeetingSnapshot } from '@/shared/services/meetings';

import { AttendeeRow } from './ParticipantRows';

// The host's controls follow the list, and must not be 100 rows away.
const COLLAPSED_ROW_COUNT = 6;

interface AttendeeListProps {
  snapshot: OpenMeetingSnapshot;
  onOpenActions: (attendee: Attendee) => void;
}

function compareAttendees(first: Attendee, second: Attendee): number {
  return (
    Number(second.isLocal) - Number(first.isLocal) ||
    Number(second.isHandRaised) - Number(first.isHandRaised)
  );
}

export function AttendeeList({ snapshot, onOpenActions }: AttendeeListProps): ReactNode {
  const { t } = useTranslation('meetings');
  const { attendees, isHost, self } = snapshot;
  const [rowCount, setRowCount] = useState(isHost ? COLLAPSED_ROW_COUNT : Infinity);
  const isMember = self.kind === 'member';
  const visibleAttendees = [...attendees].sort(compareAttendees).slice(0, rowCount);

  return (
    <>
      <SectionHeader title={t('participants.present', { number: attendees.length })} />
      {visibleAttendees.map((attendee) => (
        <AttendeeRow
          key={attendee.identity}
          attendee={attendee}
          showsVerification={isMember}
          onOpenActions={isMember && !attendee.isLocal ? () => onOpenActions(attendee) : undefined}
        />
      ))}
      {attendees.length > rowCount && (
        <ListRow
          icon="chevron-down"
          title={t('participants.showAll')}
          onPress={() => setRowCount(Infinity)}
        />
      )}
    </>
  );
}
