import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';

import type { Meeting } from '@/shared/services/meetings';

import { createTestMeeting } from '../../../../testing/meetings';
import { renderScreen } from '../../../../testing/render';
import { MeetingsScreen } from './MeetingsScreen';

function renderMeetings(upcoming: Meeting[], past: Meeting[] = []) {
  const listMeetings = async ({ period }: { period: string }) => ({
    results: period === 'past' ? past : upcoming,
    next_cursor: null,
  });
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

it('cannot start a meeting while offline', async () => {
  onlineManager.setOnline(false);

  await renderMeetings([]);

  expect(screen.getByText(/Meetings need a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Meet now/ })).toBeDisabled();
});
