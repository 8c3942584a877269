export { CallOverlay } from './components/CallOverlay';
export { useUnseenMissedCallCount } from './hooks/useCallHistory';
export { useCallNotifications } from './hooks/useCallNotifications';
export { callScreens, type CallsParamList } from './navigation';
export { CallsScreen } from './screens/CallsScreen';
