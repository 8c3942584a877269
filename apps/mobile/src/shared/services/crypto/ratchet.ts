/** The Double Ratchet, with X25519 and ML-KEM-1024 in every step. No function mutates a session. */

import type { CryptoProvider } from '@/platform/crypto';

import {
  advanceChain,
  skipToIndex,
  takeChainKey,
  takeSkippedKey,
  type Chain,
  type SkippedKey,
} from './chain';
import { concatBytes, encodeBase64, encodeTuple, TupleReader } from './encoding';
import {
  generateHybridKey,
  getHybridPublicKey,
  type HybridPrivateKey,
  type HybridPublicKey,
} from './prekeys';
import {
  decryptBytes,
  deriveKeys,
  EMPTY_BYTES,
  encodeVersioned,
  encryptBytes,
  KEM_CIPHERTEXT_BYTES,
  KEM_PUBLIC_KEY_BYTES,
  KEY_BYTES,
  processUntrustedInput,
  ProtocolError,
  readVersioned,
} from './primitives';

interface SendingState {
  chain: Chain;
  ratchetHeader: Uint8Array;
}

export interface Session {
  /** The handshake's transcript hash, in base64. */
  id: string;
  rootKey: Uint8Array;
  /** The key to which the peer's next step is addressed. Null while the next step is ours. */
  localKey: HybridPrivateKey | null;
  /** The key to which our next step is addressed. Null while the next step is the peer's. */
  remoteKey: HybridPublicKey | null;
  sending: SendingState | null;
  previousSendCount: number;
  receivingChain: Chain | null;
  skippedKeys: SkippedKey[];
  /** The initiator repeats its handshake until the peer has replied. Otherwise empty. */
  handshake: Uint8Array;
}

interface PairwiseHeader {
  sessionId: string;
  handshake: Uint8Array;
  ratchetHeader: Uint8Array;
  previousSendCount: number;
  index: number;
}

export interface PairwiseMessage extends PairwiseHeader {
  ciphertext: Uint8Array;
}

function encodeHeader(header: PairwiseHeader): Uint8Array {
  const { sessionId, handshake, ratchetHeader, previousSendCount, index } = header;
  return encodeVersioned([sessionId, handshake, ratchetHeader, previousSendCount, index]);
}

export function decodePairwiseMessage(bytes: Uint8Array): PairwiseMessage {
  return processUntrustedInput('pairwise message', () => {
    const reader = readVersioned(bytes);
    const message = {
      sessionId: reader.readString(),
      handshake: reader.readBytes(),
      ratchetHeader: reader.readBytes(),
      previousSendCount: reader.readInteger(),
      index: reader.readInteger(),
      ciphertext: reader.readBytes(),
    };
    reader.assertEnd();
    return message;
  });
}

function getChainId(crypto: CryptoProvider, ratchetHeader: Uint8Array): string {
  return encodeBase64(crypto.hashSha384(ratchetHeader));
}

function advanceRoot(
  crypto: CryptoProvider,
  session: Session,
  chainId: string,
  secret: Uint8Array,
): { rootKey: Uint8Array; chain: Chain } {
  const [rootKey, key] = deriveKeys(crypto, session.rootKey, secret, [
    'v1/root',
    session.id,
    chainId,
  ]);
  return { rootKey, chain: { id: chainId, key, index: 0 } };
}

function ensureSendingChain(
  crypto: CryptoProvider,
  session: Session,
): Session & { sending: SendingState } {
  const { sending, remoteKey } = session;
  if (sending) return { ...session, sending };
  if (!remoteKey) throw new Error('A responder cannot send before it has decrypted a message');
  const localKey = generateHybridKey(crypto);
  const { dhPublicKey, kemPublicKey } = getHybridPublicKey(crypto, localKey);
  const [kem, dhSecret] = processUntrustedInput(
    'ratchet key',
    () =>
      [
        crypto.mlKem1024.encapsulate(remoteKey.kemPublicKey),
        crypto.x25519.deriveSharedSecret(localKey.dhPrivateKey, remoteKey.dhPublicKey),
      ] as const,
  );
  const ratchetHeader = encodeTuple([dhPublicKey, kemPublicKey, kem.ciphertext]);
  const chainId = getChainId(crypto, ratchetHeader);
  const { rootKey, chain } = advanceRoot(
    crypto,
    session,
    chainId,
    concatBytes(kem.sharedSecret, dhSecret),
  );
  return { ...session, rootKey, localKey, remoteKey: null, sending: { chain, ratchetHeader } };
}

