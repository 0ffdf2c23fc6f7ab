import { INPUT_LIMITS, URGENCIES } from '@tendline/clinical-rules';
import { z } from 'zod';

import type { CallQueue, CallRequest, Schemas } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

const REASON_SEPARATOR = ', ';

export const callFormSchema = z.object({
  reason: z
    .string()
    .trim()
    .min(1, translate('calls.request.reasonRequired'))
    .max(INPUT_LIMITS.reasonLength, translate('errors.payload_too_large')),
  urgency: z.enum(URGENCIES),
});

export type CallFormValues = z.infer<typeof callFormSchema>;

function splitReasons(text: string): string[] {
  return text.trim() ? text.trim().split(REASON_SEPARATOR) : [];
}

export function hasReason(text: string, reason: string): boolean {
  return splitReasons(text).includes(reason);
}

/** Adds `reason` to the comma-separated `text`, or removes it. What the user typed is kept. */
export function toggleReason(text: string, reason: string): string {
  const reasons = splitReasons(text);
  const nextReasons = reasons.includes(reason)
    ? reasons.filter((item) => item !== reason)
    : [...reasons, reason];
  return nextReasons.join(REASON_SEPARATOR);
}

/** The fallback number, else the last telephone step: the number that a missed request would show. */
export function getQueuePhoneNumber({ fallbackPhone, escalation }: CallQueue): string | null {
  return fallbackPhone ?? escalation.filter(({ toPhone }) => toPhone).at(-1)?.toPhone ?? null;
}

/** A new request like `callRequest`, which starts again at the queue that was first asked. */
export function getRetryDetails(callRequest: CallRequest): Schemas['CreateCallRequest'] {
  const { direction, reason, urgency, patientId, facility, originalQueueId } = callRequest;
  const details = { reason, urgency, patientId: patientId ?? undefined };
  return direction === 'clinician_to_site'
    ? { ...details, facilityId: facility.id }
    : { ...details, queueId: originalQueueId ?? undefined };
}
