import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/i18n';
import {
  Banner,
  Button,
  FormScreen,
  FormTextField,
  Logo,
  OfflineBanner,
  Text,
  Touchable,
} from '@/shared/components';
import { useApiForm, useAppNavigation, useIsOnline, useSession } from '@/shared/hooks';
import { spacing } from '@/theme';

import { AuthHeading } from '../components/AuthHeading';
import { EmailField } from '../components/CredentialFields';
import { CredentialsSubmitButton } from '../components/CredentialsSubmitButton';
import { OrganisationField } from '../components/OrganisationField';
import { useOrganisationLookup } from '../hooks/useOrganisationLookup';
import { useSignIn } from '../hooks/useSignIn';
import { signInSchema } from '../utils/schemas';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'meetings']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const snapshot = useSession();
  const { hint, reason } =
    snapshot.status === 'signedOut' ? snapshot : { hint: null, reason: null };
  const signIn = useSignIn();
  const lookup = useOrganisationLookup(hint?.organisationInput ?? '');
  const form = useApiForm({
    schema: signInSchema,
    defaultValues: { email: hint?.email ?? '', password: '' },
    fieldByErrorCode: { invalid_credentials: 'password' },
    onSubmit: (values) => signIn({ ...values, organisation: lookup.organisation }),
  });

  function openWithInput(screenName: 'CreateAccount' | 'ResetPassword'): void {
    navigation.navigate(screenName, {
      email: form.getValues('email'),
      organisationInput: lookup.input,
    });
  }

  const footer = (
    <>
      <CredentialsSubmitButton form={form} lookup={lookup} label={t('signIn.title')} />
      <Button
        variant="secondary"
        label={t('createAccount.title')}
        onPress={() => openWithInput('CreateAccount')}
      />
      <Button
        variant="link"
        size="small"
        label={t('meetings:join.title')}
        onPress={() => navigation.navigate('JoinMeeting')}
      />
      <Button
        variant="text"
        size="small"
        label={t('setupRequest.title')}
        onPress={() => navigation.navigate('SetupRequest')}
      />
    </>
  );
  return (
    <FormScreen header={<OfflineBanner isOffline={!isOnline} />} footer={footer}>
      <AuthHeading
        graphic={<Logo size={56} />}
        title={t('signIn.title')}
        message={t('signIn.message')}
      />
      {reason !== null && (
        <Banner
          tone="warning"
          icon="log-out-outline"
          title={t('signIn.sessionEnded')}
          message={translateError({ code: reason })}
        />
      )}
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('fields.password')}
        isPassword
        autoComplete="current-password"
        // The organisation code follows and selects the server, so Return submits only after it.
        returnKeyType={lookup.organisation ? 'go' : 'done'}
        onSubmitEditing={lookup.organisation && form.submit}
        footerAction={
          <Touchable hitSlop={spacing.md} onPress={() => openWithInput('ResetPassword')}>
            <Text variant="smallStrong" color="primary">
              {t('signIn.forgotPassword')}
            </Text>
          </Touchable>
        }
      />
      <OrganisationField lookup={lookup} />
    </FormScreen>
  );
}
