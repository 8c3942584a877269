import * as quickCrypto from 'react-native-quick-crypto';

import { nobleCrypto } from '../../../dev/platform/crypto';
import { cryptoProvider } from './crypto';

// quick-crypto implements node:crypto's symmetric functions. Node 20 lacks its raw key formats, so
// an imported key is the options object, and the asymmetric tests assert on the arguments.
jest.mock('react-native-quick-crypto', () => ({
  ...jest.requireActual('node:crypto'),
  Buffer: jest.requireActual('node:buffer').Buffer,
  hkdfSync: (...args: unknown[]) =>
    new Uint8Array(jest.requireActual('node:crypto').hkdfSync(...args)),
  createPrivateKey: (options: object) => options,
  createPublicKey: (options: object) => ({
    ...options,
    export: ({ format }: { format: string }) => Uint8Array.of(Number(format === 'raw-public')),
  }),
  argon2: jest.fn((_algorithm, _parameters, callback) => callback(null, Uint8Array.of(7))),
  encapsulate: jest.fn(() => ({
    ciphertext: Uint8Array.of(1).buffer,
    sharedKey: Uint8Array.of(2).buffer,
  })),
  decapsulate: jest.fn(() => Uint8Array.of(2).buffer),
  diffieHellman: jest.fn(() => Uint8Array.of(3)),
  sign: jest.fn(() => Uint8Array.of(4)),
  verify: jest.fn(() => true),
}));

const key = new Uint8Array(32).fill(1);
const data = Uint8Array.of(5, 6);
const aead = { key, nonce: new Uint8Array(12), associatedData: data };

function matchKey(asymmetricKeyType: string, format: string) {
  return expect.objectContaining({ key, asymmetricKeyType, format });
}

it('hashes, derives and encrypts as the stand-in does', () => {
  const [actual, expected] = [cryptoProvider, nobleCrypto].map((crypto) => [
    crypto.hashSha384(data),
    crypto.deriveHkdfSha384({ salt: aead.nonce, input: key, info: data, byteLength: 64 }),
    crypto.encryptAesGcm(aead, data),
    crypto.decryptAesGcm(aead, nobleCrypto.encryptAesGcm(aead, data)),
  ]);

  expect(actual).toEqual(expected);
});

it('refuses other associated data', () => {
  expect(() =>
    cryptoProvider.decryptAesGcm(
      { ...aead, associatedData: key },
      cryptoProvider.encryptAesGcm(aead, data),
    ),
  ).toThrow();
});

it('refuses a truncated tag', () => {
  const tag = cryptoProvider.encryptAesGcm(aead, new Uint8Array());

  expect(() => cryptoProvider.decryptAesGcm(aead, tag.subarray(0, 4))).toThrow(RangeError);
});

it('passes the Argon2id costs by their native names', async () => {
  const parameters = {
    password: data,
    salt: key,
    memoryKib: 64,
    iterations: 3,
    parallelism: 4,
    byteLength: 32,
  };

  expect(await cryptoProvider.deriveArgon2id(parameters)).toEqual(Uint8Array.of(7));
  expect(quickCrypto.argon2).toHaveBeenCalledWith(
    'argon2id',
    { message: data, nonce: key, memory: 64, passes: 3, parallelism: 4, tagLength: 32 },
    expect.any(Function),
  );
});

it('imports ML-KEM keys from a seed or raw bytes', () => {
  const { ciphertext, sharedSecret } = cryptoProvider.mlKem1024.encapsulate(key);

  expect(cryptoProvider.mlKem1024.decapsulate(key, ciphertext)).toEqual(sharedSecret);
  expect(quickCrypto.encapsulate).toHaveBeenCalledWith(matchKey('ml-kem-1024', 'raw-public'));
  expect(quickCrypto.decapsulate).toHaveBeenCalledWith(
    matchKey('ml-kem-1024', 'raw-seed'),
    Uint8Array.of(1),
  );
});

it('imports and exports raw X25519 keys', () => {
  cryptoProvider.x25519.deriveSharedSecret(key, key);

  expect(quickCrypto.diffieHellman).toHaveBeenCalledWith({
    privateKey: matchKey('x25519', 'raw-private'),
    publicKey: matchKey('x25519', 'raw-public'),
  });
  expect(cryptoProvider.x25519.getPublicKey(key)).toEqual(Uint8Array.of(1));
});

it.each([
  ['ed25519', 'ed25519', 'raw-private'],
  ['mlDsa87', 'ml-dsa-87', 'raw-seed'],
] as const)('signs and verifies with %s without a digest', (scheme, keyType, privateFormat) => {
  const signature = cryptoProvider[scheme].sign(key, data);
  cryptoProvider[scheme].verify(key, data, signature);

  expect(quickCrypto.sign).toHaveBeenLastCalledWith(null, data, matchKey(keyType, privateFormat));
  expect(quickCrypto.verify).toHaveBeenLastCalledWith(
    null,
    data,
    matchKey(keyType, 'raw-public'),
    signature,
  );
});
