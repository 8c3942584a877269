import type { MessagingContext } from '../context';
import { listBlockedContacts, saveUserProfile, updateContact } from '../store/contacts';
import { findConversation, getChangeCount } from '../store/conversations';
import { applyReadCursor } from '../store/readState';
import type { Inbox } from './Inbox';
import type { Mailbox } from './Mailbox';
import { refreshMessageStatuses } from './receipts';

export async function refreshBlockedContacts(context: MessagingContext): Promise<void> {
  const blockedUsers = await context.jobs.waitUnlessStopped(
    context.api.contacts.listBlockedUsers(),
  );
  context.transactions.run(() => {
    for (const { id } of listBlockedContacts(context))
      updateContact(context, id, { isBlocked: false });
    for (const user of blockedUsers) {
      saveUserProfile(context, user);
      updateContact(context, user.id, { isBlocked: true });
    }
  });
}

/** Fetches everything that socket events would have announced. */
export async function synchronise(
  context: MessagingContext,
  inbox: Inbox,
  mailbox: Mailbox,
): Promise<void> {
  await refreshBlockedContacts(context);
  await mailbox.drain();
  for (const status of await context.jobs.waitUnlessStopped(
    context.api.messaging.listConversationStatuses(),
  )) {
    const conversation = findConversation(context, status.id);
    const isCurrent =
      conversation &&
      conversation.cursor >= status.last_sequence &&
      conversation.recipientVersion >= status.recipient_version;
    if (isCurrent) applyReadCursor(context, status);
    else await inbox.catchUp(status.id);
  }
  await refreshMessageStatuses(context);
}

/** Detects an event that was lost while the socket stayed open, as when Redis restarts. */
export async function hasMissedEvents(context: MessagingContext): Promise<boolean> {
  const reply = await context.jobs.waitUnlessStopped(context.realtime.request('sync.check', {}));
  return (
    reply.type === 'sync.status' &&
    (reply.data.has_envelopes || reply.data.change_count !== getChangeCount(context))
  );
}
