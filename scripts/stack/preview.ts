import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { OUTPUT_DIRECTORY, PREVIEW_DIRECTORY } from '../lib/paths';
import { createExpoCommand } from './commands';
import { LOOPBACK_ADDRESS, type StackConfig } from './config';
import { runCommand } from './processes';

/** Builds the browser preview against the server of `config`, and serves it at `previewUrl`. */
export async function servePreview(config: StackConfig): Promise<Server> {
  // Metro caches the inlined server address, so each address has its own cache.
  const cacheDirectory = path.join(OUTPUT_DIRECTORY, `metro-cache-${config.ports.server}`);
  const buildDirectory = path.join(PREVIEW_DIRECTORY, '.output', String(config.ports.server));
  await mkdir(cacheDirectory, { recursive: true });
  await runCommand(
    createExpoCommand({
      name: 'preview',
      args: ['export', '--platform=web', '--no-minify', `--output-dir=${buildDirectory}`],
      cwd: PREVIEW_DIRECTORY,
      env: { EXPO_PUBLIC_SERVER_URL: config.serverUrl, TMPDIR: cacheDirectory },
    }),
  );
  const server = createServer(sirv(buildDirectory, { single: true, etag: true }));
  await once(server.listen(config.ports.preview, LOOPBACK_ADDRESS), 'listening');
  return server;
}
