import { eq, sql as rawSql } from 'drizzle-orm';

import { deriveDirectConversationId } from '../../crypto/conversationIds';
import { identities, preferences } from '../../database/schema';
import { defineQuery } from '../../database/sqlClient';
import type { MessagingContext } from '../context';
import type { VerificationState } from '../models';
import type { Preference } from '../payloads';
import { updateContact } from '../store/contacts';
import { findConversation, updateConversation } from '../store/conversations';
import { deleteHistory, unarchiveIfActive } from '../store/history';

type Verification = Extract<Preference, { type: 'verification' }>;

function setVerification(
  context: MessagingContext,
  userId: string,
  verification: VerificationState,
): void {
  updateContact(context, userId, { verification });
  const conversationId = deriveDirectConversationId(context.crypto, context.userId, userId);
  context.transactions.runAfterCommit(() =>
    context.events.emit('recipientsChanged', conversationId),
  );
}

/** A pinned key other than the verified one is treated as a key change, which holds messages. */
function applyVerification(
  context: MessagingContext,
  { subjectId: userId, keyHash, isVerified }: Verification,
): void {
  const pinned = context.sql.select().from(identities).where(eq(identities.userId, userId)).get();
  if (!pinned) return;
  if (pinned.keyHash === keyHash)
    setVerification(context, userId, isVerified ? 'verified' : 'unverified');
  else if (isVerified) setVerification(context, userId, 'changed');
}

/** Does nothing while this device does not know the subject. Call it in a transaction. */
export function applyPreference(context: MessagingContext, preference: Preference): void {
  if (preference.type === 'verification') return applyVerification(context, preference);
  const conversation = findConversation(context, preference.subjectId);
  if (!conversation) return;
  const { id, draft, voiceDraft } = conversation;
  switch (preference.type) {
    case 'mute':
      return updateConversation(context, id, { isMuted: preference.isMuted });
    case 'placement': {
      const { isPinned, archivedSequence } = preference;
      updateConversation(context, id, { isPinned, archivedSequence });
      return unarchiveIfActive(context, { ...conversation, archivedSequence });
    }
    case 'deletion': {
      const { deletedSequence } = preference;
      updateConversation(context, id, {
        deletedSequence,
        isListed: draft !== '' || voiceDraft !== null,
      });
      return deleteHistory(context, id, deletedSequence);
    }
  }
}

const selectPreferences = defineQuery((sql) =>
  sql
    .select()
    .from(preferences)
    .where(eq(preferences.subjectId, rawSql.placeholder('subjectId'))),
);

/** Applies the preferences that arrived before their conversation, or their user's key, did. */
export function applyStoredPreferences(context: MessagingContext, subjectId: string): void {
  for (const { preference } of selectPreferences(context.sql).all({ subjectId }))
    applyPreference(context, preference);
}
