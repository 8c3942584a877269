/** PQXDH: the X25519 and ML-KEM-1024 key agreement that starts a session. */

import type { CryptoProvider } from '@/platform/crypto';

import { concatBytes, encodeBase64, encodeTuple, TupleReader } from './encoding';
import { splitKey, type SignedDevice } from './identity';
import {
  assertPrekeySigned,
  getHybridPublicKey,
  type HybridPrivateKey,
  type HybridPublicKey,
  type PrekeyBundle,
} from './prekeys';
import {
  deriveKeys,
  EMPTY_BYTES,
  hashTuple,
  KEM_CIPHERTEXT_BYTES,
  KEY_BYTES,
  processUntrustedInput,
  ZERO_SALT,
} from './primitives';
import type { Session } from './ratchet';

const NO_PREKEY_ID = 0;
const CURVE_DOMAIN_SEPARATOR = new Uint8Array(KEY_BYTES).fill(0xff);

export interface LocalDevice extends SignedDevice {
  identityPrivateKey: Uint8Array;
}

export interface Handshake {
  signedPrekeyId: number;
  oneTimePrekeyId: number | null;
  ephemeralKey: Uint8Array;
  kemCiphertext: Uint8Array;
}

interface Transcript {
  initiator: SignedDevice;
  responder: SignedDevice;
  prekeys: HybridPublicKey[];
  handshake: Handshake;
}

function encodeHandshake(handshake: Handshake): Uint8Array {
  const { signedPrekeyId, oneTimePrekeyId, ephemeralKey, kemCiphertext } = handshake;
  return encodeTuple([
    signedPrekeyId,
    oneTimePrekeyId ?? NO_PREKEY_ID,
    ephemeralKey,
    kemCiphertext,
  ]);
}

export function decodeHandshake(bytes: Uint8Array): Handshake {
  return processUntrustedInput('handshake', () => {
    const reader = new TupleReader(bytes);
    const signedPrekeyId = reader.readInteger();
    const oneTimePrekeyId = reader.readInteger();
    return {
      signedPrekeyId,
      oneTimePrekeyId: oneTimePrekeyId === NO_PREKEY_ID ? null : oneTimePrekeyId,
      ephemeralKey: reader.readBytes(KEY_BYTES),
      kemCiphertext: reader.readBytes(KEM_CIPHERTEXT_BYTES),
    };
  });
}

function createSession(
  crypto: CryptoProvider,
  transcript: Transcript,
  secrets: Uint8Array[],
): Session {
  const transcriptHash = hashTuple(crypto, [
    'v1/transcript',
    ...[transcript.initiator, transcript.responder].flatMap((device) => [
      device.userId,
      device.keyHash,
      device.deviceId,
      device.identityKey,
    ]),
    ...transcript.prekeys.flatMap((prekey) => [prekey.dhPublicKey, prekey.kemPublicKey]),
    encodeHandshake(transcript.handshake),
  ]);
  const input = concatBytes(CURVE_DOMAIN_SEPARATOR, ...secrets);
  const [rootKey] = deriveKeys(crypto, ZERO_SALT, input, ['v1/pqxdh', transcriptHash]);
  return {
    id: encodeBase64(transcriptHash),
    rootKey,
    localKey: null,
    remoteKey: null,
    sending: null,
    previousSendCount: 0,
    receivingChain: null,
    skippedKeys: [],
    handshake: EMPTY_BYTES,
  };
}

export function initiateSession(
  crypto: CryptoProvider,
  initiator: LocalDevice,
  responder: SignedDevice,
  { signedPrekey, oneTimePrekey }: PrekeyBundle,
): Session {
  return processUntrustedInput('prekey bundle', () => {
    assertPrekeySigned(crypto, responder.identityKey, 'signed', signedPrekey);
    if (oneTimePrekey) assertPrekeySigned(crypto, responder.identityKey, 'oneTime', oneTimePrekey);

    const { x25519 } = crypto;
    const prekeys = oneTimePrekey ? [signedPrekey, oneTimePrekey] : [signedPrekey];
    const ephemeralPrivateKey = crypto.getRandomBytes(KEY_BYTES);
    const kem = crypto.mlKem1024.encapsulate((oneTimePrekey ?? signedPrekey).kemPublicKey);
    const handshake = {
      signedPrekeyId: signedPrekey.id,
      oneTimePrekeyId: oneTimePrekey?.id ?? null,
      ephemeralKey: x25519.getPublicKey(ephemeralPrivateKey),
      kemCiphertext: kem.ciphertext,
    };
    const secrets = [
      x25519.deriveSharedSecret(
        splitKey(initiator.identityPrivateKey)[1],
        signedPrekey.dhPublicKey,
      ),
      x25519.deriveSharedSecret(ephemeralPrivateKey, splitKey(responder.identityKey)[1]),
      ...prekeys.map((prekey) =>
        x25519.deriveSharedSecret(ephemeralPrivateKey, prekey.dhPublicKey),
      ),
      kem.sharedSecret,
    ];
    return {
      ...createSession(crypto, { initiator, responder, prekeys, handshake }, secrets),
      remoteKey: { dhPublicKey: signedPrekey.dhPublicKey, kemPublicKey: signedPrekey.kemPublicKey },
      handshake: encodeHandshake(handshake),
    };
  });
}

/** The session is authentic only once it has decrypted the message that carried `handshake`. */
export function acceptSession(
  crypto: CryptoProvider,
  responder: LocalDevice,
  initiator: SignedDevice,
  handshake: Handshake,
  {
    signedPrekey,
    oneTimePrekey,
  }: { signedPrekey: HybridPrivateKey; oneTimePrekey: HybridPrivateKey | null },
): Session {
  return processUntrustedInput('handshake', () => {
    const { x25519 } = crypto;
    const { ephemeralKey, kemCiphertext } = handshake;
    const privatePrekeys = oneTimePrekey ? [signedPrekey, oneTimePrekey] : [signedPrekey];
    const secrets = [
      x25519.deriveSharedSecret(signedPrekey.dhPrivateKey, splitKey(initiator.identityKey)[1]),
      x25519.deriveSharedSecret(splitKey(responder.identityPrivateKey)[1], ephemeralKey),
      ...privatePrekeys.map((prekey) =>
        x25519.deriveSharedSecret(prekey.dhPrivateKey, ephemeralKey),
      ),
      crypto.mlKem1024.decapsulate((oneTimePrekey ?? signedPrekey).kemPrivateKey, kemCiphertext),
    ];
    const prekeys = privatePrekeys.map((prekey) => getHybridPublicKey(crypto, prekey));
    return {
      ...createSession(crypto, { initiator, responder, prekeys, handshake }, secrets),
      localKey: {
        dhPrivateKey: signedPrekey.dhPrivateKey,
        kemPrivateKey: signedPrekey.kemPrivateKey,
      },
    };
  });
}
