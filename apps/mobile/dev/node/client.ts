import { randomUUID } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { PlatformServices } from '@/platform';
import type { SocketFactory } from '@/platform/socket';
import type { AccountServices } from '@/shared/services/accountServices';
import { createAppServices, type AppServices } from '@/shared/services/appServices';
import type { MessagingService } from '@/shared/services/messaging';
import type { Profile } from '@/shared/services/messaging/models';

import { FakeCallService } from '../FakeCallService';
import { nodeCrypto } from './crypto';
import { createNodeDatabase } from './database';
import { createNodeFileStore } from './fileStore';
import { mediaEngine } from './mediaEngine';
import { FakeNetwork } from './network';
import { socket } from './socket';
import { createMemoryStore } from './storage';

const CLOSE_CODE_ABNORMAL = 1006;

export interface NodeClientOptions {
  serverUrl: string;
  /** Replaces or wraps platform modules, for example to inject faults. */
  overridePlatform?(platform: PlatformServices): Partial<PlatformServices>;
}

/** One installation of the app without its screens: the real services, on Node stand-ins. */
export class NodeClient {
  /** Holds the database and attachments. */
  readonly directory = mkdtempSync(join(tmpdir(), 'conclave-client-'));
  app: AppServices;
  private readonly network = new FakeNetwork();
  private isOnline = true;

  constructor({ serverUrl, overridePlatform }: NodeClientOptions) {
    // The modules that only screens use have no Node stand-in.
    const modules: Partial<PlatformServices> = {
      callService: new FakeCallService(),
      crypto: nodeCrypto,
      database: createNodeDatabase(this.directory),
      deviceInfo: { name: 'Node client', createInstallationId: randomUUID },
      fileStore: createNodeFileStore(this.directory),
      keyValueStore: createMemoryStore(),
      mediaEngine,
      network: this.network,
      secureStore: createMemoryStore(),
      socket: { connect: (options) => this.connectSocket(options) },
    };
    const platform = modules as PlatformServices;
    this.app = createAppServices(
      { ...platform, ...overridePlatform?.(platform) },
      { defaultServerUrl: serverUrl, allowInsecureServers: true },
    );
  }

  get services(): AccountServices {
    return this.app.session.getServices();
  }

  get messaging(): MessagingService {
    return this.services.messaging;
  }

  get profile(): Profile {
    const account = this.services.getAccount();
    return {
      id: account.id,
      displayName: account.display_name,
      email: account.email,
      organisationName: account.organisation?.name ?? null,
      isEmailConfirmed: account.is_email_confirmed,
      isDeleted: false,
    };
  }

  /** Launches the app from its stored state. */
  start(): Promise<void> {
    return this.app.session.acceptTerms();
  }

  /** Ends the app. Everything that it held only in memory is lost. */
  async stop(): Promise<void> {
    const { session, platform, config } = this.app;
    this.app = createAppServices(platform, config);
    const snapshot = session.getSnapshot();
    if ('services' in snapshot) await snapshot.services.stop();
  }

  async restart(): Promise<void> {
    await this.stop();
    await this.start();
  }

  async dispose(): Promise<void> {
    await this.stop();
    await rm(this.directory, { recursive: true, force: true });
  }

  async startFresh(): Promise<void> {
    await this.messaging.keys.startFresh();
    await this.completeKeySetup();
  }

  /** Leaves Device keys, and resolves once the socket is connected. */
  async completeKeySetup(): Promise<void> {
    const connection = new Promise((resolve) => this.services.realtime.on('ready', resolve));
    await this.app.session.completeKeySetup();
    await connection;
  }

  /** Cuts the socket, on which all background work depends. It lasts across restarts. */
  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.network.setOnline(isOnline);
  }

  private connectSocket: SocketFactory['connect'] = (options) => {
    if (this.isOnline) return socket.connect(options);
    const timer = setTimeout(() => options.onClose(CLOSE_CODE_ABNORMAL));
    return { send: () => undefined, close: () => clearTimeout(timer) };
  };
}

/** Registers an account on a cloud deployment, creates its keys and connects. */
export async function createNodeClient(
  options: NodeClientOptions & { displayName: string; email?: string; password?: string },
): Promise<NodeClient> {
  const { displayName, email = `${randomUUID()}@example.org`, password = randomUUID() } = options;
  const client = new NodeClient(options);
  await client.start();
  await client.app.auth.register({ displayName, email, password });
  await client.startFresh();
  return client;
}
