import { INITIAL_MEDIA_SNAPSHOT } from '@/shared/services/media';
import type { Attendee } from '@/shared/services/meetings';

import { createOpenSnapshot, createTestAttendee } from '../../../../testing/meetings';
import { buildStagePages, type StageView } from './stagePages';

function createAttendees(names: string) {
  return [...names].map((name) => createTestAttendee(name));
}

function describePages(
  attendees: Attendee[],
  view: StageView = 'grid',
  activeSpeakerIdentity: string | null = null,
) {
  const snapshot = createOpenSnapshot({
    attendees,
    media: { ...INITIAL_MEDIA_SNAPSHOT, activeSpeakerIdentity },
  });
  return buildStagePages(snapshot, view).map(({ kind, slots }) => {
    const names = slots.map(({ attendee, source }) =>
      attendee.isLocal ? 'local' : source === 'screen' ? source : attendee.name,
    );
    return `${kind}: ${names.join(' ')}`;
  });
}

it('spotlights the only other participant', () => {
  expect(describePages(createAttendees('A'))).toEqual(['spotlight: A local']);
});

it('moves a speaker from a later page to the first', () => {
  expect(describePages(createAttendees('ABCDEFG'), 'grid', 'G')).toEqual([
    'grid: A B C D G local',
    'grid: E F',
  ]);
});

it('follows the speaker in speaker view', () => {
  expect(describePages(createAttendees('ABC'), 'speaker', 'B')).toEqual(['spotlight: B local']);
});

it('puts a shared screen before the cameras', () => {
  const attendees = [createTestAttendee('A', { isSharingScreen: true }), createTestAttendee('B')];

  expect(describePages(attendees)).toEqual(['spotlight: screen A', 'grid: A B local']);
});
