import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { translateError } from '@/i18n';
import { FieldError, IconButton } from '@/shared/components';
import { useToast } from '@/shared/hooks';
import type { MeetingSession } from '@/shared/services/meetings';
import { MAX_MEETING_MESSAGE_LENGTH } from '@/shared/utils/meetingLimits';
import { useStyles, useTheme } from '@/theme';

import { useMeetingChat } from '../hooks/useMeetingSession';
import { createStyles } from './styles/MeetingChatComposer.styles';

interface MeetingChatComposerProps {
  session: MeetingSession;
  isConnected: boolean;
}

export function MeetingChatComposer({ session, isConnected }: MeetingChatComposerProps): ReactNode {
  const { t } = useTranslation('meetings');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { showError } = useToast();
  const { draft } = useMeetingChat(session);
  const isTooLong = draft.length > MAX_MEETING_MESSAGE_LENGTH;
  const canSend = isConnected && !isTooLong && draft.trim() !== '';
  const sendDraft = (): unknown => canSend && session.chat.sendDraft().catch(showError);

  return (
    <View style={styles.composer}>
      {isTooLong && (
        <FieldError
          message={translateError({
            code: 'text_too_long',
            params: { limit: MAX_MEETING_MESSAGE_LENGTH },
          })}
        />
      )}
      <View style={styles.row}>
        <TextInput
          aria-label={t('chat.placeholder')}
          placeholder={t('chat.placeholder')}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance="dark"
          returnKeyType="send"
          submitBehavior="submit"
          value={draft}
          onChangeText={(text) => session.chat.setDraft(text)}
          onSubmitEditing={sendDraft}
          style={styles.input}
        />
        <IconButton
          icon="send"
          iconSize={20}
          label={t('chat.send')}
          color="onPrimary"
          backgroundColor="primary"
          isDisabled={!canSend}
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}
