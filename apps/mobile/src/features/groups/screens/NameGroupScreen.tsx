import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import { PersonRow, useOpenConversation } from '@/features/contacts';
import {
  FormTextField,
  Header,
  KeyboardAvoidingScreen,
  SectionHeader,
  SubmitButton,
} from '@/shared/components';
import { useMessaging } from '@/shared/hooks';
import { useStyles } from '@/theme';

import { useGroupNameForm } from '../hooks/useGroupNameForm';
import { createStyles } from './styles/NameGroupScreen.styles';

export function NameGroupScreen({ route }: ScreenProps<'NameGroup'>): ReactNode {
  const { members } = route.params;
  const { t } = useTranslation('groups');
  const styles = useStyles(createStyles);
  const { groups } = useMessaging();
  const { openConversation } = useOpenConversation();
  const form = useGroupNameForm('', async (name) => {
    const memberIds = members.map(({ id }) => id);
    openConversation(await groups.createGroup(name, memberIds));
  });

  return (
    <KeyboardAvoidingScreen
      header={<Header title={t('create.nameTitle')} />}
      footer={<SubmitButton form={form} label={t('create.submit')} />}
    >
      <View style={styles.field}>
        <FormTextField
          control={form.control}
          name="name"
          label={t('name')}
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
      </View>
      <SectionHeader title={t('members', { memberCount: members.length })} />
      <FlatList
        data={members}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PersonRow profile={item} />}
      />
    </KeyboardAvoidingScreen>
  );
}
