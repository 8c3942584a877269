/** Starts pairwise sessions, and chooses between several with one device as Sesame does. */

import { eq, inArray } from 'drizzle-orm';

import type { Schemas } from '../../api';
import { decodeBase64 } from '../../crypto/encoding';
import { acceptSession, decodeHandshake, initiateSession } from '../../crypto/handshake';
import type { SignedDevice } from '../../crypto/identity';
import type { PrekeyType, PrivatePrekey, PublicPrekey } from '../../crypto/prekeys';
import { catchProtocolError, ProtocolError } from '../../crypto/primitives';
import {
  decodePairwiseMessage,
  decryptPairwise,
  encryptPairwise,
  type PairwiseMessage,
} from '../../crypto/ratchet';
import { handshakes, prekeys, sessions } from '../../database/schema';
import type { MessagingContext } from '../context';
import { addSession, findActiveSession, findSession, saveActiveSession } from '../store/sessions';
import { schedulePrekeyCheck } from './prekeys';

const PREKEY_CHECK_DELAY_MS = 5000;

function decodePrekey(prekey: Schemas['Prekey']): PublicPrekey {
  return {
    id: prekey.key_id,
    dhPublicKey: decodeBase64(prekey.dh_public_key),
    kemPublicKey: decodeBase64(prekey.kem_public_key),
    signature: decodeBase64(prekey.signature),
  };
}

/**
 * Starts a new session with each of at most `KEY_BATCH_SIZE` devices, except those that the server
 * has revoked. Resolves with the devices whose prekeys do not verify, which get no session either.
 */
export async function startSessions(
  context: MessagingContext,
  devices: SignedDevice[],
): Promise<SignedDevice[]> {
  if (devices.length === 0) return [];
  const { api, crypto, jobs, keyStore, transactions } = context;
  const bundles = await jobs.waitUnlessStopped(
    api.keys.claimPrekeys(devices.map(({ deviceId }) => deviceId)),
  );
  const untrustedDevices: SignedDevice[] = [];
  transactions.run(() => {
    for (const device of devices) {
      const bundle = bundles.find(({ device_id }) => device_id === device.deviceId);
      if (!bundle) continue;
      const session = catchProtocolError(() =>
        initiateSession(crypto, keyStore.getOwnKeys().localDevice, device, {
          signedPrekey: decodePrekey(bundle.signed_prekey),
          oneTimePrekey: bundle.one_time_prekey && decodePrekey(bundle.one_time_prekey),
        }),
      );
      if (session) addSession(context, device, session);
      else untrustedDevices.push(device);
    }
  });
  return untrustedDevices;
}

export function listDevicesWithoutSession(
  { sql }: MessagingContext,
  devices: SignedDevice[],
): SignedDevice[] {
  const rows = sql
    .select({ userId: sessions.userId, deviceId: sessions.deviceId })
    .from(sessions)
    .where(
      inArray(
        sessions.userId,
        devices.map(({ userId }) => userId),
      ),
    )
    .all();
  return devices.filter(
    (device) =>
      !rows.some((row) => row.userId === device.userId && row.deviceId === device.deviceId),
  );
}

/** Call it in a transaction, and transmit the result only after the commit. */
export function encryptToDevice(
  context: MessagingContext,
  device: SignedDevice,
  messageContext: Uint8Array,
  plaintext: Uint8Array,
): Uint8Array {
  const active = findActiveSession(context, device);
  if (!active) throw new ProtocolError(`There is no session with device ${device.deviceId}`);
  const { session, message } = encryptPairwise(context.crypto, active, messageContext, plaintext);
  saveActiveSession(context, device, session);
  return message;
}

function getPrekey({ sql }: MessagingContext, type: PrekeyType, id: number): PrivatePrekey {
  const prekey = sql.select().from(prekeys).where(eq(prekeys.id, id)).get();
  if (prekey?.type !== type) throw new ProtocolError(`There is no ${type} prekey ${id}`);
  return prekey;
}

function decryptFirstMessage(
  context: MessagingContext,
  device: SignedDevice,
  messageContext: Uint8Array,
  message: PairwiseMessage,
): Uint8Array {
  const { sql, crypto, keyStore } = context;
  const handshake = decodeHandshake(message.handshake);
  const { signedPrekeyId, oneTimePrekeyId } = handshake;
  const accepted = acceptSession(crypto, keyStore.getOwnKeys().localDevice, device, handshake, {
    signedPrekey: getPrekey(context, 'signed', signedPrekeyId),
    oneTimePrekey: oneTimePrekeyId === null ? null : getPrekey(context, 'oneTime', oneTimePrekeyId),
  });
  if (sql.select().from(handshakes).where(eq(handshakes.sessionId, accepted.id)).get()) {
    throw new ProtocolError(`The handshake of session ${accepted.id} is a replay`);
  }
  const { session, plaintext } = decryptPairwise(crypto, accepted, messageContext, message);

  addSession(context, device, session);
  sql.insert(handshakes).values({ sessionId: session.id, signedPrekeyId }).run();
  if (oneTimePrekeyId !== null) sql.delete(prekeys).where(eq(prekeys.id, oneTimePrekeyId)).run();
  schedulePrekeyCheck(context, PREKEY_CHECK_DELAY_MS);
  return plaintext;
}

/** Call it in the transaction that stores the plaintext. It writes nothing when it throws. */
export function decryptFromDevice(
  context: MessagingContext,
  device: SignedDevice,
  messageContext: Uint8Array,
  ciphertext: Uint8Array,
): Uint8Array {
  const message = decodePairwiseMessage(ciphertext);
  const existing = findSession(context, device, message.sessionId);
  if (!existing) return decryptFirstMessage(context, device, messageContext, message);
  const { session, plaintext } = decryptPairwise(context.crypto, existing, messageContext, message);
  saveActiveSession(context, device, session);
  return plaintext;
}
