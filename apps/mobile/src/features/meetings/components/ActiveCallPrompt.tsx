import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Header, Screen } from '@/shared/components';
import type { CallSession } from '@/shared/services/calls';

/** Shown instead of Pre-join while a call has the camera and microphone. */
export function ActiveCallPrompt({ call }: { call: CallSession }): ReactNode {
  const { t } = useTranslation('calls');
  return (
    <Screen header={<Header backIcon="close" />}>
      <EmptyState
        icon="call-outline"
        title={t('joinMeeting.title')}
        message={t('joinMeeting.message', { name: call.context.peer.displayName })}
      >
        <Button variant="danger" label={t('actions.end')} onPress={() => call.hangUp()} />
      </EmptyState>
    </Screen>
  );
}
