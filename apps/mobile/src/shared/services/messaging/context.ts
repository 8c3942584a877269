import EventEmitter from 'eventemitter3';

import type { CryptoProvider } from '@/platform/crypto';
import type { KeyValueStore } from '@/platform/keyValueStore';
import type { SecureStore } from '@/platform/secureStore';

import type { Api } from '../api';
import type { AttachmentService } from '../attachments/types';
import type { SqlClient } from '../database';
import type { RealtimeClient } from '../realtime';
import { OfflineQueue } from './delivery/OfflineQueue';
import { JobRunner } from './JobRunner';
import { KeyStore } from './keys/KeyStore';
import { Transactions } from './Transactions';

interface MessagingDependencies {
  userId: string;
  deviceId: string;
  crypto: CryptoProvider;
  sql: SqlClient;
  api: Api;
  realtime: RealtimeClient;
  attachments: AttachmentService;
  secureStore: SecureStore;
  keyValueStore: KeyValueStore;
}

interface MessagingEvents {
  messageReceived: [messageId: string];
  messagesDismissed: [messageIds: string[]];
  /** A change to members, devices or trust may have released queued messages. */
  recipientsChanged: [conversationId: string];
}

/** The state that the functions of the messaging and backup services share. */
export interface MessagingContext extends MessagingDependencies {
  transactions: Transactions;
  jobs: JobRunner;
  keyStore: KeyStore;
  offlineQueue: OfflineQueue;
  events: EventEmitter<MessagingEvents>;
}

export async function createMessagingContext(
  dependencies: MessagingDependencies,
): Promise<MessagingContext> {
  const { sql, realtime, keyValueStore } = dependencies;
  return {
    ...dependencies,
    transactions: new Transactions(sql),
    jobs: new JobRunner(() => realtime.getStatus() === 'connected'),
    keyStore: await KeyStore.load(dependencies),
    offlineQueue: await OfflineQueue.load(keyValueStore),
    events: new EventEmitter(),
  };
}
