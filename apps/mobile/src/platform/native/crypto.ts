import {
  argon2,
  Buffer as NativeBuffer,
  createCipheriv,
  createDecipheriv,
  createHash,
  createPrivateKey,
  createPublicKey,
  decapsulate,
  diffieHellman,
  encapsulate,
  hkdfSync,
  randomBytes,
  randomUUID,
  sign,
  verify,
  type EncapsulateResult,
  type PrivateKeyObject,
  type PublicKeyObject,
} from 'react-native-quick-crypto';

import type { CryptoProvider, SignatureScheme } from '../crypto';

const TAG_BYTES = 16;

const PRIVATE_KEY_FORMATS = {
  x25519: 'raw-private',
  ed25519: 'raw-private',
  'ml-kem-1024': 'raw-seed',
  'ml-dsa-87': 'raw-seed',
} as const;

type KeyType = keyof typeof PRIVATE_KEY_FORMATS;

/** A `Buffer` overrides `slice` and `toJSON`, so callers get a plain view of the same memory. */
function toBytes(buffer: NativeBuffer): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
}

function importPrivateKey(asymmetricKeyType: KeyType, key: Uint8Array): PrivateKeyObject {
  return createPrivateKey({
    key,
    asymmetricKeyType,
    format: PRIVATE_KEY_FORMATS[asymmetricKeyType],
  });
}

function importPublicKey(asymmetricKeyType: KeyType, key: Uint8Array): PublicKeyObject {
  return createPublicKey({ key, asymmetricKeyType, format: 'raw-public' });
}

function derivePublicKey(keyType: KeyType, privateKey: Uint8Array): Uint8Array {
  const publicKey = createPublicKey(importPrivateKey(keyType, privateKey));
  return toBytes(publicKey.export({ format: 'raw-public' }));
}

function createSignatureScheme(keyType: KeyType): SignatureScheme {
  return {
    getPublicKey: (privateKey) => derivePublicKey(keyType, privateKey),
    sign: (privateKey, message) =>
      toBytes(sign(null, message, importPrivateKey(keyType, privateKey))),
    verify: (publicKey, message, signature) =>
      verify(null, message, importPublicKey(keyType, publicKey), signature),
  };
}

// The assertions below remove `void`, which these functions return only when given a callback.
export const cryptoProvider: CryptoProvider = {
  getRandomBytes: (byteLength) => toBytes(randomBytes(byteLength)),
  createUuid: () => randomUUID(),
  hashSha384: (data) => toBytes(createHash('sha384').update(data).digest()),
  deriveHkdfSha384: ({ salt, input, info, byteLength }) =>
    toBytes(hkdfSync('sha384', input, salt, info, byteLength)),
  deriveArgon2id: ({ password, salt, memoryKib, iterations, parallelism, byteLength }) =>
    new Promise((resolve, reject) => {
      const parameters = {
        message: password,
        nonce: salt,
        memory: memoryKib,
        passes: iterations,
        parallelism,
        tagLength: byteLength,
      };
      argon2('argon2id', parameters, (error, key) =>
        error ? reject(error) : resolve(toBytes(key)),
      );
    }),
  encryptAesGcm({ key, nonce, associatedData }, plaintext) {
    const cipher = createCipheriv('aes-256-gcm', key, nonce);
    cipher.setAAD(NativeBuffer.from(associatedData));
    return toBytes(
      NativeBuffer.concat([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]),
    );
  },
  decryptAesGcm({ key, nonce, associatedData }, ciphertext) {
    // OpenSSL accepts a shorter tag, which would be easier to forge.
    if (ciphertext.length < TAG_BYTES) {
      throw new RangeError(
        `ciphertext must be at least ${TAG_BYTES} bytes, got ${ciphertext.length}`,
      );
    }
    const decipher = createDecipheriv('aes-256-gcm', key, nonce);
    decipher.setAAD(NativeBuffer.from(associatedData));
    decipher.setAuthTag(NativeBuffer.from(ciphertext.subarray(-TAG_BYTES)));
    const plaintext = decipher.update(ciphertext.subarray(0, -TAG_BYTES));
    decipher.final();
    return toBytes(plaintext);
  },
  x25519: {
    getPublicKey: (privateKey) => derivePublicKey('x25519', privateKey),
    deriveSharedSecret: (privateKey, publicKey) =>
      toBytes(
        diffieHellman({
          privateKey: importPrivateKey('x25519', privateKey),
          publicKey: importPublicKey('x25519', publicKey),
        }) as NativeBuffer,
      ),
  },
  mlKem1024: {
    getPublicKey: (privateKey) => derivePublicKey('ml-kem-1024', privateKey),
    encapsulate(publicKey) {
      const result = encapsulate(importPublicKey('ml-kem-1024', publicKey)) as EncapsulateResult;
      return {
        ciphertext: new Uint8Array(result.ciphertext),
        sharedSecret: new Uint8Array(result.sharedKey),
      };
    },
    decapsulate: (privateKey, ciphertext) =>
      new Uint8Array(
        decapsulate(importPrivateKey('ml-kem-1024', privateKey), ciphertext) as ArrayBuffer,
      ),
  },
  ed25519: createSignatureScheme('ed25519'),
  mlDsa87: createSignatureScheme('ml-dsa-87'),
};
