import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import {
  useAppNavigation,
  useConfirm,
  useIsAudioSessionReserved,
  usePlatform,
  useSettingsPrompt,
  useToast,
} from '@/shared/hooks';
import { MAX_FILE_BYTES } from '@/shared/services/attachments/layout';
import { formatFileSize } from '@/shared/utils';

import { prepareMedia, type PickedFile } from '../media/prepareMedia';
import { useConversationView } from './useConversationView';

const MAX_SELECTED_MEDIA_COUNT = 10;

type FileSource = 'library' | 'camera' | 'document';

/** Picks files, refuses any over the size limit, and opens the screen that sends them. */
export function useFilePicker(): { pickFiles: (source: FileSource) => void; isPicking: boolean } {
  const { t } = useTranslation(['attachments', 'common']);
  const navigation = useAppNavigation();
  const store = useStore();
  const { mediaFiles } = usePlatform();
  const confirm = useConfirm();
  const isAudioReserved = useIsAudioSessionReserved();
  const promptForSettings = useSettingsPrompt();
  const { showError } = useToast();
  const { conversationId, composerTargetAtom } = useConversationView();

  const pickers: Record<FileSource, () => Promise<PickedFile[]>> = {
    library: async () => {
      const { assets } = await ImagePicker.launchImageLibraryAsync({
        // A video's thumbnail needs a player, which would take over the audio session.
        mediaTypes: isAudioReserved ? ['images'] : ['images', 'videos'],
        allowsMultipleSelection: true,
        selectionLimit: MAX_SELECTED_MEDIA_COUNT,
      });
      return prepareMedia(assets ?? [], mediaFiles);
    },
    camera: async () => {
      if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
        await promptForSettings(t('cameraDeniedTitle'), t('cameraDeniedMessage'));
        return [];
      }
      const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] });
      return prepareMedia(assets ?? [], mediaFiles);
    },
    document: async () => {
      // The file is neither copied nor read before its size is checked.
      const { assets } = await getDocumentAsync({
        multiple: true,
        copyToCacheDirectory: false,
        base64: false,
      });
      return Promise.all(
        (assets ?? []).map(async ({ uri, name, mimeType, size }) => ({
          file: {
            uri,
            name,
            mimeType: mimeType || 'application/octet-stream',
            sizeBytes: size ?? (await mediaFiles.getSize(uri)),
          },
        })),
      );
    },
  };

  const reviewFiles = async (files: PickedFile[]): Promise<void> => {
    const oversizedFile = files.find(({ file }) => file.sizeBytes > MAX_FILE_BYTES)?.file;
    if (oversizedFile) {
      files.forEach(({ file }) => mediaFiles.deleteCachedFile(file.uri));
      await confirm({
        title: t('tooLargeTitle'),
        message: t('tooLargeMessage', {
          name: oversizedFile.name,
          size: formatFileSize(oversizedFile.sizeBytes),
          maxSize: formatFileSize(MAX_FILE_BYTES),
        }),
        confirmLabel: t('common:actions.close'),
        cancelLabel: null,
      });
    } else if (files.length > 0) {
      navigation.navigate('SendFiles', {
        conversationId,
        files,
        replyToId: store.get(composerTargetAtom)?.messageId,
      });
      store.set(composerTargetAtom, null);
    }
  };

  const { mutate, isPending } = useMutation({
    mutationFn: (source: FileSource) => pickers[source](),
    onSuccess: (files) => void reviewFiles(files),
    onError: showError,
  });
  return { pickFiles: mutate, isPicking: isPending };
}
