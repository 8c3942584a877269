import { useIsFocused } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components';
import { useAppNavigation, useAppServices, useHardwareBack } from '@/shared/hooks';
import type { ClosedMeetingSnapshot, MeetingSession } from '@/shared/services/meetings';

import { MeetingOutcome } from './MeetingOutcome';

interface ClosedRoomProps {
  session: MeetingSession;
  snapshot: ClosedMeetingSnapshot;
}

export function ClosedRoom({ session, snapshot: { reason, meeting } }: ClosedRoomProps): ReactNode {
  const { t } = useTranslation(['meetings', 'minutes']);
  const navigation = useAppNavigation();
  const { meetings } = useAppServices();
  const { address, preview } = session.context;
  const dismissSession = useCallback(() => void meetings.leaveMeeting(), [meetings]);
  useHardwareBack(useIsFocused(), dismissSession);
  const messages: Partial<Record<typeof reason, string>> = {
    meeting_ended: preview.title,
    key_changed: t('room.hostKeyChanged'),
  };

  function renderMainAction(): ReactNode {
    if (reason === 'meeting_ended' && meeting?.ai_minutes) {
      return (
        <Button
          icon="document-text-outline"
          label={t('minutes:open')}
          onPress={() => navigation.navigate('Minutes', { meetingId: meeting.id })}
        />
      );
    }
    if (reason === 'key_changed' && meeting) {
      return (
        <Button
          label={t('room.verifyHost')}
          onPress={() => navigation.navigate('VerifyContact', { userId: meeting.host_id })}
        />
      );
    }
    return null;
  }

  return (
    <MeetingOutcome
      cause={{ code: reason }}
      message={messages[reason]}
      onRetry={() => {
        navigation.replace('PreJoin', address);
        dismissSession();
      }}
      onClose={dismissSession}
    >
      {renderMainAction()}
    </MeetingOutcome>
  );
}
