import { translate } from '@/lib/i18n';

import type { StepValues } from './queueForm';

const WAIT_TIMES_SEC = [15, 30, 45, 60, 90, 120, 180, 300, 600, 900, 1800];

/** "60 s", "90 s" or "2 min" */
export function formatWaitTime(afterSec: number): string {
  return afterSec > 60 && afterSec % 60 === 0
    ? translate('common.time.minutes', { count: afterSec / 60 })
    : translate('queues.steps.seconds', { count: afterSec });
}

/** The usual wait times, and `currentSec` if it is not one of them. */
export function getWaitTimeOptions(currentSec: number) {
  return [...new Set([...WAIT_TIMES_SEC, currentSec])]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: formatWaitTime(value) }));
}

export function describeStepTarget(step: StepValues, queues: { id: string; name: string }[]): string {
  if (step.targetType === 'phone' && step.toPhone) {
    return translate('queues.steps.call', { phoneNumber: step.toPhone });
  }
  const queue = queues.find(({ id }) => id === step.toQueueId);
  if (step.targetType === 'queue' && queue) return translate('queues.steps.moveTo', { name: queue.name });
  return translate('queues.steps.noTarget');
}
