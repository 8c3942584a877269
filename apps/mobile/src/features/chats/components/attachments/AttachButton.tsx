import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ActionSheet, IconButton } from '@/shared/components';
import { useAppNavigation } from '@/shared/hooks';
import { useStyles, useTheme } from '@/theme';

import { useConversationView } from '../../hooks/useConversationView';
import { useFilePicker } from '../../hooks/useFilePicker';
import { createStyles } from './styles/AttachButton.styles';

export const AttachButton = memo(function AttachButton({
  isDisabled,
}: {
  isDisabled: boolean;
}): ReactNode {
  const { t } = useTranslation(['attachments', 'chats']);
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { conversationId } = useConversationView();
  const { pickFiles, isPicking } = useFilePicker();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {isPicking ? (
        <ActivityIndicator
          aria-label={t('preparing')}
          color={colors.primary}
          style={styles.indicator}
        />
      ) : (
        <IconButton
          icon="add"
          iconSize={30}
          color="primary"
          label={t('chats:composer.attach')}
          isDisabled={isDisabled}
          onPress={() => setIsOpen(true)}
        />
      )}
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: t('sources.library'),
            icon: 'images-outline',
            onPress: () => pickFiles('library'),
          },
          {
            label: t('sources.camera'),
            icon: 'camera-outline',
            onPress: () => pickFiles('camera'),
          },
          {
            label: t('sources.document'),
            icon: 'document-outline',
            onPress: () => pickFiles('document'),
          },
          {
            label: t('chats:poll.create'),
            icon: 'stats-chart-outline',
            onPress: () => navigation.navigate('NewPoll', { conversationId }),
          },
        ]}
      />
    </>
  );
});
