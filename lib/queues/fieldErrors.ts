import type { FieldPath } from 'react-hook-form';

import { translate, type TextKey } from '@/lib/i18n';

import type { QueueFormValues } from './queueForm';

/** The form's fields that the server's `fieldErrors` name, each with a message in the user's words. */
export function getRejectedFields(fieldErrors: Record<string, string>, stepCount: number) {
  const fields: [FieldPath<QueueFormValues>, TextKey][] = [
    ['name', 'queues.errors.name'],
    ['memberIds', 'queues.errors.memberIds'],
    ['hours.timezone', 'queues.errors.timezone'],
    ['fallbackPhone', 'queues.errors.phone'],
  ];
  for (let index = 0; index < stepCount; index += 1) {
    fields.push([`escalation.${index}.toQueueId`, 'queues.errors.toQueueId']);
    fields.push([`escalation.${index}.toPhone`, 'queues.errors.phone']);
  }
  return fields
    .filter(([path]) => path in fieldErrors)
    .map(([path, messageKey]) => ({ path, message: translate(messageKey) }));
}
