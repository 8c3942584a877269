import type { DatabaseConnection, SqlValue } from '@/platform/database';
import { generateIdentitySeed } from '@/shared/services/crypto/identity';
import { openAccountDatabase } from '@/shared/services/database';
import { conversations, identities } from '@/shared/services/database/schema';
import { createMessagingContext } from '@/shared/services/messaging/context';
import { saveProfile } from '@/shared/services/messaging/store/contacts';
import { insertMessage, type NewMessage } from '@/shared/services/messaging/store/messages';

import { nodeCrypto as crypto } from '../dev/node/crypto';
import { memoryDatabase } from '../dev/node/database';
import { createMemoryStore } from '../dev/node/storage';

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;

/** A messaging context with keys and a real, empty database, whose socket never connects. */
export async function createTestContext() {
  const hooks: { beforeStatement?: (sql: string, parameters: SqlValue[]) => void } = {};
  const connection = await memoryDatabase.open('', '');
  const observedConnection: DatabaseConnection = {
    ...connection,
    execute(sql, parameters) {
      hooks.beforeStatement?.(sql, parameters);
      return connection.execute(sql, parameters);
    },
  };
  const platform = {
    crypto,
    database: { ...memoryDatabase, open: async () => observedConnection },
  };
  const secureStore = createMemoryStore();
  const context = await createMessagingContext({
    userId: crypto.createUuid(),
    deviceId: crypto.createUuid(),
    crypto,
    sql: (await openAccountDatabase({ platform, secureStore, storageId: 'test' })).client,
    secureStore,
    keyValueStore: createMemoryStore(),
    api: { keys: {} } as never,
    attachments: {} as never,
    realtime: { getStatus: () => 'disconnected' } as never,
  });
  await context.keyStore.update({
    accountSeed: generateIdentitySeed(crypto),
    deviceSeed: generateIdentitySeed(crypto),
  });
  return { ...context, hooks, connection };
}

function saveTestProfile(context: TestContext, id: string, displayName: string) {
  saveProfile(context, {
    id,
    displayName,
    email: '',
    organisationName: null,
    isEmailConfirmed: true,
    isDeleted: false,
  });
}

/** Pins an identity with one active device. The server reports no newer one. */
export function pinTestIdentity(context: TestContext, userId: string, keyHash: string) {
  const device = { id: crypto.createUuid(), identityKey: new Uint8Array(64), isRetired: false };
  saveTestProfile(context, userId, 'Amara Okafor');
  context.sql
    .insert(identities)
    .values({
      userId,
      keyHash,
      accountKey: new Uint8Array(1),
      formerKeyHashes: [],
      version: 1,
      revision: 1,
      devices: [device],
      activeDeviceIds: [device.id],
    })
    .run();
  context.api.keys.lookUpIdentities = async () => [];
}

/** Adds a direct conversation. `addText` appends a message from its peer and returns the id. */
export function createTestConversation(context: TestContext, displayName = 'Kenji Sato') {
  const [conversationId, peerId] = [crypto.createUuid(), crypto.createUuid()];
  saveTestProfile(context, peerId, displayName);
  context.sql.insert(conversations).values({ id: conversationId, type: 'direct', peerId }).run();
  let position = 0;
  function addText(text: string, overrides: Partial<NewMessage> = {}) {
    const id = crypto.createUuid();
    position++;
    insertMessage(context, {
      id,
      conversationId,
      senderId: peerId,
      position,
      sentAt: position,
      state: 'read',
      content: { kind: 'text', text },
      ...overrides,
    });
    return id;
  }
  return { conversationId, peerId, addText };
}
