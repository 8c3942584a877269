import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';

import type { FileStore } from '../fileStore';

function getFile(path: string): File {
  return new File(Paths.cache, path);
}

// `File.slice` loads the whole file, so ranges go through a handle.
function accessFile<Result>(
  file: File,
  mode: FileMode,
  offset: number,
  operation: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    handle.offset = offset;
    return operation(handle);
  } finally {
    handle.close();
  }
}

export const fileStore: FileStore = {
  getAvailableBytes: async () => Paths.availableDiskSpace,
  async importFile(sourceUri, path) {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(file);
  },
  async getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  async readBytes(path, offset, length) {
    return accessFile(getFile(path), FileMode.ReadOnly, offset, (handle) =>
      handle.readBytes(length),
    );
  },
  async writeBytes(path, offset, bytes) {
    const file = getFile(path);
    if (!file.exists) file.create({ intermediates: true });
    accessFile(file, FileMode.ReadWrite, offset, (handle) => handle.writeBytes(bytes));
  },
  getUri: async (path) => getFile(path).uri,
  async listDirectory(path) {
    const directory = new Directory(Paths.cache, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async deleteDirectory(path) {
    const directory = new Directory(Paths.cache, path);
    if (directory.exists) directory.delete();
  },
};
