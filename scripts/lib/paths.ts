import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/server');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
export const PREVIEW_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dev');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.output');
export const EXPO_EXECUTABLE = path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo');

/** Returns the path of a program in the server's Poetry environment. */
export function getServerExecutable(name: string): string {
  return path.join(SERVER_DIRECTORY, '.venv/bin', name);
}
