import type { ScreenTable } from '@/app/navigation/types';
import type { AccountLocator } from '@/shared/services/session/AuthService';
import type { SignInHint } from '@/shared/services/session/types';

import { ConfirmEmailScreen } from './screens/ConfirmEmailScreen';
import { CreateAccountScreen } from './screens/CreateAccountScreen';
import { JoinOrganisationScreen } from './screens/JoinOrganisationScreen';
import { LegalScreen } from './screens/LegalScreen';
import { NewPasswordScreen } from './screens/NewPasswordScreen';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { SetupRequestScreen } from './screens/SetupRequestScreen';

type SignedOutParamList = {
  CreateAccount: SignInHint;
  ResetPassword: SignInHint;
  NewPassword: AccountLocator;
  SetupRequest: undefined;
};

type AccountSetupParamList = {
  ConfirmEmail: undefined;
  JoinOrganisation: undefined;
  Legal: undefined;
};

export type AuthParamList = SignedOutParamList & AccountSetupParamList;

export const signedOutScreens: ScreenTable<SignedOutParamList> = {
  CreateAccount: { component: CreateAccountScreen },
  ResetPassword: { component: ResetPasswordScreen },
  NewPassword: { component: NewPasswordScreen },
  SetupRequest: { component: SetupRequestScreen },
};

export const accountSetupScreens: ScreenTable<AccountSetupParamList> = {
  ConfirmEmail: { component: ConfirmEmailScreen },
  JoinOrganisation: { component: JoinOrganisationScreen },
  Legal: { component: LegalScreen },
};
