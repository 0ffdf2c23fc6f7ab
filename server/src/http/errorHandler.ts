import type { ErrorRequestHandler } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';
import { ApiError, RateLimitError, ServiceUnavailableError } from '../errors';
import type { ErrorResponse } from './schemas';

const LOCK_NOT_AVAILABLE = '55P03';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE) {
    return new ServiceUnavailableError('A database lock was not available in time; retry the request', error);
  }
  // Express and its body parser mark the errors that a client caused with a 4xx `status`.
  if (error instanceof Error && 'status' in error) {
    switch (error.status) {
      case 400:
        return new ApiError(400, 'malformed_request', `The request cannot be parsed: ${error.message}`);
      case 413:
        return new ApiError(413, 'payload_too_large', 'The request body exceeds the limit of 1 MB');
      case 415:
        return new ApiError(415, 'unsupported_media_type', error.message);
    }
  }
  return new ApiError(500, 'internal_error', 'The server failed to handle the request');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);

    const apiError = convertToApiError(error);
    // A 4xx message may quote the request, so it is sent to the client and never logged.
    if (apiError.status >= 500) logger.error({ error, requestId: request.id }, 'Request failed');
    if (apiError instanceof RateLimitError) response.set('Retry-After', String(apiError.retryAfterSec));

    const { status, code, message, fieldErrors } = apiError;
    response.status(status).json({ code, message, fieldErrors } satisfies ErrorResponse);
  };
}
