import type { OrganizationContext } from '../src/context';
import type { SeededOrganization } from './seededOrganization';

const FALLBACK_PHONE = '+16145550199';

interface QueueFields {
  name: string;
  memberIds: string[];
  escalation?: { afterSec: number; toQueueId: string | null; toPhone: string | null }[];
  defaultForFacilityIds?: string[];
}

async function insertQueue({ db }: OrganizationContext, fields: QueueFields) {
  const { name, memberIds, escalation = [], defaultForFacilityIds = [] } = fields;
  const queue = await db
    .insertInto('callQueues')
    .values({ name, escalation: JSON.stringify(escalation), fallbackPhone: FALLBACK_PHONE })
    .returning(['id', 'name'])
    .executeTakeFirstOrThrow();
  await db
    .insertInto('callQueueMembers')
    .values(memberIds.map((userId) => ({ queueId: queue.id, userId })))
    .execute();
  for (const facilityId of defaultForFacilityIds) {
    await db
      .updateTable('facilities')
      .set({ defaultQueueId: queue.id })
      .where('id', '=', facilityId)
      .execute();
  }
  return queue;
}

export async function insertTestQueues(
  context: OrganizationContext,
  options: { facilityId: string; primaryMemberIds: string[]; backupMemberIds: string[] },
): Promise<SeededOrganization['queues']> {
  return {
    primary: await insertQueue(context, {
      name: 'On-call clinicians',
      memberIds: options.primaryMemberIds,
      defaultForFacilityIds: [options.facilityId],
    }),
    backup: await insertQueue(context, { name: 'Backup physicians', memberIds: options.backupMemberIds }),
  };
}

/** The clinicians are dealt to the two queues in turn, starting with the primary one. */
export async function insertDemoQueues(
  context: OrganizationContext,
  { facilityIds, clinicianIds }: { facilityIds: string[]; clinicianIds: string[] },
): Promise<SeededOrganization['queues']> {
  const backup = await insertQueue(context, {
    name: 'Backup physicians',
    memberIds: clinicianIds.filter((_, index) => index % 2 === 1),
  });
  const primary = await insertQueue(context, {
    name: 'On-call clinicians',
    memberIds: clinicianIds.filter((_, index) => index % 2 === 0),
    escalation: [
      { afterSec: 60, toQueueId: backup.id, toPhone: null },
      { afterSec: 60, toQueueId: null, toPhone: '+16145550132' },
    ],
    defaultForFacilityIds: facilityIds,
  });
  return { primary, backup };
}
