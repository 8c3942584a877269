import type { AxiosInstance } from 'axios';

import { createAccountApi, type AccountApi } from './account';
import { createBackupsApi, type BackupsApi } from './backups';
import { createCallsApi, type CallsApi } from './calls';
import { createContactsApi, type ContactsApi } from './contacts';
import { createKeysApi, type KeysApi } from './keys';
import { createMessagingApi, type MessagingApi } from './messaging';
import { createMeetingsApi, type MeetingsApi } from './meetings';
import { createPushApi, type PushApi } from './push';
import { createRoomDevicesApi, type RoomDevicesApi } from './roomDevices';
import { createSipApi, type SipApi } from './sip';
import { createUploadsApi, type UploadsApi } from './uploads';
import { createUsersApi, type UsersApi } from './users';

export { allowOffline, ApiError, hasErrorCode, isTransientError } from './ApiError';
export { createHttpClient } from './httpClient';
export type { Account, Schemas, UserProfile } from './types';

export interface Api {
  account: AccountApi;
  backups: BackupsApi;
  calls: CallsApi;
  contacts: ContactsApi;
  keys: KeysApi;
  messaging: MessagingApi;
  meetings: MeetingsApi;
  push: PushApi;
  roomDevices: RoomDevicesApi;
  sip: SipApi;
  uploads: UploadsApi;
  users: UsersApi;
}

export function createApi(http: AxiosInstance): Api {
  return {
    account: createAccountApi(http),
    backups: createBackupsApi(http),
    calls: createCallsApi(http),
    contacts: createContactsApi(http),
    keys: createKeysApi(http),
    messaging: createMessagingApi(http),
    meetings: createMeetingsApi(http),
    push: createPushApi(http),
    roomDevices: createRoomDevicesApi(http),
    sip: createSipApi(http),
    uploads: createUploadsApi(http),
    users: createUsersApi(http),
  };
}
