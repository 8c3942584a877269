export type { MeetingChatMessage, MeetingChatState } from './MeetingChat';
export { MeetingService } from './MeetingService';
export type { MeetingSession } from './MeetingSession';
export { editMeeting, scheduleMeeting } from './scheduling';
export * from './types';
