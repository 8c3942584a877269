import { createHash, randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { createAttachmentService } from '@/shared/services/attachments';
import { openAccountDatabase } from '@/shared/services/database';

import { nodeCrypto } from '../dev/node/crypto';
import { memoryDatabase } from '../dev/node/database';
import { createNodeFileStore } from '../dev/node/fileStore';

const rootDirectory = mkdtempSync(join(tmpdir(), 'conclave-attachments-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

/** Holds the parts of one upload, by part number. */
export function createFakeUploadsApi() {
  const parts = new Map<number, Uint8Array>();
  return {
    parts,
    createUpload: jest.fn(async () => ({ id: randomUUID() })),
    uploadPart: jest.fn(async ({ partNumber }, content) => {
      parts.set(partNumber, new Uint8Array(content).slice());
    }),
    completeUpload: jest.fn(),
    downloadPart: jest.fn(async ({ partNumber }) => parts.get(partNumber)),
  };
}

export async function createAttachmentClient(api) {
  const directory = mkdtempSync(join(rootDirectory, 'client-'));
  const fileStore = createNodeFileStore(directory);
  const platform = { crypto: nodeCrypto, database: memoryDatabase, fileStore };
  const secureStore = { get: async () => 'key' };
  const { client: sql } = await openAccountDatabase({ platform, secureStore, storageId: 'test' });
  const createService = () => createAttachmentService({ platform, storageId: 'test', sql, api });
  const service = createService();

  function stageContent(content: Uint8Array, overrides = {}) {
    const path = join(directory, 'source');
    writeFileSync(path, content);
    const file = { name: 'report.pdf', mimeType: 'application/pdf', sizeBytes: content.length };
    return service.stage({ ...file, uri: pathToFileURL(path).href, ...overrides });
  }

  return { service, sql, fileStore, createService, stageContent };
}

export function hashContent(content: Uint8Array) {
  return createHash('sha256').update(content).digest('hex');
}

export function hashFile(uri: string) {
  return hashContent(readFileSync(fileURLToPath(uri)));
}

/** Lets the next call of `mock` succeed, and replaces the one after it. */
export function replaceSecondCall(mock: jest.Mock, implementation) {
  mock.mockImplementationOnce(mock.getMockImplementation()).mockImplementationOnce(implementation);
}

export function getRequestedPartNumbers(mock: jest.Mock) {
  return mock.mock.calls.map(([request]) => request.partNumber);
}
