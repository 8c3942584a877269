import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileContent, Message } from '@/shared/services/messaging/models';

import { NodeClient, type NodeClientOptions } from '../../apps/mobile/dev/node/client';
import { createTestUser, PASSWORD } from './accounts';
import { expect as baseExpect, test as baseTest } from './fixtures';
import { stackConfig } from './stack';

export type { NodeClient };
export const expect = baseExpect;
export const PASSPHRASE = 'seven herons on the weir';

const POLL_INTERVALS_MS = [20, 50, 100];

type ClientOptions = Omit<NodeClientOptions, 'serverUrl'>;

export interface Clients {
  /** Shifts `Date.now()` for every Node client. The server keeps the real time. */
  advanceClock(durationMs: number): void;
  /** A connected client of a new, confirmed member of the seeded organisation. */
  create(displayName: string, options?: ClientOptions): Promise<NodeClient>;
  /** Another installation, signed in as `email` and waiting at Device keys. */
  signIn(email: string, options?: ClientOptions): Promise<NodeClient>;
}

export const test = baseTest.extend<{ serverUrl: string; clients: Clients }>({
  serverUrl: stackConfig.serverUrl,

  /** Runs the app's services in Node. */
  async clients({ serverUrl }, provide) {
    const getRealTime = Date.now;
    const clients: NodeClient[] = [];
    async function launchClient(options?: ClientOptions) {
      const client = new NodeClient({ serverUrl, ...options });
      clients.push(client);
      await client.start();
      return client;
    }
    await provide({
      advanceClock(durationMs) {
        const getTime = Date.now;
        Date.now = () => getTime() + durationMs;
      },
      async create(displayName, options) {
        const [client, { session }] = await Promise.all([
          launchClient(options),
          createTestUser(displayName),
        ]);
        await client.app.session.open({ ...session, serverUrl });
        await client.app.session.refreshAccount();
        await client.startFresh();
        return client;
      },
      async signIn(email, options) {
        const client = await launchClient(options);
        await client.app.auth.signIn({ email, password: PASSWORD });
        return client;
      },
    });
    Date.now = getRealTime;
    await Promise.all(clients.map((client) => client.dispose()));
  },
});

export function expectSoon<Value>(getValue: () => Value | Promise<Value>) {
  return expect.poll(getValue, { intervals: POLL_INTERVALS_MS });
}

export function openConversation(client: NodeClient, peer: NodeClient) {
  return client.messaging.conversations.openDirectConversation(peer.profile);
}

export function queueText(client: NodeClient, conversationId: string, text: string) {
  return client.messaging.messages.sendMessage(conversationId, { kind: 'text', text });
}

export function getMessage(client: NodeClient, messageId: string) {
  return client.messaging.queries.getMessage(messageId);
}

export function getConversation(client: NodeClient, conversationId: string) {
  return client.messaging.queries.getConversation(conversationId);
}

export function expectMessage(
  client: NodeClient,
  messageId: string,
  expected: Record<string, unknown>,
) {
  return expectSoon(() => getMessage(client, messageId) ?? {}).toMatchObject(expected);
}

export function expectConversation(
  client: NodeClient,
  conversationId: string,
  expected: Record<string, unknown>,
) {
  return expectSoon(() => getConversation(client, conversationId) ?? {}).toMatchObject(expected);
}

/** Resolves with the message id once the server has stored the message. */
export async function sendText(client: NodeClient, conversationId: string, text: string) {
  const messageId = await queueText(client, conversationId, text);
  await expectMessage(client, messageId, { state: expect.stringMatching(/sent|delivered|read/) });
  return messageId;
}

export function listMessages(client: NodeClient, conversationId: string): Message[] {
  const { entries } = client.messaging.queries.getMessageWindow(conversationId, {
    olderCount: 10_000,
  });
  return entries.map(({ id }) => getMessage(client, id)!);
}

/** The text of each message, or its kind in brackets. Omits system notices. */
export function listTexts(client: NodeClient, conversationId: string) {
  return listMessages(client, conversationId)
    .filter(({ content }) => content.kind !== 'system')
    .map(({ content }) => (content.kind === 'text' ? content.text : `[${content.kind}]`));
}

export function listNoticeTypes(client: NodeClient, conversationId: string) {
  return listMessages(client, conversationId).flatMap(({ content }) =>
    content.kind === 'system' ? content.notice.type : [],
  );
}

export function expectTexts(client: NodeClient, conversationId: string, expectedTexts: string[]) {
  return expectSoon(() => listTexts(client, conversationId)).toEqual(expectedTexts);
}

export async function queueFile(
  client: NodeClient,
  conversationId: string,
  name: string,
  bytes: Uint8Array,
) {
  const filePath = path.join(client.directory, name);
  await writeFile(filePath, bytes);
  const file = {
    uri: pathToFileURL(filePath).href,
    name,
    mimeType: 'image/jpeg',
    sizeBytes: bytes.length,
  };
  return client.messaging.messages.sendMessage(conversationId, { kind: 'file', file, caption: '' });
}

export async function downloadAttachment(client: NodeClient, messageId: string) {
  const { attachment } = getMessage(client, messageId)!.content as FileContent;
  return readFile(new URL(await client.services.attachments.download(attachment.id)));
}

/** Two new members, and the id of their still empty conversation. */
export async function createPair(
  clients: Clients,
  options: { sender?: ClientOptions; recipient?: ClientOptions } = {},
) {
  const [sender, recipient] = await Promise.all([
    clients.create('Ana Silva', options.sender),
    clients.create('Kenji Sato', options.recipient),
  ]);
  return { sender, recipient, conversationId: openConversation(sender, recipient) };
}

/** A group of three new members that has reached all of them. */
export async function createGroup(clients: Clients) {
  const [administrator, member, otherMember] = await Promise.all([
    clients.create('Ana Silva'),
    clients.create('Kenji Sato'),
    clients.create('Priya Nair'),
  ]);
  const groupId = await administrator.messaging.groups.createGroup('Flood response', [
    member.profile.id,
    otherMember.profile.id,
  ]);
  const everyone = [administrator, member, otherMember];
  for (const client of everyone) await expectConversation(client, groupId, { memberCount: 3 });
  return { administrator, member, otherMember, everyone, groupId };
}

export async function restoreNewestBackup(client: NodeClient, passphrase = PASSPHRASE) {
  const [backup] = await client.services.backup.fetchBackups();
  await client.services.backup.restoreBackup(backup!.id, passphrase);
}

/** Signs in on a new installation and restores the account's backup. */
export async function restoreOnNewDevice(clients: Clients, email: string) {
  const client = await clients.signIn(email);
  await restoreNewestBackup(client);
  await client.completeKeySetup();
  return client;
}

export async function addDevice(clients: Clients, firstDevice: NodeClient) {
  await firstDevice.services.backup.enableBackup(PASSPHRASE);
  return restoreOnNewDevice(clients, firstDevice.profile.email);
}

/** Replaces the installation and chooses Start fresh, which makes a new account key. */
export async function reinstall(clients: Clients, oldClient: NodeClient) {
  const { email } = oldClient.profile;
  await oldClient.stop();
  const client = await clients.signIn(email);
  await client.startFresh();
  return client;
}
