import type { MessagingContext } from '../context';
import { findContact, listBlockedContacts } from '../store/contacts';
import type { MessagingQueries } from '../types';
import {
  countUnreadConversations,
  getConversation,
  listConversationIds,
  listMembers,
  listRecentContacts,
} from './conversations';
import { getMessage } from './messageDetails';
import { getFirstUnreadMessageId, getMessageWindow, searchMessages } from './messageLists';

export function createQueries(context: MessagingContext): MessagingQueries {
  return {
    listConversationIds: (options) => listConversationIds(context, options),
    countUnreadConversations: () => countUnreadConversations(context),
    getConversation: (id) => getConversation(context, id),
    getMessageWindow: (id, options) => getMessageWindow(context, id, options),
    getMessage: (id) => getMessage(context, id),
    getFirstUnreadMessageId: (id) => getFirstUnreadMessageId(context, id),
    searchMessages: (options) => searchMessages(context, options),
    listMembers: (id) => listMembers(context, id),
    getContact: (id) => findContact(context, id),
    listRecentContacts: (limit) => listRecentContacts(context, limit),
    listBlockedContacts: () => listBlockedContacts(context),
  };
}
