import type { AxiosInstance } from 'axios';

import type { Schemas } from './types';

export interface PushApi {
  getStatus(): Promise<Schemas['PushStatus']>;
  saveSubscription(body: Schemas['PushSubscriptionRequest']): Promise<void>;
}

export function createPushApi(http: AxiosInstance): PushApi {
  return {
    getStatus: async () => (await http.get('/push')).data,
    saveSubscription: async (body) => (await http.put('/push/subscription', body)).data,
  };
}
