/** Shares preferences between this user's devices. Of two changes, the later one wins. */

import { and, eq, gt, type SQL } from 'drizzle-orm';

import { splitIntoBatches } from '@/shared/utils/splitIntoBatches';

import { getDeviceAddress, type SignedDevice } from '../../crypto/identity';
import { preferences } from '../../database/schema';
import type { MessagingContext } from '../context';
import { sendEnvelopes } from '../delivery/envelopes';
import { ensureIdentities, findIdentity, listRecipientDevices } from '../keys/identities';
import { MAX_PREFERENCE_BATCH_SIZE, type Preference, type PreferenceChange } from '../payloads';
import { getConversationRow } from '../store/conversations';
import { deleteSetting, getSetting, recordLocalChange, setSetting } from '../store/settings';
import { applyPreference } from './applyPreference';

function isRowOf({ subjectId, type }: Preference): SQL | undefined {
  return and(eq(preferences.subjectId, subjectId), eq(preferences.type, type));
}

function getLastChangeTime({ sql }: MessagingContext, preference: Preference): number {
  return sql.select().from(preferences).where(isRowOf(preference)).get()?.changedAt ?? 0;
}

async function sendMissingChanges(context: MessagingContext, device: SignedDevice): Promise<void> {
  const address = getDeviceAddress(device);
  const rows = context.sql
    .select()
    .from(preferences)
    .where(gt(preferences.revision, getSetting(context, 'sentPreferenceRevisions')?.[address] ?? 0))
    .orderBy(preferences.revision)
    .all();
  for (const batch of splitIntoBatches(rows, MAX_PREFERENCE_BATCH_SIZE)) {
    const changes = batch.map(({ preference, changedAt }) => ({ preference, changedAt }));
    const envelopes = await sendEnvelopes(context, [device], { type: 'preferences', changes });
    if (envelopes.length === 0) return;
    setSetting(context, 'sentPreferenceRevisions', {
      ...getSetting(context, 'sentPreferenceRevisions'),
      [address]: Math.max(...batch.map(({ revision }) => revision)),
    });
  }
}

async function sendPreferences(context: MessagingContext): Promise<void> {
  const { keyStore, sql, userId } = context;
  if (!sql.select().from(preferences).limit(1).get()) return;
  const identity = (await ensureIdentities(context, [userId])).get(userId);
  // The list of a replaced account key still names the device that was removed.
  if (identity?.keyHash !== keyStore.getOwnKeys().localDevice.keyHash) return;
  for (const device of listRecipientDevices(context, identity))
    await sendMissingChanges(context, device);
}

/** Sends each other device the changes that it has not been sent. A new device gets them all. */
export function schedulePreferenceSync(context: MessagingContext): void {
  context.jobs.schedule('preferences', () => sendPreferences(context));
}

/** For an own device that could not decrypt an envelope, which may have held preferences. */
export function resendPreferences(context: MessagingContext): void {
  deleteSetting(context, 'sentPreferenceRevisions');
  schedulePreferenceSync(context);
}

/** Applies the change and passes it on to the other devices, unless a later one is known. */
export function mergePreference(context: MessagingContext, change: PreferenceChange): void {
  const { preference, changedAt } = change;
  if (changedAt <= getLastChangeTime(context, preference)) return;
  const { subjectId, type } = preference;
  context.transactions.run(() => {
    context.sql.delete(preferences).where(isRowOf(preference)).run();
    context.sql
      .insert(preferences)
      .values({ subjectId, type, ...change })
      .run();
    applyPreference(context, preference);
    recordLocalChange(context);
  });
  schedulePreferenceSync(context);
  // Pinning the key applies the stored verification.
  if (type === 'verification' && !findIdentity(context, subjectId)) {
    context.jobs.schedule(`identity:${subjectId}`, async () => {
      await ensureIdentities(context, [subjectId]);
    });
  }
}

export function changePreference(context: MessagingContext, preference: Preference): void {
  // The change must also win when this phone's clock is behind that of the previous one.
  const changedAt = Math.max(Date.now(), getLastChangeTime(context, preference) + 1);
  mergePreference(context, { preference, changedAt });
}

export function changePlacement(
  context: MessagingContext,
  conversationId: string,
  placement: 'default' | 'pinned' | 'archived',
): void {
  const { cursor } = getConversationRow(context, conversationId);
  changePreference(context, {
    type: 'placement',
    subjectId: conversationId,
    isPinned: placement === 'pinned',
    archivedSequence: placement === 'archived' ? cursor : null,
  });
}
