/// <reference lib="dom.asynciterable" />
import type { FileStore } from '@/platform/fileStore';

async function openDirectory(names: string[]): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of names) directory = await directory.getDirectoryHandle(name, { create: true });
  return directory;
}

async function openParent(path: string): Promise<[FileSystemDirectoryHandle, string]> {
  const names = path.split('/');
  return [await openDirectory(names.slice(0, -1)), names.at(-1) ?? ''];
}

async function openFile(path: string, create = false): Promise<FileSystemFileHandle> {
  const [parent, name] = await openParent(path);
  return parent.getFileHandle(name, { create });
}

async function readFile(path: string): Promise<File> {
  return (await openFile(path)).getFile();
}

async function writeFile(path: string, position: number, data: BlobPart): Promise<void> {
  const stream = await (await openFile(path, true)).createWritable({ keepExistingData: true });
  await stream.write({ type: 'write', position, data });
  await stream.close();
}

function ignoreNotFound(error: Error): null {
  if (error.name !== 'NotFoundError') throw error;
  return null;
}

/** Keeps files in the browser's origin-private file system. */
export const fileStore: FileStore = {
  async getAvailableBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  importFile: async (sourceUri, path) => writeFile(path, 0, await (await fetch(sourceUri)).blob()),
  getSize: (path) => readFile(path).then((file) => file.size, ignoreNotFound),
  async readBytes(path, offset, length) {
    const range = (await readFile(path)).slice(offset, offset + length);
    return new Uint8Array(await range.arrayBuffer());
  },
  writeBytes: (path, offset, bytes) => writeFile(path, offset, bytes.slice()),
  getUri: async (path) => URL.createObjectURL(await readFile(path)),
  async listDirectory(path) {
    const names: string[] = [];
    for await (const name of (await openDirectory(path.split('/'))).keys()) names.push(name);
    return names;
  },
  async deleteDirectory(path) {
    const [parent, name] = await openParent(path);
    await parent.removeEntry(name, { recursive: true }).catch(ignoreNotFound);
  },
};
