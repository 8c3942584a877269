import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import fc from 'fast-check';

import {
  createAttachmentClient,
  createFakeUploadsApi,
  getRequestedPartNumbers,
  hashContent,
  hashFile,
  replaceSecondCall,
} from '../../../../testing/attachments';
import { ApiError } from '../api';
import { CHUNK_BYTES, PART_BYTES } from './layout';

let api;
let recipient;

beforeEach(async () => {
  api = createFakeUploadsApi();
  recipient = await createAttachmentClient(api);
});

async function receiveFile(sizeBytes: number, descriptorOverrides = {}) {
  const content = randomBytes(sizeBytes);
  const sender = await createAttachmentClient(api);
  const descriptor = await sender.service.upload((await sender.stageContent(content)).id);
  const { id } = recipient.service.register({ ...descriptor, ...descriptorOverrides });
  return { id, expectedHash: hashContent(content) };
}

async function interruptSecondPart(id: string, interrupt: () => void) {
  replaceSecondCall(api.downloadPart, async ({ signal }) => {
    queueMicrotask(interrupt);
    await once(signal, 'abort');
    throw signal.reason;
  });
  await expect(recipient.service.download(id)).rejects.toMatchObject({
    code: 'transfer_cancelled',
  });
  api.downloadPart.mockClear();
}

describe('download', () => {
  it.each([0, 1, CHUNK_BYTES, CHUNK_BYTES + 1, PART_BYTES, PART_BYTES + 1])(
    'returns an equal file of %d bytes',
    async (sizeBytes) => {
      const { id, expectedHash } = await receiveFile(sizeBytes);

      expect(hashFile(await recipient.service.download(id))).toBe(expectedHash);
    },
  );

  it('saves a name with a parent reference inside its own directory', async () => {
    const { id } = await receiveFile(1, { name: '../résumé final (2).PDF' });

    const uri = await recipient.service.download(id);

    expect(fileURLToPath(uri)).toContain(`/${id}/résumé final (2).PDF`);
  });

  it('retries a part after a network failure', async () => {
    const { id, expectedHash } = await receiveFile(10);
    api.downloadPart.mockRejectedValueOnce(new ApiError({ code: 'network_error' }));

    expect(hashFile(await recipient.service.download(id))).toBe(expectedHash);
  });

  it('resumes by itself after a restart', async () => {
    const { id } = await receiveFile(PART_BYTES + 1);
    await interruptSecondPart(id, recipient.service.stop);
    const service = recipient.createService();
    const completion = new Promise<void>((resolve) =>
      service.subscribe(id, () => service.getState(id).status === 'local' && resolve()),
    );

    await Promise.all([service.start(), completion]);

    expect(getRequestedPartNumbers(api.downloadPart)).toEqual([2]);
  });

  it('keeps the received parts when cancelled', async () => {
    const { id } = await receiveFile(PART_BYTES + 1);

    await interruptSecondPart(id, () => recipient.service.cancelDownload(id));

    const expectedState = { status: 'remote', transferredBytes: PART_BYTES, error: null };
    expect(recipient.service.getState(id)).toEqual(expectedState);
  });

  it('downloads again a file that the OS has evicted', async () => {
    const { id, expectedHash } = await receiveFile(10);
    rmSync(fileURLToPath(await recipient.service.download(id)));

    expect(hashFile(await recipient.service.download(id))).toBe(expectedHash);
  });

  it('succeeds once a full disk has space again', async () => {
    const { id, expectedHash } = await receiveFile(10);
    jest.spyOn(recipient.fileStore, 'getAvailableBytes').mockResolvedValueOnce(0);
    await expect(recipient.service.download(id)).rejects.toMatchObject({ code: 'storage_full' });

    expect(hashFile(await recipient.service.download(id))).toBe(expectedHash);
  });
});

describe('a tampered file', () => {
  async function expectRefusal(id: string) {
    await expect(recipient.service.download(id)).rejects.toMatchObject({ code: 'file_corrupted' });
    expect(recipient.service.getState(id)).toMatchObject({ status: 'remote', transferredBytes: 0 });
  }

  it.each([
    ['a flipped bit', (part) => part.map((byte, index) => (index === 20 ? byte ^ 1 : byte))],
    ['a missing byte', (part) => part.subarray(0, -1)],
    ['an extra byte', (part) => Uint8Array.of(...part, 0)],
  ])('is refused with %s', async (_, tamper) => {
    const { id } = await receiveFile(100);

    api.parts.set(1, tamper(api.parts.get(1)));

    await expectRefusal(id);
  });

  it('is refused with a repeated part', async () => {
    const { id } = await receiveFile(2 * PART_BYTES);

    api.parts.set(2, api.parts.get(1));

    await expectRefusal(id);
  });

  it('is refused when its digest differs from the one in the message', async () => {
    const { id } = await receiveFile(100, { digest: randomBytes(48).toString('base64') });

    await expectRefusal(id);
  });

  it('is refused for arbitrary bytes', async () => {
    const { id } = await receiveFile(2);
    const property = fc.asyncProperty(fc.uint8Array({ maxLength: 32, size: 'max' }), (bytes) => {
      api.parts.set(1, bytes);
      return expectRefusal(id);
    });

    await fc.assert(property, { seed: 1 });
  });
});

describe('delete', () => {
  it('removes the file', async () => {
    const { id } = await receiveFile(10);
    const path = fileURLToPath(await recipient.service.download(id));

    recipient.service.delete(id);
    await recipient.createService().start();

    expect(existsSync(path)).toBe(false);
  });

  it('keeps the file when the transaction rolls back', async () => {
    const { id } = await receiveFile(10);
    const path = fileURLToPath(await recipient.service.download(id));

    expect(() =>
      recipient.sql.transaction((transaction) => {
        recipient.service.delete(id);
        transaction.rollback();
      }),
    ).toThrow('Rollback');
    await recipient.createService().start();

    expect(existsSync(path)).toBe(true);
  });
});
