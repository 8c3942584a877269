import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { EmojiKeyboard } from 'rn-emoji-keyboard';

import { useTheme } from '@/theme';

type EmojiKeyboardProps = Pick<
  ComponentProps<typeof EmojiKeyboard>,
  'theme' | 'translation' | 'categoryPosition'
>;

export function useEmojiKeyboardProps(): EmojiKeyboardProps {
  const { t } = useTranslation('chats');
  const { colors } = useTheme();
  return {
    categoryPosition: 'top',
    translation: t('emojiCategories', { returnObjects: true }),
    theme: {
      backdrop: colors.scrim,
      knob: colors.surface,
      container: colors.surface,
      header: colors.textMuted,
      skinTonesContainer: colors.control,
      category: {
        icon: colors.textMuted,
        iconActive: colors.primary,
        container: colors.surface,
        containerActive: colors.primaryTint,
      },
    },
  };
}
