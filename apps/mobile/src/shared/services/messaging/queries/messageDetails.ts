import { eq } from 'drizzle-orm';

import { messageUpdates } from '../../database/schema';
import type { MessagingContext } from '../context';
import type { Message, MessageSummary, PollContent, PollResults, Quote, Reaction } from '../models';
import { findContact } from '../store/contacts';
import { findMessage, type MessageRow } from '../store/messages';

type UpdateRow = typeof messageUpdates.$inferSelect;

export function toMessageSummary(context: MessagingContext, row: MessageRow): MessageSummary {
  const { id, conversationId, senderId, content, sentAt, state } = row;
  const senderName = findContact(context, senderId)?.displayName ?? '';
  return {
    id,
    conversationId,
    senderId,
    senderName,
    isOwn: senderId === context.userId,
    content,
    sentAt,
    state,
  };
}

export function isValidVote(poll: PollContent, optionIndexes: number[]): boolean {
  return (
    (poll.isMultipleChoice || optionIndexes.length <= 1) &&
    optionIndexes.every((index) => index in poll.options)
  );
}

function countVotes(poll: PollContent, updates: UpdateRow[], ownUserId: string): PollResults {
  const votes = updates.flatMap(({ userId, optionIndexes }) =>
    optionIndexes?.length && isValidVote(poll, optionIndexes) ? { userId, optionIndexes } : [],
  );
  return {
    voterIds: poll.options.map((_, index) =>
      votes.filter((vote) => vote.optionIndexes.includes(index)).map((vote) => vote.userId),
    ),
    voterCount: votes.length,
    ownOptionIndexes: votes.find((vote) => vote.userId === ownUserId)?.optionIndexes ?? [],
  };
}

function groupReactions(updates: UpdateRow[], ownUserId: string): Reaction[] {
  const userIdsByEmoji = new Map<string, string[]>();
  for (const { type, text: emoji, userId } of updates) {
    if (type === 'reaction' && emoji)
      userIdsByEmoji.set(emoji, [...(userIdsByEmoji.get(emoji) ?? []), userId]);
  }
  return [...userIdsByEmoji]
    .map(([emoji, userIds]) => ({ emoji, userIds, isOwn: userIds.includes(ownUserId) }))
    .sort((first, second) => second.userIds.length - first.userIds.length);
}

function getQuote(
  context: MessagingContext,
  { replyToId, conversationId }: MessageRow,
): Quote | null {
  if (!replyToId) return null;
  const row = findMessage(context, replyToId);
  const isAvailable = row?.conversationId === conversationId && row.kind !== 'deleted';
  return { messageId: replyToId, original: isAvailable ? toMessageSummary(context, row) : null };
}

export function getMessage(context: MessagingContext, messageId: string): Message | null {
  const row = findMessage(context, messageId);
  if (!row) return null;
  const { content, failureCode, isEdited, isForwarded, disappearSeconds, expiresAt } = row;
  const updates = context.sql
    .select()
    .from(messageUpdates)
    .where(eq(messageUpdates.messageId, messageId))
    .orderBy(messageUpdates.position)
    .all();
  return {
    ...toMessageSummary(context, row),
    failureCode,
    isEdited,
    isForwarded,
    disappearSeconds,
    expiresAt,
    quote: getQuote(context, row),
    reactions: groupReactions(updates, context.userId),
    pollResults: content.kind === 'poll' ? countVotes(content, updates, context.userId) : null,
  };
}
