import type { MediaFiles } from '@/platform/mediaFiles';

export function createMockMediaFiles(): jest.Mocked<MediaFiles> {
  return {
    getSize: jest.fn().mockResolvedValue(2048),
    deleteCachedFile: jest.fn(),
    extractVideoFrame: jest.fn(),
    openShareSheet: jest.fn(),
  };
}
