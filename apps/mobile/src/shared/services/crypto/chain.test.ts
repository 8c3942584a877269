import { nodeCrypto as crypto } from '../../../../dev/node/crypto';
import { takeChainKey } from './chain';
import { ProtocolError } from './primitives';

const state = { chain: { id: 'chain', key: new Uint8Array(32), index: 0 }, skippedKeys: [] };

it('skips 25,000 keys and keeps the newest 2,000', () => {
  const { skippedKeys } = takeChainKey(crypto, state, 25_000);

  expect([skippedKeys.length, skippedKeys[0]!.index]).toEqual([2000, 23_000]);
});

it('refuses to skip 25,001 keys', () => {
  expect(() => takeChainKey(crypto, state, 25_001)).toThrow(ProtocolError);
});
