export { AppLockGate, LockedLayout, LockExemptLayout } from './components/AppLockGate';
export { useAppliedLanguage } from './hooks/useInterfaceLanguage';
export { useMailLanguage } from './hooks/useMailLanguage';
export { settingsScreens, type SettingsParamList } from './navigation';
export { SettingsScreen } from './screens/SettingsScreen';
