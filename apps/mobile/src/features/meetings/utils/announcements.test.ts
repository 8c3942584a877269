import { initI18n } from '@/i18n';
import type { OpenMeetingSnapshot } from '@/shared/services/meetings';

import {
  createOpenSnapshot,
  createTestAttendee,
  createTestMeeting,
  createTestParticipant,
} from '../../../../testing/meetings';
import { findAnnouncement } from './announcements';

type State = Partial<OpenMeetingSnapshot>;

const WAITING = { waitingParticipants: [createTestParticipant({ display_name: 'Guest A' })] };
const HAND_LOWERED = { attendees: [createTestAttendee('Guest A')] };
const HAND_RAISED = { attendees: [createTestAttendee('Guest A', { isHandRaised: true })] };

function announceChange(before: State, after: State, { isMinimised = true } = {}) {
  return findAnnouncement({
    before: createOpenSnapshot(before),
    after: createOpenSnapshot(after),
    preview: createTestMeeting(),
    isMinimised,
  });
}

beforeAll(() => initI18n('en-GB'));

it.each<[string, State, State]>([
  ['Guest A is in the waiting room.', {}, WAITING],
  ['Guest A raised a hand.', HAND_LOWERED, HAND_RAISED],
  ['You are now the host.', { isHost: false }, {}],
  [
    'The host has turned on minutes.',
    { isHost: false },
    { isHost: false, meeting: createTestMeeting({ ai_minutes: true }) },
  ],
])('announces "%s"', (expectedText, before, after) => {
  expect(announceChange(before, after)).toBe(expectedText);
});

it.each([WAITING, HAND_RAISED])('does not repeat announcement %#', (state) => {
  expect(announceChange(state, state)).toBeNull();
});

it('leaves the waiting room to the notice of the room screen', () => {
  expect(announceChange({}, WAITING, { isMinimised: false })).toBeNull();
});
