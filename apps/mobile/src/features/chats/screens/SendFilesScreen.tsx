import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import { translateError } from '@/i18n';
import {
  Banner,
  Button,
  Card,
  Header,
  IconTile,
  KeyboardAvoidingScreen,
  ListRow,
  TextField,
} from '@/shared/components';
import { useConversation } from '@/shared/hooks';
import { useStyles } from '@/theme';

import { useSendFiles } from '../hooks/useSendFiles';
import { formatFileDetails, getPreviewAspectRatio, getThumbnailUri } from '../utils/files';
import { createStyles } from './styles/SendFilesScreen.styles';

export function SendFilesScreen({ route }: ScreenProps<'SendFiles'>): ReactNode {
  const { t } = useTranslation(['attachments', 'chats']);
  const styles = useStyles(createStyles);
  const title = useConversation(route.params.conversationId)?.title;
  const { pendingFiles, caption, setCaption, sendFiles, isSending, error } = useSendFiles(
    route.params,
  );

  return (
    <KeyboardAvoidingScreen
      header={<Header title={t('sendTo', { title })} backIcon="close" />}
      footer={
        <>
          {error && (
            <Banner tone="danger" icon="alert-circle-outline" message={translateError(error)} />
          )}
          <TextField
            label={t('caption')}
            value={caption}
            onChangeText={setCaption}
            enterKeyHint="done"
          />
          <Button
            label={t('chats:composer.send')}
            icon="send"
            isLoading={isSending}
            onPress={sendFiles}
          />
        </>
      }
    >
      <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.files}>
        {pendingFiles.map(({ file, media }) => (
          <Card key={file.uri} style={styles.card}>
            {media && (
              <Image
                source={file.mimeType.startsWith('image/') ? file.uri : getThumbnailUri(media)}
                alt={file.name}
                cachePolicy="none"
                style={{ aspectRatio: getPreviewAspectRatio(media) }}
              />
            )}
            <ListRow
              title={file.name}
              subtitle={formatFileDetails(file)}
              leading={!media && <IconTile icon="document-text" />}
            />
          </Card>
        ))}
      </ScrollView>
    </KeyboardAvoidingScreen>
  );
}
