import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmojiKeyboard } from 'rn-emoji-keyboard';

import { useStyles } from '@/theme';

import { useEmojiKeyboardProps } from '../../hooks/useEmojiKeyboardProps';
import { createStyles } from './styles/EmojiPanel.styles';

export function EmojiPanel({ onSelect }: { onSelect: (emoji: string) => void }): ReactNode {
  const styles = useStyles(createStyles);
  const keyboardProps = useEmojiKeyboardProps();
  // rn-emoji-keyboard memoises each key with the handler of its first render.
  const onSelectRef = useRef(onSelect);
  useEffect(() => {
    onSelectRef.current = onSelect;
  });

  return (
    <View style={styles.panel}>
      <EmojiKeyboard
        {...keyboardProps}
        disableSafeArea
        emojiSize={24}
        styles={{ container: styles.keyboard, header: styles.header }}
        onEmojiSelected={({ emoji }) => onSelectRef.current(emoji)}
      />
    </View>
  );
}
