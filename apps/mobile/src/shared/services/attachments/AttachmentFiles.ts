import type { FileStore } from '@/platform/fileStore';

import { AttachmentError } from './errors';
import { getStorageName } from './fileName';
import type { Chunk } from './layout';

// Left free so that a large file cannot stop the database from storing messages.
const RESERVED_BYTES = 64 * 1024 * 1024;

interface FileReference {
  id: string;
  name: string;
}

/** An account's decrypted files. Each has its own directory, so that it can keep its name. */
export class AttachmentFiles {
  private readonly rootPath: string;

  constructor(
    private readonly fileStore: FileStore,
    storageId: string,
  ) {
    this.rootPath = `attachments/${storageId}`;
  }

  async checkFreeSpace(requiredBytes: number): Promise<void> {
    const availableBytes = (await this.fileStore.getAvailableBytes()) - RESERVED_BYTES;
    if (requiredBytes > availableBytes) {
      const message = `${requiredBytes} bytes are required, but ${availableBytes} are available.`;
      throw new AttachmentError('storage_full', message);
    }
  }

  async importFile(sourceUri: string, file: FileReference): Promise<void> {
    try {
      await this.fileStore.importFile(sourceUri, this.getPath(file));
    } catch (cause) {
      throw new AttachmentError('file_missing', 'The source file cannot be copied.', { cause });
    }
  }

  /** The OS can evict a staged file, of which the server has no copy yet. */
  async checkStagedFile(file: FileReference & { sizeBytes: number }): Promise<void> {
    if ((await this.getSize(file)) === file.sizeBytes) return;
    throw new AttachmentError(
      'file_missing',
      `The staged file of attachment ${file.id} is missing.`,
    );
  }

  getSize(file: FileReference): Promise<number | null> {
    return this.fileStore.getSize(this.getPath(file));
  }

  readChunk(file: FileReference, chunk: Chunk): Promise<Uint8Array> {
    return this.fileStore.readBytes(this.getPath(file), chunk.offset, chunk.length);
  }

  writeChunk(file: FileReference, chunk: Chunk, bytes: Uint8Array): Promise<void> {
    return this.fileStore.writeBytes(this.getPath(file), chunk.offset, bytes);
  }

  getUri(file: FileReference): Promise<string> {
    return this.fileStore.getUri(this.getPath(file));
  }

  listIds(): Promise<string[]> {
    return this.fileStore.listDirectory(this.rootPath);
  }

  deleteFile(id: string): Promise<void> {
    return this.fileStore.deleteDirectory(`${this.rootPath}/${id}`);
  }

  deleteAllFiles(): Promise<void> {
    return this.fileStore.deleteDirectory(this.rootPath);
  }

  private getPath({ id, name }: FileReference): string {
    return `${this.rootPath}/${id}/${getStorageName(name)}`;
  }
}
