import type { CryptoProvider } from '@/platform/crypto';

import { encodeHex, encodeUtf8 } from './encoding';

// The server tells the two kinds apart by UUID version, so a group cannot occupy the id of a pair.
const DIRECT_UUID_VERSION = '8';
const GROUP_UUID_VERSION = '4';

function deriveUuid(crypto: CryptoProvider, version: string, name: string): string {
  const hex = encodeHex(crypto.hashSha384(encodeUtf8(name)));
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `${version}${hex.slice(13, 16)}`,
    `8${hex.slice(17, 20)}`,
    hex.slice(20, 32),
  ].join('-');
}

/** Both phones and the server derive the same id, so a first message can be queued offline. */
export function deriveDirectConversationId(
  crypto: CryptoProvider,
  userId: string,
  peerId: string,
): string {
  return deriveUuid(crypto, DIRECT_UUID_VERSION, `v1/direct:${[userId, peerId].sort().join(':')}`);
}

/** The id commits to the creator's key, so nobody else can sign a first roster entry for it. */
export function deriveGroupId(
  crypto: CryptoProvider,
  creatorKeyHash: string,
  nonce: string,
): string {
  return deriveUuid(crypto, GROUP_UUID_VERSION, `v1/group-id:${creatorKeyHash}:${nonce}`);
}
