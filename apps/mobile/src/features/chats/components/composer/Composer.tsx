import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View } from 'react-native';

import { IconButton } from '@/shared/components';
import { useHardwareBack } from '@/shared/hooks';
import { useStyles, useTheme } from '@/theme';

import { useComposer } from '../../hooks/useComposer';
import { useVoiceRecorder } from '../../hooks/useVoiceRecorder';
import { AttachButton } from '../attachments/AttachButton';
import { RecordButton } from '../voice/RecordButton';
import { RecordingBar } from '../voice/RecordingBar';
import { ComposerTargetBar } from './ComposerTargetBar';
import { EmojiPanel } from './EmojiPanel';
import { createStyles } from './styles/Composer.styles';

/** Owns the input text, so that a keystroke re-renders nothing outside this component. */
export const Composer = memo(function Composer(): ReactNode {
  const { t } = useTranslation(['chats', 'common']);
  const styles = useStyles(createStyles);
  const { colors, isDark } = useTheme();
  const { text, target, changeText, clearTarget, submitText, sendVoiceDraft } = useComposer();
  const recorder = useVoiceRecorder(sendVoiceDraft);
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef({ start: text.length, end: text.length });
  const [isEmojiPanelOpen, setIsEmojiPanelOpen] = useState(false);
  const isEditing = target?.mode === 'edit';
  const targetMessageId = target?.messageId;
  const hasText = text.trim() !== '';

  useHardwareBack(isEmojiPanelOpen, () => setIsEmojiPanelOpen(false));
  useEffect(() => {
    if (targetMessageId) inputRef.current?.focus();
  }, [targetMessageId]);

  const toggleEmojiPanel = (): void => {
    if (isEmojiPanelOpen) inputRef.current?.focus();
    else Keyboard.dismiss();
    setIsEmojiPanelOpen(!isEmojiPanelOpen);
  };

  const insertEmoji = (emoji: string): void => {
    const textBeforeCursor = text.slice(0, selectionRef.current.start) + emoji;
    changeText(textBeforeCursor + text.slice(selectionRef.current.end));
    selectionRef.current = { start: textBeforeCursor.length, end: textBeforeCursor.length };
  };

  const renderMainButton = (): ReactNode => {
    const appearance = { color: 'onPrimary', backgroundColor: 'primary', iconSize: 20 } as const;
    if (recorder.status === 'locked' || recorder.status === 'draft') {
      return (
        <IconButton
          {...appearance}
          icon="send"
          label={t('composer.send')}
          onPress={recorder.send}
        />
      );
    }
    if (isEditing) {
      return (
        <IconButton
          {...appearance}
          icon="checkmark"
          label={t('common:actions.save')}
          isDisabled={!hasText}
          onPress={submitText}
        />
      );
    }
    return hasText ? (
      <IconButton {...appearance} icon="send" label={t('composer.send')} onPress={submitText} />
    ) : (
      <RecordButton recorder={recorder} />
    );
  };

  return (
    <>
      {target && <ComposerTargetBar target={target} onClear={clearTarget} />}
      <View style={styles.row}>
        {recorder.status === 'idle' ? (
          <>
            <AttachButton isDisabled={isEditing} />
            <View style={styles.field}>
              <TextInput
                ref={inputRef}
                aria-label={t('composer.placeholder')}
                placeholder={t('composer.placeholder')}
                placeholderTextColor={colors.textMuted}
                cursorColor={colors.primary}
                keyboardAppearance={isDark ? 'dark' : 'light'}
                multiline
                value={text}
                onChangeText={changeText}
                onFocus={() => setIsEmojiPanelOpen(false)}
                onSelectionChange={({ nativeEvent }) => {
                  selectionRef.current = nativeEvent.selection;
                }}
                style={styles.input}
              />
              <IconButton
                icon={isEmojiPanelOpen ? 'keypad-outline' : 'happy-outline'}
                label={t(isEmojiPanelOpen ? 'composer.keyboard' : 'composer.emoji')}
                color="textMuted"
                size={42}
                onPress={toggleEmojiPanel}
              />
            </View>
          </>
        ) : (
          <RecordingBar recorder={recorder} />
        )}
        {renderMainButton()}
      </View>
      {isEmojiPanelOpen && recorder.status === 'idle' && <EmojiPanel onSelect={insertEmoji} />}
    </>
  );
});
