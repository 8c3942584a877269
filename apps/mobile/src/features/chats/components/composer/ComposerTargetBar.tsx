import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/shared/components';
import { useStyles } from '@/theme';

import { useMessage } from '../../hooks/useChatQueries';
import type { ComposerTarget } from '../../hooks/useConversationView';
import { describeContent } from '../../utils/describeMessage';
import { QuoteBlock } from '../QuoteBlock';
import { createStyles } from './styles/ComposerTargetBar.styles';

interface ComposerTargetBarProps {
  target: ComposerTarget;
  onClear: () => void;
}

/** The message being replied to or edited. The target clears when that message expires. */
export function ComposerTargetBar({ target, onClear }: ComposerTargetBarProps): ReactNode {
  const { t } = useTranslation(['chats', 'common']);
  const styles = useStyles(createStyles);
  const message = useMessage(target.messageId);

  useEffect(() => {
    if (!message) onClear();
  }, [message, onClear]);

  if (!message) return null;
  const senderName = message.isOwn ? t('common:you') : message.senderName;
  return (
    <View style={styles.bar}>
      <View style={styles.quote}>
        <QuoteBlock
          title={target.mode === 'edit' ? t('composer.editing') : senderName}
          {...describeContent(message.content)}
        />
      </View>
      <IconButton
        icon="close"
        color="textMuted"
        label={t('common:actions.cancel')}
        onPress={onClear}
      />
    </View>
  );
}
