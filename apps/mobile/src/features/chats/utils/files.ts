import type { AttachmentInfo, MediaPreview } from '@/shared/services/messaging/models';
import { formatFileSize } from '@/shared/utils';

const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2;

/** "2.4 MB · PDF" */
export function formatFileDetails({
  name,
  sizeBytes,
}: Pick<AttachmentInfo, 'name' | 'sizeBytes'>): string {
  const extension = name.match(/.\.(\w{1,6})$/)?.[1]?.toUpperCase();
  return [formatFileSize(sizeBytes), extension].filter(Boolean).join(' · ');
}

export function getThumbnailUri({ thumbnail }: MediaPreview): string | undefined {
  return thumbnail && `data:image/jpeg;base64,${thumbnail}`;
}

/** Very tall and very wide media are cropped in a bubble. */
export function getPreviewAspectRatio({ width, height }: MediaPreview): number {
  return Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, width / height || 1));
}
