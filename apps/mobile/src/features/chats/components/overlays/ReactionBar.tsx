import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text, Touchable } from '@/shared/components';
import { useStyles } from '@/theme';

import { createStyles } from './styles/ReactionBar.styles';

const QUICK_REACTIONS = ['👍', '❤️', '😂', '😮', '🙏'];

interface ReactionBarProps {
  ownEmoji: string | undefined;
  /** `null` removes the user's reaction. */
  onReact: (emoji: string | null) => void;
  onOpenPicker: () => void;
}

export function ReactionBar({ ownEmoji, onReact, onOpenPicker }: ReactionBarProps): ReactNode {
  const { t } = useTranslation('chats');
  const styles = useStyles(createStyles);
  return (
    <View style={styles.bar}>
      {QUICK_REACTIONS.map((emoji) => (
        <Touchable
          key={emoji}
          role="checkbox"
          aria-checked={emoji === ownEmoji}
          aria-label={t('reactions.react', { emoji })}
          onPress={() => onReact(emoji === ownEmoji ? null : emoji)}
          style={[styles.reaction, emoji === ownEmoji && styles.selected]}
        >
          <Text allowFontScaling={false} style={styles.emoji}>
            {emoji}
          </Text>
        </Touchable>
      ))}
      <IconButton
        icon="add"
        label={t('reactions.more')}
        color="textMuted"
        backgroundColor="control"
        onPress={onOpenPicker}
      />
    </View>
  );
}
