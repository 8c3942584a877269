import { screen, userEvent } from '@testing-library/react-native';

import { createMockMediaFiles } from '../../../../testing/mockMediaFiles';
import { createMockMessaging } from '../../../../testing/mockMessaging';
import { pressButton } from '../../../../testing/pressButton';
import { renderScreen } from '../../../../testing/render';
import { SendFilesScreen } from './SendFilesScreen';

const files = ['First.pdf', 'Second.pdf'].map((name) => ({
  file: { uri: `file:///${name}`, name, mimeType: 'application/pdf', sizeBytes: 1 },
}));

async function renderSendFiles(mediaFiles = createMockMediaFiles()) {
  const messaging = createMockMessaging();
  await renderScreen(SendFilesScreen, {
    params: { conversationId: 'conversation-1', files },
    platform: { mediaFiles },
    services: { messaging },
  });
  return messaging.messages.sendMessage;
}

describe('SendFilesScreen', () => {
  it('puts the caption on the last file', async () => {
    const sendMessage = await renderSendFiles();

    await userEvent.paste(screen.getByLabelText(/Caption/), 'Both reports');
    await pressButton('Send');

    expect(sendMessage.mock.calls.map(([, content]) => content.caption)).toEqual([
      '',
      'Both reports',
    ]);
  });

  it('deletes the picked copies when it closes', async () => {
    const mediaFiles = createMockMediaFiles();
    await renderSendFiles(mediaFiles);

    await screen.unmountAsync();

    expect(mediaFiles.deleteCachedFile).toHaveBeenCalledTimes(files.length);
  });

  it('retries only the file that failed', async () => {
    const sendMessage = await renderSendFiles();
    sendMessage.mockResolvedValueOnce('message-1').mockRejectedValueOnce({ code: 'storage_full' });
    await pressButton('Send');
    await screen.findByText(/enough free space/);

    await pressButton('Send');

    expect(sendMessage.mock.calls.map(([, content]) => content.file.name)).toEqual([
      'First.pdf',
      'Second.pdf',
      'Second.pdf',
    ]);
  });
});
