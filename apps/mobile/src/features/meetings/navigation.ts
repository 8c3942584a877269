import type { ScreenTable } from '@/app/navigation/types';
import type { MeetingAddress } from '@/shared/services/meetings';

import { JoinMeetingScreen } from './screens/JoinMeetingScreen';
import { MeetingChatScreen } from './screens/MeetingChatScreen';
import { MeetingDetailsScreen } from './screens/MeetingDetailsScreen';
import { MeetingRoomScreen } from './screens/MeetingRoomScreen';
import { MeetingTranscriptScreen } from './screens/MeetingTranscriptScreen';
import { PreJoinScreen } from './screens/PreJoinScreen';
import { ReportGuestScreen } from './screens/ReportGuestScreen';
import { ScheduleMeetingScreen } from './screens/ScheduleMeetingScreen';

type AccountParamList = {
  MeetingDetails: { meetingId: string };
  ReportGuest: { meetingId: string; participantId: string; name: string };
  /** With `meetingId`, edits that meeting. */
  ScheduleMeeting: { meetingId: string } | undefined;
};

type GuestParamList = {
  JoinMeeting: undefined;
  PreJoin: MeetingAddress;
  MeetingRoom: undefined;
  MeetingChat: undefined;
  MeetingTranscript: { readingLanguage: string };
};

export type MeetingsParamList = AccountParamList & GuestParamList;

export const meetingScreens: ScreenTable<AccountParamList> = {
  MeetingDetails: { component: MeetingDetailsScreen },
  ReportGuest: { component: ReportGuestScreen },
  ScheduleMeeting: { component: ScheduleMeetingScreen },
};

export const guestMeetingScreens: ScreenTable<GuestParamList> = {
  JoinMeeting: { component: JoinMeetingScreen },
  PreJoin: {
    component: PreJoinScreen,
    path: 'j/:inviteToken',
    isAlwaysDark: true,
    options: { animation: 'slide_from_bottom' },
  },
  // The video is drawn above the navigator, so it cannot move with a screen transition.
  MeetingRoom: {
    component: MeetingRoomScreen,
    isAlwaysDark: true,
    options: { animation: 'none', gestureEnabled: false },
  },
  MeetingChat: { component: MeetingChatScreen, isAlwaysDark: true },
  MeetingTranscript: { component: MeetingTranscriptScreen, isAlwaysDark: true },
};
