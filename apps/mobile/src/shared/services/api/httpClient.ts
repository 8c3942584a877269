import axios, { isAxiosError, isCancel, type AxiosInstance } from 'axios';

import { convertAxiosError } from './ApiError';
import type { TokenManager } from './TokenManager';

declare module 'axios' {
  interface AxiosRequestConfig {
    isRetryAfterRefresh?: boolean;
  }
}

const REQUEST_TIMEOUT_MS = 15_000;

function createAxiosInstance(serverUrl: string): AxiosInstance {
  // `allowAbsoluteUrls: false` keeps every request, and so the token, on `serverUrl`.
  return axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    allowAbsoluteUrls: false,
  });
}

function throwApiError(error: unknown): never {
  if (isCancel(error)) throw error;
  throw isAxiosError(error) ? convertAxiosError(error) : error;
}

/** A client that never sends the account's token. Failed requests reject with `ApiError`. */
export function createHttpClient(serverUrl: string, bearerToken?: string): AxiosInstance {
  const http = createAxiosInstance(serverUrl);
  if (bearerToken) http.defaults.headers.common.Authorization = `Bearer ${bearerToken}`;
  http.interceptors.response.use(undefined, throwApiError);
  return http;
}

/** The account's client. After a 401 it refreshes the tokens and repeats the request, once. */
export function createAccountHttpClient(serverUrl: string, tokens: TokenManager): AxiosInstance {
  const http = createAxiosInstance(serverUrl);
  const getAuthorization = (): string => `Bearer ${tokens.getAccessToken()}`;

  http.interceptors.request.use((config) => {
    config.headers.Authorization = getAuthorization();
    return config;
  });
  http.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401) throwApiError(error);
    const { config } = error.response;
    if (config.isRetryAfterRefresh) {
      tokens.reportRejection(convertAxiosError(error));
      throwApiError(error);
    }
    const isTokenCurrent = config.headers.Authorization === getAuthorization();
    if (isTokenCurrent) await tokens.refresh();
    return http.request({ ...config, isRetryAfterRefresh: true });
  });
  return http;
}
