import { eq } from 'drizzle-orm';

import { settings } from '../../database/schema';
import type { MessagingContext } from '../context';
import type { StoredKeys } from '../keys/KeyStore';

interface Settings {
  publishedSignedPrekey: { id: number; publishedAt: number };
  /** Keys from another own device, on their way to the secure store, which has no transactions. */
  receivedKeys: StoredKeys;
  lastBackup: { createdAt: number; sizeBytes: number; changeCount: number };
  /** Counts the changes to backed-up data that do not pass through the server. */
  localChangeCount: number;
  /** The last revision of the `preferences` table that each own device was sent, by its address. */
  sentPreferenceRevisions: Record<string, number>;
}

export function getSetting<Key extends keyof Settings>(
  { sql }: MessagingContext,
  key: Key,
): Settings[Key] | undefined {
  const row = sql.select().from(settings).where(eq(settings.key, key)).get();
  return row?.value as Settings[Key] | undefined;
}

export function setSetting<Key extends keyof Settings>(
  { sql }: MessagingContext,
  key: Key,
  value: Settings[Key],
): void {
  sql
    .insert(settings)
    .values({ key, value })
    .onConflictDoUpdate({ target: settings.key, set: { value } })
    .run();
}

export function getLocalChangeCount(context: MessagingContext): number {
  return getSetting(context, 'localChangeCount') ?? 0;
}

/** Makes the next backup check find a change. */
export function recordLocalChange(context: MessagingContext): void {
  setSetting(context, 'localChangeCount', getLocalChangeCount(context) + 1);
}

export function deleteSetting({ sql }: MessagingContext, key: keyof Settings): void {
  sql.delete(settings).where(eq(settings.key, key)).run();
}
