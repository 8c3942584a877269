export { createAttachmentService } from './attachmentService';
export type { AttachmentDescriptor } from './descriptor';
export { AttachmentError } from './errors';
export { MAX_FILE_BYTES, PART_BYTES } from './layout';
export type { AttachmentService, AttachmentState, SourceFile } from './types';
