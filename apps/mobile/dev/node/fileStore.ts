import { constants, existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStore } from '@/platform/fileStore';

export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (path: string): string => join(rootDirectory, path);
  const createParent = (path: string) => fs.mkdir(dirname(resolvePath(path)), { recursive: true });

  return {
    async getAvailableBytes() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
    async importFile(sourceUri, path) {
      await createParent(path);
      await fs.copyFile(fileURLToPath(sourceUri), resolvePath(path));
    },
    async getSize(path) {
      return existsSync(resolvePath(path)) ? (await fs.stat(resolvePath(path))).size : null;
    },
    async readBytes(path, offset, length) {
      const file = await fs.open(resolvePath(path));
      const { buffer, bytesRead } = await file
        .read(new Uint8Array(length), 0, length, offset)
        .finally(() => file.close());
      return buffer.subarray(0, bytesRead);
    },
    async writeBytes(path, offset, bytes) {
      await createParent(path);
      const file = await fs.open(resolvePath(path), constants.O_WRONLY | constants.O_CREAT);
      await file.write(bytes, 0, bytes.length, offset).finally(() => file.close());
    },
    getUri: async (path) => pathToFileURL(resolvePath(path)).href,
    async listDirectory(path) {
      return existsSync(resolvePath(path)) ? fs.readdir(resolvePath(path)) : [];
    },
    deleteDirectory: (path) => fs.rm(resolvePath(path), { recursive: true, force: true }),
  };
}
