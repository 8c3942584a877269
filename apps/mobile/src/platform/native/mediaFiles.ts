import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { shareAsync } from 'expo-sharing';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import type { MediaFiles } from '../mediaFiles';

// The iOS document picker copies each file into this directory of the app, outside the cache.
const PICKER_INBOX_PATTERN = /^file:.*\/tmp\/[^/]+-Inbox\//;

function waitUntilReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error(`The video failed to load: ${error?.message}`));
    });
  });
}

export const mediaFiles: MediaFiles = {
  getSize: async (uri) => new File(uri).size,

  deleteCachedFile(uri) {
    if (!uri.startsWith(Paths.cache.uri) && !PICKER_INBOX_PATTERN.test(uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async extractVideoFrame(videoUri) {
    const player = createVideoPlayer(null);
    try {
      // On iOS `replaceAsync` resolves before the player has the video, which yields no frame.
      await Promise.all([waitUntilReady(player), player.replaceAsync(videoUri)]);
      const [frame] = await player.generateThumbnailsAsync([0]);
      if (!frame) throw new Error('generateThumbnailsAsync returned no frame for time 0');
      const image = await ImageManipulator.manipulate(frame).renderAsync();
      return (await image.saveAsync()).uri;
    } finally {
      player.release();
    }
  },

  openShareSheet: (uri, { name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
};
