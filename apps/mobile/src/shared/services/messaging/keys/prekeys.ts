import { and, desc, eq, notInArray } from 'drizzle-orm';

import type { Schemas } from '../../api';
import { encodeBase64 } from '../../crypto/encoding';
import type { DeviceKeyPair } from '../../crypto/identity';
import {
  generateHybridKey,
  signPrekey,
  type PrekeyType,
  type PrivatePrekey,
} from '../../crypto/prekeys';
import { prekeys } from '../../database/schema';
import type { MessagingContext } from '../context';
import { getSetting, setSetting } from '../store/settings';

export const TARGET_ONE_TIME_PREKEY_COUNT = 50;
const MIN_ONE_TIME_PREKEY_COUNT = 25;
const SIGNED_PREKEY_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
/** A prekey outlives its publication, because a handshake that uses it can arrive late. */
const RETAINED_COUNTS = { signed: 5, oneTime: 1000 };

function createPrekey({ sql, crypto }: MessagingContext, type: PrekeyType): PrivatePrekey {
  return sql
    .insert(prekeys)
    .values({ type, ...generateHybridKey(crypto) })
    .returning()
    .get();
}

function getOrCreateSignedPrekey(context: MessagingContext): PrivatePrekey {
  const newest = context.sql
    .select()
    .from(prekeys)
    .where(eq(prekeys.type, 'signed'))
    .orderBy(desc(prekeys.id))
    .get();
  const published = getSetting(context, 'publishedSignedPrekey');
  const isExpired =
    published &&
    published.id === newest?.id &&
    Math.abs(Date.now() - published.publishedAt) > SIGNED_PREKEY_LIFETIME_MS;
  return newest && !isExpired ? newest : createPrekey(context, 'signed');
}

function deleteOldPrekeys({ sql }: MessagingContext, type: PrekeyType): void {
  const hasType = eq(prekeys.type, type);
  const retained = sql
    .select({ id: prekeys.id })
    .from(prekeys)
    .where(hasType)
    .orderBy(desc(prekeys.id))
    .limit(RETAINED_COUNTS[type]);
  sql
    .delete(prekeys)
    .where(and(hasType, notInArray(prekeys.id, retained)))
    .run();
}

/** Stores the private keys, which must be committed before the result is published. */
export function createPrekeyUpload(
  context: MessagingContext,
  device: DeviceKeyPair,
  oneTimePrekeyCount: number,
): Schemas['PrekeyUploadRequest'] {
  function toRequest(privatePrekey: PrivatePrekey): Schemas['PrekeyRequest'] {
    const prekey = signPrekey(context.crypto, device, privatePrekey);
    return {
      key_id: prekey.id,
      dh_public_key: encodeBase64(prekey.dhPublicKey),
      kem_public_key: encodeBase64(prekey.kemPublicKey),
      signature: encodeBase64(prekey.signature),
    };
  }
  return context.transactions.run(() => ({
    signed_prekey: toRequest(getOrCreateSignedPrekey(context)),
    one_time_prekeys: Array.from({ length: oneTimePrekeyCount }, () =>
      toRequest(createPrekey(context, 'oneTime')),
    ),
  }));
}

export function recordPrekeyUpload(
  context: MessagingContext,
  upload: Schemas['PrekeyUploadRequest'],
): void {
  const id = upload.signed_prekey.key_id;
  context.transactions.run(() => {
    if (getSetting(context, 'publishedSignedPrekey')?.id !== id) {
      setSetting(context, 'publishedSignedPrekey', { id, publishedAt: Date.now() });
    }
    deleteOldPrekeys(context, 'signed');
    deleteOldPrekeys(context, 'oneTime');
  });
}

export async function replenishPrekeys(context: MessagingContext): Promise<void> {
  const remainingCount = await context.api.keys.countPrekeys();
  const isPublished =
    getOrCreateSignedPrekey(context).id === getSetting(context, 'publishedSignedPrekey')?.id;
  if (isPublished && remainingCount >= MIN_ONE_TIME_PREKEY_COUNT) return;
  const missingCount = Math.max(0, TARGET_ONE_TIME_PREKEY_COUNT - remainingCount);
  const upload = createPrekeyUpload(context, context.keyStore.getOwnKeys().device, missingCount);
  await context.api.keys.publishPrekeys(upload);
  recordPrekeyUpload(context, upload);
}

/** Rotates the signed prekey when it is a week old, and replaces claimed one-time prekeys. */
export function schedulePrekeyCheck(context: MessagingContext, delayMs?: number): void {
  context.jobs.schedule('prekeys', () => replenishPrekeys(context), delayMs);
}
