import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmojiKeyboard } from 'rn-emoji-keyboard';

import { useStyles } from '@/theme';

import { useEmojiKeyboardProps } from '../../hooks/useEmojiKeyboardProps';
import { createStyles } from './styles/EmojiPanel.styles';

export function EmojiPanel({ onSelect }: { onSelect: (emoji: string) => void }): ReactNode {
  const styles = useStyles(createStyles);
  const keyboardProps = useEmojiKeyboardProps();
  return (
    <View style={styles.panel}>
      <EmojiKeyboard
        {...keyboardProps}
        disableSafeArea
        styles={{ container: styles.keyboard, header: styles.header }}
        onEmojiSelected={({ emoji }) => onSelect(emoji)}
      />
    </View>
  );
}
