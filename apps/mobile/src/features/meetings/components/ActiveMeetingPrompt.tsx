import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '@/shared/components';
import { useAppNavigation, useAppServices } from '@/shared/hooks';
import type { MeetingPreview } from '@/shared/services/meetings';

interface ActiveMeetingPromptProps {
  current: MeetingPreview;
  requested: MeetingPreview;
}

/** Shown instead of Pre-join while this phone is in a meeting. */
export function ActiveMeetingPrompt({ current, requested }: ActiveMeetingPromptProps): ReactNode {
  const { t } = useTranslation('meetings');
  const navigation = useAppNavigation();
  const { meetings } = useAppServices();
  const isSameMeeting = current.id === requested.id;

  useEffect(() => {
    if (isSameMeeting) navigation.popTo('MeetingRoom');
  }, [isSameMeeting, navigation]);

  return (
    <Screen>
      {!isSameMeeting && (
        <EmptyState
          icon="swap-horizontal-outline"
          title={t('preJoin.busyTitle')}
          message={t('preJoin.busyMessage', { current: current.title, requested: requested.title })}
        >
          <Button label={t('preJoin.busyAction')} onPress={() => meetings.leaveMeeting()} />
          <Button
            variant="neutral"
            label={t('room.return')}
            onPress={() => navigation.popTo('MeetingRoom')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
