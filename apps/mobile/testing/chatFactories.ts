import type {
  Contact,
  Conversation,
  GroupMember,
  IncomingMessage,
  Message,
} from '@/shared/services/messaging/models';

import { createTestAccount } from './accounts';

export const OWN_USER_ID = createTestAccount().id;

export function createTestContact(overrides: Partial<Contact> = {}): Contact {
  return {
    id: 'user-kenji',
    displayName: 'Kenji Sato',
    email: 'kenji.sato@agency.example',
    organisationName: 'National Rivers Agency',
    isEmailConfirmed: true,
    isDeleted: false,
    isBlocked: false,
    verification: 'unverified',
    ...overrides,
  };
}

export function createTestMember(overrides: Partial<GroupMember> = {}): GroupMember {
  return {
    ...createTestContact(),
    isAdministrator: false,
    isAwaitingApproval: false,
    ...overrides,
  };
}

export function createTestConversation(overrides: Partial<Conversation> = {}): Conversation {
  return {
    id: 'conversation-1',
    type: 'direct',
    title: 'Kenji Sato',
    peer: createTestContact(),
    isPeerWithoutKeys: false,
    memberCount: 2,
    isAdministrator: false,
    sendRestriction: null,
    disappearSeconds: null,
    isMuted: false,
    isPinned: false,
    isArchived: false,
    unreadCount: 0,
    draft: '',
    voiceDraft: null,
    lastMessage: null,
    lastActivityAt: Date.now(),
    ...overrides,
  };
}

export function createTestGroup(overrides: Partial<Conversation> = {}): Conversation {
  return createTestConversation({
    type: 'group',
    title: 'Flood response',
    peer: null,
    ...overrides,
  });
}

export function createTestMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: 'message-1',
    conversationId: 'conversation-1',
    senderId: overrides.isOwn ? OWN_USER_ID : 'user-kenji',
    senderName: overrides.isOwn ? 'Amara Okafor' : 'Kenji Sato',
    isOwn: false,
    content: { kind: 'text', text: 'The gauge is steady' },
    sentAt: Date.now(),
    state: 'delivered',
    failureCode: null,
    isEdited: false,
    isForwarded: false,
    disappearSeconds: null,
    expiresAt: null,
    quote: null,
    reactions: [],
    pollResults: null,
    ...overrides,
  };
}

export function createTestIncomingMessage(
  overrides: Partial<IncomingMessage> = {},
): IncomingMessage {
  return {
    ...createTestMessage(),
    conversationType: 'direct',
    conversationTitle: 'Kenji Sato',
    isMuted: false,
    isDisappearing: false,
    ...overrides,
  };
}
