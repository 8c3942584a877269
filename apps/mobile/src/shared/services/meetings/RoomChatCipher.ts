import type { CryptoProvider } from '@/platform/crypto';

import {
  decodeBase64,
  decodeUtf8,
  encodeBase64,
  encodeTuple,
  encodeUtf8,
} from '../crypto/encoding';
import {
  catchProtocolError,
  decryptBytes,
  encryptBytes,
  KEY_BYTES,
  processUntrustedInput,
  ZERO_SALT,
} from '../crypto/primitives';
import type { ChatCipher } from './MeetingChat';

const LABEL = 'v1/meeting-chat';
// A message can be in flight during a rotation.
const RETAINED_KEY_COUNT = 3;

/** Encrypts in-meeting chat with AES-256-GCM, under a key derived from the room key. */
export class RoomChatCipher implements ChatCipher {
  /** Newest first. */
  private keys: Uint8Array[] = [];

  constructor(
    private readonly crypto: CryptoProvider,
    private readonly meetingId: string,
  ) {}

  addRoomKey(roomKey: Uint8Array): void {
    const key = this.crypto.deriveHkdfSha384({
      salt: ZERO_SALT,
      input: roomKey,
      info: encodeTuple([LABEL, this.meetingId]),
      byteLength: KEY_BYTES,
    });
    this.keys = [key, ...this.keys].slice(0, RETAINED_KEY_COUNT);
  }

  encryptText(senderIdentity: string, text: string): string {
    const [key] = this.keys;
    if (!key) throw new Error('encryptText requires a room key');
    return encodeBase64(encryptBytes(this.crypto, key, [LABEL, senderIdentity], encodeUtf8(text)));
  }

  decryptText(senderIdentity: string, payload: string): string | null {
    for (const key of this.keys) {
      const text = catchProtocolError(() =>
        processUntrustedInput('A meeting chat message', () =>
          decodeUtf8(
            decryptBytes(this.crypto, key, [LABEL, senderIdentity], decodeBase64(payload)),
          ),
        ),
      );
      if (text !== null) return text;
    }
    return null;
  }
}
