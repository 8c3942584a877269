import { gcm } from '@noble/ciphers/aes.js';
import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha384 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';
import { ml_dsa87 } from '@noble/post-quantum/ml-dsa.js';
import { ml_kem1024 } from '@noble/post-quantum/ml-kem.js';
import { argon2id } from 'hash-wasm';

import type { CryptoProvider } from '@/platform/crypto';

/** The cipher suite without native modules, for the preview and for tests. */
export const nobleCrypto: CryptoProvider = {
  getRandomBytes: (byteLength) => randomBytes(byteLength),
  createUuid: () => crypto.randomUUID(),
  hashSha384: (data) => sha384(data),
  deriveHkdfSha384: ({ salt, input, info, byteLength }) =>
    hkdf(sha384, input, salt, info, byteLength),
  deriveArgon2id: ({ password, salt, memoryKib, iterations, parallelism, byteLength }) =>
    argon2id({
      password,
      salt,
      iterations,
      parallelism,
      memorySize: memoryKib,
      hashLength: byteLength,
      outputType: 'binary',
    }),
  encryptAesGcm: ({ key, nonce, associatedData }, plaintext) =>
    gcm(key, nonce, associatedData).encrypt(plaintext),
  decryptAesGcm: ({ key, nonce, associatedData }, ciphertext) =>
    gcm(key, nonce, associatedData).decrypt(ciphertext),
  x25519: {
    getPublicKey: (privateKey) => x25519.getPublicKey(privateKey),
    deriveSharedSecret: (privateKey, publicKey) => x25519.getSharedSecret(privateKey, publicKey),
  },
  mlKem1024: {
    getPublicKey: (privateKey) => ml_kem1024.keygen(privateKey).publicKey,
    encapsulate(publicKey) {
      const { cipherText, sharedSecret } = ml_kem1024.encapsulate(publicKey);
      return { ciphertext: cipherText, sharedSecret };
    },
    decapsulate: (privateKey, ciphertext) =>
      ml_kem1024.decapsulate(ciphertext, ml_kem1024.keygen(privateKey).secretKey),
  },
  ed25519: {
    getPublicKey: (privateKey) => ed25519.getPublicKey(privateKey),
    sign: (privateKey, message) => ed25519.sign(message, privateKey),
    verify: (publicKey, message, signature) =>
      ed25519.verify(signature, message, publicKey, { zip215: false }),
  },
  mlDsa87: {
    getPublicKey: (privateKey) => ml_dsa87.keygen(privateKey).publicKey,
    sign: (privateKey, message) => ml_dsa87.sign(message, ml_dsa87.keygen(privateKey).secretKey),
    verify: (publicKey, message, signature) => ml_dsa87.verify(signature, message, publicKey),
  },
};
