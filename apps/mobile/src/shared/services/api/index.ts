import type { AxiosInstance } from 'axios';

import { createAccountApi, type AccountApi } from './account';
import { createUploadsApi, type UploadsApi } from './uploads';
import { createUsersApi, type UsersApi } from './users';

export { ApiError, hasErrorCode, isTransientError } from './ApiError';
export { createHttpClient } from './httpClient';
export type { Account, Schemas, UserProfile } from './types';

export interface Api {
  account: AccountApi;
  uploads: UploadsApi;
  users: UsersApi;
}

export function createApi(http: AxiosInstance): Api {
  return {
    account: createAccountApi(http),
    uploads: createUploadsApi(http),
    users: createUsersApi(http),
  };
}
