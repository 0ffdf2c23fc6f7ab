import { translate } from '@/lib/i18n';
import { errors } from '@/lib/i18n/en';
import { NewerFormatError } from '@/lib/storage/formatMigrations';
import { StorageError } from '@/lib/storage/StorageError';

import { ApiError } from './ApiError';

/** The one mapping from a failure to the user's words. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof StorageError) return translate('errors.storage_error');
  if (error instanceof NewerFormatError) return translate('errors.newer_format');
  // A newer server can send a code that this version of the app does not know.
  const isKnownError = error instanceof ApiError && error.code in errors;
  return translate(isKnownError ? `errors.${error.code}` : 'errors.internal_error');
}
