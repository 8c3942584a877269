import type { AxiosInstance } from 'axios';

import type { Schemas } from './types';

export interface OrganisationsApi {
  lookUpOrganisation(code: string): Promise<Schemas['OrganisationLocation']>;
  getOwnerOrganisation(): Promise<Schemas['OrganisationLocation']>;
  requestSetup(body: Schemas['OrganisationSetupRequest']): Promise<void>;
}

export function createOrganisationsApi(http: AxiosInstance): OrganisationsApi {
  return {
    lookUpOrganisation: async (code) =>
      (await http.get('/organisations/lookup', { params: { code } })).data,
    getOwnerOrganisation: async () => (await http.get('/.well-known/conclave')).data,
    requestSetup: (body) => http.post('/organisations/setup-requests', body),
  };
}
