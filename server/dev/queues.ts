import type { OrganizationContext } from '../src/context';
import type { QueueSettings } from '../src/queues/schemas';
import type { SeededOrganization } from './seededOrganization';

const FALLBACK_PHONE = '+16145550199';
const ON_CALL_PHYSICIAN_PHONE = '+16145550132';

type QueueFields = Pick<QueueSettings, 'name' | 'memberIds'> & Partial<QueueSettings>;

export async function insertQueue(
  { db }: OrganizationContext,
  { name, memberIds, escalation = [], hours }: QueueFields,
) {
  const queue = await db
    .insertInto('callQueues')
    .values({
      name,
      escalation: JSON.stringify(escalation),
      hours: hours && JSON.stringify(hours),
      fallbackPhone: FALLBACK_PHONE,
    })
    .returning(['id', 'name'])
    .executeTakeFirstOrThrow();
  await db
    .insertInto('callQueueMembers')
    .values(memberIds.map((userId) => ({ queueId: queue.id, userId })))
    .execute();
  return queue;
}

async function setDefaultQueue({ db }: OrganizationContext, defaultQueueId: string): Promise<void> {
  await db.updateTable('facilities').set({ defaultQueueId }).execute();
}

export async function insertTestQueues(
  context: OrganizationContext,
  { primaryMemberIds, backupMemberIds }: { primaryMemberIds: string[]; backupMemberIds: string[] },
): Promise<SeededOrganization['queues']> {
  const primary = await insertQueue(context, { name: 'On-call clinicians', memberIds: primaryMemberIds });
  const backup = await insertQueue(context, { name: 'Backup physicians', memberIds: backupMemberIds });
  await setDefaultQueue(context, primary.id);
  return { primary, backup };
}

export async function insertDemoQueues(
  context: OrganizationContext,
  memberIds: { night: string[]; backup: string[]; weekday: string[] },
): Promise<SeededOrganization['queues']> {
  const backup = await insertQueue(context, { name: 'Backup physicians', memberIds: memberIds.backup });
  const primary = await insertQueue(context, {
    name: 'Night coverage',
    memberIds: memberIds.night,
    escalation: [
      { afterSec: 60, toQueueId: backup.id, toPhone: null },
      { afterSec: 60, toQueueId: null, toPhone: ON_CALL_PHYSICIAN_PHONE },
    ],
  });
  await insertQueue(context, {
    name: 'Weekday wound care',
    memberIds: memberIds.weekday,
    hours: {
      timezone: 'America/New_York',
      intervals: [1, 2, 3, 4, 5].map((day) => ({ day, start: '08:00', end: '17:00' })),
    },
  });
  await setDefaultQueue(context, primary.id);
  return { primary, backup };
}
