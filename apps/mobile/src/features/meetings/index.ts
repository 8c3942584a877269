export { MeetingOverlay } from './components/MeetingOverlay';
export { guestMeetingScreens, meetingScreens, type MeetingsParamList } from './navigation';
export { MeetingsScreen } from './screens/MeetingsScreen';
export { rewriteInvitePath } from './utils/meetingAddress';
