import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import {
  AttachmentError,
  MAX_FILE_BYTES,
  type AttachmentState,
} from '@/shared/services/attachments';

import { createTestMessage } from '../../../../../testing/chatFactories';
import { createMockMediaFiles } from '../../../../../testing/mockMediaFiles';
import { pressButton } from '../../../../../testing/pressButton';
import { renderConversation } from '../../../../../testing/renderConversation';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const attachment = {
  id: 'attachment-1',
  name: 'Survey.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 4096,
};

async function pickDocument(size: number) {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'content://survey', name: 'Survey.zip', size, lastModified: 0 }],
  });
  const result = await renderConversation({}, { platform: { mediaFiles: createMockMediaFiles() } });
  await pressButton('Attach');
  await pressButton('File');
  return result;
}

async function renderFileMessage(stateOverrides: Partial<AttachmentState>) {
  const state: AttachmentState = {
    status: 'remote',
    transferredBytes: 0,
    error: null,
    ...stateOverrides,
  };
  const mediaFiles = createMockMediaFiles();
  const attachments = {
    getState: () => state,
    subscribe: () => () => {},
    download: async () => 'file:///Survey.pdf',
    cancelDownload: jest.fn(),
  };
  const message = createTestMessage({ content: { kind: 'file', attachment, caption: '' } });
  const { messaging } = await renderConversation(
    { messages: [message] },
    { platform: { mediaFiles }, services: { attachments } },
  );
  return { attachments, mediaFiles, messaging };
}

describe('picking a file', () => {
  it('accepts a file at the size limit', async () => {
    const { onNavigate } = await pickDocument(MAX_FILE_BYTES);

    expect(onNavigate).toHaveBeenCalledWith('SendFiles', expect.anything());
  });

  it('rejects a file one byte over the size limit', async () => {
    const { onNavigate } = await pickDocument(MAX_FILE_BYTES + 1);

    expect(await screen.findByText(/Files can be up to 5 GB/)).toBeOnTheScreen();
    expect(onNavigate).not.toHaveBeenCalled();
  });
});

describe('a file message', () => {
  it('opens the downloaded file in the share sheet', async () => {
    const { mediaFiles } = await renderFileMessage({ status: 'remote' });

    await pressButton('Download Survey.pdf');

    expect(mediaFiles.openShareSheet).toHaveBeenCalledWith('file:///Survey.pdf', attachment);
  });

  it('shows transfer progress', async () => {
    await renderFileMessage({ status: 'uploading', transferredBytes: 1024 });

    expect(screen.getByRole('progressbar', { name: 'Survey.pdf' })).toHaveAccessibilityValue({
      now: 25,
    });
  });

  it('cancels a download', async () => {
    const { attachments } = await renderFileMessage({ status: 'downloading' });

    await pressButton('Stop downloading Survey.pdf');

    expect(attachments.cancelDownload).toHaveBeenCalledWith(attachment.id);
  });

  it('removes the message when its upload is cancelled', async () => {
    const { messaging } = await renderFileMessage({ status: 'uploading' });

    await pressButton('Stop sending Survey.pdf');
    await pressButton('Stop sending');

    expect(messaging.messages.deleteLocally).toHaveBeenCalledWith('message-1');
  });

  it('explains why a tampered file was refused', async () => {
    await renderFileMessage({ error: new AttachmentError('file_corrupted', '') });

    expect(screen.getByText(/damaged or altered/)).toBeOnTheScreen();
  });
});
