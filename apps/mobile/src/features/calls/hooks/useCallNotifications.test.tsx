import { act } from '@testing-library/react-native';

import type { Call } from '@/shared/services/calls';

import { createCallFixture, createIncomingCall } from '../../../../testing/calls';
import { renderScreen } from '../../../../testing/render';
import { useCallNotifications } from './useCallNotifications';

function Subscriber() {
  useCallNotifications();
  return null;
}

async function endIncomingCall(state: Call['state']) {
  const { events, push, renderOptions } = createCallFixture();
  const { onNavigate } = await renderScreen(Subscriber, renderOptions);
  await act(async () => events.emit('call.cancel', createIncomingCall({ state })));
  return { push, onNavigate };
}

it.each<[Call['state'], object[]]>([
  ['unanswered', [{ title: 'Kenji Sato', body: 'Missed video call' }]],
  ['declined', []],
])('notifies of a call that ends as %s with %j', async (state, expectedNotifications) => {
  const { push } = await endIncomingCall(state);

  expect(push.notifications).toMatchObject(expectedNotifications);
});

it('opens the Calls tab from a missed call', async () => {
  const { push, onNavigate } = await endIncomingCall('unanswered');

  await act(async () => push.tapLatestNotification());

  expect(onNavigate).toHaveBeenCalledWith('Home', { screen: 'Calls' });
});
