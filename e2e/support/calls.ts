import type { Page } from '@playwright/test';

import type { RecordingMediaSession } from '../../apps/mobile/dev/node/mediaEngine';
import { createTestUser, openAsUser, pressButton, type TestUser } from './accounts';
import type { OpenPhone } from './fixtures';
import { recordPeerConnections } from './media';
import { expectSoon, type NodeClient } from './messaging';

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
