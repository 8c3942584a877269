import {
  acceptSession,
  decodeHandshake,
  initiateSession,
} from '@/shared/services/crypto/handshake';
import { deriveDeviceKeyPair, generateIdentitySeed } from '@/shared/services/crypto/identity';
import { generateHybridKey, signPrekey } from '@/shared/services/crypto/prekeys';

import { nodeCrypto as crypto } from '../dev/node/crypto';

export function createTestDevice() {
  const keyPair = deriveDeviceKeyPair(generateIdentitySeed(crypto));
  const signedPrekey = { id: 1, type: 'signed', ...generateHybridKey(crypto) } as const;
  const oneTimePrekey = { id: 2, type: 'oneTime', ...generateHybridKey(crypto) } as const;
  return {
    userId: crypto.createUuid(),
    deviceId: crypto.createUuid(),
    keyHash: crypto.createUuid(),
    identityKey: keyPair.publicKey,
    identityPrivateKey: keyPair.privateKey,
    prekeys: { signedPrekey, oneTimePrekey },
    bundle: {
      signedPrekey: signPrekey(crypto, keyPair, signedPrekey),
      oneTimePrekey: signPrekey(crypto, keyPair, oneTimePrekey),
    },
  };
}

export function createSessionPair() {
  const [initiatorDevice, responderDevice] = [createTestDevice(), createTestDevice()];
  const initiator = initiateSession(
    crypto,
    initiatorDevice,
    responderDevice,
    responderDevice.bundle,
  );
  const handshake = decodeHandshake(initiator.handshake);
  const responder = acceptSession(
    crypto,
    responderDevice,
    initiatorDevice,
    handshake,
    responderDevice.prekeys,
  );
  return { initiator, responder };
}

export function flipBit(bytes: Uint8Array, byteIndex: number) {
  return bytes.map((byte, index) => (index === byteIndex ? byte ^ 1 : byte));
}
