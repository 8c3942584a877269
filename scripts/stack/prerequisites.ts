import { existsSync } from 'node:fs';

import { findExecutable } from '../lib/executables';
import { getServerExecutable } from '../lib/paths';
import type { StackConfig } from './config';
import { createDatabaseIfMissing } from './database';
import { isPortOpen } from './processes';

const DEFAULT_REDIS_PORT = 6379;

/** Returns one message for each thing that prevents the stack from starting. */
export async function findMissingPrerequisites(config: StackConfig): Promise<string[]> {
  const messages: string[] = [];
  if (!existsSync(getServerExecutable('uvicorn'))) {
    messages.push("The server's packages are not installed. Run `poetry -C apps/server install`.");
  }
  if (!findExecutable('livekit-server')) {
    messages.push('livekit-server is not on PATH. Install LiveKit 1.14 or later.');
  }
  await createDatabaseIfMissing(config.databaseUrl).catch((error: Error) => {
    messages.push(`PostgreSQL is not usable (${error.message}). Start it, or set DATABASE_URL.`);
  });
  const redisUrl = new URL(config.redisUrl);
  if (!(await isPortOpen(Number(redisUrl.port || DEFAULT_REDIS_PORT), redisUrl.hostname))) {
    messages.push(`Redis does not answer at ${redisUrl.host}. Start it, or set REDIS_URL.`);
  }
  for (const [name, port] of Object.entries(config.ports)) {
    if (await isPortOpen(port)) {
      messages.push(`Port ${port} (${name}) is in use. Free it, or set PORT_BASE.`);
    }
  }
  return messages;
}
