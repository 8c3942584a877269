import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import type { RootStackParamList } from '@/app/navigation/types';
import { useAppNavigation, useDiscardGuard, useMessaging, usePlatform } from '@/shared/hooks';

import type { PickedFile } from '../media/prepareMedia';

interface FileSender {
  /** After a failure, the files that have not been queued yet. */
  pendingFiles: PickedFile[];
  caption: string;
  setCaption: (caption: string) => void;
  sendFiles: () => void;
  isSending: boolean;
  error: Error | null;
}

/** Sends one message per file. The caption and the reply belong to the last one. */
export function useSendFiles({
  conversationId,
  files,
  replyToId,
}: RootStackParamList['SendFiles']): FileSender {
  const navigation = useAppNavigation();
  const { messages } = useMessaging();
  const { mediaFiles } = usePlatform();
  const [pendingFiles, setPendingFiles] = useState(files);
  const [caption, setCaption] = useState('');

  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      for (const [index, pickedFile] of pendingFiles.entries()) {
        const isLast = index === pendingFiles.length - 1;
        setPendingFiles(pendingFiles.slice(index));
        await messages.sendMessage(
          conversationId,
          { kind: 'file', ...pickedFile, caption: isLast ? caption.trim() : '' },
          { replyToId: isLast ? replyToId : undefined },
        );
        mediaFiles.deleteCachedFile(pickedFile.file.uri);
      }
    },
  });

  // While sending, the mutation still needs the files and deletes each one itself.
  const deleteUnsentFiles = useEffectEvent(() => {
    if (!isPending) pendingFiles.forEach(({ file }) => mediaFiles.deleteCachedFile(file.uri));
  });
  useEffect(() => () => deleteUnsentFiles(), []);
  useDiscardGuard(caption.trim() !== '' && !isPending);

  return {
    pendingFiles,
    caption,
    setCaption,
    sendFiles: () =>
      mutate(undefined, { onSuccess: () => navigation.popTo('Conversation', { conversationId }) }),
    isSending: isPending,
    error,
  };
}