function ensureReceivingChain(
  crypto: CryptoProvider,
  session: Session,
  chainId: string,
  header: PairwiseHeader,
): Session & { receivingChain: Chain } {
  const { localKey, sending, receivingChain, skippedKeys } = session;
  if (receivingChain?.id === chainId) return { ...session, receivingChain };
  if (!localKey) throw new ProtocolError('The peer cannot take two ratchet steps in a row');
  const reader = new TupleReader(header.ratchetHeader);
  const remoteKey = {
    dhPublicKey: reader.readBytes(KEY_BYTES),
    kemPublicKey: reader.readBytes(KEM_PUBLIC_KEY_BYTES),
  };
  const secret = concatBytes(
    crypto.mlKem1024.decapsulate(localKey.kemPrivateKey, reader.readBytes(KEM_CIPHERTEXT_BYTES)),
    crypto.x25519.deriveSharedSecret(localKey.dhPrivateKey, remoteKey.dhPublicKey),
  );
  const { rootKey, chain } = advanceRoot(crypto, session, chainId, secret);
  return {
    id: session.id,
    rootKey,
    localKey: null,
    remoteKey,
    sending: null,
    previousSendCount: sending?.chain.index ?? 0,
    receivingChain: chain,
    skippedKeys: receivingChain
      ? skipToIndex(crypto, { chain: receivingChain, skippedKeys }, header.previousSendCount)
          .skippedKeys
      : skippedKeys,
    handshake: EMPTY_BYTES,
  };
}

function takeMessageKey(
  crypto: CryptoProvider,
  session: Session,
  header: PairwiseHeader,
): { session: Session; messageKey: Uint8Array } {
  const chainId = getChainId(crypto, header.ratchetHeader);
  const skipped = takeSkippedKey(session.skippedKeys, chainId, header.index);
  if (skipped) {
    return {
      session: { ...session, skippedKeys: skipped.skippedKeys },
      messageKey: skipped.messageKey,
    };
  }
  const stepped = ensureReceivingChain(crypto, session, chainId, header);
  const state = { chain: stepped.receivingChain, skippedKeys: stepped.skippedKeys };
  const { chain, skippedKeys, messageKey } = takeChainKey(crypto, state, header.index);
  return { session: { ...stepped, receivingChain: chain, skippedKeys }, messageKey };
}

/** `context` is authenticated but not sent: the receiver must supply the same bytes. */
export function encryptPairwise(
  crypto: CryptoProvider,
  currentSession: Session,
  context: Uint8Array,
  plaintext: Uint8Array,
): { session: Session; message: Uint8Array } {
  const session = ensureSendingChain(crypto, currentSession);
  const { ratchetHeader } = session.sending;
  const header = encodeHeader({
    sessionId: session.id,
    handshake: session.handshake,
    ratchetHeader,
    previousSendCount: session.previousSendCount,
    index: session.sending.chain.index,
  });
  const { chain, messageKey } = advanceChain(crypto, session.sending.chain);
  const ciphertext = encryptBytes(crypto, messageKey, ['v1/pairwise', header, context], plaintext);
  return {
    session: { ...session, sending: { chain, ratchetHeader } },
    message: concatBytes(header, encodeTuple([ciphertext])),
  };
}

export function decryptPairwise(
  crypto: CryptoProvider,
  currentSession: Session,
  context: Uint8Array,
  message: PairwiseMessage,
): { session: Session; plaintext: Uint8Array } {
  const { session, messageKey } = processUntrustedInput('ratchet header', () =>
    takeMessageKey(crypto, currentSession, message),
  );
  const associatedFields = ['v1/pairwise', encodeHeader(message), context];
  return {
    session,
    plaintext: decryptBytes(crypto, messageKey, associatedFields, message.ciphertext),
  };
}
