import { and, desc, eq, inArray } from 'drizzle-orm';

import type { Schemas } from '../../api';
import { decodeUtf8, encodeUtf8 } from '../../crypto/encoding';
import { compareSafetyNumber, computeSafetyNumber } from '../../crypto/safetyNumber';
import { messages } from '../../database/schema';
import type { MessagingContext } from '../context';
import { ensureIdentities, findIdentity, requireIdentity, type Identity } from '../keys/identities';
import type { SafetyNumber } from '../models';
import { changePreference } from '../preferences/preferenceSync';
import { findContact, saveUserProfile, updateContact } from '../store/contacts';
import { getPlainText } from '../store/searchText';
import type { ContactCommands } from '../types';

const REPORTED_MESSAGE_COUNT = 10;
const REPORTED_KINDS = ['text', 'file', 'voice', 'poll'] as const;

type ReportedMessage = Schemas['ReportedMessageRequest'];

function listReportedMessages(
  { sql }: MessagingContext,
  conversationId: string,
): ReportedMessage[] {
  return sql
    .select()
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), inArray(messages.kind, REPORTED_KINDS)))
    .orderBy(desc(messages.position), desc(messages.rowId))
    .limit(REPORTED_MESSAGE_COUNT)
    .all()
    .reverse()
    .map(({ senderId, sentAt, kind, content }) => ({
      sender_id: senderId,
      sent_at: new Date(sentAt).toISOString(),
      kind: kind as ReportedMessage['kind'],
      // The server refuses NUL and lone surrogates, with which a sender could prevent a report.
      text: decodeUtf8(encodeUtf8(getPlainText(content))).replaceAll('\0', ''),
    }));
}

export function createContactCommands(context: MessagingContext): ContactCommands {
  const { api, crypto, keyStore } = context;

  async function ensurePinnedKey(userId: string): Promise<void> {
    if (!findIdentity(context, userId))
      requireIdentity(context, await ensureIdentities(context, [userId]), userId);
  }

  function getPinnedIdentity(userId: string): Identity {
    const identity = findIdentity(context, userId);
    if (!identity) throw new Error(`No key is pinned for user ${userId}`);
    return identity;
  }

  function computePinnedNumber(userId: string): SafetyNumber {
    const ownIdentity = {
      userId: context.userId,
      accountKey: keyStore.getOwnKeys().account.publicKey,
    };
    return computeSafetyNumber(crypto, ownIdentity, getPinnedIdentity(userId));
  }

  function setVerified(userId: string, isVerified: boolean): void {
    const { keyHash } = getPinnedIdentity(userId);
    changePreference(context, { type: 'verification', subjectId: userId, keyHash, isVerified });
  }

  return {
    async getSafetyNumber(userId) {
      await ensurePinnedKey(userId);
      return computePinnedNumber(userId);
    },
    async verifyContact(userId, input) {
      await ensurePinnedKey(userId);
      // No wait between the comparison and the write, during which the pinned key could change.
      const result = compareSafetyNumber(computePinnedNumber(userId), input);
      if (result === 'match') setVerified(userId, true);
      return result;
    },
    clearVerification: (userId) => setVerified(userId, false),
    acceptKeyChange(userId) {
      if (findContact(context, userId)?.verification === 'changed') setVerified(userId, false);
    },
    async setBlocked(userId, isBlocked) {
      if (!findContact(context, userId)) saveUserProfile(context, await api.users.getUser(userId));
      await (isBlocked ? api.contacts.blockUser(userId) : api.contacts.unblockUser(userId));
      updateContact(context, userId, { isBlocked });
    },
    reportUser: ({ userId, reason, note, attachedConversationId }) =>
      api.contacts.createReport({
        target_user_id: userId,
        reason,
        note,
        messages: attachedConversationId
          ? listReportedMessages(context, attachedConversationId)
          : [],
      }),
  };
}
