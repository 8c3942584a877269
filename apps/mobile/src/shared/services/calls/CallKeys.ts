import { z } from 'zod';

import type { AccountServices } from '../accountServices';
import { decodeBase64, encodeBase64 } from '../crypto/encoding';
import { MessagingError } from '../messaging/errors';
import type { Call } from './types';

const KEY_BYTE_LENGTH = 32;
const KEY_BASE64_LENGTH = 44;

const CALL_KEY_SECRET = {
  name: 'call.key',
  schema: z.object({ callId: z.string(), key: z.base64().length(KEY_BASE64_LENGTH) }),
};

interface CallKey {
  callId: string;
  /** The only other user who knows `key`. */
  peerId: string;
  key: string;
}

/** The frame keys of calls. They travel over the encrypted chat sessions and stay in memory. */
export class CallKeys {
  // A device makes one call at a time, so its newest key replaces the previous one.
  private readonly keysByCallerDeviceId = new Map<string, CallKey>();
  private onKeyReceived?: () => void;
  readonly stop: () => void;

  constructor(private readonly account: AccountServices) {
    this.stop = account.messaging.secrets.onSecret(CALL_KEY_SECRET, (secret) => {
      if (secret.isSenderBlocked) return;
      this.keysByCallerDeviceId.set(secret.senderDeviceId, {
        ...secret.value,
        peerId: secret.senderId,
      });
      this.onKeyReceived?.();
    });
  }

  /** Sends a new key to every device of `peerId`. */
  async sendKey(callId: string, peerId: string): Promise<void> {
    const { platform, messaging, deviceId } = this.account;
    const key = encodeBase64(platform.crypto.getRandomBytes(KEY_BYTE_LENGTH));
    this.keysByCallerDeviceId.set(deviceId, { callId, peerId, key });
    await messaging.secrets.sendSecret(CALL_KEY_SECRET, [{ userId: peerId }], { callId, key });
  }

  /** Waits for the key of `call` that this phone shares with `peerId`, and forgets it. */
  async takeKey(call: Call, peerId: string): Promise<Uint8Array> {
    let callKey = this.keysByCallerDeviceId.get(call.caller_device_id);
    while (callKey?.callId !== call.id || callKey.peerId !== peerId) {
      await new Promise<void>((resolve) => (this.onKeyReceived = resolve));
      callKey = this.keysByCallerDeviceId.get(call.caller_device_id);
    }
    this.keysByCallerDeviceId.delete(call.caller_device_id);
    if (this.account.messaging.queries.getContact(peerId)?.verification === 'changed') {
      throw new MessagingError('key_changed', `The call key is from a changed key of ${peerId}`);
    }
    return decodeBase64(callKey.key);
  }
}
