import { hkdfSync } from 'node:crypto';

import { gcm } from '@noble/ciphers/aes.js';
import type { Page } from '@playwright/test';

import {
  captureKeyframe,
  connectBareClient,
  createOperatorToken,
  openBareClient,
} from './support/bareClient';
import { expect, test, type OpenPhone } from './support/fixtures';
import { expectAudioAndVideo, expectIncrease, isCameraPictureVisible } from './support/media';
import {
  AUDIO_ONLY,
  closeSheet,
  confirmHostAction,
  expectConnected,
  getButton,
  getInvitePath,
  joinFromList,
  openMemberPhone,
  scheduleMeeting,
  startMeeting,
  submitPreJoin,
} from './support/meetings';

const VP8_KEYFRAME_HEADER_BYTES = 10;
const IV_BYTES = 12;

/** Starts a high-security room, and records each room key that the app gives to its page. */
async function startEncryptedMeeting(openPhone: OpenPhone) {
  const { page: host, user } = await openMemberPhone(openPhone, 'Amara Okafor');
  await host.addInitScript(`addEventListener('message', ({ data }) => {
    const { command } = JSON.parse(data);
    if (command?.type === 'setFrameKey') parent.roomKey = command.keyBytes;
  })`);
  const meeting = await scheduleMeeting(user, { e2ee: true });
  await joinFromList(host, meeting.title);
  await expectConnected(host);
  return { host, meeting, readRoomKey: () => host.evaluate<number[]>('window.roomKey') };
}

async function admitMember(
  openPhone: OpenPhone,
  host: Page,
  invitePath: string,
  options?: { hasCamera: boolean },
) {
  const { page } = await openMemberPhone(openPhone, 'Priya Nair');
  await page.goto(invitePath);
  await submitPreJoin(page, options);
  await getButton(host, 'View').click();
  await getButton(host, 'Admit Priya Nair').click();
  await expectConnected(page);
  await closeSheet(host);
  return page;
}

async function connectOperator(openPhone: OpenPhone, meetingId: string, roomKey?: number[]) {
  const page = await openBareClient(openPhone);
  await connectBareClient(page, createOperatorToken(meetingId), roomKey);
  return page;
}

test(
  'AI toggles are locked in an encrypted room',
  { tag: '@acceptance-06' },
  async ({ openPhone }) => {
    const { host } = await startMeeting(openPhone, { e2ee: true }, AUDIO_ONLY);

    await getButton(host, 'Host controls').click();

    await expect(host.getByText(/end-to-end encrypted.*so AI features are off/)).toBeVisible();
    for (const name of ['Live captions', 'Interpretation', 'Minutes']) {
      await expect(host.getByRole('switch', { name, checked: false })).toBeDisabled();
    }
  },
);

test('members exchange audio, video and chat in an encrypted room', async ({ openPhone }) => {
  const { host, meeting } = await startEncryptedMeeting(openPhone);

  const member = await admitMember(openPhone, host, getInvitePath(meeting));

  await expectAudioAndVideo(host, member);
  await getButton(member, 'Meeting chat').click();
  await member.getByRole('textbox', { name: 'Message everyone' }).fill('Gate 4 is closed');
  await getButton(member, 'Send').click();
  await getButton(host, 'Meeting chat').click();
  await expect(host.getByText('Gate 4 is closed')).toBeVisible();
});

test('a captured frame decrypts under an independent AES-256-GCM implementation', async ({
  openPhone,
}) => {
  const { meeting, readRoomKey } = await startEncryptedMeeting(openPhone);

  const frame = await captureKeyframe(
    await openBareClient(openPhone),
    createOperatorToken(meeting.id),
  );

  // header | ciphertext and tag | IV | IV length | key index
  const header = frame.subarray(0, VP8_KEYFRAME_HEADER_BYTES);
  const ciphertext = frame.subarray(VP8_KEYFRAME_HEADER_BYTES, -IV_BYTES - 2);
  const iv = frame.subarray(-IV_BYTES - 2, -2);
  const roomKey = Buffer.from(await readRoomKey());
  const frameKey = new Uint8Array(
    hkdfSync('sha256', roomKey, 'LKFrameEncryptionKey', Buffer.alloc(128), 32),
  );
  expect(gcm(frameKey, iv, header).decrypt(ciphertext)).toHaveLength(ciphertext.length - 16);
  expect(() => gcm(frameKey.slice(0, 16), iv, header).decrypt(ciphertext)).toThrow();
});

test('after a removal, only the new room key decodes video', async ({ openPhone }) => {
  const { host, meeting, readRoomKey } = await startEncryptedMeeting(openPhone);
  await admitMember(openPhone, host, getInvitePath(meeting), AUDIO_ONLY);
  const previousKey = await readRoomKey();

  await confirmHostAction(host, 'Priya Nair', 'Remove from meeting');
  await expect.poll(readRoomKey).not.toEqual(previousKey);

  const keyHolder = await connectOperator(openPhone, meeting.id, await readRoomKey());
  await expect.poll(() => isCameraPictureVisible(keyHolder)).toBe(true);
  for (const roomKey of [previousKey, undefined]) {
    const subscriber = await connectOperator(openPhone, meeting.id, roomKey);
    await expectIncrease(subscriber, 'packetsReceived', 300);
    expect(await isCameraPictureVisible(subscriber)).toBe(false);
  }
});
