import { and, eq, inArray, isNull, lt, ne, or } from 'drizzle-orm';

import type { Schemas } from '../../api';
import { deriveDirectConversationId } from '../../crypto/conversationIds';
import { contacts, identities, members } from '../../database/schema';
import type { MessagingContext } from '../context';
import { fetchIdentities } from '../keys/identities';
import { applyStoredPreferences } from '../preferences/applyPreference';
import { saveAnnouncedIdentity } from '../store/contacts';
import { getConversationRow, insertConversation, updateConversation } from '../store/conversations';
import { applyReadCursor } from '../store/readState';

/** Stores everything in a page of changes except its messages. */
export function saveConversationDetails(
  context: MessagingContext,
  changes: Schemas['ConversationChanges'],
): void {
  const { crypto, userId } = context;
  const { id, type, disappear_seconds: disappearSeconds } = changes.conversation;
  context.transactions.run(() => {
    for (const member of changes.members) {
      saveAnnouncedIdentity(
        context,
        member.user,
        member.identity_revision ?? 0,
        member.identity_key_hash,
      );
    }
    // The peer follows from the id, so the server cannot put anyone else in a direct conversation.
    const peer = changes.members.find(
      ({ user }) =>
        type === 'direct' &&
        user.id !== userId &&
        deriveDirectConversationId(crypto, userId, user.id) === id,
    );
    const row = { id, type: peer ? 'direct' : 'group', peerId: peer?.user.id } as const;
    if (insertConversation(context, row)) applyStoredPreferences(context, id);
    // A newcomer cannot decrypt the message that set the timer.
    const { recipientVersion, timerSequence } = getConversationRow(context, id);
    if (recipientVersion === 0 && timerSequence === 0)
      updateConversation(context, id, { disappearSeconds });
    applyReadCursor(context, changes.conversation);
  });
}

/** Fetches the identities whose change must be shown now. The others wait for the first send. */
export async function fetchChangedIdentities(
  context: MessagingContext,
  conversationId: string,
  userIds: string[],
): Promise<void> {
  const changedUsers = context.sql
    .select({ id: contacts.id })
    .from(contacts)
    .leftJoin(identities, eq(identities.userId, contacts.id))
    .leftJoin(
      members,
      and(eq(members.userId, contacts.id), eq(members.conversationId, conversationId)),
    )
    .where(
      and(
        inArray(contacts.id, userIds),
        or(
          lt(identities.revision, contacts.announcedRevision),
          and(isNull(identities.userId), ne(members.keyHash, contacts.announcedKeyHash)),
        ),
      ),
    )
    .all();
  await fetchIdentities(
    context,
    changedUsers.map(({ id }) => id),
  );
}
