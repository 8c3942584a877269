import type { AxiosInstance } from 'axios';

import type { Schemas } from './types';

/** The most ids, prekeys or envelopes that the server accepts in one request. */
export const KEY_BATCH_SIZE = 100;

export interface KeysApi {
  publishIdentity(body: Schemas['IdentityUploadRequest']): Promise<void>;
  lookUpIdentities(userIds: string[]): Promise<Schemas['Identity'][]>;
  countPrekeys(): Promise<number>;
  publishPrekeys(body: Schemas['PrekeyUploadRequest']): Promise<void>;
  claimPrekeys(deviceIds: string[]): Promise<Schemas['PrekeyBundle'][]>;
  listDevices(): Promise<Schemas['Device'][]>;
  revokeDevice(deviceId: string): Promise<void>;
}

export function createKeysApi(http: AxiosInstance): KeysApi {
  return {
    publishIdentity: (body) => http.put('/keys/identity', body),
    lookUpIdentities: async (userIds) =>
      (await http.post('/keys/identities/lookup', { user_ids: userIds })).data,
    countPrekeys: async () =>
      (await http.get<Schemas['PrekeyCount']>('/keys/prekeys')).data.one_time_prekey_count,
    publishPrekeys: (body) => http.post('/keys/prekeys', body),
    claimPrekeys: async (deviceIds) =>
      (await http.post('/keys/prekeys/claim', { device_ids: deviceIds })).data,
    listDevices: async () => (await http.get('/devices')).data,
    revokeDevice: (deviceId) => http.delete(`/devices/${deviceId}`),
  };
}
