/** The symmetric-key ratchet, shared by pairwise sessions and sender keys. */

import type { CryptoProvider } from '@/platform/crypto';

import { deriveKeys, ProtocolError, ZERO_SALT } from './primitives';

const MAX_SKIP_COUNT = 25_000;
const MAX_STORED_KEY_COUNT = 2000;

export interface Chain {
  id: string;
  key: Uint8Array;
  /** The index of the next message. */
  index: number;
}

export interface SkippedKey {
  chainId: string;
  index: number;
  messageKey: Uint8Array;
}

export interface ReceivingState {
  chain: Chain;
  skippedKeys: SkippedKey[];
}

export function advanceChain(
  crypto: CryptoProvider,
  chain: Chain,
): { chain: Chain; messageKey: Uint8Array } {
  const [key, messageKey] = deriveKeys(crypto, ZERO_SALT, chain.key, ['v1/chain']);
  return { chain: { id: chain.id, key, index: chain.index + 1 }, messageKey };
}

/** Advances the chain to `index`, and stores the keys of the messages before it. */
export function skipToIndex(
  crypto: CryptoProvider,
  state: ReceivingState,
  index: number,
): ReceivingState {
  let { chain } = state;
  const skipCount = index - chain.index;
  if (skipCount > MAX_SKIP_COUNT) {
    throw new ProtocolError(`A message may skip at most ${MAX_SKIP_COUNT} keys, got ${skipCount}`);
  }
  const skippedKeys = [...state.skippedKeys];
  while (chain.index < index) {
    const step = advanceChain(crypto, chain);
    skippedKeys.push({ chainId: chain.id, index: chain.index, messageKey: step.messageKey });
    chain = step.chain;
  }
  return { chain, skippedKeys: skippedKeys.slice(-MAX_STORED_KEY_COUNT) };
}

export function takeSkippedKey(
  skippedKeys: SkippedKey[],
  chainId: string,
  index: number,
): { skippedKeys: SkippedKey[]; messageKey: Uint8Array } | null {
  const match = skippedKeys.find((key) => key.chainId === chainId && key.index === index);
  if (!match) return null;
  return { messageKey: match.messageKey, skippedKeys: skippedKeys.filter((key) => key !== match) };
}

export function takeChainKey(
  crypto: CryptoProvider,
  state: ReceivingState,
  index: number,
): ReceivingState & { messageKey: Uint8Array } {
  if (index < state.chain.index) {
    throw new ProtocolError(`The key of message ${index} has been used or discarded`);
  }
  const { chain, skippedKeys } = skipToIndex(crypto, state, index);
  return { ...advanceChain(crypto, chain), skippedKeys };
}
