import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';

import { ApiError } from '@/shared/services/api';
import type { Meeting } from '@/shared/services/meetings';

import { createTestMeeting } from '../../../../testing/meetings';
import { pressButton } from '../../../../testing/pressButton';
import { renderScreen } from '../../../../testing/render';
import { MeetingsScreen } from './MeetingsScreen';

function renderMeetings(upcoming: Meeting[] | ApiError, past: Meeting[] = []) {
  async function listMeetings({ period }: { period: string }) {
    const results = period === 'past' ? past : upcoming;
    if (results instanceof ApiError) throw results;
    return { results, next_cursor: null };
  }
  return renderScreen(MeetingsScreen, { services: { api: { meetings: { listMeetings } } } });
}

beforeEach(() => onlineManager.setOnline(true));

it('opens Pre-join from a live meeting', async () => {
  const { onNavigate } = await renderMeetings([createTestMeeting()]);

  await userEvent.press(
    await screen.findByRole('button', { name: 'Join Flood response briefing' }),
  );

  expect(onNavigate).toHaveBeenCalledWith('PreJoin', { meetingId: 'meeting-1' });
});

it('gives the length and attendance of a past meeting', async () => {
  await renderMeetings(
    [],
    [createTestMeeting({ state: 'ended', ended_at: '2027-03-08T14:48:00Z', attendee_count: 9 })],
  );

  expect(await screen.findByText(/48 min · 9 people/)).toBeOnTheScreen();
});

it('opens the minutes of a past meeting', async () => {
  const meeting = createTestMeeting({ state: 'ended', has_minutes: true, has_attended: true });
  const { onNavigate } = await renderMeetings([], [meeting]);

  await pressButton(/^Minutes/);

  expect(onNavigate).toHaveBeenCalledWith('Minutes', { meetingId: 'meeting-1' });
});

it('offers a retry when only the past meetings have loaded', async () => {
  const pastMeeting = createTestMeeting({ state: 'ended' });

  await renderMeetings(new ApiError({ code: 'network_error' }), [pastMeeting]);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('cannot start a meeting while offline', async () => {
  onlineManager.setOnline(false);

  await renderMeetings([]);

  expect(screen.getByText(/Meetings need a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Meet now/ })).toBeDisabled();
});
