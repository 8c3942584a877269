import { existsSync } from 'node:fs';
import path from 'node:path';

export function findExecutable(name: string): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return directories.map((directory) => path.resolve(directory, name)).find(existsSync);
}
