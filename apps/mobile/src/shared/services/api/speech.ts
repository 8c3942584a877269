import type { AxiosInstance } from 'axios';

import type { Schemas } from './types';

type Minutes = Schemas['Minutes'];

export interface SpeechApi {
  getLanguageCoverage(): Promise<Schemas['LanguageCoverage']>;
  getStatus(meetingId: string): Promise<Schemas['SpeechStatus']>;
  getMinutes(meetingId: string, lang?: Minutes['lang']): Promise<Minutes>;
  retryMinutes(meetingId: string): Promise<void>;
}

export function createSpeechApi(http: AxiosInstance): SpeechApi {
  return {
    getLanguageCoverage: async () => (await http.get('/speech/languages')).data,
    getStatus: async (meetingId) => (await http.get(`/meetings/${meetingId}/speech`)).data,
    getMinutes: async (meetingId, lang) =>
      (await http.get(`/meetings/${meetingId}/minutes`, { params: { lang } })).data,
    async retryMinutes(meetingId) {
      await http.post(`/meetings/${meetingId}/minutes/retry`);
    },
  };
}
