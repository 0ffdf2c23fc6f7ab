import { randomUUID } from 'node:crypto';

import type { Schemas, User } from '@/lib/api/types';

import { buildQueue } from './callBuilders';

type QueueListItem = Schemas['CallQueueListItem'];

export const MICHIGAN_GAP = { state: 'MI', facilityNames: ['Harbor View'] };

export function buildIntervals(days: number[], start: string, end: string): Schemas['WeeklyInterval'][] {
  return days.map((day) => ({ day, start, end }));
}

export function buildDailyIntervals(start: string, end: string): Schemas['WeeklyInterval'][] {
  return buildIntervals([1, 2, 3, 4, 5, 6, 0], start, end);
}

export function buildStaffedQueue(members: User[], overrides: Partial<QueueListItem> = {}): QueueListItem {
  return buildQueue({ members, memberIds: members.map(({ id }) => id), ...overrides });
}

export function buildBackupQueue(): QueueListItem {
  return buildQueue({ id: randomUUID(), name: 'Backup physicians' });
}

export function buildPhoneStep(afterSec: number, toPhone = '+12165550177'): Schemas['EscalationStep'] {
  return { afterSec, toQueueId: null, toPhone };
}
