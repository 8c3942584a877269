import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { expect, test, type Page } from '@playwright/test';

import type { Schemas } from '@/shared/services/api';

import { installScriptedMicrophone, playAudioFile } from '../../scripts/lib/scriptedMicrophone';
import { findRelayParticipant } from './bareClient';
import type { OpenPhone } from './fixtures';
import {
  AUDIO_ONLY,
  expectConnected,
  getButton,
  getMeetingsApi,
  openGuestPhone,
  startMeeting,
  submitPreJoin,
} from './meetings';
import { queryServerDatabase } from './stack';

const WAV_HEADER_BYTES = 44;
const NOISE_AMPLITUDE = 1200;
const MIN_CLEAR_CONFIDENCE = 0.6;
const RECOGNITION_TIMEOUT_MS = 15_000;

export const DECISION = 'We agreed to send the report to the minister on Monday.';
export const ACTION = 'I will call the police station tomorrow morning.';
export const REMARK = 'The water level in the river is very high today.';
export const UNCLEAR_LABEL = 'Unclear – check recording/notes';

function synthesizeSpeech(text: string) {
  const path = test.info().outputPath('speech.wav');
  execFileSync('flite', ['-voice', 'rms', '-t', text, '-o', path]);
  return readFileSync(path);
}

export function speakText(page: Page, text: string) {
  return playAudioFile(page, synthesizeSpeech(text));
}

/** Repeats `text`, as a person would, if a dropout in the real-time audio made it unclear. */
export async function speakUntilRecognised(
  page: Page,
  meetingId: string,
  text: string,
  keywords: string,
) {
  const findSegments = () =>
    queryServerDatabase(
      `SELECT text, confidence FROM speech_transcriptsegment
       WHERE meeting_id = $1 AND strpos(text, $2) > 0 AND confidence >= $3`,
      [meetingId, keywords, MIN_CLEAR_CONFIDENCE],
    );
  await expect(async () => {
    await speakText(page, text);
    await expect.poll(findSegments, { timeout: RECOGNITION_TIMEOUT_MS }).not.toHaveLength(0);
  }).toPass({ timeout: 4 * RECOGNITION_TIMEOUT_MS });
}

export function speakTextInNoise(page: Page, text: string) {
  const file = synthesizeSpeech(text);
  const noise = createHash('shake256', { outputLength: file.length }).digest();
  for (let offset = WAV_HEADER_BYTES; offset < file.length; offset += 2) {
    const noiseSample = (NOISE_AMPLITUDE * noise.readInt8(offset)) / 128;
    file.writeInt16LE(0.9 * file.readInt16LE(offset) + noiseSample, offset);
  }
  return playAudioFile(page, file);
}

export async function chooseLanguage(page: Page, languageName: string) {
  await page.getByRole('radio', { name: languageName }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export function findAgent(meetingId: string) {
  return findRelayParticipant(meetingId, 'meeting-agent');
}

export function getCaptions(page: Page) {
  return page.getByRole('region', { name: 'Captions' });
}

/** An English host and a guest who reads French, both connected, with AI still off. */
export async function startBilingualMeeting(openPhone: OpenPhone, guestLanguage = 'Français') {
  const openScriptedPhone: OpenPhone = async (options) => {
    const page = await openPhone(options);
    await installScriptedMicrophone(page);
    return page;
  };
  const { host, hostUser, meeting } = await startMeeting(openScriptedPhone, {}, AUDIO_ONLY);
  const guest = await openGuestPhone(openScriptedPhone, meeting, 'Élodie Marchand');
  await getButton(guest, /^Caption language/).click();
  await chooseLanguage(guest, guestLanguage);
  await submitPreJoin(guest, AUDIO_ONLY);
  await expectConnected(guest);
  const api = getMeetingsApi(hostUser);

  async function enableAi(flags: Schemas['PatchedMeetingSettingsRequest']) {
    await api.updateSettings(meeting.id, flags);
    // The agent opens new microphone tracks between two renewals of its lease.
    const expiryTimes = new Set<number>();
    const countRenewals = async () => {
      const leases = await queryServerDatabase(
        `SELECT expires_at FROM speech_agentlease
         WHERE meeting_id = $1 AND transcription_status = 'available'`,
        [meeting.id],
      );
      for (const lease of leases) expiryTimes.add(lease.expires_at.getTime());
      return expiryTimes.size;
    };
    await expect.poll(countRenewals, { intervals: [250] }).toBeGreaterThan(4);
  }

  return { host, guest, meeting, api, enableAi };
}

export async function openMinutes(page: Page) {
  await getButton(page, 'View minutes').click();
  return page.getByRole('listitem');
}
