import { expect } from 'vitest';
import type { ErrorCode } from '../src/errors';

// Use these with `toMatchObject` on the result of `ApiClient.send`.

export function buildError(status: number, code: ErrorCode) {
  return { status, body: { code } };
}

export function buildFieldError(fieldPath: string) {
  const message: unknown = expect.any(String);
  return { status: 400, body: { code: 'validation_failed', fieldErrors: { [fieldPath]: message } } };
}

export const NOT_FOUND = buildError(404, 'not_found');
export const FORBIDDEN = buildError(403, 'forbidden');
export const UNAUTHENTICATED = buildError(401, 'unauthenticated');
