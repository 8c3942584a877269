import fc from 'fast-check';

import { encodeHex, encodeUtf8 } from '@/shared/services/crypto/encoding';

import vectors from '../../testing/cryptoVectors.json';
import { nobleCrypto } from '../platform/crypto';
import { nodeCrypto } from './crypto';

const decodeHex = (hex: string) => Uint8Array.from(Buffer.from(hex, 'hex'));

describe.each([
  ['@noble', nobleCrypto],
  ['node:crypto', nodeCrypto],
])('known answers of %s', (_name, crypto) => {
  it('SHA-384 (FIPS 180-4 example)', () => {
    expect(encodeHex(crypto.hashSha384(encodeUtf8('abc')))).toBe(
      'cb00753f45a35e8bb5a03d699ac65007272c32ab0eded1631a8b605a43ff5bed8086072ba1e7cc2358baeca134c825a7',
    );
  });

  it('HKDF-SHA-384', () => {
    const { input, salt, info, output } = vectors.hkdf;
    const parameters = { input: decodeHex(input), salt: decodeHex(salt), info: decodeHex(info) };

    expect(encodeHex(crypto.deriveHkdfSha384({ ...parameters, byteLength: 64 }))).toBe(output);
  });

  it('AES-256-GCM (GCM specification, test case 14)', () => {
    const parameters = {
      key: new Uint8Array(32),
      nonce: new Uint8Array(12),
      associatedData: new Uint8Array(),
    };

    expect(encodeHex(crypto.encryptAesGcm(parameters, new Uint8Array(16)))).toBe(
      'cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919',
    );
  });

  it('X25519 (RFC 7748, section 6.1)', () => {
    const privateKey = decodeHex(
      '77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a',
    );
    const peerKey = decodeHex('de9edb7d7b7dc1b4d35b61c2ece435373f8343c85b78674dadfc7e146f882b4f');

    expect(encodeHex(crypto.x25519.getPublicKey(privateKey))).toBe(
      '8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a',
    );
    expect(encodeHex(crypto.x25519.deriveSharedSecret(privateKey, peerKey))).toBe(
      '4a5d9d5ba4ce2de1728e3bf480350f25e07e21c947d19e3376f09b3c1e161742',
    );
  });

  it('Ed25519 (RFC 8032, section 7.1, test 1)', () => {
    const seed = decodeHex('9d61b19deffd5a60ba844af492ec2cc44449c5697b326919703bac031cae7f60');

    expect(encodeHex(crypto.ed25519.sign(seed, new Uint8Array()))).toBe(
      'e5564300c360ac729086e2cc806e828a84877f1eb8e5d974d873e065224901555fb8821590a33bacc61e39701cf9b46bd25bf5f0595bbe24655141438e7a100b',
    );
  });

  it('Argon2id', async () => {
    const { password, salt, output } = vectors.argon2id;
    const costs = { memoryKib: 32, iterations: 3, parallelism: 4, byteLength: 32 };

    const key = await crypto.deriveArgon2id({
      password: decodeHex(password),
      salt: decodeHex(salt),
      ...costs,
    });

    expect(encodeHex(key)).toBe(output);
  });

  it.each(vectors.mlKem1024)(
    'ML-KEM-1024 ($source)',
    ({ seed, publicKeyHash, ciphertext, sharedSecret }) => {
      expect(encodeHex(crypto.hashSha384(crypto.mlKem1024.getPublicKey(decodeHex(seed))))).toBe(
        publicKeyHash,
      );
      expect(encodeHex(crypto.mlKem1024.decapsulate(decodeHex(seed), decodeHex(ciphertext)))).toBe(
        sharedSecret,
      );
    },
  );

  it.each(vectors.mlDsa87)('ML-DSA-87 ($source)', ({ seed, publicKeyHash, message, signature }) => {
    const publicKey = crypto.mlDsa87.getPublicKey(decodeHex(seed));

    expect(encodeHex(crypto.hashSha384(publicKey))).toBe(publicKeyHash);
    expect(crypto.mlDsa87.verify(publicKey, decodeHex(message), decodeHex(signature))).toBe(true);
  });

  it('refuses a low-order X25519 point', () => {
    expect(() =>
      crypto.x25519.deriveSharedSecret(crypto.getRandomBytes(32), new Uint8Array(32)),
    ).toThrow();
  });
});

it('the preview stand-in agrees with OpenSSL on arbitrary input', () => {
  const keys = fc.uint8Array({ minLength: 32, maxLength: 32 });
  const property = fc.property(
    keys,
    keys,
    fc.uint8Array({ maxLength: 200 }),
    (key, otherKey, data) => {
      const aead = { key, nonce: otherKey.slice(0, 12), associatedData: otherKey };
      const [nobleResults, nodeResults] = [nobleCrypto, nodeCrypto].map((crypto) =>
        [
          crypto.hashSha384(data),
          crypto.deriveHkdfSha384({ salt: key, input: otherKey, info: data, byteLength: 64 }),
          crypto.encryptAesGcm(aead, data),
          crypto.decryptAesGcm(aead, nodeCrypto.encryptAesGcm(aead, data)),
          crypto.x25519.deriveSharedSecret(key, crypto.x25519.getPublicKey(otherKey)),
          crypto.ed25519.getPublicKey(key),
          crypto.ed25519.sign(key, data),
        ].map(encodeHex),
      );
      expect(nobleResults).toEqual(nodeResults);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 15 });
});
