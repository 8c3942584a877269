import { randomBytes } from 'node:crypto';

import {
  createAttachmentClient,
  createFakeUploadsApi,
  getRequestedPartNumbers,
  hashContent,
  hashFile,
  replaceSecondCall,
} from '../../../../testing/attachments';
import { ApiError } from '../api';
import { MAX_FILE_BYTES, PART_BYTES } from './layout';

const SMALL_CONTENT = Buffer.from('The north gauge is steady');
const TWO_PART_CONTENT = randomBytes(PART_BYTES + 1);

let api;
let sender;

beforeEach(async () => {
  api = createFakeUploadsApi();
  sender = await createAttachmentClient(api);
});

async function uploadFirstPartOnly() {
  const { id } = await sender.stageContent(TWO_PART_CONTENT);
  replaceSecondCall(api.uploadPart, () => Promise.reject(new ApiError({ code: 'network_error' })));
  await expect(sender.service.upload(id)).rejects.toMatchObject({ isTransient: true });
  api.uploadPart.mockClear();
  return id;
}

describe('stage', () => {
  it('accepts a file at the size limit', async () => {
    sender.fileStore.getAvailableBytes = async () => Infinity;

    const { id } = await sender.stageContent(SMALL_CONTENT, { sizeBytes: MAX_FILE_BYTES });

    expect(sender.service.getState(id).status).toBe('uploading');
  });

  it('rejects a file over the size limit', async () => {
    const staging = sender.stageContent(SMALL_CONTENT, { sizeBytes: MAX_FILE_BYTES + 1 });

    await expect(staging).rejects.toMatchObject({ code: 'file_too_large' });
  });

  it('refuses to open a staged file that the OS has evicted', async () => {
    const { id } = await sender.stageContent(SMALL_CONTENT);
    await sender.fileStore.deleteDirectory('attachments');

    await expect(sender.service.download(id)).rejects.toMatchObject({ code: 'file_missing' });
  });

  it('rejects a file that does not fit on the disk', async () => {
    sender.fileStore.getAvailableBytes = async () => 0;

    await expect(sender.stageContent(SMALL_CONTENT)).rejects.toMatchObject({
      code: 'storage_full',
    });
  });

  it('uses the real size when the picker reports another', async () => {
    const { sizeBytes } = await sender.stageContent(SMALL_CONTENT, { sizeBytes: 0 });

    expect(sizeBytes).toBe(SMALL_CONTENT.length);
  });
});

describe('upload', () => {
  it('sends no plaintext', async () => {
    const { id } = await sender.stageContent(SMALL_CONTENT);

    await sender.service.upload(id);

    expect(Buffer.from(api.parts.get(1)).includes('gauge')).toBe(false);
  });

  it('reports the acknowledged bytes', async () => {
    const id = await uploadFirstPartOnly();

    expect(sender.service.getState(id).transferredBytes).toBe(PART_BYTES);
  });

  it('resumes after the last acknowledged part following a restart', async () => {
    const id = await uploadFirstPartOnly();

    await sender.createService().upload(id);

    expect(getRequestedPartNumbers(api.uploadPart)).toEqual([2]);
  });

  it('produces a valid file when resumed', async () => {
    const { service: recipient } = await createAttachmentClient(api);
    const descriptor = await sender.createService().upload(await uploadFirstPartOnly());

    const uri = await recipient.download(recipient.register(descriptor).id);

    expect(hashFile(uri)).toBe(hashContent(TWO_PART_CONTENT));
  });

  it('starts again when the server has deleted the idle upload', async () => {
    const id = await uploadFirstPartOnly();
    api.uploadPart.mockRejectedValueOnce(new ApiError({ code: 'not_found', status: 404 }));

    await sender.service.upload(id);

    expect(getRequestedPartNumbers(api.uploadPart)).toEqual([2, 1, 2]);
  });
});
