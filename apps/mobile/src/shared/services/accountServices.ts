import { createApi, type Api } from './api';
import { createAttachmentService, type AttachmentService } from './attachments';
import { createBackupService, type BackupService } from './backup';
import { openAccountDatabase, type SqlClient } from './database';
import { createMessagingContext, createMessagingService, type MessagingService } from './messaging';
import { RealtimeClient } from './realtime';
import type { AccountContext } from './session/types';

export interface AccountServices extends AccountContext {
  api: Api;
  attachments: AttachmentService;
  backup: BackupService;
  database: SqlClient;
  messaging: MessagingService;
  realtime: RealtimeClient;
  /** Whether this device has finished key setup. It must not need the network. */
  hasDeviceKeys(): Promise<boolean>;
  /** Called once, when the session becomes ready. It must not wait for the network. */
  start(): Promise<void>;
  /** Called once, when the session ends, whether or not `start` was called. */
  stop(): Promise<void>;
  /** Deletes the account's database and files. Called after `stop`. */
  wipe(): Promise<void>;
}

interface Lifecycle {
  start?(): void | Promise<void>;
  stop?(): void | Promise<void>;
  wipe?(): void | Promise<void>;
}

async function runPhase(lifecycles: Lifecycle[], phase: keyof Lifecycle): Promise<void> {
  for (const lifecycle of lifecycles) await lifecycle[phase]?.();
}

/** The composition root of everything that exists only while an account is signed in. */
export async function createAccountServices(context: AccountContext): Promise<AccountServices> {
  const api = createApi(context.http);
  const database = await openAccountDatabase(context);
  const realtime = new RealtimeClient(context);
  const attachments = createAttachmentService({
    ...context,
    sql: database.client,
    api: api.uploads,
  });
  const messagingContext = await createMessagingContext({
    ...context,
    crypto: context.platform.crypto,
    sql: database.client,
    api,
    attachments,
    realtime,
  });
  const messaging = createMessagingService(messagingContext);
  const backup = createBackupService(messagingContext);
  realtime.on('account.updated', context.syncAccount);
  realtime.on('ready', context.syncAccount);

  // Started in this order, and stopped and wiped in the reverse order.
  const lifecycles: Lifecycle[] = [database, attachments, messaging, backup, realtime];

  return {
    ...context,
    api,
    attachments,
    backup,
    database: database.client,
    messaging,
    realtime,
    hasDeviceKeys: async () => messaging.keys.hasKeys(),
    start: () => runPhase(lifecycles, 'start'),
    stop: () => runPhase([...lifecycles].reverse(), 'stop'),
    wipe: () => runPhase([...lifecycles].reverse(), 'wipe'),
  };
}
