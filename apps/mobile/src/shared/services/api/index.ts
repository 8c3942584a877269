import type { AxiosInstance } from 'axios';

import { createAccountApi, type AccountApi } from './account';
import { createBackupsApi, type BackupsApi } from './backups';
import { createContactsApi, type ContactsApi } from './contacts';
import { createKeysApi, type KeysApi } from './keys';
import { createMessagingApi, type MessagingApi } from './messaging';
import { createMeetingsApi, type MeetingsApi } from './meetings';
import { createUploadsApi, type UploadsApi } from './uploads';
import { createUsersApi, type UsersApi } from './users';

export { ApiError, hasErrorCode, isTransientError } from './ApiError';
export { createHttpClient } from './httpClient';
export type { Account, Schemas, UserProfile } from './types';

export interface Api {
  account: AccountApi;
  backups: BackupsApi;
  contacts: ContactsApi;
  keys: KeysApi;
  messaging: MessagingApi;
  meetings: MeetingsApi;
  uploads: UploadsApi;
  users: UsersApi;
}

export function createApi(http: AxiosInstance): Api {
  return {
    account: createAccountApi(http),
    backups: createBackupsApi(http),
    contacts: createContactsApi(http),
    keys: createKeysApi(http),
    messaging: createMessagingApi(http),
    meetings: createMeetingsApi(http),
    uploads: createUploadsApi(http),
    users: createUsersApi(http),
  };
}
