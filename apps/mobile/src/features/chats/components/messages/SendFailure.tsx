import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/i18n';
import { Text, Touchable } from '@/shared/components';
import { useMessaging, useToast } from '@/shared/hooks';
import type { Message } from '@/shared/services/messaging/models';
import { useStyles } from '@/theme';

import { createStyles } from './styles/SendFailure.styles';

export function SendFailure({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation('chats');
  const styles = useStyles(createStyles);
  const { messages } = useMessaging();
  const { showError } = useToast();
  const align = message.isOwn ? 'right' : 'left';
  return (
    <Touchable
      onPress={() => messages.retryMessage(message.id).catch(showError)}
      style={styles.failure}
    >
      <Text variant="captionStrong" color="danger" align={align}>
        {t(message.state === 'failed' ? 'message.retry' : 'message.retryUpdate')}
      </Text>
      <Text variant="caption" color="textMuted" align={align}>
        {translateError({ code: message.failureCode })}
      </Text>
    </Touchable>
  );
}
