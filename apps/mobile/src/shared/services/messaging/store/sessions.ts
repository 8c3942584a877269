import { and, desc, eq, notInArray } from 'drizzle-orm';

import type { SignedDevice } from '../../crypto/identity';
import type { Session } from '../../crypto/ratchet';
import { sessions } from '../../database/schema';
import { createPlaceholders, defineQuery } from '../../database/sqlClient';
import type { MessagingContext } from '../context';

/** The active session and five old ones. */
const MAX_SESSIONS_PER_DEVICE = 6;

const { rowId, userId, deviceId, sessionId, state } = sessions;
const PLACEHOLDERS = createPlaceholders({ userId, deviceId, sessionId, state });
const IS_WITH_DEVICE = and(eq(userId, PLACEHOLDERS.userId), eq(deviceId, PLACEHOLDERS.deviceId));
const IS_SESSION = and(IS_WITH_DEVICE, eq(sessionId, PLACEHOLDERS.sessionId));

const selectSession = defineQuery((sql) => sql.select({ state }).from(sessions).where(IS_SESSION));
const selectNewestSession = defineQuery((sql) =>
  sql.select({ state }).from(sessions).where(IS_WITH_DEVICE).orderBy(desc(rowId)).limit(1),
);
const insertSession = defineQuery((sql) => sql.insert(sessions).values(PLACEHOLDERS));
const deleteSession = defineQuery((sql) => sql.delete(sessions).where(IS_SESSION));
const deleteOldSessions = defineQuery((sql) => {
  const retained = sql
    .select({ rowId })
    .from(sessions)
    .where(IS_WITH_DEVICE)
    .orderBy(desc(rowId))
    .limit(MAX_SESSIONS_PER_DEVICE);
  return sql.delete(sessions).where(and(IS_WITH_DEVICE, notInArray(rowId, retained)));
});

export function findSession(
  { sql }: MessagingContext,
  device: SignedDevice,
  id: string,
): Session | undefined {
  return selectSession(sql).get({ ...device, sessionId: id })?.state;
}

export function findActiveSession(
  { sql }: MessagingContext,
  device: SignedDevice,
): Session | undefined {
  return selectNewestSession(sql).get({ ...device })?.state;
}

export function saveActiveSession(
  { sql }: MessagingContext,
  device: SignedDevice,
  session: Session,
): void {
  const parameters = { ...device, sessionId: session.id, state: session };
  deleteSession(sql).run(parameters);
  insertSession(sql).run(parameters);
}

export function addSession(
  context: MessagingContext,
  device: SignedDevice,
  session: Session,
): void {
  saveActiveSession(context, device, session);
  deleteOldSessions(context.sql).run({ ...device });
}
