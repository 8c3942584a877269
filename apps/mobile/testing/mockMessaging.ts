import EventEmitter from 'eventemitter3';

import type {
  Contact,
  Conversation,
  GroupMember,
  Message,
} from '@/shared/services/messaging/models';
import type {
  ChangeScope,
  MessagingQueries,
  MessagingService,
} from '@/shared/services/messaging/types';

import { createTestContact, createTestConversation } from './chatFactories';

export interface MockMessagingData {
  conversations: Conversation[];
  messages: Message[];
  contacts: Contact[];
  members: GroupMember[];
  typingUserIds: string[];
  firstUnreadMessageId: string | null;
}

export const connectedRealtime = {
  getStatus: () => 'connected' as const,
  onStatusChange: () => () => {},
};

function createAsyncMock() {
  return jest.fn().mockResolvedValue(undefined);
}

function createQueries(data: MockMessagingData): MessagingQueries {
  return {
    listConversationIds: jest.fn(({ filter }) =>
      data.conversations
        .filter(({ isArchived }) => isArchived === (filter === 'archived'))
        .map(({ id }) => id),
    ),
    countUnreadConversations: () =>
      data.conversations.filter(({ unreadCount }) => unreadCount > 0).length,
    getConversation: (conversationId) =>
      data.conversations.find(({ id }) => id === conversationId) ?? null,
    getMessageWindow: () => ({
      entries: data.messages.map(({ id, senderId, sentAt, content }) => ({
        id,
        senderId,
        sentAt,
        kind: content.kind,
      })),
      hasOlder: false,
      hasNewer: false,
    }),
    getMessage: (messageId) => data.messages.find(({ id }) => id === messageId) ?? null,
    getFirstUnreadMessageId: () => data.firstUnreadMessageId,
    searchMessages: () => data.messages,
    listMembers: () => data.members,
    getContact: (userId) => data.contacts.find(({ id }) => id === userId) ?? null,
    listRecentContacts: () => data.contacts,
    listBlockedContacts: () => data.contacts.filter(({ isBlocked }) => isBlocked),
  };
}

/** A `MessagingService` for screen tests: queries return `initialData` and commands are mocks. */
export function createMockMessaging(initialData: Partial<MockMessagingData> = {}) {
  const data: MockMessagingData = {
    conversations: [createTestConversation()],
    messages: [],
    contacts: [createTestContact()],
    members: [],
    typingUserIds: [],
    firstUnreadMessageId: null,
    ...initialData,
  };
  const events = new EventEmitter();
  const subscribe = (eventName: string, listener: Parameters<typeof events.on>[1]) => {
    events.on(eventName, listener);
    return () => void events.off(eventName, listener);
  };

  const service = {
    queries: createQueries(data),
    subscribe,
    onIncomingMessage: (handler) => subscribe('incoming', handler),
    onMessagesDismissed: (handler) => subscribe('dismissed', handler),
    messages: {
      sendMessage: createAsyncMock(),
      forwardMessage: createAsyncMock(),
      editMessage: createAsyncMock(),
      deleteForEveryone: createAsyncMock(),
      deleteLocally: createAsyncMock(),
      retryMessage: createAsyncMock(),
      setReaction: createAsyncMock(),
      castVote: createAsyncMock(),
    },
    conversations: {
      openDirectConversation: jest.fn(),
      markRead: jest.fn(),
      setMuted: jest.fn(),
      setPinned: jest.fn(),
      setArchived: jest.fn(),
      deleteConversation: createAsyncMock(),
      setTimer: createAsyncMock(),
    },
    drafts: {
      saveText: jest.fn(),
      saveRecording: createAsyncMock(),
      sendRecording: createAsyncMock(),
      discardRecording: jest.fn(),
    },
    groups: {
      createGroup: createAsyncMock(),
      renameGroup: createAsyncMock(),
      addMembers: createAsyncMock(),
      removeMember: createAsyncMock(),
      setAdministrator: createAsyncMock(),
      approveMemberKey: createAsyncMock(),
      leaveGroup: createAsyncMock(),
    },
    contacts: {
      getSafetyNumber: createAsyncMock(),
      verifyContact: createAsyncMock(),
      clearVerification: jest.fn(),
      acceptKeyChange: jest.fn(),
      setBlocked: createAsyncMock(),
      reportUser: createAsyncMock(),
    },
    activity: {
      reportTyping: jest.fn(),
      getTypingUserIds: () => data.typingUserIds,
      watchPresence: () => () => {},
      isOnline: () => false,
    },
  } satisfies Partial<MessagingService>;

  return {
    ...service,
    events,
    updateData(changes: Partial<MockMessagingData>, ...scopes: ChangeScope[]) {
      Object.assign(data, changes);
      scopes.forEach((scope) => events.emit(scope));
    },
  };
}
