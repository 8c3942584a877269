import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from '../lib/paths';

const ENV_FILE_PATH = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);

// Stored in the environment so that test workers inherit the secret of the running relay.
const RELAY_API_SECRET = (process.env.RELAY_API_SECRET ??= randomBytes(32).toString('hex'));
const PORT_BASE = Number(process.env.PORT_BASE ?? 8000);
const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://conclave:conclave@127.0.0.1:5432/conclave';
const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0';
const PORTS_PER_STACK = 10;

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Where one copy of the server, its workers and the relay listen and keep their data. */
export interface StackConfig {
  /** The address that clients connect to. */
  host: string;
  bindAddress: string;
  ports: Record<'server' | 'preview' | 'metro' | 'relay' | 'relayTcp' | 'relayUdp', number>;
  serverUrl: string;
  previewUrl: string;
  databaseUrl: string;
  redisUrl: string;
  relay: { url: string; apiUrl: string; apiKey: string; apiSecret: string };
  outputDirectory: string;
  /** Server settings that override the defaults. */
  environment: Record<string, string>;
}

export function createStackConfig(host: string, firstPort = PORT_BASE): StackConfig {
  const ports = {
    server: firstPort,
    preview: firstPort + 1,
    metro: firstPort + 2,
    relay: firstPort + 3,
    relayTcp: firstPort + 4,
    relayUdp: firstPort + 5,
  };
  return {
    host,
    bindAddress: host === LOOPBACK_ADDRESS ? LOOPBACK_ADDRESS : '0.0.0.0',
    ports,
    serverUrl: `http://${host}:${ports.server}`,
    // Browsers grant camera access over plain HTTP only on localhost.
    previewUrl: `http://localhost:${ports.preview}`,
    databaseUrl: DATABASE_URL,
    redisUrl: REDIS_URL,
    relay: {
      url: `ws://${host}:${ports.relay}`,
      apiUrl: `http://${LOOPBACK_ADDRESS}:${ports.relay}`,
      apiKey: 'conclave',
      apiSecret: RELAY_API_SECRET,
    },
    outputDirectory: OUTPUT_DIRECTORY,
    environment: {},
  };
}

function replaceUrlPath(url: string, pathname: string): string {
  return Object.assign(new URL(url), { pathname }).href;
}

/**
 * Returns a loopback stack that can run beside `npm run dev`. `index` (1..8) selects its ports and
 * Redis database, and `name` its PostgreSQL database and output directory.
 */
export function createIsolatedStackConfig(name: string, index: number): StackConfig {
  return {
    ...createStackConfig(LOOPBACK_ADDRESS, PORT_BASE + index * PORTS_PER_STACK),
    databaseUrl: replaceUrlPath(DATABASE_URL, `${new URL(DATABASE_URL).pathname}_${name}`),
    redisUrl: replaceUrlPath(REDIS_URL, `/${index}`),
    outputDirectory: path.join(OUTPUT_DIRECTORY, name),
  };
}

export function getMailDirectory(config: StackConfig): string {
  return path.join(config.outputDirectory, 'mail');
}

export function getServerEnvironment(config: StackConfig): Record<string, string> {
  return {
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    PYTHONUNBUFFERED: '1',
    PUBLIC_URL: config.serverUrl,
    DATABASE_URL: config.databaseUrl,
    REDIS_URL: config.redisUrl,
    EMAIL_FILE_PATH: getMailDirectory(config),
    MEDIA_ROOT: path.join(config.outputDirectory, 'media'),
    RELAY_URL: config.relay.url,
    RELAY_API_URL: config.relay.apiUrl,
    RELAY_API_KEY: config.relay.apiKey,
    RELAY_API_SECRET: config.relay.apiSecret,
    ...config.environment,
  };
}
