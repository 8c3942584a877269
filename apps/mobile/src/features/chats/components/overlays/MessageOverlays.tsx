import { useAtomValue, useSetAtom } from 'jotai';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EmojiPicker from 'rn-emoji-keyboard';

import { ActionSheet, SectionHeader, Sheet } from '@/shared/components';
import { useIsAppCovered, useMessaging, useToast } from '@/shared/hooks';
import type { Message } from '@/shared/services/messaging/models';
import { useStyles } from '@/theme';

import { useMessage } from '../../hooks/useChatQueries';
import { useConversationView, type MessageOverlay } from '../../hooks/useConversationView';
import { useEmojiKeyboardProps } from '../../hooks/useEmojiKeyboardProps';
import { useMessageActions } from '../../hooks/useMessageActions';
import { describeContent } from '../../utils/describeMessage';
import { getMessagePermissions } from '../../utils/getMessagePermissions';
import { QuoteBlock } from '../QuoteBlock';
import { ReactionBar } from './ReactionBar';
import { ResponderList } from './ResponderList';
import { createStyles } from './styles/MessageOverlays.styles';

interface OverlaysProps {
  message: Message;
  openType: MessageOverlay['type'];
  canSend: boolean;
}

function Overlays({ message, openType, canSend }: OverlaysProps): ReactNode {
  const { id: messageId, content, reactions, pollResults } = message;
  const { t } = useTranslation(['chats', 'common']);
  const styles = useStyles(createStyles);
  const { messages } = useMessaging();
  const { showError } = useToast();
  const setOverlay = useSetAtom(useConversationView().overlayAtom);
  const actions = useMessageActions(message, canSend);
  const isCovered = useIsAppCovered();
  const emojiKeyboardProps = useEmojiKeyboardProps();

  const closeOverlay = (): void => setOverlay({ messageId, type: null });
  const setReaction = (emoji: string | null): void => {
    closeOverlay();
    messages.setReaction(messageId, emoji).catch(showError);
  };

  return (
    <>
      <ActionSheet isOpen={openType === 'actions'} onClose={closeOverlay} actions={actions}>
        <View style={styles.summary}>
          <QuoteBlock
            title={message.isOwn ? t('common:you') : message.senderName}
            {...describeContent(content)}
          />
          {getMessagePermissions(message, canSend).canRespond && (
            <ReactionBar
              ownEmoji={reactions.find(({ isOwn }) => isOwn)?.emoji}
              onReact={setReaction}
              onOpenPicker={() => setOverlay({ messageId, type: 'emojiPicker' })}
            />
          )}
        </View>
      </ActionSheet>

      <Sheet title={t('reactions.title')} isOpen={openType === 'reactions'} onClose={closeOverlay}>
        {reactions.map(({ emoji, userIds }) => (
          <ResponderList
            key={emoji}
            userIds={userIds}
            emoji={emoji}
            onRemoveOwn={() => setReaction(null)}
          />
        ))}
      </Sheet>

      {content.kind === 'poll' && (
        <Sheet title={t('poll.votes')} isOpen={openType === 'votes'} onClose={closeOverlay}>
          {pollResults?.voterIds.map((userIds, index) => (
            <Fragment key={index}>
              <SectionHeader title={`${content.options[index]} · ${userIds.length}`} />
              <ResponderList userIds={userIds} />
            </Fragment>
          ))}
        </Sheet>
      )}

      {openType === 'emojiPicker' && (
        <EmojiPicker
          {...emojiKeyboardProps}
          open={!isCovered}
          onClose={closeOverlay}
          onEmojiSelected={({ emoji }) => setReaction(emoji)}
        />
      )}
    </>
  );
}

function SelectedMessageOverlays({
  overlay,
  canSend,
}: {
  overlay: MessageOverlay;
  canSend: boolean;
}): ReactNode {
  const message = useMessage(overlay.messageId);
  return message && <Overlays message={message} openType={overlay.type} canSend={canSend} />;
}

/** The sheets of the selected message. They disappear if the message is deleted or expires. */
export function MessageOverlays({ canSend }: { canSend: boolean }): ReactNode {
  const overlay = useAtomValue(useConversationView().overlayAtom);
  return overlay && <SelectedMessageOverlays overlay={overlay} canSend={canSend} />;
}
