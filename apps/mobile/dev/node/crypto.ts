import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createPrivateKey,
  createPublicKey,
  diffieHellman,
  hkdfSync,
  randomBytes,
  randomUUID,
  sign,
  verify,
  type KeyObject,
} from 'node:crypto';

import type { CryptoProvider } from '@/platform/crypto';

import { nobleCrypto } from '../platform/crypto';

const TAG_BYTES = 16;

type Curve = 'X25519' | 'Ed25519';

function toBytes(buffer: Buffer): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
}

function importPrivateKey(curve: Curve, privateKey: Uint8Array): KeyObject {
  // Node requires `x` to be a string, but derives the public key from `d`.
  const key = { kty: 'OKP', crv: curve, d: Buffer.from(privateKey).toString('base64url'), x: '' };
  return createPrivateKey({ key, format: 'jwk' });
}

function importPublicKey(curve: Curve, publicKey: Uint8Array): KeyObject {
  const key = { kty: 'OKP', crv: curve, x: Buffer.from(publicKey).toString('base64url') };
  return createPublicKey({ key, format: 'jwk' });
}

function derivePublicKey(curve: Curve, privateKey: Uint8Array): Uint8Array {
  const { x = '' } = importPrivateKey(curve, privateKey).export({ format: 'jwk' });
  return toBytes(Buffer.from(x, 'base64url'));
}

/** OpenSSL, as on a phone. Node 20 lacks ML-KEM, ML-DSA and Argon2, so it uses the preview's. */
export const nodeCrypto: CryptoProvider = {
  ...nobleCrypto,
  getRandomBytes: (byteLength) => toBytes(randomBytes(byteLength)),
  createUuid: () => randomUUID(),
  hashSha384: (data) => toBytes(createHash('sha384').update(data).digest()),
  deriveHkdfSha384: ({ salt, input, info, byteLength }) =>
    new Uint8Array(hkdfSync('sha384', input, salt, info, byteLength)),
  encryptAesGcm({ key, nonce, associatedData }, plaintext) {
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(associatedData);
    return toBytes(Buffer.concat([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]));
  },
  decryptAesGcm({ key, nonce, associatedData }, ciphertext) {
    const decipher = createDecipheriv('aes-256-gcm', key, nonce, { authTagLength: TAG_BYTES });
    decipher.setAAD(associatedData).setAuthTag(ciphertext.subarray(-TAG_BYTES));
    const plaintext = decipher.update(ciphertext.subarray(0, -TAG_BYTES));
    decipher.final();
    return toBytes(plaintext);
  },
  x25519: {
    getPublicKey: (privateKey) => derivePublicKey('X25519', privateKey),
    deriveSharedSecret: (privateKey, publicKey) =>
      toBytes(
        diffieHellman({
          privateKey: importPrivateKey('X25519', privateKey),
          publicKey: importPublicKey('X25519', publicKey),
        }),
      ),
  },
  ed25519: {
    getPublicKey: (privateKey) => derivePublicKey('Ed25519', privateKey),
    sign: (privateKey, message) =>
      toBytes(sign(null, message, importPrivateKey('Ed25519', privateKey))),
    verify: (publicKey, message, signature) =>
      verify(null, message, importPublicKey('Ed25519', publicKey), signature),
  },
};
