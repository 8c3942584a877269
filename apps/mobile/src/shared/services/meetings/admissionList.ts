import { z } from 'zod';

import type { SecretService } from '../messaging/secretTypes';

const STATEMENT_LABEL = 'v1/meeting-admission';

const statementSchema = z.object({
  signerId: z.uuid(),
  version: z.int(),
  /** Account key hashes by user id. */
  keyHashes: z.record(z.uuid(), z.string()),
  signature: z.string(),
});

/** The accounts that the host invited or admitted to a high-security room. */
export type AdmissionList = Omit<z.infer<typeof statementSchema>, 'signature'>;

function getSignedFields(meetingId: string, { version, keyHashes }: AdmissionList): string[] {
  const entries = Object.entries(keyHashes).map(([userId, keyHash]) => `${userId}:${keyHash}`);
  return [meetingId, 'e2ee', String(version), ...entries.sort()];
}

export function signAdmissionList(
  secrets: SecretService,
  meetingId: string,
  list: AdmissionList,
): string {
  const signature = secrets.signStatement(STATEMENT_LABEL, getSignedFields(meetingId, list));
  return JSON.stringify({ ...list, signature });
}

/** Returns `null` if `statement` is malformed, or its signer did not sign it for this meeting. */
export async function verifyAdmissionList(
  secrets: SecretService,
  meetingId: string,
  statement: string,
): Promise<AdmissionList | null> {
  const parsed = parseStatement(statement);
  if (!parsed) return null;
  const { signature, ...list } = parsed;
  const fields = getSignedFields(meetingId, list);
  return (await secrets.verifyStatement(list.signerId, STATEMENT_LABEL, fields, signature))
    ? list
    : null;
}

function parseStatement(statement: string): z.infer<typeof statementSchema> | undefined {
  try {
    return statementSchema.safeParse(JSON.parse(statement)).data;
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}
