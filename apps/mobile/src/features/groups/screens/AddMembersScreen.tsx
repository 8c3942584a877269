import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { useMembers } from '@/features/chats';
import { PeoplePicker } from '@/features/contacts';
import { translateError } from '@/i18n';
import { Banner, Button, Header, KeyboardAvoidingScreen, Text } from '@/shared/components';
import { useDiscardGuard, useMessaging } from '@/shared/hooks';
import type { Profile } from '@/shared/services/messaging/models';
import { MAX_GROUP_MEMBER_COUNT } from '@/shared/utils/messageLimits';

export function AddMembersScreen({ navigation, route }: ScreenProps<'AddMembers'>): ReactNode {
  const { conversationId } = route.params;
  const { t } = useTranslation('groups');
  const { groups } = useMessaging();
  const memberIds = useMembers(conversationId).map(({ id }) => id);
  const [selected, setSelected] = useState<Profile[]>([]);
  const {
    mutate: addMembers,
    error,
    isPending,
  } = useMutation({
    mutationFn: () =>
      groups.addMembers(
        conversationId,
        selected.map(({ id }) => id),
      ),
    onSuccess: () => navigation.popTo('GroupInfo', { conversationId }),
  });
  useDiscardGuard(selected.length > 0);

  return (
    <KeyboardAvoidingScreen
      header={<Header title={t('add.title')} />}
      footer={
        <>
          {error && (
            <Banner tone="danger" icon="alert-circle-outline" message={translateError(error)} />
          )}
          <Text variant="caption" color="textMuted" align="center">
            {t('add.note')}
          </Text>
          <Button
            label={t('add.submit')}
            isDisabled={selected.length === 0}
            isLoading={isPending}
            onPress={addMembers}
          />
        </>
      }
    >
      <PeoplePicker
        selected={selected}
        onChange={setSelected}
        excludedIds={memberIds}
        maxCount={MAX_GROUP_MEMBER_COUNT - memberIds.length}
      />
    </KeyboardAvoidingScreen>
  );
}
