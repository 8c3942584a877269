/** Sender Keys: each device encrypts a group message once, on its own signed chain. */

import type { CryptoProvider } from '@/platform/crypto';

import {
  advanceChain,
  takeChainKey,
  takeSkippedKey,
  type Chain,
  type ReceivingState,
} from './chain';
import {
  addPadding,
  decryptBytes,
  ED25519_SIGNATURE_BYTES,
  encodeVersioned,
  encryptBytes,
  hashTuple,
  isSignatureValid,
  KEY_BYTES,
  processUntrustedInput,
  ProtocolError,
  readVersioned,
  removePadding,
} from './primitives';

export interface OwnSenderKey {
  chain: Chain;
  signingPrivateKey: Uint8Array;
}

export interface ReceivedSenderKey extends ReceivingState {
  signingPublicKey: Uint8Array;
}

export interface GroupMessage {
  keyId: string;
  index: number;
  ciphertext: Uint8Array;
  signature: Uint8Array;
}

export function generateSenderKey(crypto: CryptoProvider): OwnSenderKey {
  return {
    chain: { id: crypto.createUuid(), key: crypto.getRandomBytes(KEY_BYTES), index: 0 },
    signingPrivateKey: crypto.getRandomBytes(KEY_BYTES),
  };
}

/** Exports the chain at its current index, from which earlier keys cannot be derived. */
export function encodeDistribution(
  crypto: CryptoProvider,
  { chain, signingPrivateKey }: OwnSenderKey,
): Uint8Array {
  const signingPublicKey = crypto.ed25519.getPublicKey(signingPrivateKey);
  return encodeVersioned([chain.id, chain.key, chain.index, signingPublicKey]);
}

export function decodeDistribution(bytes: Uint8Array): ReceivedSenderKey {
  return processUntrustedInput('sender key', () => {
    const reader = readVersioned(bytes);
    const chain = {
      id: reader.readString(),
      key: reader.readBytes(KEY_BYTES),
      index: reader.readInteger(),
    };
    const signingPublicKey = reader.readBytes(KEY_BYTES);
    reader.assertEnd();
    return { chain, signingPublicKey, skippedKeys: [] };
  });
}

function hashGroupMessage(
  crypto: CryptoProvider,
  context: Uint8Array,
  { keyId, index, ciphertext }: Omit<GroupMessage, 'signature'>,
): Uint8Array {
  return hashTuple(crypto, ['v1/group-signature', context, keyId, index, ciphertext]);
}

/** `context` is authenticated but not sent: the receiver must supply the same bytes. */
export function encryptGroupMessage(
  crypto: CryptoProvider,
  senderKey: OwnSenderKey,
  context: Uint8Array,
  plaintext: Uint8Array,
): { senderKey: OwnSenderKey; message: Uint8Array } {
  const { id: keyId, index } = senderKey.chain;
  const { chain, messageKey } = advanceChain(crypto, senderKey.chain);
  const ciphertext = encryptBytes(crypto, messageKey, ['v1/group', context], addPadding(plaintext));
  const digest = hashGroupMessage(crypto, context, { keyId, index, ciphertext });
  const signature = crypto.ed25519.sign(senderKey.signingPrivateKey, digest);
  return {
    senderKey: { ...senderKey, chain },
    message: encodeVersioned([keyId, index, ciphertext, signature]),
  };
}

export function decodeGroupMessage(bytes: Uint8Array): GroupMessage {
  return processUntrustedInput('group message', () => {
    const reader = readVersioned(bytes);
    const message = {
      keyId: reader.readString(),
      index: reader.readInteger(),
      ciphertext: reader.readBytes(),
      signature: reader.readBytes(ED25519_SIGNATURE_BYTES),
    };
    reader.assertEnd();
    return message;
  });
}

export function decryptGroupMessage(
  crypto: CryptoProvider,
  senderKey: ReceivedSenderKey,
  context: Uint8Array,
  message: GroupMessage,
): { senderKey: ReceivedSenderKey; plaintext: Uint8Array } {
  // Every member holds the chain key, so only the signature identifies the sender.
  const digest = hashGroupMessage(crypto, context, message);
  if (!isSignatureValid(crypto.ed25519, senderKey.signingPublicKey, digest, message.signature)) {
    throw new ProtocolError(`The signature of group message ${message.index} does not verify`);
  }
  const { messageKey, ...state } =
    takeSkippedKey(senderKey.skippedKeys, message.keyId, message.index) ??
    takeChainKey(crypto, senderKey, message.index);
  const padded = decryptBytes(crypto, messageKey, ['v1/group', context], message.ciphertext);
  return { senderKey: { ...senderKey, ...state }, plaintext: removePadding(padded) };
}
