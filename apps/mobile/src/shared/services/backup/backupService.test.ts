import {
  createTestContext,
  createTestConversation,
  pinTestIdentity,
} from '../../../../testing/messagingContext';
import { generateIdentitySeed } from '../crypto/identity';
import { createContactCommands } from '../messaging/commands/contactCommands';
import { createMessageCommands } from '../messaging/commands/messageCommands';
import { sendEnvelopes } from '../messaging/delivery/envelopes';
import { updateConversation } from '../messaging/store/conversations';
import { createBackupService } from './backupService';

jest.mock('../messaging/delivery/envelopes', () => ({ sendEnvelopes: jest.fn() }));

const HOUR_MS = 60 * 60 * 1000;

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(sendEnvelopes).mockClear();
});

async function createBackupClient() {
  const context = await createTestContext();
  const api = {
    createBackup: async () => ({ id: 'new-backup' }),
    createArchive: async () => ({ id: 'archive' }),
    uploadChunk: jest.fn(async () => {}),
    completeArchive: jest.fn(async () => {}),
  };
  context.api.backups = api as never;
  context.crypto = { ...context.crypto, deriveArgon2id: async () => new Uint8Array(32) };
  context.realtime.getStatus = () => 'connected';
  await context.keyStore.update({ archiveKey: { backupId: 'backup', key: new Uint8Array(32) } });
  const replaceAccountKey = () =>
    context.keyStore.update({
      accountSeed: generateIdentitySeed(context.crypto),
      archiveKey: null,
    });
  return { context, api, backup: createBackupService(context), replaceAccountKey };
}

it('backs up automatically, and again only after a change', async () => {
  const { context, api, backup } = await createBackupClient();
  const { conversationId } = createTestConversation(context);

  backup.start();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(api.completeArchive).toHaveBeenCalledTimes(1);
  updateConversation(context, conversationId, { cursor: 1 });
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(api.completeArchive).toHaveBeenCalledTimes(2);
});

it('backs up after a verification', async () => {
  const { context, api, backup } = await createBackupClient();
  const { peerId } = createTestConversation(context);
  pinTestIdentity(context, peerId, 'hash');
  const contacts = createContactCommands(context);
  await backup.backUpNow();
  backup.start();

  await contacts.verifyContact(peerId, (await contacts.getSafetyNumber(peerId)).digits);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(api.completeArchive).toHaveBeenCalledTimes(2);
});

it('backs up after a local deletion', async () => {
  const { context, api, backup } = await createBackupClient();
  const messageId = createTestConversation(context).addText('Gate 4');
  const messages = createMessageCommands(context, { scheduleSending: jest.fn() } as never);
  await backup.backUpNow();
  backup.start();

  await messages.deleteLocally(messageId);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(api.completeArchive).toHaveBeenCalledTimes(2);
});

it('does not encrypt a new account key under the previous archive key', async () => {
  const { api, backup, replaceAccountKey } = await createBackupClient();
  api.createArchive = () => replaceAccountKey().then(() => ({ id: 'archive' }));

  await expect(backup.backUpNow()).rejects.toMatchObject({ code: 'backup_not_found' });

  expect(api.uploadChunk).not.toHaveBeenCalled();
});

describe('a new archive key', () => {
  let client: Awaited<ReturnType<typeof createBackupClient>>;

  beforeEach(async () => {
    client = await createBackupClient();
    const { userId, keyHash } = client.context.keyStore.getOwnKeys().localDevice;
    pinTestIdentity(client.context, userId, keyHash);
  });

  async function enableBackup() {
    await client.backup.enableBackup('a long enough passphrase');
    await jest.runAllTimersAsync();
  }

  it('is sent to the other own devices', async () => {
    await enableBackup();

    expect(sendEnvelopes).toHaveBeenCalledTimes(1);
  });

  it('is not sent to the devices of a replaced account key', async () => {
    await client.replaceAccountKey();

    await enableBackup();

    expect(sendEnvelopes).not.toHaveBeenCalled();
  });
});
