import type { FormField } from '@tendline/clinical-rules';

import { ApiError } from '@/lib/api/ApiError';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { translate } from '@/lib/i18n';
import type { Rejection } from '@/lib/outbox/types';

/** Why the server refused a draft or a submission. It names the questions, if the server did. */
export function describeRejection({ code, fieldErrors }: Rejection, fields: FormField[]): string {
  const labels = fields.filter(({ key }) => `answers.${key}` in fieldErrors).map(({ label }) => `“${label}”`);
  if (labels.length === 0) return getErrorMessage(new ApiError(code, null));
  return translate('forms.drafts.rejectedAnswers', { count: labels.length, labels: labels.join(', ') });
}
