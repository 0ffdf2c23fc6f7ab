import { isAxiosError } from 'axios';

import type { Schemas } from './types';

export type ApiErrorCode = Schemas['ErrorCode'] | 'network_error';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    /** Null when the API did not answer. It may still have processed the request. */
    readonly status: number | null,
    readonly fieldErrors: Record<string, string> = {},
  ) {
    super(`API request failed with code=${code} status=${status}`);
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Whether repeating the same request can succeed. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || error.status >= 500);
}

/** Replaces an axios error, which holds the token and the request body, with one that is safe to log. */
export function convertToApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<Schemas['ErrorResponse']> | undefined>(error)) return error;
  const body = error.response?.data;
  // A response that is not the API's own came from a proxy or a Wi-Fi sign-in page.
  if (!error.response || !body?.code) return new ApiError('network_error', null);
  return new ApiError(body.code, error.response.status, body.fieldErrors);
}
