import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlockUser } from '@/features/contacts';
import { ActionSheet } from '@/shared/components';
import { useAppNavigation, useConfirm, useToast } from '@/shared/hooks';
import type { Attendee } from '@/shared/services/meetings';

import type { RoomSheetProps } from './Room';

export function AttendeeActionSheet({
  session,
  snapshot: { isHost },
  attendee,
  isOpen,
  onClose,
}: RoomSheetProps & { attendee: Attendee }): ReactNode {
  const { t } = useTranslation('meetings');
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { showError } = useToast();
  const { blockUser } = useBlockUser();
  const { identity, name, userId } = attendee;

  async function confirmAction(action: 'make_host' | 'remove'): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`host.${action}.title`, { name }),
      message: t(`host.${action}.message`),
      confirmLabel: t(`host.${action}.action`),
      isDestructive: action === 'remove',
    });
    if (isConfirmed) await session.manageParticipant(identity, action).catch(showError);
  }

  function openReport(): void {
    const meetingId = session.context.preview.id;
    if (userId) navigation.navigate('Report', { userId, displayName: name });
    else navigation.navigate('ReportGuest', { meetingId, participantId: identity, name });
  }

  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={name}
      actions={[
        isHost &&
          attendee.isMicrophoneOn && {
            label: t('host.mute'),
            icon: 'mic-off-outline',
            onPress: () => session.manageParticipant(identity, 'mute').catch(showError),
          },
        isHost &&
          userId !== null && {
            label: t('host.make_host.action'),
            icon: 'star-outline',
            onPress: () => confirmAction('make_host'),
          },
        { label: t('participants.report'), icon: 'flag-outline', onPress: openReport },
        userId !== null && {
          label: t('participants.block'),
          icon: 'ban-outline',
          isDestructive: true,
          onPress: () => blockUser({ id: userId, displayName: name }),
        },
        isHost && {
          label: t('host.remove.action'),
          icon: 'person-remove-outline',
          isDestructive: true,
          onPress: () => confirmAction('remove'),
        },
      ]}
    />
  );
}
