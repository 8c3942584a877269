import type { AxiosInstance } from 'axios';

import type { Schemas, UserProfile } from './types';

export interface UsersApi {
  /** Searches the caller's organisation. An empty `search` lists every colleague. */
  searchUsers(params: {
    search: string;
    cursor?: string;
  }): Promise<Schemas['PaginatedUserProfileList']>;
  /** Finds users by exact e-mail address, at most 500 addresses a call. */
  lookUpUsers(emails: string[]): Promise<UserProfile[]>;
  getUser(userId: string): Promise<UserProfile>;
}

export function createUsersApi(http: AxiosInstance): UsersApi {
  return {
    searchUsers: async (params) => (await http.get('/users', { params })).data,
    lookUpUsers: async (emails) => (await http.post('/users/lookup', { emails })).data,
    getUser: async (userId) => (await http.get(`/users/${userId}`)).data,
  };
}
