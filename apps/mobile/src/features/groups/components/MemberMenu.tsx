import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenConversation } from '@/features/contacts';
import { ActionSheet } from '@/shared/components';
import { useAppNavigation, useConfirm, useMessaging, useToast } from '@/shared/hooks';
import type { Conversation, GroupMember } from '@/shared/services/messaging/models';

interface MemberMenuProps {
  group: Conversation;
  member: GroupMember;
  isOpen: boolean;
  onClose: () => void;
}

export function MemberMenu({ group, member, ...sheetProps }: MemberMenuProps): ReactNode {
  const { t } = useTranslation(['groups', 'common']);
  const navigation = useAppNavigation();
  const { groups } = useMessaging();
  const { openDirectConversation } = useOpenConversation();
  const confirm = useConfirm();
  const { showError } = useToast();

  const removeMember = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('member.removeTitle', { name: member.displayName }),
      message: t('member.removeMessage'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await groups.removeMember(group.id, member.id).catch(showError);
  };

  return (
    <ActionSheet
      {...sheetProps}
      title={member.displayName}
      actions={[
        {
          label: t('member.message'),
          icon: 'chatbubble-outline',
          onPress: () => openDirectConversation(member),
        },
        {
          label: t('member.view'),
          icon: 'person-outline',
          onPress: () =>
            navigation.navigate('ContactProfile', { userId: member.id, conversationId: group.id }),
        },
        group.isAdministrator &&
          member.isAwaitingApproval && {
            label: t('member.approve'),
            icon: 'key-outline',
            onPress: () => groups.approveMemberKey(group.id, member.id).catch(showError),
          },
        group.isAdministrator && {
          label: t(member.isAdministrator ? 'member.demote' : 'member.promote'),
          icon: 'ribbon-outline',
          onPress: () =>
            groups.setAdministrator(group.id, member.id, !member.isAdministrator).catch(showError),
        },
        group.isAdministrator && {
          label: t('member.remove'),
          icon: 'person-remove-outline',
          isDestructive: true,
          onPress: removeMember,
        },
      ]}
    />
  );
}
