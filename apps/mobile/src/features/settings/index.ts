export { AppLockGate } from './components/AppLockGate';
export { useAppliedLanguage } from './hooks/useInterfaceLanguage';
export { settingsScreens, type SettingsParamList } from './navigation';
export { SettingsScreen } from './screens/SettingsScreen';
