import type { ReactNode } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { ReportForm } from '@/features/contacts';
import { useAccountServices } from '@/shared/hooks';

export function ReportGuestScreen({ route }: ScreenProps<'ReportGuest'>): ReactNode {
  const { meetingId, participantId, name } = route.params;
  const { api } = useAccountServices();
  return (
    <ReportForm
      name={name}
      sendReport={({ reason, note }) =>
        api.meetings.reportGuest(meetingId, participantId, { reason, note })
      }
    />
  );
}
