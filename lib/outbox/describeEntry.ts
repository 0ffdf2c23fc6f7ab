import { convertToMeasurement, type UnitSystem } from '@tendline/clinical-rules';

import { ApiError } from '@/lib/api/ApiError';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { translate } from '@/lib/i18n';
import { formatLabelledVital } from '@/lib/vitals/formatVital';

import type { OutboxWrite, Rejection } from './types';

/** "SpO₂ 82 %" or "Fall assessment note" */
export function describeWrite(write: OutboxWrite, unitSystem: UnitSystem): string {
  if (write.type === 'reading') return formatLabelledVital(convertToMeasurement(write.body), unitSystem);
  if (write.type === 'audit_event') return translate('sync.items.audit_event');
  return translate(`sync.items.${write.type}`, { templateName: write.templateName });
}

/** Why the server refused `write`, and what to do where the general message would not say. */
export function describeRejection({ type }: OutboxWrite, { code }: Rejection): string {
  if (code === 'not_found' || code === 'revision_conflict' || code === 'internal_error')
    return translate(`sync.reasons.${code}`);
  if (code === 'validation_failed' && type === 'reading') return translate('sync.reasons.invalidReading');
  if (code === 'validation_failed' && type !== 'audit_event') return translate('sync.reasons.invalidNote');
  return getErrorMessage(new ApiError(code, null));
}
