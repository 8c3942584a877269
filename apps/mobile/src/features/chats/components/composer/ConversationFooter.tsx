import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBlockUser } from '@/features/contacts';
import { Button, Text } from '@/shared/components';
import { useAppNavigation, useMessaging } from '@/shared/hooks';
import type { Contact, Conversation } from '@/shared/services/messaging/models';
import { getFirstName } from '@/shared/utils';
import { useStyles } from '@/theme';

import { Composer } from './Composer';
import { createStyles } from './styles/ConversationFooter.styles';

function KeyChangeWarning({ peer }: { peer: Contact }): ReactNode {
  const { t } = useTranslation(['chats', 'contacts']);
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const { contacts } = useMessaging();
  return (
    <View style={[styles.notice, styles.warning]}>
      <Text variant="small" color="warning" align="center">
        {t('keyChange.message', { name: getFirstName(peer.displayName) })}
      </Text>
      <View style={styles.actions}>
        <Button
          label={t('contacts:verify.title')}
          size="small"
          onPress={() => navigation.navigate('VerifyContact', { userId: peer.id })}
        />
        <Button
          label={t('keyChange.accept')}
          size="small"
          variant="text"
          onPress={() => contacts.acceptKeyChange(peer.id)}
        />
      </View>
    </View>
  );
}

/** The composer, or the reason why the user cannot send. */
export function ConversationFooter({
  conversation: { peer, isPeerWithoutKeys, sendRestriction },
}: {
  conversation: Conversation;
}): ReactNode {
  const { t } = useTranslation(['chats', 'contacts']);
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { unblockUser } = useBlockUser();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
      {sendRestriction ? (
        <View style={styles.notice}>
          <Text variant="small" color="textMuted" align="center">
            {t(`restrictions.${sendRestriction}`)}
          </Text>
          {peer?.isBlocked && (
            <Button
              label={t('contacts:block.unblock')}
              size="small"
              variant="secondary"
              onPress={() => unblockUser(peer)}
            />
          )}
        </View>
      ) : (
        <>
          {peer?.verification === 'changed' && <KeyChangeWarning peer={peer} />}
          {peer && isPeerWithoutKeys && (
            <View style={[styles.notice, styles.warning]}>
              <Text variant="small" color="warning" align="center">
                {t('conversation.peerWithoutKeys', { name: getFirstName(peer.displayName) })}
              </Text>
            </View>
          )}
          <Composer />
        </>
      )}
    </View>
  );
}
