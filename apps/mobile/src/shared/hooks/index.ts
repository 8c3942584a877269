export { useApiForm, type ApiForm } from './useApiForm';
export { useAppNavigation } from './useAppNavigation';
export { useConfirm } from './useConfirm';
export { useDiscardGuard } from './useDiscardGuard';
export { useHardwareBack } from './useHardwareBack';
export { useIsOnline } from './useIsOnline';
export { PlatformContext, usePlatform } from './usePlatform';
export {
  AppServicesContext,
  useAccount,
  useAccountServices,
  useAppServices,
  useSession,
} from './useServices';
export { useToast } from './useToast';
