import { pressButton } from './support/accounts';
import { connectBareClient, createOperatorToken, openBareClient } from './support/bareClient';
import { dialUser, findCallee, getCallSession, openCallPhone } from './support/calls';
import type { OpenPhone } from './support/fixtures';
import {
  createNetworkShaper,
  expectAudio,
  expectAudioAndVideo,
  expectIncrease,
  expectVideo,
  readInboundStats,
} from './support/media';
import { expect, sendText, test, type NodeClient } from './support/messaging';

const ADAPTATION_TIMEOUT_MS = 90_000;

/** The caller is on New call, with only the callee listed. */
async function openCallPair(openPhone: OpenPhone) {
  const [caller, callee] = await Promise.all([
    openCallPhone(openPhone, 'Amara Okafor'),
    openCallPhone(openPhone, 'Kenji Sato'),
  ]);
  await findCallee(caller.page, callee.user);
  return { caller, callee };
}

function sendTextTo(sender: NodeClient, recipientId: string, text: string) {
  const recipient = { ...sender.profile, id: recipientId };
  return sendText(sender, sender.messaging.conversations.openDirectConversation(recipient), text);
}

test('both sides decode audio and video that the relay cannot', async ({ openPhone }) => {
  const { caller, callee } = await openCallPair(openPhone);

  await pressButton(caller.page, 'Video call with Kenji Sato');
  await pressButton(callee.page, 'Accept');

  await expectAudioAndVideo(caller.page, callee.page);
  const callId = await caller.page.evaluate<string>('fakeCallService.currentCall.id');
  const operator = await openBareClient(openPhone);
  // With a wrong key, livekit-client drops encrypted frames and still plays unencrypted tracks.
  await connectBareClient(operator, createOperatorToken(`call-${callId}`), Array(32).fill(0));
  await expectIncrease(operator, 'packetsReceived', 200);
  expect(await readInboundStats(operator)).toMatchObject({ framesDecoded: 0, audioEnergy: 0 });
  await operator.close();

  await pressButton(caller.page, 'End call');
  await callee.page.getByRole('tab', { name: 'Calls' }).click();
  await expect(callee.page.getByText(/^Today .* · \d+ (s|min)$/)).toBeVisible();
});

test('on a 250 kbps uplink a call continues without video, which returns afterwards', async ({
  openPhone,
}) => {
  const { caller, callee } = await openCallPair(openPhone);
  const shapeNetwork = await createNetworkShaper(caller.page);
  await pressButton(caller.page, 'Video call with Kenji Sato');
  await pressButton(callee.page, 'Audio only');
  await expectVideo(callee.page);

  await shapeNetwork({ uplinkKbps: 250 });
  const notice = caller.page.getByText(/Video is paused/);
  await expect(notice).toBeVisible({ timeout: ADAPTATION_TIMEOUT_MS });
  await expectAudio(callee.page);

  await shapeNetwork();
  await expect(notice).toBeHidden({ timeout: ADAPTATION_TIMEOUT_MS });
  await expectVideo(callee.page);
});

test(
  'a blocked user causes no ringing and no message',
  { tag: '@acceptance-10' },
  async ({ openPhone, clients }) => {
    const [{ page, user }, blockedUser, colleague] = await Promise.all([
      openCallPhone(openPhone, 'Amara Okafor'),
      clients.create('Kenji Sato'),
      clients.create('Priya Nair'),
    ]);
    await sendTextTo(blockedUser, user.id, 'Before the block');
    await page.getByRole('button', { name: 'Before the block' }).click();
    await page.getByRole('button', { name: 'Not verified' }).click();
    await pressButton(page, 'Block');
    await page.getByRole('alertdialog').getByRole('button', { name: 'Block' }).click();
    await expect(page.getByText('Kenji Sato is blocked')).toBeVisible();

    await dialUser(blockedUser, user);
    await sendTextTo(blockedUser, user.id, 'During the block');
    getCallSession(blockedUser).hangUp();

    // The socket delivers in order, so a later call proves that the earlier events were dropped.
    await dialUser(colleague, user);
    await pressButton(page, 'Decline');
    expect(await page.evaluate('fakeCallService.incomingCalls')).toMatchObject([
      { peerName: 'Priya Nair' },
    ]);
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await expect(page.getByRole('button', { name: 'Before the block' })).toBeVisible();
    await page.getByRole('tab', { name: 'Calls' }).click();
    await expect(page.getByRole('button', { name: /call with/ })).toHaveAccessibleName(
      'Audio call with Priya Nair',
    );
  },
);

test('a call 20 seconds into a voice recording keeps the draft', async ({ openPhone, clients }) => {
  const [{ page, user }, caller] = await Promise.all([
    openCallPhone(openPhone, 'Amara Okafor'),
    clients.create('Kenji Sato'),
  ]);
  await sendTextTo(caller, user.id, 'Any news?');
  await page.getByRole('button', { name: 'Any news?' }).click();
  await page.getByRole('button', { name: 'Record a voice message' }).hover();
  await page.mouse.down();
  const atLeastTwentySeconds = /\b0:[2-5]\d$/;
  await expect(page.getByRole('timer')).toHaveText(atLeastTwentySeconds, { timeout: 60_000 });

  await dialUser(caller, user);
  await expect(page.getByText('Incoming audio call')).toBeVisible();
  await page.mouse.up();
  await pressButton(page, 'Decline');

  await expect(page.getByText(atLeastTwentySeconds).filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Send/ })).toBeVisible();
});
