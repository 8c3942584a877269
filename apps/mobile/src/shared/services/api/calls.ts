import type { AxiosInstance } from 'axios';

import type { Schemas } from './types';

type Call = Schemas['Call'];

export interface CallsApi {
  listCalls(params: {
    filter: 'all' | 'missed';
    cursor?: string;
  }): Promise<Schemas['PaginatedCallList']>;
  /** Resolves with the callee's own call, already answered, if both dialled at once. */
  startCall(body: Schemas['CallStartRequest']): Promise<Call>;
  getCurrentCall(): Promise<Schemas['CurrentCall']>;
  getCall(id: string): Promise<Call>;
  answerCall(id: string): Promise<Call>;
  /** Declines, cancels or hangs up. It has no effect on a call that another device answered. */
  endCall(id: string): Promise<Call>;
  requestConnection(id: string): Promise<Schemas['CallConnection']>;
  reportQuality(id: string, body: Schemas['CallQualityRequest']): Promise<void>;
}

export function createCallsApi(http: AxiosInstance): CallsApi {
  return {
    listCalls: async (params) => (await http.get('/calls', { params })).data,
    startCall: async (body) => (await http.post('/calls/start', body)).data,
    getCurrentCall: async () => (await http.get('/calls/current')).data,
    getCall: async (id) => (await http.get(`/calls/${id}`)).data,
    answerCall: async (id) => (await http.post(`/calls/${id}/answer`)).data,
    endCall: async (id) => (await http.post(`/calls/${encodeURIComponent(id)}/end`)).data,
    requestConnection: async (id) => (await http.post(`/calls/${id}/connect`)).data,
    reportQuality: async (id, body) => (await http.post(`/calls/${id}/quality`, body)).data,
  };
}
