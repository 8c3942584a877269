export { NameField, NewPasswordField } from './components/CredentialFields';
export { useSignOut } from './hooks/useSignOut';
export { accountSetupScreens, signedOutScreens, type AuthParamList } from './navigation';
export { ConsentScreen } from './screens/ConsentScreen';
export { DeviceKeysScreen } from './screens/DeviceKeysScreen';
export { MembershipScreen } from './screens/MembershipScreen';
export { SignInScreen } from './screens/SignInScreen';
export { SigningOutScreen } from './screens/SigningOutScreen';
export { displayNameSchema, newPasswordSchema, passwordSchema } from './utils/schemas';
