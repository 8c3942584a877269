import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { PeoplePicker } from '@/features/contacts';
import { Button, Header, KeyboardAvoidingScreen } from '@/shared/components';
import { useDiscardGuard } from '@/shared/hooks';
import type { Profile } from '@/shared/services/messaging/models';
import { MAX_GROUP_MEMBER_COUNT } from '@/shared/utils/messageLimits';

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>): ReactNode {
  const { t } = useTranslation(['groups', 'common']);
  const [members, setMembers] = useState<Profile[]>([]);
  useDiscardGuard(members.length > 0);
  return (
    <KeyboardAvoidingScreen
      header={<Header title={t('create.title')} />}
      footer={
        <Button
          label={t('common:actions.next')}
          isDisabled={members.length === 0}
          onPress={() => navigation.navigate('NameGroup', { members })}
        />
      }
    >
      <PeoplePicker
        selected={members}
        onChange={setMembers}
        maxCount={MAX_GROUP_MEMBER_COUNT - 1}
      />
    </KeyboardAvoidingScreen>
  );
}
