import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/shared/components';
import { useConfirm, useToast } from '@/shared/hooks';
import { isAiEnabled } from '@/shared/utils/isAiEnabled';

import { useSpeechActions } from '../hooks/useSpeechActions';
import { stageViewAtom } from '../state';
import type { RoomSectionProps, RoomSheetProps } from './Room';

export function MoreSheet({
  session,
  snapshot,
  onOpenSheet,
  isOpen,
  onClose,
}: RoomSheetProps & RoomSectionProps): ReactNode {
  const { t } = useTranslation(['meetings', 'common', 'rooms']);
  const { showError } = useToast();
  const confirm = useConfirm();
  const [view, setView] = useAtom(stageViewAtom);
  const { self, media, meeting, isHost } = snapshot;
  const canEnableAi = isHost && meeting?.ai_allowed === true && !isAiEnabled(meeting);
  const speechActions = useSpeechActions(meeting, onOpenSheet);

  async function toggleScreenShare(): Promise<void> {
    const isEncrypted = session.context.preview.e2ee;
    if (isEncrypted || !(isHost || meeting?.screen_sharing_allowed)) {
      await confirm({
        title: t('more.sharingUnavailable'),
        message: t(isEncrypted ? 'more.sharingEncrypted' : 'more.sharingDisallowed'),
        confirmLabel: t('common:actions.close'),
        cancelLabel: null,
      });
      return;
    }
    await session.context.media.session.execute({
      type: 'setScreenShare',
      isEnabled: !media.isSharingScreen,
    });
  }

  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      actions={[
        {
          label: t(self.is_hand_raised ? 'more.lowerHand' : 'more.raiseHand'),
          icon: 'hand-left-outline',
          onPress: () =>
            session.updateSelf({ is_hand_raised: !self.is_hand_raised }).catch(showError),
        },
        {
          label: t(media.isSharingScreen ? 'more.stopSharing' : 'more.shareScreen'),
          icon: 'phone-portrait-outline',
          onPress: () => toggleScreenShare().catch(showError),
        },
        snapshot.attendees.length > 2 && {
          label: t(view === 'grid' ? 'more.speakerView' : 'more.gridView'),
          icon: view === 'grid' ? 'person-outline' : 'grid-outline',
          onPress: () => setView(view === 'grid' ? 'speaker' : 'grid'),
        },
        canEnableAi && {
          label: t('more.enableAi'),
          icon: 'sparkles-outline',
          onPress: () => onOpenSheet('participants'),
        },
        ...speechActions,
        { label: t('invite.title'), icon: 'link-outline', onPress: () => onOpenSheet('invite') },
        isHost && {
          label: t('rooms:sip.title'),
          icon: 'keypad-outline',
          onPress: () => onOpenSheet('sip'),
        },
        {
          label: t('connection.title'),
          icon: 'cellular-outline',
          onPress: () => onOpenSheet('connection'),
        },
      ]}
    />
  );
}
