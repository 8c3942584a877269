export { useApiForm, type ApiForm } from './useApiForm';
export { useAppNavigation } from './useAppNavigation';
export { useAppResume } from './useAppResume';
export { useAppState } from './useAppState';
export { useIsAudioSessionReserved, useReserveAudioSession } from './useAudioSession';
export { useCallSession, useStartCall } from './useCalls';
export { useConfirm } from './useConfirm';
export { useCurrentTimeMs } from './useCurrentTimeMs';
export { useDiscardGuard } from './useDiscardGuard';
export { useHardwareBack } from './useHardwareBack';
export { AppCoveredContext, useIsAppCovered, useIsAppVisible } from './useIsAppVisible';
export { useIsOnline } from './useIsOnline';
export { useContact, useConversation, useMessaging, useMessagingQuery } from './useMessaging';
export { PlatformContext, usePlatform } from './usePlatform';
export {
  AppServicesContext,
  useAccount,
  useAccountServices,
  useAppServices,
  useSession,
} from './useServices';
export { useSettingsPrompt } from './useSettingsPrompt';
export { useSheetSelection } from './useSheetSelection';
export { useSnapshot } from './useSnapshot';
export { useToast } from './useToast';
