import type { AxiosInstance } from 'axios';

import type { Schemas } from './types';

export interface SipApi {
  getStatus(meetingId: string): Promise<Schemas['SipStatus']>;
  setDialIn(meetingId: string, isEnabled: boolean): Promise<void>;
  dialSystem(meetingId: string, systemId: string): Promise<void>;
  hangUpSystem(meetingId: string, systemId: string): Promise<void>;
}

export function createSipApi(http: AxiosInstance): SipApi {
  return {
    getStatus: async (meetingId) => (await http.get(`/meetings/${meetingId}/sip`)).data,
    async setDialIn(meetingId, isEnabled) {
      await http(`/meetings/${meetingId}/sip/dial-in`, { method: isEnabled ? 'PUT' : 'DELETE' });
    },
    async dialSystem(meetingId, systemId) {
      await http.put(`/meetings/${meetingId}/sip/calls/${systemId}`);
    },
    async hangUpSystem(meetingId, systemId) {
      await http.delete(`/meetings/${meetingId}/sip/calls/${systemId}`);
    },
  };
}
