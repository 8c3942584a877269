import type { AxiosInstance } from 'axios';

import { fetchAllPages } from './fetchAllPages';
import type { Schemas } from './types';

export interface MessagingApi {
  listConversationStatuses(): Promise<Schemas['ConversationStatus'][]>;
  openDirectConversation(peerId: string): Promise<void>;
  getChanges(
    conversationId: string,
    params: { after_sequence: number; after_version: number },
  ): Promise<Schemas['ConversationChanges']>;
  appendRosterEntry(conversationId: string, body: Schemas['RosterEntryRequest']): Promise<void>;
  lookUpMessageStatuses(ids: string[]): Promise<Schemas['MessageStatus'][]>;
  /** Returns the oldest page. Acknowledge it to get the next one. */
  listEnvelopes(): Promise<Schemas['PaginatedEnvelopeList']>;
  sendEnvelopes(envelopes: Schemas['OutgoingEnvelopeRequest'][]): Promise<void>;
}

export function createMessagingApi(http: AxiosInstance): MessagingApi {
  return {
    listConversationStatuses: () => fetchAllPages(http, '/sync'),
    openDirectConversation: (peerId) => http.post('/conversations/direct', { peer_id: peerId }),
    getChanges: async (conversationId, params) =>
      (await http.get(`/conversations/${conversationId}/changes`, { params })).data,
    appendRosterEntry: (conversationId, body) =>
      http.post(`/conversations/${conversationId}/roster`, body),
    lookUpMessageStatuses: async (ids) => (await http.post('/messages/statuses', { ids })).data,
    listEnvelopes: async () => (await http.get('/envelopes')).data,
    sendEnvelopes: (envelopes) => http.post('/envelopes', { envelopes }),
  };
}
