import { screen, userEvent } from '@testing-library/react-native';

import { ApiError } from '@/shared/services/api';

import {
  createMeetingFixture,
  createTestAttendance,
  createTestMeeting,
} from '../../../../testing/meetings';
import { renderScreen } from '../../../../testing/render';
import { PreJoinScreen } from './PreJoinScreen';

async function renderPreJoin(meeting = createTestMeeting()) {
  const fixture = createMeetingFixture(createTestAttendance({ meeting }));
  await renderScreen(PreJoinScreen, {
    ...fixture.renderOptions,
    params: { meetingId: meeting.id },
  });
  return { ...fixture, joinButton: await screen.findByRole('button', { name: 'Join meeting' }) };
}

it('says which AI features are on before joining', async () => {
  await renderPreJoin(createTestMeeting({ ai_captions: true, ai_minutes: true }));

  expect(screen.getByText('The host has turned on captions and minutes.')).toBeOnTheScreen();
});

it.each([
  ['meeting_full', 'Meeting is full'],
  ['relay_unavailable', 'Meeting service unavailable'],
  ['meeting_ended', 'Meeting has ended'],
])('has a screen of its own for %s', async (code, expectedTitle) => {
  const { http, joinButton } = await renderPreJoin();
  http.post.mockRejectedValue(new ApiError({ code, status: 409 }));

  await userEvent.press(joinButton);

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('keeps the form after a network error', async () => {
  const { http, joinButton } = await renderPreJoin();
  http.post.mockRejectedValue(new ApiError({ code: 'network_error' }));

  await userEvent.press(joinButton);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t reach the server/);
  expect(screen.getByRole('button', { name: 'Join meeting' })).toBeEnabled();
});

it('releases the camera when it closes without joining', async () => {
  const { media } = await renderPreJoin();

  await screen.unmountAsync();

  expect(media.close).toHaveBeenCalled();
});
