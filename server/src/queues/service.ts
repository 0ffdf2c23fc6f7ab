import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { insertAuditEvent } from '../audit/service';
import type { RequestContext } from '../context';
import { assertIsRetry, getRequestHash } from '../database/idempotency';
import { assertRevision } from '../database/revision';
import { NotFoundError } from '../errors';
import { lockRouting, routeCalls } from '../routing/service';
import { getQueue } from './queries';
import { assertValidReferences } from './references';
import type { CallQueue, CreateQueueRequest, QueueSettings, UpdateQueueRequest } from './schemas';

function getQueueColumns({ name, escalation, hours, fallbackPhone }: QueueSettings) {
  return {
    name,
    escalation: JSON.stringify(escalation),
    hours: hours && JSON.stringify(hours),
    fallbackPhone,
  };
}

async function replaceMembers(context: RequestContext, queueId: string, memberIds: string[]): Promise<void> {
  const removedMembers = await context.db
    .deleteFrom('callQueueMembers')
    .where('queueId', '=', queueId)
    .where('userId', '<>', sql<string>`all(${memberIds})`)
    .returning('userId')
    .execute();
  const addedMembers = await context.db
    .insertInto('callQueueMembers')
    .columns(['queueId', 'userId'])
    .expression(sql`select ${queueId}::uuid, unnest(${memberIds}::uuid[])`)
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .execute();
  const event = {
    queueId,
    addedIds: addedMembers.map(({ userId }) => userId),
    removedIds: removedMembers.map(({ userId }) => userId),
  };
  context.afterCommit(() => context.events.emit('queueMembersChanged', event));
}

export async function createQueue(context: RequestContext, request: CreateQueueRequest): Promise<CallQueue> {
  const id = request.id ?? randomUUID();
  const requestHash = getRequestHash(context, request);
  await assertValidReferences(context, id, request);

  const insertedRow = await context.db
    .insertInto('callQueues')
    .values({ id, requestHash, ...getQueueColumns(request) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (insertedRow) {
    await replaceMembers(context, id, request.memberIds);
    await insertAuditEvent(context, { action: 'queue.create', entityId: id });
  } else {
    await assertIsRetry(context, { table: 'callQueues', id, requestHash });
  }
  return getQueue(context, id);
}

export async function updateQueue(
  context: RequestContext,
  id: string,
  request: UpdateQueueRequest,
): Promise<CallQueue> {
  await lockRouting(context);
  const queue = await context.db
    .selectFrom('callQueues')
    .select(['id', 'revision'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('queue', id));
  assertRevision(queue, request.revision);
  await assertValidReferences(context, id, request);

  await context.db
    .updateTable('callQueues')
    .set({ ...getQueueColumns(request), revision: queue.revision + 1 })
    .where('id', '=', id)
    .execute();
  await replaceMembers(context, id, request.memberIds);
  await insertAuditEvent(context, { action: 'queue.update', entityId: id });
  await routeCalls(context, { type: 'reevaluate' }, { queueId: id });
  return getQueue(context, id);
}
