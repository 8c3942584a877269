import { nodeCrypto as crypto } from '../../../../dev/node/crypto';
import { flipBit } from '../../../../testing/sessions';
import {
  deriveAccountKeyPair,
  generateIdentitySeed,
  signWithAccountKey,
  verifyAccountSignature,
} from './identity';

const FIELDS = ['v1/test', 1];
const account = deriveAccountKeyPair(crypto, generateIdentitySeed(crypto));
const signature = signWithAccountKey(crypto, account, FIELDS);

it('verifies a signature of the account key', () => {
  expect(verifyAccountSignature(crypto, account.publicKey, FIELDS, signature)).toBe(true);
});

it.each([
  ['an invalid Ed25519 part', flipBit(signature, 0)],
  ['an invalid ML-DSA part', flipBit(signature, 64)],
  ['no ML-DSA part', signature.subarray(0, 64)],
])('refuses a signature with %s', (_name, alteredSignature) => {
  expect(verifyAccountSignature(crypto, account.publicKey, FIELDS, alteredSignature)).toBe(false);
});
