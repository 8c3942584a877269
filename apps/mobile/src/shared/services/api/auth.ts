import type { AxiosInstance } from 'axios';

import type { Schemas } from './types';

/** The endpoints that need no token. */
export interface AuthApi {
  register(body: Schemas['RegistrationRequest']): Promise<Schemas['Session']>;
  signIn(body: Schemas['SignInRequest']): Promise<Schemas['Session']>;
  refreshTokens(refreshToken: string): Promise<Schemas['TokenPair']>;
  sendPasswordResetCode(email: string): Promise<void>;
  resetPassword(body: Schemas['PasswordResetRequest']): Promise<void>;
}

export function createAuthApi(http: AxiosInstance): AuthApi {
  return {
    register: async (body) => (await http.post('/auth/register', body)).data,
    signIn: async (body) => (await http.post('/auth/login', body)).data,
    refreshTokens: async (refreshToken) =>
      (await http.post('/auth/refresh', { refresh_token: refreshToken })).data,
    sendPasswordResetCode: (email) => http.post('/auth/password-reset/code', { email }),
    resetPassword: (body) => http.post('/auth/password-reset', body),
  };
}
