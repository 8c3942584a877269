import { useIsFocused } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';

import { useAppNavigation, useAppServices, useHardwareBack } from '@/shared/hooks';
import type { ClosedMeetingSnapshot, MeetingSession } from '@/shared/services/meetings';

import { MeetingOutcome } from './MeetingOutcome';
import { MinutesButton } from './MinutesButton';

interface ClosedRoomProps {
  session: MeetingSession;
  snapshot: ClosedMeetingSnapshot;
}

export function ClosedRoom({ session, snapshot }: ClosedRoomProps): ReactNode {
  const navigation = useAppNavigation();
  const { meetings } = useAppServices();
  const { address, preview } = session.context;
  const dismissSession = useCallback(() => void meetings.leaveMeeting(), [meetings]);
  useHardwareBack(useIsFocused(), dismissSession);

  return (
    <MeetingOutcome
      cause={{ code: snapshot.reason }}
      message={snapshot.reason === 'meeting_ended' ? preview.title : undefined}
      onRetry={() => {
        navigation.replace('PreJoin', address);
        dismissSession();
      }}
      onClose={dismissSession}
    >
      {snapshot.reason === 'meeting_ended' && snapshot.meeting?.ai_minutes && (
        <MinutesButton meetingId={preview.id} />
      )}
    </MeetingOutcome>
  );
}
