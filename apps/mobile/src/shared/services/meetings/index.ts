export type { MeetingChatMessage, MeetingChatState } from './MeetingChat';
export { MeetingService } from './MeetingService';
export type { MeetingSession } from './MeetingSession';
export type { Caption, MeetingSpeechState } from './MeetingSpeech';
export { editMeeting, scheduleMeeting } from './scheduling';
export * from './types';
