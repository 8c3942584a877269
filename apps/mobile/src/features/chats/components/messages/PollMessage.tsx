import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, SelectionMark, Text, Touchable } from '@/shared/components';
import { useConversation, useMessaging, useToast } from '@/shared/hooks';
import type { Message, PollContent, PollResults } from '@/shared/services/messaging/models';
import { useStyles } from '@/theme';

import { useConversationView } from '../../hooks/useConversationView';
import { useOpenMessageMenu } from '../../hooks/useOpenMessageMenu';
import { toggleVote } from '../../utils/polls';
import { MessageFooter } from './MessageFooter';
import { createStyles } from './styles/PollMessage.styles';

const EMPTY_RESULTS: PollResults = { voterIds: [], voterCount: 0, ownOptionIndexes: [] };

interface PollMessageProps {
  message: Message;
  content: PollContent;
}

export function PollMessage({ message, content }: PollMessageProps): ReactNode {
  const { question, options, isMultipleChoice } = content;
  const { voterIds, voterCount, ownOptionIndexes } = message.pollResults ?? EMPTY_RESULTS;
  const { t } = useTranslation('chats');
  const styles = useStyles(createStyles);
  const { messages } = useMessaging();
  const { showError } = useToast();
  const openMenu = useOpenMessageMenu(message.id);
  const setOverlay = useSetAtom(useConversationView().overlayAtom);
  // Voters who have since left the group still count.
  const memberCount = Math.max(
    voterCount,
    useConversation(message.conversationId)?.memberCount ?? 0,
  );

  return (
    <View style={styles.poll}>
      <Text variant="bodyStrong">{question}</Text>
      <Text variant="caption" color="textMuted">
        {t(isMultipleChoice ? 'poll.chooseMany' : 'poll.chooseOne')}
      </Text>
      {options.map((option, index) => {
        const count = voterIds[index]?.length ?? 0;
        const isSelected = ownOptionIndexes.includes(index);
        return (
          <Touchable
            key={index}
            role={isMultipleChoice ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            aria-label={t('poll.optionVotes', { option, count })}
            onPress={() =>
              messages
                .castVote(message.id, toggleVote(ownOptionIndexes, index, isMultipleChoice))
                .catch(showError)
            }
            onLongPress={openMenu}
            style={styles.option}
          >
            <SelectionMark
              variant={isMultipleChoice ? 'checkbox' : 'check'}
              isSelected={isSelected}
            />
            <View style={styles.result}>
              <View style={styles.labels}>
                <Text style={styles.optionText}>{option}</Text>
                <Text variant="small" color="textMuted">
                  {count}
                </Text>
              </View>
              <ProgressBar fraction={voterCount === 0 ? 0 : count / voterCount} />
            </View>
          </Touchable>
        );
      })}
      <MessageFooter message={message}>
        <Touchable
          hitSlop={14}
          onPress={() => setOverlay({ messageId: message.id, type: 'votes' })}
        >
          <Text variant="caption" color="textMuted">
            {t('poll.turnout', { voterCount, memberCount })}
          </Text>
        </Touchable>
      </MessageFooter>
    </View>
  );
}
