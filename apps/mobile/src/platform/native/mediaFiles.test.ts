import { createVideoPlayer } from 'expo-video';

import { mediaFiles } from './mediaFiles';

const mockDeleteFile = jest.fn();

jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///app/cache/' } },
  File: jest.fn(() => ({ exists: true, delete: mockDeleteFile })),
}));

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

  it('releases the player when a video cannot be decoded', async () => {
    const player = {
      replaceAsync: jest.fn().mockRejectedValue(new Error('unsupported codec')),
      release: jest.fn(),
    };
    (createVideoPlayer as jest.Mock).mockReturnValue(player);

    await expect(mediaFiles.extractVideoFrame('file:///a.mov')).rejects.toThrow(
      'unsupported codec',
    );

    expect(player.release).toHaveBeenCalled();
  });
});
