import { z } from 'zod';

import { MAX_FILE_BYTES } from './layout';

export const MAX_NAME_LENGTH = 255;

/** What an encrypted message carries about its file. `key` and `digest` are base64. */
export const attachmentDescriptorSchema = z.object({
  version: z.literal(1),
  uploadId: z.uuid(),
  key: z.base64().length(44),
  digest: z.base64().length(64),
  sizeBytes: z.int().min(0).max(MAX_FILE_BYTES),
  name: z.string().max(MAX_NAME_LENGTH),
  mimeType: z.string().max(MAX_NAME_LENGTH),
});

export type AttachmentDescriptor = z.infer<typeof attachmentDescriptorSchema>;
