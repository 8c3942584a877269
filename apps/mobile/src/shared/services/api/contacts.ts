import type { AxiosInstance } from 'axios';

import { fetchAllPages } from './fetchAllPages';
import type { Schemas, UserProfile } from './types';

export interface ContactsApi {
  listBlockedUsers(): Promise<UserProfile[]>;
  blockUser(userId: string): Promise<void>;
  unblockUser(userId: string): Promise<void>;
  createReport(body: Schemas['ReportRequest']): Promise<void>;
}

export function createContactsApi(http: AxiosInstance): ContactsApi {
  return {
    listBlockedUsers: () => fetchAllPages(http, '/blocks'),
    blockUser: (userId) => http.put(`/blocks/${userId}`),
    unblockUser: (userId) => http.delete(`/blocks/${userId}`),
    createReport: (body) => http.post('/reports', body),
  };
}
