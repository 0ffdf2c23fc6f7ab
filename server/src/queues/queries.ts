import { sql } from 'kysely';
import type { RequestContext } from '../context';
import { loadPage, type Page } from '../database/pagination';
import { NotFoundError } from '../errors';
import { getAccessibleFacility } from '../facilities/service';
import { getStepQueueIds, type EscalationStep } from '../routing/callState';
import { getSkipReason } from '../routing/eligibility';
import { selectQueueMembers } from '../routing/loadState';
import { selectLicensedStates } from '../users/expressions';
import { getCoverage, type CoveringQueue } from './coverage';
import { isQueueOpen } from './hours';
import { assertValidReferences } from './references';
import type { CallQueue, CallQueueListItem, CoverageRequest, QueueCoverage, QueueQuery } from './schemas';

type QueueRow = Omit<CallQueue, 'memberIds' | 'members' | 'isOpen'>;
type MemberRow = Awaited<ReturnType<typeof loadActiveMembers>>[number];

function selectQueues({ db }: RequestContext) {
  return db
    .selectFrom('callQueues')
    .select(['id', 'orgId', 'name', 'escalation', 'hours', 'fallbackPhone', 'revision']);
}

function loadActiveMembers(context: RequestContext, queueIds: string[]) {
  return selectQueueMembers(context, queueIds, [])
    .select(['users.name', 'users.credential'])
    .where('users.active', '=', true)
    .orderBy('users.name')
    .execute();
}

function buildQueue({ clock }: RequestContext, row: QueueRow, members: MemberRow[]): CallQueue {
  return {
    ...row,
    memberIds: members.map(({ id }) => id),
    members: members.map(({ id, name, credential, availability, licensedStates }) => ({
      id,
      name,
      credential,
      availability,
      licensedStates,
    })),
    isOpen: isQueueOpen(row.hours, clock.now().getTime()),
  };
}

/** Loads what the coverage of `queues` depends on, and returns the function that computes it for one. */
async function loadCoverageFunction(context: RequestContext, queues: { escalation: EscalationStep[] }[]) {
  const targetIds = queues.flatMap((queue) => getStepQueueIds(queue.escalation));
  const targets = await selectQueues(context)
    .where('id', '=', sql<string>`any(${targetIds})`)
    .execute();
  const members = await loadActiveMembers(context, targetIds);
  const facilities = await context.db
    .selectFrom('facilities')
    .select(['name', 'state'])
    .orderBy('name')
    .execute();

  return (queue: CoveringQueue, escalation: EscalationStep[]): QueueCoverage => {
    const stepQueues = targets
      .filter(({ id }) => getStepQueueIds(escalation).includes(id))
      .map(({ id, hours }) => ({ hours, members: members.filter(({ queueId }) => queueId === id) }));
    return getCoverage([queue, ...stepQueues], facilities, context.clock.now().getTime());
  };
}

export async function getQueue(context: RequestContext, queueId: string): Promise<CallQueue> {
  const row = await selectQueues(context)
    .where('id', '=', queueId)
    .executeTakeFirstOrThrow(() => new NotFoundError('queue', queueId));
  return buildQueue(context, row, await loadActiveMembers(context, [queueId]));
}

export async function listQueues(
  context: RequestContext,
  query: QueueQuery,
): Promise<Page<CallQueueListItem>> {
  const facility = query.facilityId ? await getAccessibleFacility(context, query.facilityId) : null;
  const page = await loadPage(
    selectQueues(context),
    { table: 'callQueues', column: 'name', direction: 'asc' },
    query,
  );
  const allMembers = await loadActiveMembers(
    context,
    page.items.map(({ id }) => id),
  );
  const getQueueCoverage =
    context.user.role === 'admin' ? await loadCoverageFunction(context, page.items) : null;

  const items = page.items.map((row) => {
    const members = allMembers.filter(({ queueId }) => queueId === row.id);
    const queue = buildQueue(context, row, members);
    const eligibleMembers = members.filter(
      (member) => getSkipReason(member, facility?.state ?? null, false) === null,
    );
    return {
      ...queue,
      availableCount: queue.isOpen ? eligibleMembers.length : 0,
      coverage: getQueueCoverage?.(queue, row.escalation) ?? null,
    };
  });
  return { ...page, items };
}

export async function getDraftCoverage(
  context: RequestContext,
  draft: CoverageRequest,
): Promise<QueueCoverage> {
  await assertValidReferences(context, draft.id, draft);
  const members = await context.db
    .selectFrom('users')
    .select(selectLicensedStates(context.clock).as('licensedStates'))
    .where('id', '=', sql<string>`any(${draft.memberIds})`)
    .execute();
  const getQueueCoverage = await loadCoverageFunction(context, [draft]);
  return getQueueCoverage({ hours: draft.hours, members }, draft.escalation);
}
