import { act, screen } from '@testing-library/react-native';

import { FakePushService } from '../../../../dev/FakePushService';
import {
  createTestConversation,
  createTestIncomingMessage,
} from '../../../../testing/chatFactories';
import { createMockMessaging } from '../../../../testing/mockMessaging';
import { renderScreen } from '../../../../testing/render';
import { useMessageNotifications } from './useMessageNotifications';

function NotificationHost() {
  useMessageNotifications();
  return null;
}

async function renderHost() {
  const push = new FakePushService();
  const messaging = createMockMessaging({
    conversations: [createTestConversation({ unreadCount: 4 })],
  });
  const realtime = { checkConnection: jest.fn() };
  await renderScreen(NotificationHost, {
    platform: { push },
    services: { messaging, realtime, keyValueStore: { get: async () => 'true' } },
  });
  // Flushes the result of the permission query, which React Query delivers in a timer.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  return { push, realtime, events: messaging.events };
}

describe('useMessageNotifications', () => {
  it('hides the message text by default', async () => {
    const { push, events } = await renderHost();

    events.emit('incoming', createTestIncomingMessage());

    expect(push.notifications).toMatchObject([{ title: 'Kenji Sato', body: 'New message' }]);
  });

  it('shows nothing for a muted conversation', async () => {
    const { push, events } = await renderHost();

    events.emit('incoming', createTestIncomingMessage({ isMuted: true }));

    expect(push.notifications).toEqual([]);
  });

  it('dismisses the notification of a message that was read or expired', async () => {
    const { push, events } = await renderHost();
    events.emit('incoming', createTestIncomingMessage());

    events.emit('dismissed', ['message-1']);

    expect(push.notifications).toEqual([]);
  });

  it('keeps its notifications when Android closes the activity', async () => {
    const { push, events } = await renderHost();
    events.emit('incoming', createTestIncomingMessage());

    await screen.unmountAsync();

    expect(push.notifications).toHaveLength(1);
  });

  it('sets the badge to the number of unread conversations', async () => {
    const { push } = await renderHost();

    expect(push.badgeCount).toBe(1);
  });

  it.each(['message', 'call'] as const)('checks the socket on a %s push', async (type) => {
    const { push, realtime } = await renderHost();

    push.emitScript([{ type, id: 'opaque-id' }]);

    expect(realtime.checkConnection).toHaveBeenCalled();
  });
});
