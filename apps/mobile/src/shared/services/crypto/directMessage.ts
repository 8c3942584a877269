/** A one-to-one message: one encrypted body, and its key encrypted pairwise to each device. */

import type { CryptoProvider } from '@/platform/crypto';

import {
  addPadding,
  decryptBytes,
  encodeVersioned,
  encryptBytes,
  hashTuple,
  KEY_BYTES,
  processUntrustedInput,
  ProtocolError,
  readVersioned,
  removePadding,
} from './primitives';

/** Binds each key to the body, so that one recipient device cannot replace it for another. */
function createKeyContext(
  crypto: CryptoProvider,
  context: Uint8Array,
  body: Uint8Array,
): Uint8Array {
  return hashTuple(crypto, ['v1/direct-key', context, body]);
}

export function encryptDirectMessage<Device extends { deviceId: string }>(
  crypto: CryptoProvider,
  devices: Device[],
  context: Uint8Array,
  plaintext: Uint8Array,
  encryptKey: (device: Device, keyContext: Uint8Array, key: Uint8Array) => Uint8Array,
): Uint8Array {
  const key = crypto.getRandomBytes(KEY_BYTES);
  const body = encryptBytes(crypto, key, ['v1/direct', context], addPadding(plaintext));
  const keyContext = createKeyContext(crypto, context, body);
  return encodeVersioned([
    body,
    ...devices.flatMap((device) => [device.deviceId, encryptKey(device, keyContext, key)]),
  ]);
}

export function decryptDirectMessage(
  crypto: CryptoProvider,
  deviceId: string,
  context: Uint8Array,
  message: Uint8Array,
  decryptKey: (keyContext: Uint8Array, encryptedKey: Uint8Array) => Uint8Array,
): Uint8Array {
  const encryptedKeys = new Map<string, Uint8Array>();
  const body = processUntrustedInput('direct message', () => {
    const reader = readVersioned(message);
    const encryptedBody = reader.readBytes();
    while (reader.hasNext()) encryptedKeys.set(reader.readString(), reader.readBytes());
    return encryptedBody;
  });
  const encryptedKey = encryptedKeys.get(deviceId);
  if (!encryptedKey) throw new ProtocolError(`The message has no key for device ${deviceId}`);
  const key = decryptKey(createKeyContext(crypto, context, body), encryptedKey);
  return removePadding(decryptBytes(crypto, key, ['v1/direct', context], body));
}
