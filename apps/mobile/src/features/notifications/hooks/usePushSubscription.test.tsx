import { act, waitFor } from '@testing-library/react-native';

import { FakeCallService } from '../../../../dev/FakeCallService';
import { FakePushService } from '../../../../dev/FakePushService';
import { renderScreen } from '../../../../testing/render';
import { usePushSubscription } from './usePushSubscription';

function Subscriber() {
  usePushSubscription();
  return null;
}

async function renderSubscriber({ hasGateway }: { hasGateway: boolean }) {
  const push = new FakePushService();
  const saveSubscription = jest.fn(async () => undefined);
  const realtime = { on: jest.fn().mockReturnValue(jest.fn()), send: jest.fn() };
  await renderScreen(Subscriber, {
    platform: { push, callService: new FakeCallService() },
    services: {
      realtime,
      api: { push: { getStatus: async () => ({ is_enabled: hasGateway }), saveSubscription } },
      messaging: {
        subscribe: () => jest.fn(),
        queries: { listConversationIds: () => ['muted-1'] },
      },
    },
  });
  await act(() => jest.runOnlyPendingTimersAsync());
  return { push, realtime, saveSubscription };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('requests no token from Apple or Google without a gateway', async () => {
  const { push } = await renderSubscriber({ hasGateway: false });

  expect(push.isRegistered).toBe(false);
});

it('sends the token and the alert preferences to the server', async () => {
  const { saveSubscription } = await renderSubscriber({ hasGateway: true });

  expect(saveSubscription).toHaveBeenLastCalledWith({
    platform: 'android',
    token: 'fake-push-token',
    voip_token: '',
    message_alert: 'New message',
    muted_conversation_ids: ['muted-1'],
  });
});

it.each(['message.new', 'call.ring', 'meeting.reminder'])(
  'skips the push for a received %s',
  async (eventType) => {
    const { realtime } = await renderSubscriber({ hasGateway: true });
    await waitFor(() => expect(realtime.on).toHaveBeenCalled());
    const [, handleEvent] = realtime.on.mock.calls.find(([type]) => type === eventType);

    handleEvent({ id: 'event-1' });

    expect(realtime.send).toHaveBeenCalledWith('push.skip', { id: 'event-1' });
  },
);
