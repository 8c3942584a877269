import type { MediaFiles } from '@/platform/mediaFiles';

export const mediaFiles: MediaFiles = {
  getSize: async (uri) => (await (await fetch(uri)).blob()).size,

  deleteCachedFile: (uri) => URL.revokeObjectURL(uri),

  async extractVideoFrame(videoUri) {
    const video = Object.assign(document.createElement('video'), { src: videoUri, muted: true });
    await video.play();
    video.pause();
    const canvas = Object.assign(document.createElement('canvas'), {
      width: video.videoWidth,
      height: video.videoHeight,
    });
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    return canvas.toDataURL();
  },

  /** Downloads the file. */
  async openShareSheet(uri, { name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
};
