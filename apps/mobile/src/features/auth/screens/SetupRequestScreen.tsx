import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import {
  Button,
  Chip,
  EmptyState,
  FormScreen,
  FormTextField,
  Header,
  Screen,
  SubmitButton,
  Text,
} from '@/shared/components';
import { useApiForm, useAppServices, useDiscardGuard } from '@/shared/hooks';
import { useStyles } from '@/theme';

import { AuthHeading } from '../components/AuthHeading';
import { EmailField, NameField } from '../components/CredentialFields';
import { DEPLOYMENTS, setupRequestSchema } from '../utils/schemas';
import { createStyles } from './styles/SetupRequestScreen.styles';

export function SetupRequestScreen({ navigation }: ScreenProps<'SetupRequest'>): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles(createStyles);
  const { auth } = useAppServices();
  const [replyEmail, setReplyEmail] = useState<string | null>(null);
  const form = useApiForm({
    schema: setupRequestSchema,
    defaultValues: {
      organisation_name: '',
      contact_name: '',
      email: '',
      deployment: 'government',
      message: '',
    },
    async onSubmit(values) {
      await auth.requestOrganisationSetup(values);
      setReplyEmail(values.email);
    },
  });
  const {
    field: { value: deployment, onChange: setDeployment },
  } = useController({ control: form.control, name: 'deployment' });
  useDiscardGuard(form.isDirty && replyEmail === null);

  if (replyEmail !== null) {
    return (
      <Screen header={<Header />}>
        <EmptyState
          icon="checkmark"
          tone="secure"
          title={t('setupRequest.sentTitle')}
          message={t('setupRequest.sentMessage', { email: replyEmail })}
        >
          <Button label={t('common:actions.done')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <FormScreen
      header={<Header />}
      footer={<SubmitButton form={form} label={t('setupRequest.submit')} />}
    >
      <AuthHeading title={t('setupRequest.title')} message={t('setupRequest.message')} />
      <FormTextField
        control={form.control}
        name="organisation_name"
        label={t('setupRequest.organisationName')}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('contact_name')}
      />
      <NameField
        control={form.control}
        name="contact_name"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('message')}
      />
      <View role="radiogroup" aria-label={t('setupRequest.deployment')} style={styles.deployment}>
        <Text variant="label">{t('setupRequest.deployment')}</Text>
        <View style={styles.chips}>
          {DEPLOYMENTS.map((option) => (
            <Chip
              key={option}
              label={t(`setupRequest.deployments.${option}`)}
              isSelected={option === deployment}
              onPress={() => setDeployment(option)}
            />
          ))}
        </View>
      </View>
      <FormTextField
        control={form.control}
        name="message"
        label={t('setupRequest.details')}
        multiline
      />
    </FormScreen>
  );
}
