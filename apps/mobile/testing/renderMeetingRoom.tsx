import { act } from '@testing-library/react-native';

import type { ScreenProps } from '@/app/navigation/types';
import { guestMeetingScreens, MeetingOverlay } from '@/features/meetings';
import type { LiveMeeting, Participant } from '@/shared/services/meetings';

import { FakePushService } from '../dev/FakePushService';
import {
  createMeetingFixture,
  createTestAttendance,
  createTestAttendee,
  createTestMeeting,
} from './meetings';
import { createMockMessaging } from './mockMessaging';
import { renderScreen } from './render';

// The coverage request has an HTTP client of its own, which the fixture cannot replace.
jest.mock('@/features/meetings/hooks/useSpeech', () => ({
  ...jest.requireActual('@/features/meetings/hooks/useSpeech'),
  useLanguageCoverage: () => undefined,
}));

const RoomScreen = guestMeetingScreens.MeetingRoom.component;

function RoomWithOverlay(props: ScreenProps<'MeetingRoom'>) {
  return (
    <>
      <RoomScreen {...props} />
      <MeetingOverlay />
    </>
  );
}

interface RoomOptions {
  meeting?: Partial<LiveMeeting>;
  /** Everyone but the test account. Those who are admitted are also connected. */
  roster?: Participant[];
}

/** Renders a meeting that the test account has joined, by default as its host. */
export async function renderMeetingRoom({ meeting, roster = [] }: RoomOptions = {}) {
  const attendance = createTestAttendance({ meeting: createTestMeeting(meeting), roster });
  const { renderOptions, ...fixture } = createMeetingFixture(attendance);
  const messaging = createMockMessaging();
  const push = new FakePushService();
  await fixture.joinMeeting();
  const navigation = await renderScreen(RoomWithOverlay, {
    ...renderOptions,
    platform: { ...renderOptions.platform, push },
    services: { ...(renderOptions.services as object), messaging },
  });
  const participants = [
    createTestAttendee(attendance.participant.id, { isLocal: true }),
    ...roster.filter(({ state }) => state === 'admitted').map(({ id }) => createTestAttendee(id)),
  ];
  await act(async () => fixture.media.updateSnapshot({ participants, camera: 'on' }));
  return { ...fixture, ...navigation, messaging, push };
}
