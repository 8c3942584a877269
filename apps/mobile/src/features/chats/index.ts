export { ConversationUnavailable } from './components/ConversationUnavailable';
export { TimerSheet } from './components/TimerSheet';
export { useMembers, useUnreadConversationCount } from './hooks/useChatQueries';
export { visibleConversationIdAtom } from './hooks/useMarkRead';
export { useInterruptVoiceRecording } from './hooks/useRecordingInterruptions';
export { chatScreens, type ChatsParamList } from './navigation';
export { ChatsScreen } from './screens/ChatsScreen';
export { describeContent } from './utils/describeMessage';
export { formatTimer } from './utils/formatTimer';
