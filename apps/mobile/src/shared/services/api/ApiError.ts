import type { AxiosError } from 'axios';
import { z } from 'zod';

import type { Schemas } from './types';

const errorBodySchema = z.object({
  errors: z.array(z.object({ code: z.string(), detail: z.string(), attr: z.string().nullable() })),
}) satisfies z.ZodType<Pick<Schemas['ErrorResponse'], 'errors'>>;

interface ApiErrorOptions {
  code: string;
  status?: number;
  message?: string;
  fieldErrors?: Record<string, string>;
}

/** A failed request. `code` is the server's, or `network_error` or `server_unavailable`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: string;
  /** Undefined when no response arrived. */
  readonly status: number | undefined;
  /** Error codes by request field name. */
  readonly fieldErrors: Record<string, string>;

  constructor({ code, status, message = code, fieldErrors = {} }: ApiErrorOptions) {
    super(message);
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors;
  }

  /** Whether the same request may succeed later. */
  get isTransient(): boolean {
    return this.status === undefined || this.status === 429 || this.status >= 500;
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function isUnauthorizedError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 401;
}

export function isTransientError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.isTransient;
}

/** The result does not reference `error`, whose request configuration holds the token. */
export function convertAxiosError({ response, message }: AxiosError): ApiError {
  if (!response) return new ApiError({ code: 'network_error', message });

  const { status, data, headers } = response;
  const isBinary = data instanceof ArrayBuffer || data instanceof Uint8Array;
  const isEncodedJson = isBinary && headers['content-type'] === 'application/json';
  const body: unknown = isEncodedJson ? JSON.parse(new TextDecoder().decode(data)) : data;
  const errors = errorBodySchema.safeParse(body).data?.errors ?? [];
  const [firstError] = errors;
  if (!firstError) return new ApiError({ code: 'server_unavailable', status, message });

  const fieldErrors: Record<string, string> = {};
  for (const { attr, code } of errors) {
    if (attr !== null) fieldErrors[attr] ??= code;
  }
  return new ApiError({ code: firstError.code, status, message: firstError.detail, fieldErrors });
}

/** Resolves when the server is unreachable, or has ended the session, as well as on success. */
export async function allowOffline(request: Promise<unknown>): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (!isTransientError(error) && !isUnauthorizedError(error)) throw error;
  }
}
