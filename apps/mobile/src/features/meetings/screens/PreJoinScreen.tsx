import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Button, EmptyState, FormScreen, Header, Screen, Skeleton } from '@/shared/components';
import { useAppNavigation, useAppServices, useCallSession } from '@/shared/hooks';
import type { MeetingAddress } from '@/shared/services/meetings';
import { radii, sizes } from '@/theme';

import { ActiveCallPrompt } from '../components/ActiveCallPrompt';
import { ActiveMeetingPrompt } from '../components/ActiveMeetingPrompt';
import { MeetingOutcome } from '../components/MeetingOutcome';
import { PreJoinForm } from '../components/PreJoinForm';
import { useMeetingPreview } from '../hooks/useMeetingQueries';
import { useMeetingSession } from '../hooks/useMeetingSession';
import { getServerHost } from '../utils/meetingAddress';

export function PreJoinScreen({ route }: ScreenProps<'PreJoin'>): ReactNode {
  // A second link changes the params of the open screen, and must not inherit its state.
  return <ServerCheck key={JSON.stringify(route.params)} address={route.params} />;
}

function ServerCheck({ address }: { address: MeetingAddress }): ReactNode {
  const { t } = useTranslation(['meetings', 'common']);
  const navigation = useAppNavigation();
  const { meetings } = useAppServices();
  const [isServerConfirmed, setIsServerConfirmed] = useState(!meetings.isExternal(address));
  if (isServerConfirmed) return <MeetingLookup address={address} />;

  const host = getServerHost(address.server ?? '');
  if (!host) {
    return (
      <MeetingOutcome
        cause={{ code: 'meeting_not_found' }}
        onRetry={navigation.goBack}
        onClose={navigation.goBack}
      />
    );
  }
  return (
    <Screen>
      <EmptyState
        icon="globe-outline"
        tone="warning"
        title={t('preJoin.externalTitle', { host })}
        message={t('preJoin.externalMessage')}
      >
        <Button label={t('preJoin.externalAction')} onPress={() => setIsServerConfirmed(true)} />
        <Button variant="neutral" label={t('common:actions.cancel')} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}

function MeetingLookup({ address }: { address: MeetingAddress }): ReactNode {
  const navigation = useAppNavigation();
  const { meetings } = useAppServices();
  const { data: preview, error, refetch } = useMeetingPreview(address);
  const [refusal, setRefusal] = useState<Error | null>(null);
  const [sessionAtMount] = useState(meetings.getSnapshot);
  const session = useMeetingSession();
  const call = useCallSession();

  const cause = refusal ?? (preview ? null : error);
  if (cause) {
    const retryLookup = (): void => {
      setRefusal(null);
      void refetch();
    };
    return <MeetingOutcome cause={cause} onRetry={retryLookup} onClose={navigation.goBack} />;
  }
  if (!preview) {
    return (
      <FormScreen
        header={<Header backIcon="close" />}
        footer={<Skeleton height={sizes.control} radius={radii.full} />}
      >
        <Skeleton height={sizes.touchTarget} />
        <Skeleton height={320} radius={radii.xl} />
      </FormScreen>
    );
  }
  if (session && session === sessionAtMount && session.getSnapshot().status !== 'closed') {
    return <ActiveMeetingPrompt current={session.context.preview} requested={preview} />;
  }
  if (call) return <ActiveCallPrompt call={call} />;
  return <PreJoinForm address={address} preview={preview} onRefusal={setRefusal} />;
}
