export const ERROR_CODES = [
  'malformed_request',
  'validation_failed',
  'payload_too_large',
  'unsupported_media_type',
  'unauthenticated',
  'invalid_credentials',
  'rate_limited',
  'forbidden',
  'organization_suspended',
  'not_found',
  'id_conflict',
  'revision_conflict',
  'mrn_taken',
  'encounter_signed',
  'encounter_submitted',
  'encounter_superseded',
  'encounter_not_signed',
  'encounter_documents_call',
  'template_immutable',
  'template_draft_exists',
  'template_name_taken',
  'template_is_default',
  'not_licensed',
  'already_in_call',
  'request_already_open',
  'request_already_accepted',
  'request_cancelled',
  'request_ended',
  'offer_expired',
  'invalid_call_state',
  'invalid_room_token',
  'internal_error',
  'service_unavailable',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** Messages by field path, such as `medications.0.name`. */
export type FieldErrors = Record<string, string>;

/** An error that is sent to the client. Its message is technical; the app words it from `code`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly fieldErrors?: FieldErrors,
  ) {
    super(message);
  }
}

export class ValidationError extends ApiError {
  constructor(fieldErrors: FieldErrors) {
    const descriptions = Object.entries(fieldErrors).map(([path, message]) => `${path}: ${message}`);
    super(400, 'validation_failed', descriptions.join('; '), fieldErrors);
  }
}

export class UnauthorizedError extends ApiError {
  constructor(code: ErrorCode, message: string) {
    super(401, code, message);
  }
}

export class ForbiddenError extends ApiError {
  constructor(code: ErrorCode, message: string) {
    super(403, code, message);
  }
}

/** Also thrown for a record outside the user's scope, so that its existence is not revealed. */
export class NotFoundError extends ApiError {
  constructor(entity: string, id: string) {
    super(404, 'not_found', `${entity} id=${id} was not found`);
  }
}

export class ConflictError extends ApiError {
  constructor(code: ErrorCode, message: string, fieldErrors?: FieldErrors) {
    super(409, code, message, fieldErrors);
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSec: number) {
    super(429, 'rate_limited', `Too many attempts; retry after ${retryAfterSec} s`);
  }
}

export class ServiceUnavailableError extends ApiError {
  constructor(message: string, cause: unknown) {
    super(503, 'service_unavailable', message);
    this.cause = cause;
  }
}
