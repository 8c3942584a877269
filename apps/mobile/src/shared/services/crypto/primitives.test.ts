import fc from 'fast-check';

import { nodeCrypto as crypto } from '../../../../dev/node/crypto';
import { applyRosterEntry } from '../messaging/groups/roster';
import { decodeJson, envelopePayloadSchema, messagePlaintextSchema } from '../messaging/payloads';
import { decryptDirectMessage } from './directMessage';
import { decodeHandshake } from './handshake';
import {
  addPadding,
  decryptBytes,
  encodeVersioned,
  ProtocolError,
  removePadding,
} from './primitives';
import { decodePairwiseMessage } from './ratchet';
import { decodeDistribution, decodeGroupMessage } from './senderKeys';

const KEY = new Uint8Array(32);
const EMPTY_ROSTER = { conversationId: '', hash: '', name: '', members: [] };

it.each([
  [0, 160],
  [159, 160],
  [160, 320],
])('pads %i bytes to %i and back', (length, expectedLength) => {
  const padded = addPadding(new Uint8Array(length));

  expect(padded).toHaveLength(expectedLength);
  expect(removePadding(padded)).toEqual(new Uint8Array(length));
});

it.each<[string, (bytes: Uint8Array) => unknown]>([
  ['pairwise message', decodePairwiseMessage],
  ['handshake', decodeHandshake],
  ['group message', decodeGroupMessage],
  ['sender key', decodeDistribution],
  ['direct message', (bytes) => decryptDirectMessage(crypto, '', KEY, bytes, () => KEY)],
  [
    'roster entry',
    (bytes) =>
      applyRosterEntry(crypto, EMPTY_ROSTER, { signerId: '', sequence: 1, bytes }, () => true),
  ],
  ['ciphertext', (bytes) => decryptBytes(crypto, KEY, [], bytes)],
  ['message payload', (bytes) => decodeJson(messagePlaintextSchema, bytes)],
  ['envelope payload', (bytes) => decodeJson(envelopePayloadSchema, bytes)],
])('the %s parser refuses arbitrary bytes with a ProtocolError', (_name, parse) => {
  const inputs = fc.oneof(fc.uint8Array(), fc.array(fc.uint8Array()).map(encodeVersioned));

  fc.assert(
    fc.property(inputs, (bytes) => expect(() => parse(bytes)).toThrow(ProtocolError)),
    { seed: 1, numRuns: 200 },
  );
});
