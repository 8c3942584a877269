import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import {
  Banner,
  FormScreen,
  FormTextField,
  Header,
  Icon,
  SubmitButton,
  Text,
} from '@/shared/components';
import { useApiForm, useAppServices } from '@/shared/hooks';
import { useStyles } from '@/theme';

import { createStyles } from './styles/DeleteAccountScreen.styles';

const CONFIRMATION_WORD = 'DELETE';
const EFFECTS = [
  { name: 'devices', icon: 'phone-portrait-outline' },
  { name: 'profile', icon: 'people-outline' },
  { name: 'data', icon: 'cloud-outline' },
  { name: 'messages', icon: 'chatbubbles-outline' },
] as const;

const deletionSchema = z.object({
  confirmation: z.string().refine((text) => text.trim().toUpperCase() === CONFIRMATION_WORD),
});

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const styles = useStyles(createStyles);
  const { session } = useAppServices();
  const form = useApiForm({
    schema: deletionSchema,
    defaultValues: { confirmation: '' },
    onSubmit: () => session.deleteAccount(),
  });
  const isConfirmed = deletionSchema.safeParse(useWatch({ control: form.control })).success;

  return (
    <FormScreen
      header={<Header title={t('deleteAccount.title')} />}
      footer={
        <SubmitButton
          form={form}
          variant="danger"
          label={t('deleteAccount.submit')}
          isDisabled={!isConfirmed}
        />
      }
    >
      <Banner tone="danger" icon="warning-outline" message={t('deleteAccount.warning')} />
      {EFFECTS.map(({ name, icon }) => (
        <View key={name} style={styles.effect}>
          <Icon name={icon} size={22} color="textMuted" />
          <Text style={styles.effectText}>{t(`deleteAccount.effects.${name}`)}</Text>
        </View>
      ))}
      <FormTextField
        control={form.control}
        name="confirmation"
        label={t('deleteAccount.confirmation', { word: CONFIRMATION_WORD })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormScreen>
  );
}
