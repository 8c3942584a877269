import { act } from '@testing-library/react-native';

import { FakePushService } from '../../../../dev/FakePushService';
import { createMeetingFixture, createTestMeeting } from '../../../../testing/meetings';
import { renderScreen } from '../../../../testing/render';
import { useMeetingEvents } from './useMeetingEvents';

function Subscriber() {
  useMeetingEvents();
  return null;
}

async function receiveReminder() {
  const { socket, renderOptions } = createMeetingFixture();
  const push = new FakePushService();
  const { onNavigate } = await renderScreen(Subscriber, { ...renderOptions, platform: { push } });
  const meeting = createTestMeeting({ start_at: new Date(2027, 2, 8, 9, 15).toISOString() });
  await act(async () => socket.emit('meeting.reminder', meeting));
  return { push, onNavigate };
}

it('shows a reminder with the title and local start time', async () => {
  const { push } = await receiveReminder();

  expect(push.notifications).toMatchObject([
    { title: 'Flood response briefing', body: 'Starts at 09:15. Tap to join.' },
  ]);
});

it('opens Pre-join from a reminder', async () => {
  const { push, onNavigate } = await receiveReminder();

  await act(async () => push.tapLatestNotification());

  expect(onNavigate).toHaveBeenCalledWith('PreJoin', { meetingId: 'meeting-1' });
});
