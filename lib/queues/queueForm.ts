import { z } from 'zod';

import type { CallQueue, Schemas } from '@/lib/api/types';
import { formatPhoneNumber } from '@/lib/format/text';
import { translate } from '@/lib/i18n';

import { expandRows, groupIntervals, WEEK_DAYS, type HoursRow } from './weeklyHours';

const hoursSchema = z
  .object({
    isAlwaysOpen: z.boolean(),
    timezone: z.string(),
    rows: z.array(z.object({ days: z.array(z.number()), start: z.string(), end: z.string() })),
  })
  .superRefine(({ isAlwaysOpen, rows }, context) => {
    if (isAlwaysOpen) return;
    for (const [index, { days }] of rows.entries()) {
      if (days.length > 0) continue;
      const message = translate('queues.errors.days');
      context.addIssue({ code: 'custom', path: ['rows', index, 'days'], message });
    }
  });

// A step keeps both targets while it is edited, so that switching `targetType` loses no input.
const stepSchema = z
  .object({
    afterSec: z.number(),
    targetType: z.enum(['queue', 'phone']),
    toQueueId: z.string().nullable(),
    toPhone: z.string(),
  })
  .refine((step) => step.targetType !== 'queue' || step.toQueueId !== null, {
    path: ['toQueueId'],
    message: translate('queues.errors.toQueueId'),
  })
  .refine((step) => step.targetType !== 'phone' || step.toPhone.trim() !== '', {
    path: ['toPhone'],
    message: translate('queues.errors.phone'),
  });

/** Checks that the input is complete, and changes none of it. The server trims text and validates numbers. */
export const queueFormSchema = z.object({
  /** Null until the queue is saved. */
  revision: z.number().nullable(),
  name: z.string().regex(/\S/, translate('queues.errors.name')),
  memberIds: z.array(z.string()),
  hours: hoursSchema,
  escalation: z.array(stepSchema),
  fallbackPhone: z.string(),
});

export type QueueFormValues = z.infer<typeof queueFormSchema>;
export type StepValues = z.infer<typeof stepSchema>;

export function createHoursRow(days: number[]): HoursRow {
  return { days, start: '09:00', end: '17:00' };
}

export function createStep(targetType: StepValues['targetType']): StepValues {
  return { afterSec: 60, targetType, toQueueId: null, toPhone: '' };
}

/** The form's values for `queue`, or for a new queue when it is undefined. */
export function getFormValues(queue: CallQueue | undefined, defaultTimezone: string): QueueFormValues {
  return {
    revision: queue?.revision ?? null,
    name: queue?.name ?? '',
    // Sorted, so that the same members always compare as equal.
    memberIds: [...(queue?.memberIds ?? [])].sort(),
    hours: {
      isAlwaysOpen: !queue?.hours,
      timezone: queue?.hours?.timezone ?? defaultTimezone,
      rows: queue?.hours ? groupIntervals(queue.hours.intervals) : [createHoursRow(WEEK_DAYS)],
    },
    escalation: (queue?.escalation ?? []).map(({ afterSec, toQueueId, toPhone }) => ({
      afterSec,
      targetType: toPhone ? 'phone' : 'queue',
      toQueueId,
      toPhone: formatPhoneNumber(toPhone ?? ''),
    })),
    fallbackPhone: formatPhoneNumber(queue?.fallbackPhone ?? ''),
  };
}

export function getQueueHours({
  isAlwaysOpen,
  timezone,
  rows,
}: QueueFormValues['hours']): CallQueue['hours'] {
  return isAlwaysOpen ? null : { timezone, intervals: expandRows(rows) };
}

function getEscalationStep({ afterSec, targetType, toQueueId, toPhone }: StepValues) {
  return targetType === 'queue' ? { afterSec, toQueueId } : { afterSec, toPhone };
}

export function getQueueSettings(values: QueueFormValues) {
  return {
    name: values.name,
    memberIds: values.memberIds,
    hours: getQueueHours(values.hours),
    escalation: values.escalation.map(getEscalationStep),
    fallbackPhone: values.fallbackPhone.trim() || null,
  };
}

/** Leaves out telephone steps, which cover nothing, and unfinished ones, which the server would refuse. */
export function getCoverageRequest(
  values: Pick<QueueFormValues, 'memberIds' | 'hours' | 'escalation'>,
): Schemas['QueueCoverageRequest'] {
  const queueSteps = values.escalation.filter((step) => step.targetType === 'queue' && step.toQueueId);
  return {
    memberIds: values.memberIds,
    hours: getQueueHours(values.hours),
    escalation: queueSteps.map(getEscalationStep),
  };
}
