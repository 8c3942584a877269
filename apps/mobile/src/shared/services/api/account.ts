import type { AxiosInstance } from 'axios';

import type { Account, Schemas } from './types';

export interface AccountApi {
  getAccount(): Promise<Account>;
  updateAccount(changes: Schemas['PatchedAccountUpdateRequest']): Promise<Account>;
  deleteAccount(): Promise<void>;
  changePassword(body: Schemas['PasswordChangeRequest']): Promise<Schemas['TokenPair']>;
  sendEmailConfirmationCode(): Promise<void>;
  confirmEmail(code: string): Promise<Account>;
  requestMembership(organisationCode: string): Promise<Account>;
  withdrawMembershipRequest(): Promise<void>;
  recordConsent(consent: Schemas['ConsentRequest']): Promise<void>;
  signOut(): Promise<void>;
}

export function createAccountApi(http: AxiosInstance): AccountApi {
  return {
    getAccount: async () => (await http.get('/account')).data,
    updateAccount: async (changes) => (await http.patch('/account', changes)).data,
    deleteAccount: () => http.delete('/account'),
    changePassword: async (body) => (await http.post('/account/password', body)).data,
    sendEmailConfirmationCode: () => http.post('/account/email-confirmation/code'),
    confirmEmail: async (code) => (await http.post('/account/email-confirmation', { code })).data,
    requestMembership: async (organisationCode) =>
      (await http.post('/account/membership', { organisation_code: organisationCode })).data,
    withdrawMembershipRequest: () => http.delete('/account/membership'),
    recordConsent: (consent) => http.post('/account/consents', consent),
    signOut: () => http.post('/auth/logout'),
  };
}
