import type { ReactNode } from 'react';

import { ErrorState, Header, Screen, SkeletonList } from '@/shared/components';
import type { MeetingDetails } from '@/shared/services/meetings';

import { useMeetingDetails } from '../hooks/useMeetingQueries';

interface MeetingLoaderProps {
  meetingId: string;
  title: string;
  children: (details: MeetingDetails) => ReactNode;
}

/** Shows a loading or error screen until the meeting's details are available. */
export function MeetingLoader({ meetingId, title, children }: MeetingLoaderProps): ReactNode {
  const { data, error, refetch } = useMeetingDetails(meetingId);
  if (data) return children(data);
  return (
    <Screen header={<Header title={title} />}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonList variant="card" rowCount={3} />
      )}
    </Screen>
  );
}
