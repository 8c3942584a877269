/** Files in a private directory that OS backups exclude. A path is relative, with `/` separators. */
export interface FileStore {
  getAvailableBytes(): Promise<number>;
  /** Copies a picked or recorded file to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Returns null if the file does not exist. */
  getSize(path: string): Promise<number | null>;
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates the file and its directories if they are missing. */
  writeBytes(path: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Returns a URI that image views, players and the share sheet can open. */
  getUri(path: string): Promise<string>;
  /** Returns the entry names, or none if the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Does nothing if the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
}
