import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountServices, useConfirm, usePlatform, useToast } from '@/shared/hooks';
import { AttachmentError } from '@/shared/services/attachments/errors';
import type { AttachmentState } from '@/shared/services/attachments/types';
import type { AttachmentInfo } from '@/shared/services/messaging/models';

/** Photos and voice messages up to this size download as soon as they are displayed. */
export const MAX_AUTOMATIC_DOWNLOAD_BYTES = 8 * 1024 * 1024;

export function useAttachmentState(attachmentId: string): AttachmentState {
  const { attachments } = useAccountServices();
  return useSyncExternalStore(
    useCallback(
      (listener) => attachments.subscribe(attachmentId, listener),
      [attachments, attachmentId],
    ),
    () => attachments.getState(attachmentId),
  );
}

/** The URI of the decrypted file, which is downloaded first if necessary. */
export function useAttachmentUri(attachmentId: string, isEnabled = true): UseQueryResult<string> {
  const { attachments } = useAccountServices();
  return useQuery({
    queryKey: ['attachmentUri', attachmentId],
    queryFn: () => attachments.download(attachmentId),
    enabled: isEnabled,
    staleTime: Infinity,
    retry: false,
  });
}

type OpenFile = (onReady: (uri: string) => unknown) => void;

/** The function downloads the file if necessary, then calls `onReady`. */
export function useOpenAttachment(attachmentId: string): OpenFile {
  const { attachments } = useAccountServices();
  const { showError } = useToast();
  return (onReady) => {
    attachments
      .download(attachmentId)
      .then(onReady)
      .catch((error: unknown) => {
        const isCancellation =
          error instanceof AttachmentError && error.code === 'transfer_cancelled';
        const isShownInBubble = attachments.getState(attachmentId).error === error;
        if (!isCancellation && !isShownInBubble) showError(error);
      });
  };
}

interface AttachmentActions {
  openFile: OpenFile;
  shareFile: () => void;
  /** Stops a download or, after confirmation, removes a message that is still uploading. */
  cancelTransfer: () => Promise<void>;
}

export function useAttachmentActions(
  messageId: string,
  attachment: AttachmentInfo,
): AttachmentActions {
  const { t } = useTranslation('attachments');
  const { attachments, messaging } = useAccountServices();
  const { mediaFiles } = usePlatform();
  const confirm = useConfirm();
  const { showError } = useToast();
  const openFile = useOpenAttachment(attachment.id);
  const isUploading = (): boolean => attachments.getState(attachment.id).status === 'uploading';

  return {
    openFile,
    shareFile: () => openFile((uri) => mediaFiles.openShareSheet(uri, attachment)),
    cancelTransfer: async () => {
      if (!isUploading()) return attachments.cancelDownload(attachment.id);
      const isConfirmed = await confirm({
        title: t('cancelUploadTitle'),
        message: t('cancelUploadMessage'),
        confirmLabel: t('cancelUploadConfirm'),
        cancelLabel: t('cancelUploadDismiss'),
        isDestructive: true,
      });
      // The upload can complete while the dialog is open.
      if (isConfirmed && isUploading())
        await messaging.messages.deleteLocally(messageId).catch(showError);
    },
  };
}
