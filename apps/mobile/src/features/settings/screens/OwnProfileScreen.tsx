import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import type { ScreenProps } from '@/app/navigation/types';
import { displayNameSchema, NameField } from '@/features/auth';
import { Avatar, FormScreen, Header, SubmitButton } from '@/shared/components';
import { useAccount, useApiForm, useDiscardGuard, useToast } from '@/shared/hooks';
import { useStyles } from '@/theme';

import { AccountDetails } from '../components/AccountDetails';
import { useUpdateAccount } from '../hooks/useUpdateAccount';
import { createStyles } from './styles/OwnProfileScreen.styles';

const profileSchema = z.object({ display_name: displayNameSchema });

export function OwnProfileScreen({ navigation }: ScreenProps<'OwnProfile'>): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const styles = useStyles(createStyles);
  const account = useAccount();
  const updateAccount = useUpdateAccount();
  const { showToast } = useToast();
  const form = useApiForm({
    schema: profileSchema,
    defaultValues: { display_name: account.display_name },
    async onSubmit(changes) {
      await updateAccount(changes);
      showToast(t('profile.saved'));
      navigation.popTo('Home');
    },
  });
  useDiscardGuard(form.isDirty);

  return (
    <FormScreen
      header={<Header title={t('profile.title')} />}
      footer={form.isDirty && <SubmitButton form={form} label={t('common:actions.save')} />}
    >
      <View style={styles.avatar}>
        <Avatar name={account.display_name} size={96} />
      </View>
      <NameField
        control={form.control}
        name="display_name"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <View style={styles.details}>
        <AccountDetails />
      </View>
    </FormScreen>
  );
}
