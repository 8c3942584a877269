import { screen } from '@testing-library/react-native';

import type { CloseReason, MeetingSession } from '@/shared/services/meetings';

import { createTestMeeting } from '../../../../testing/meetings';
import { pressButton } from '../../../../testing/pressButton';
import { renderElement } from '../../../../testing/render';
import { ClosedRoom } from './ClosedRoom';

function renderClosedRoom(reason: CloseReason) {
  const meeting = createTestMeeting({ host_id: 'user-2', ai_minutes: true });
  const session = { context: { address: { inviteToken: 'abc' }, preview: meeting } };
  return renderElement(
    <ClosedRoom
      session={session as unknown as MeetingSession}
      snapshot={{ status: 'closed', reason, meeting }}
    />,
    { appServices: { meetings: { leaveMeeting: jest.fn() } } },
  );
}

it.each<[CloseReason, string]>([
  ['meeting_full', 'Meeting is full'],
  ['relay_unavailable', 'Meeting service unavailable'],
  ['participant_denied', 'The host didn’t let you in'],
  ['key_changed', 'The host’s safety number changed'],
])('has a screen of its own for %s', async (reason, expectedTitle) => {
  await renderClosedRoom(reason);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it.each<[CloseReason, string, string, object]>([
  ['meeting_ended', 'View minutes', 'Minutes', { meetingId: 'meeting-1' }],
  ['key_changed', 'Verify the host', 'VerifyContact', { userId: 'user-2' }],
  ['relay_unavailable', 'Try again', 'PreJoin', { inviteToken: 'abc' }],
])('after %s, "%s" opens %s', async (reason, buttonName, expectedRoute, expectedParams) => {
  const { onNavigate } = await renderClosedRoom(reason);

  await pressButton(buttonName);

  expect(onNavigate).toHaveBeenCalledWith(expectedRoute, expectedParams);
});
