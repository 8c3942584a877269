import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text, Touchable } from '@/shared/components';
import type { Message } from '@/shared/services/messaging/models';
import { useStyles } from '@/theme';

import { useConversationView } from '../../hooks/useConversationView';
import { createStyles } from './styles/ReactionSummary.styles';

const MAX_DISPLAYED_EMOJI_COUNT = 4;

export function ReactionSummary({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation('chats');
  const styles = useStyles(createStyles);
  const setOverlay = useSetAtom(useConversationView().overlayAtom);
  const emojis = message.reactions
    .slice(0, MAX_DISPLAYED_EMOJI_COUNT)
    .map(({ emoji }) => emoji)
    .join('');
  const reactionCount = message.reactions.flatMap(({ userIds }) => userIds).length;
  return (
    <Touchable
      aria-label={t('reactions.summary', { emojis, reactionCount })}
      hitSlop={10}
      onPress={() => setOverlay({ messageId: message.id, type: 'reactions' })}
      style={styles.summary}
    >
      <Text variant="small">{emojis}</Text>
      {reactionCount > 1 && (
        <Text variant="captionStrong" color="textMuted">
          {reactionCount}
        </Text>
      )}
    </Touchable>
  );
}
