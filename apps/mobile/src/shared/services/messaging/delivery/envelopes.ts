import { splitIntoBatches } from '@/shared/utils/splitIntoBatches';

import { KEY_BATCH_SIZE } from '../../api/keys';
import { encodeBase64, encodeTuple } from '../../crypto/encoding';
import type { SignedDevice } from '../../crypto/identity';
import { addPadding, catchProtocolError, removePadding } from '../../crypto/primitives';
import type { MessagingContext } from '../context';
import {
  decryptFromDevice,
  encryptToDevice,
  listDevicesWithoutSession,
  startSessions,
} from '../keys/sessions';
import { decodeJson, encodeJson, envelopePayloadSchema, type EnvelopePayload } from '../payloads';

export interface SentEnvelope {
  id: string;
  device: SignedDevice;
}

function encodeEnvelopeContext(id: string): Uint8Array {
  return encodeTuple(['v1/envelope', id]);
}

/** Encrypts `payload` to each device. Skips a device that is revoked or has invalid prekeys. */
export async function sendEnvelopes(
  context: MessagingContext,
  devices: SignedDevice[],
  payload: EnvelopePayload,
): Promise<SentEnvelope[]> {
  const { api, crypto, jobs, transactions } = context;
  const plaintext = addPadding(encodeJson(payload));
  const sentEnvelopes: SentEnvelope[] = [];
  for (const batch of splitIntoBatches(devices, KEY_BATCH_SIZE)) {
    await startSessions(context, listDevicesWithoutSession(context, batch));
    const envelopes = transactions.run(() =>
      batch.flatMap((device) => {
        const id = crypto.createUuid();
        const ciphertext = catchProtocolError(() =>
          encryptToDevice(context, device, encodeEnvelopeContext(id), plaintext),
        );
        if (!ciphertext) return [];
        sentEnvelopes.push({ id, device });
        return { id, recipient_device_id: device.deviceId, ciphertext: encodeBase64(ciphertext) };
      }),
    );
    await jobs.waitUnlessStopped(api.messaging.sendEnvelopes(envelopes));
  }
  return sentEnvelopes;
}

export function decryptEnvelope(
  context: MessagingContext,
  sender: SignedDevice,
  id: string,
  ciphertext: Uint8Array,
): EnvelopePayload {
  const padded = decryptFromDevice(context, sender, encodeEnvelopeContext(id), ciphertext);
  return decodeJson(envelopePayloadSchema, removePadding(padded));
}
