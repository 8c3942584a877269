import type { KeyValueStore } from '@/platform/keyValueStore';

import { ApiError } from '../api';
import type { MeetingAddress, MeetingPreview } from './types';

const STORAGE_KEY = 'encryptedMeetings';
const MAX_PIN_COUNT = 400;

async function readPins(store: KeyValueStore): Promise<string[]> {
  return JSON.parse((await store.get(STORAGE_KEY)) ?? '[]');
}

// The server chooses which id a link resolves to, so a prefix of the token is pinned as well.
function getPins(address: MeetingAddress, preview: MeetingPreview): string[] {
  return [
    address.meetingId ?? preview.id,
    ...(address.inviteToken ? [address.inviteToken.slice(0, 12)] : []),
  ];
}

/** Records that this phone joined the meeting with end-to-end encryption. */
export async function pinEncryption(
  store: KeyValueStore,
  address: MeetingAddress,
  preview: MeetingPreview,
): Promise<void> {
  const pins = new Set([...(await readPins(store)), ...getPins(address, preview)]);
  await store.set(STORAGE_KEY, JSON.stringify([...pins].slice(-MAX_PIN_COUNT)));
}

export async function rejectDowngrade(
  store: KeyValueStore,
  address: MeetingAddress,
  preview: MeetingPreview,
): Promise<void> {
  if (preview.e2ee) return;
  const pins = await readPins(store);
  if (getPins(address, preview).some((pin) => pins.includes(pin))) {
    throw new ApiError({ code: 'encryption_changed', status: 409 });
  }
}
