import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { FormScreen, FormTextField, Header, SubmitButton } from '@/shared/components';
import { useConversation, useMessaging } from '@/shared/hooks';

import { useGroupNameForm } from '../hooks/useGroupNameForm';

export function RenameGroupScreen({ navigation, route }: ScreenProps<'RenameGroup'>): ReactNode {
  const { conversationId } = route.params;
  const { t } = useTranslation(['groups', 'common']);
  const { groups } = useMessaging();
  const currentName = useConversation(conversationId)?.title ?? '';
  const form = useGroupNameForm(currentName, async (name) => {
    if (name !== currentName) await groups.renameGroup(conversationId, name);
    navigation.popTo('GroupInfo', { conversationId });
  });

  return (
    <FormScreen header={<Header title={t('rename')} />}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('name')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('common:actions.save')} />
    </FormScreen>
  );
}
