import { createVideoPlayer } from 'expo-video';

import { mediaFiles } from './mediaFiles';

const mockDeleteFile = jest.fn();

jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///app/cache/' } },
  File: jest.fn(() => ({ exists: true, delete: mockDeleteFile })),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {
    manipulate: () => ({
      renderAsync: async () => ({ saveAsync: async () => ({ uri: 'file:///frame.jpg' }) }),
    }),
  },
}));

function mockPlayer() {
  const player = {
    addListener: jest.fn(),
    generateThumbnailsAsync: jest.fn(async () => [{}]),
    release: jest.fn(),
    replaceAsync: jest.fn(),
  };
  (createVideoPlayer as jest.Mock).mockReturnValue(player);
  return { player, reportStatus: (event: object) => player.addListener.mock.lastCall[1](event) };
}

beforeEach(() => mockDeleteFile.mockClear());

describe('native mediaFiles', () => {
  it('deletes a file in the cache directory', () => {
    mediaFiles.deleteCachedFile('file:///app/cache/photo.jpg');

    expect(mockDeleteFile).toHaveBeenCalled();
  });

  it('deletes the copy that the iOS document picker made', () => {
    mediaFiles.deleteCachedFile('file:///private/app/tmp/org.conclave.app-Inbox/report.pdf');

    expect(mockDeleteFile).toHaveBeenCalled();
  });

  it.each(['content://documents/1', 'file:///storage/report.pdf'])(
    'keeps the original at %s',
    (uri) => {
      mediaFiles.deleteCachedFile(uri);

      expect(mockDeleteFile).not.toHaveBeenCalled();
    },
  );

  it('extracts a frame only after the player is ready', async () => {
    const { player, reportStatus } = mockPlayer();

    const frameUri = mediaFiles.extractVideoFrame('file:///a.mov');
    await new Promise(setImmediate);
    expect(player.generateThumbnailsAsync).not.toHaveBeenCalled();
    reportStatus({ status: 'readyToPlay' });

    expect(await frameUri).toBe('file:///frame.jpg');
  });

  it('releases the player when a video cannot be decoded', async () => {
    const { player, reportStatus } = mockPlayer();

    const frameUri = mediaFiles.extractVideoFrame('file:///a.mov');
    reportStatus({ status: 'error', error: { message: 'unsupported codec' } });

    await expect(frameUri).rejects.toThrow('unsupported codec');
    expect(player.release).toHaveBeenCalled();
  });
});
