import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Page } from '@playwright/test';

import type { OutgoingContent } from '@/shared/services/messaging/types';
import { toProfile } from '@/shared/utils/toProfile';

import type { TestUser } from '../support/accounts';
import { expect, expectMessage, type NodeClient } from '../support/messaging';

const RIVER_DRAWING = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800" viewBox="0 0 120 80">
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#9CC3DE"/><stop offset="1" stop-color="#F7E3C8"/></linearGradient>
  <path fill="url(#sky)" d="M0 0h120v50H0z"/><circle cx="88" cy="22" r="7" fill="#FFF6E0"/>
  <path fill="#7F9E9A" d="M0 36Q18 22 38 35T78 33T120 30V60H0z"/>
  <path fill="#5E8660" d="M0 44Q30 36 60 43T120 41V80H0z"/>
  <path fill="#8DB9CF" d="M57 42h6Q54 52 72 58T92 80H34Q62 66 50 57T57 42z"/>
</svg>`;

export const PHOTO_FILE = {
  name: 'East bank.svg',
  mimeType: 'image/svg+xml',
  buffer: Buffer.from(RIVER_DRAWING),
};

export const POLL: OutgoingContent = {
  kind: 'poll',
  question: 'Where do we stage the pumps?',
  options: ['North depot', 'Mill Lane'],
  isMultipleChoice: false,
};

/** Records two seconds of Chromium's synthetic camera. */
export async function recordVideoFile(page: Page) {
  const bytes = await page.evaluate(async () => {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    const recorder = new MediaRecorder(stream, { videoBitsPerSecond: 200_000 });
    recorder.start();
    setTimeout(() => recorder.stop(), 2000);
    const { data } = await new Promise<BlobEvent>(
      (resolve) => (recorder.ondataavailable = resolve),
    );
    stream.getTracks().forEach((track) => track.stop());
    return [...new Uint8Array(await data.arrayBuffer())];
  });
  return { name: 'Drone survey.webm', mimeType: 'video/webm', buffer: Buffer.from(bytes) };
}

export function openConversationWithUser(client: NodeClient, user: TestUser) {
  return client.messaging.conversations.openDirectConversation(
    toProfile({ ...user.session.account, organisation_name: null, is_deleted: false }),
  );
}

export async function sendContent(
  client: NodeClient,
  conversationId: string,
  content: OutgoingContent,
) {
  const messageId = await client.messaging.messages.sendMessage(conversationId, content);
  await expectMessage(client, messageId, { state: expect.stringMatching(/sent|delivered|read/) });
  return messageId;
}

async function createLocalFile(
  client: NodeClient,
  name: string,
  mimeType: string,
  sizeBytes: number,
) {
  const filePath = path.join(client.directory, name);
  await writeFile(filePath, Buffer.alloc(sizeBytes));
  return { uri: pathToFileURL(filePath).href, name, mimeType, sizeBytes };
}

export async function sendDocument(client: NodeClient, conversationId: string, name: string) {
  const file = await createLocalFile(client, name, 'application/pdf', 2_500_000);
  return sendContent(client, conversationId, { kind: 'file', file, caption: '' });
}

export async function sendVoiceMessage(client: NodeClient, conversationId: string) {
  const file = await createLocalFile(client, 'voice.m4a', 'audio/mp4', 1000);
  const waveform = Array.from({ length: 28 }, (_, index) =>
    Math.abs(Math.sin(index * 1.7) * Math.cos(index * 0.4)),
  );
  return sendContent(client, conversationId, { kind: 'voice', file, durationMs: 42_000, waveform });
}
