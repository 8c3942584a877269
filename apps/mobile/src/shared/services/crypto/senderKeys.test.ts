import fc from 'fast-check';

import { nodeCrypto as crypto } from '../../../../dev/node/crypto';
import { ProtocolError } from './primitives';
import {
  decodeDistribution,
  decodeGroupMessage,
  decryptGroupMessage,
  encodeDistribution,
  encryptGroupMessage,
  generateSenderKey,
  type OwnSenderKey,
} from './senderKeys';

const CONTEXT = Uint8Array.of(1);

function distributeKey(senderKey: OwnSenderKey) {
  return decodeDistribution(encodeDistribution(crypto, senderKey));
}

/** The plaintext of each message is its index. */
function encryptMessages(initialKey: OwnSenderKey, messageCount: number) {
  let senderKey = initialKey;
  const messages = Array.from({ length: messageCount }, (_, index) => {
    const result = encryptGroupMessage(crypto, senderKey, CONTEXT, Uint8Array.of(index));
    senderKey = result.senderKey;
    return decodeGroupMessage(result.message);
  });
  return { messages, senderKey };
}

const initialKey = generateSenderKey(crypto);
const { messages, senderKey: advancedKey } = encryptMessages(initialKey, 12);

it('decrypts each delivered message once, despite loss, reordering and duplication', () => {
  const property = fc.property(
    fc.array(fc.nat(messages.length - 1), { minLength: 8 }),
    (indexes) => {
      let key = distributeKey(initialKey);
      for (const [stepIndex, index] of indexes.entries()) {
        const decrypt = () => decryptGroupMessage(crypto, key, CONTEXT, messages[index]!);
        if (indexes.indexOf(index) < stepIndex) {
          expect(decrypt).toThrow(ProtocolError);
        } else {
          expect(decrypt().plaintext).toEqual(Uint8Array.of(index));
          key = decrypt().senderKey;
        }
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 30 });
});

it('does not let a later distribution decrypt earlier messages', () => {
  expect(() =>
    decryptGroupMessage(crypto, distributeKey(advancedKey), CONTEXT, messages[0]!),
  ).toThrow(ProtocolError);
});

it('refuses a message that another member encrypted with the shared chain', () => {
  const [forgery] = encryptMessages(
    { ...generateSenderKey(crypto), chain: initialKey.chain },
    1,
  ).messages;

  expect(() => decryptGroupMessage(crypto, distributeKey(initialKey), CONTEXT, forgery!)).toThrow(
    ProtocolError,
  );
});

it('refuses a message in another context', () => {
  expect(() =>
    decryptGroupMessage(crypto, distributeKey(initialKey), Uint8Array.of(2), messages[0]!),
  ).toThrow(ProtocolError);
});
