import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTimer, TimerSheet } from '@/features/chats';
import { Avatar, Divider, ListRow, SwitchRow, Tag, Text } from '@/shared/components';
import { useAppNavigation, useConfirm, useMessaging, useToast } from '@/shared/hooks';
import type { Conversation } from '@/shared/services/messaging/models';
import { useStyles } from '@/theme';

import { createStyles } from './styles/GroupSummary.styles';

/** The group's name and settings. */
export function GroupSummary({ group }: { group: Conversation }): ReactNode {
  const { t } = useTranslation(['groups', 'chats']);
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const { conversations, groups } = useMessaging();
  const confirm = useConfirm();
  const { showError } = useToast();
  const [isTimerOpen, setIsTimerOpen] = useState(false);

  const leaveGroup = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('leave.title', { name: group.title }),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed)
      await groups.leaveGroup(group.id).then(() => navigation.popTo('Home'), showError);
  };

  return (
    <>
      <View style={styles.heading}>
        <Avatar name={group.title} isGroup size={96} />
        <Text variant="heading" align="center">
          {group.title}
        </Text>
        <Tag label={t('info.encrypted')} icon="lock-closed" />
      </View>
      <Divider variant="section" />
      {group.sendRestriction === 'notMember' ? (
        <ListRow icon="information-circle-outline" title={t('chats:restrictions.notMember')} />
      ) : (
        <>
          {group.isAdministrator && (
            <ListRow
              icon="create-outline"
              title={t('rename')}
              hasChevron
              onPress={() => navigation.navigate('RenameGroup', { conversationId: group.id })}
            />
          )}
          <ListRow
            icon="timer-outline"
            title={t('chats:timer.title')}
            value={formatTimer(group.disappearSeconds)}
            hasChevron
            isDisabled={group.sendRestriction !== null}
            onPress={() => setIsTimerOpen(true)}
          />
          <SwitchRow
            icon="notifications-off-outline"
            title={t('chats:menu.mute')}
            value={group.isMuted}
            onValueChange={(isMuted) => conversations.setMuted(group.id, isMuted)}
          />
          <ListRow
            icon="exit-outline"
            title={t('leave.action')}
            isDestructive
            onPress={leaveGroup}
          />
        </>
      )}
      <Divider variant="section" />
      <TimerSheet conversation={group} isOpen={isTimerOpen} onClose={() => setIsTimerOpen(false)} />
    </>
  );
}
