import { sql } from 'kysely';
import type { RequestContext } from '../context';
import { ValidationError, type FieldErrors } from '../errors';
import { getStepQueueIds } from '../routing/callState';
import type { QueueSettings } from './schemas';

/** Checks that each member is an active clinician, and that each step's queue exists and is not `queueId`. */
export async function assertValidReferences(
  { db }: RequestContext,
  queueId: string | undefined,
  settings: Pick<QueueSettings, 'memberIds' | 'escalation'>,
) {
  const clinicians = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', sql<string>`any(${settings.memberIds})`)
    .where('role', '=', 'clinician')
    .where('active', '=', true)
    .execute();
  const targets = await db
    .selectFrom('callQueues')
    .select('id')
    .where('id', '=', sql<string>`any(${getStepQueueIds(settings.escalation)})`)
    .execute();

  const fieldErrors: FieldErrors = {};
  const invalidMemberId = settings.memberIds.find(
    (memberId) => !clinicians.some(({ id }) => id === memberId),
  );
  if (invalidMemberId)
    fieldErrors.memberIds = `id=${invalidMemberId} is not an active clinician of this organization`;
  for (const [index, { toQueueId }] of settings.escalation.entries()) {
    const path = `escalation.${index}.toQueueId`;
    if (toQueueId === queueId) fieldErrors[path] = 'Must not be the queue itself';
    else if (toQueueId && !targets.some(({ id }) => id === toQueueId))
      fieldErrors[path] = 'Must be an existing queue';
  }
  if (Object.keys(fieldErrors).length > 0) throw new ValidationError(fieldErrors);
}
