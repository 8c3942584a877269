import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

import type { MediaFiles } from '@/platform/mediaFiles';
import type { MediaPreview } from '@/shared/services/messaging/models';
import type { LocalFile } from '@/shared/services/messaging/types';
import { MAX_THUMBNAIL_LENGTH } from '@/shared/utils/messageLimits';

const PHOTO_ENCODING = { maxDimension: 3072, compress: 0.85, base64: false };
const THUMBNAIL_ENCODING = { maxDimension: 256, compress: 0.5, base64: true };

export interface PickedFile {
  file: LocalFile;
  media?: MediaPreview;
}

async function encodeJpeg(
  uri: string,
  { maxDimension, ...saveOptions }: typeof PHOTO_ENCODING,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = Math.min(1, maxDimension / Math.max(original.width, original.height));
  const resized = await context.resize({ width: Math.ceil(original.width * scale) }).renderAsync();
  const result = await resized.saveAsync({ ...saveOptions, format: SaveFormat.JPEG });
  [resized, original, context].forEach((sharedObject) => sharedObject.release());
  return result;
}

async function createThumbnail(
  imageUri: string,
  mediaFiles: MediaFiles,
): Promise<string | undefined> {
  const { uri, base64 } = await encodeJpeg(imageUri, THUMBNAIL_ENCODING);
  mediaFiles.deleteCachedFile(uri);
  return base64 && base64.length <= MAX_THUMBNAIL_LENGTH ? base64 : undefined;
}

async function prepareVideo(asset: ImagePickerAsset, mediaFiles: MediaFiles): Promise<PickedFile> {
  const { uri, width, height } = asset;
  const frameUri = await mediaFiles.extractVideoFrame(uri);
  const thumbnail = await createThumbnail(frameUri, mediaFiles);
  mediaFiles.deleteCachedFile(frameUri);
  return {
    file: {
      uri,
      name: asset.fileName ?? 'video.mp4',
      mimeType: asset.mimeType ?? 'video/mp4',
      sizeBytes: await mediaFiles.getSize(uri),
    },
    media: { width, height, thumbnail, durationMs: Math.round(asset.duration ?? 0) },
  };
}

/** Encoding the photo again removes its metadata, including the location. */
async function preparePhoto(asset: ImagePickerAsset, mediaFiles: MediaFiles): Promise<PickedFile> {
  const { uri, width, height } = await encodeJpeg(asset.uri, PHOTO_ENCODING);
  mediaFiles.deleteCachedFile(asset.uri);
  const name = `${asset.fileName?.replace(/\.[^.]*$/, '') || 'photo'}.jpg`;
  return {
    file: { uri, name, mimeType: 'image/jpeg', sizeBytes: await mediaFiles.getSize(uri) },
    media: { width, height, thumbnail: await createThumbnail(uri, mediaFiles) },
  };
}

/** Processes `assets` sequentially, because each decoded photo takes tens of megabytes. */
export async function prepareMedia(
  assets: ImagePickerAsset[],
  mediaFiles: MediaFiles,
): Promise<PickedFile[]> {
  const pickedFiles: PickedFile[] = [];
  for (const asset of assets) {
    const prepareAsset = asset.type === 'video' ? prepareVideo : preparePhoto;
    pickedFiles.push(await prepareAsset(asset, mediaFiles));
  }
  return pickedFiles;
}
