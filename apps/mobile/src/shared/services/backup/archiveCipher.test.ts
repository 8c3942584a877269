import fc from 'fast-check';

import { normalisePassphrase } from '@/shared/utils/passphrase';

import { nodeCrypto as crypto } from '../../../../dev/node/crypto';
import {
  createDerivationParameters,
  decryptChunk,
  derivePassphraseKeys,
  encryptChunk,
  generatePassphrase,
} from './archiveCipher';
import { BackupError } from './errors';

const KEY = new Uint8Array(32);
const POSITION = { archiveId: 'archive', index: 1, isLast: false };

it.each([{ memoryKib: 65_535 }, { iterations: 2 }, { parallelism: 3 }, { memoryKib: 2 ** 30 }])(
  'refuses the costs %p from the server',
  async (overrides) => {
    const parameters = { ...createDerivationParameters(crypto), ...overrides };

    await expect(derivePassphraseKeys(crypto, 'user', 'passphrase', parameters)).rejects.toThrow(
      BackupError,
    );
  },
);

it.each([{ archiveId: 'other' }, { index: 0 }, { isLast: true }])(
  'refuses a chunk moved to %p',
  (overrides) => {
    const ciphertext = encryptChunk(crypto, KEY, POSITION, Uint8Array.of(1));

    expect(() => decryptChunk(crypto, KEY, { ...POSITION, ...overrides }, ciphertext)).toThrow(
      BackupError,
    );
  },
);

it('refuses arbitrary bytes as a chunk', () => {
  fc.assert(
    fc.property(fc.uint8Array({ size: 'medium' }), (bytes) =>
      expect(() => decryptChunk(crypto, KEY, POSITION, bytes)).toThrow(BackupError),
    ),
    { seed: 1 },
  );
});

it('accepts a generated passphrase in upper case with spaces', () => {
  const passphrase = generatePassphrase(crypto);

  expect(normalisePassphrase(passphrase.toUpperCase().replaceAll('-', ' '))).toBe(
    normalisePassphrase(passphrase),
  );
});

it('accepts O for 0 and l for 1 in a generated passphrase', () => {
  expect(normalisePassphrase('hsrv-se6f-mcg3-zemg-plhO-jqyc')).toBe('hsrvse6fmcg3zemgp1h0jqyc');
});

it('keeps the letter case of a chosen passphrase, but not its Unicode form or stray spaces', () => {
  expect(normalisePassphrase(' Cafe\u0301  by the Weir ')).toBe('Café by the Weir');
});
