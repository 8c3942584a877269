import type { Page } from '@playwright/test';
import { EventEmitter } from 'eventemitter3';

import {
  INITIAL_MEDIA_SNAPSHOT,
  type MediaCommand,
  type MediaEvents,
  type MediaSession,
} from '@/shared/services/media';

import { createTestUser, openAsUser, pressButton, type TestUser } from './accounts';
import type { OpenPhone } from './fixtures';
import { recordPeerConnections } from './media';
import { expectSoon, type Clients, type NodeClient } from './messaging';

/** Node has no WebRTC, so its calls only record what they would do with the relay. */
class RecordingMediaSession implements MediaSession {
  readonly events = new EventEmitter<MediaEvents>();
  frameKey?: number[];
  private snapshot = INITIAL_MEDIA_SNAPSHOT;

  getSnapshot = () => this.snapshot;

  async execute(command: MediaCommand) {
    if (command.type === 'setFrameKey') this.frameKey = command.keyBytes;
    if (command.type === 'connect') this.snapshot = { ...this.snapshot, connection: 'connected' };
  }

  async close() {
    this.snapshot = INITIAL_MEDIA_SNAPSHOT;
  }
}

export function enableCalls(client: NodeClient) {
  client.app.platform.mediaEngine = {
    createSession: () => ({ session: new RecordingMediaSession(), Surface: () => null }),
  };
  return client;
}

export async function createCallClient(clients: Clients, displayName: string) {
  return enableCalls(await clients.create(displayName));
}

export function getCallSession(client: NodeClient) {
  return client.app.calls.getSnapshot()!;
}

export function getCallMedia(client: NodeClient) {
  return getCallSession(client).context.media.session as RecordingMediaSession;
}

export function expectCall(client: NodeClient, expected: Record<string, unknown>) {
  return expectSoon(() => getCallSession(client)?.getSnapshot() ?? {}).toMatchObject(expected);
}

/** Resolves once the server has accepted the call. */
export async function dialUser(
  caller: NodeClient,
  callee: { id: string; displayName: string },
  { hasVideo = false } = {},
) {
  caller.app.calls.startCall(callee, { hasVideo });
  await expectCall(caller, { status: 'outgoing' });
}

export async function openCallPhone(openPhone: OpenPhone, displayName: string) {
  const [page, user] = await Promise.all([openPhone(), createTestUser(displayName)]);
  await recordPeerConnections(page);
  await openAsUser(page, user);
  return { page, user };
}

/** Goes from Home to New call, with only `callee` listed. */
export async function findCallee(page: Page, callee: Pick<TestUser, 'email'>) {
  await page.getByRole('tab', { name: 'Calls' }).click();
  await pressButton(page, 'New call');
  await page.getByRole('searchbox').fill(callee.email);
  await expectSoon(() => page.getByText(/@agency\.example$/).allInnerTexts()).toEqual([
    callee.email,
  ]);
}
