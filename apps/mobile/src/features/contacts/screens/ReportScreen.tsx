import type { ReactNode } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { useMessaging } from '@/shared/hooks';

import { ReportForm } from '../components/ReportForm';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactNode {
  const { userId, displayName, conversationId } = route.params;
  const { contacts } = useMessaging();
  return (
    <ReportForm
      name={displayName}
      canIncludeMessages={conversationId !== undefined}
      sendReport={({ reason, note, includesMessages }) => {
        const attachedConversationId = includesMessages ? conversationId : undefined;
        return contacts.reportUser({ userId, reason, note, attachedConversationId });
      }}
    />
  );
}
