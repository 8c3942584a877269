export { useAppNavigation } from './useAppNavigation';
export { useConfirm } from './useConfirm';
export { useDiscardGuard } from './useDiscardGuard';
export { useHardwareBack } from './useHardwareBack';
export { PlatformContext, usePlatform } from './usePlatform';
export { useToast } from './useToast';
