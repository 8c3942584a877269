import { ConversationScreen } from '@/features/chats/screens/ConversationScreen';

import type { FakeServicesOptions } from './accounts';
import { connectedRealtime, createMockMessaging, type MockMessagingData } from './mockMessaging';
import { renderScreen } from './render';

/** Renders the Conversation screen of `conversation-1`. */
export async function renderConversation(
  data: Partial<MockMessagingData> = {},
  { platform, services }: FakeServicesOptions = {},
) {
  const messaging = createMockMessaging(data);
  const navigationMocks = await renderScreen(ConversationScreen, {
    params: { conversationId: 'conversation-1' },
    platform,
    services: { messaging, realtime: connectedRealtime, ...services },
  });
  return { messaging, ...navigationMocks };
}
