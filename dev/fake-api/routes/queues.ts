import { randomUUID } from 'node:crypto';

import { ApiError } from '@/lib/api/ApiError';
import type { Schemas } from '@/lib/api/types';

import type { FakeRecords } from '../records';
import { defineFakeRoute, getRecordById } from '../route';

function getSettings(records: FakeRecords, body: Omit<Schemas['CreateQueueRequest'], 'id'>) {
  const { name, memberIds, escalation = [], hours = null, fallbackPhone = null } = body;
  return {
    name,
    memberIds,
    members: memberIds.map((id) => getRecordById(records.users, id)),
    escalation: escalation.map(({ afterSec, toQueueId = null, toPhone = null }) => ({
      afterSec,
      toQueueId,
      toPhone,
    })),
    hours,
    fallbackPhone,
  };
}

export const queueRoutes = [
  defineFakeRoute('get', '/queues/{id}', ({ records, path }) => getRecordById(records.queues, path.id)),
  defineFakeRoute('post', '/queues', ({ records, body }) => {
    if (records.queues.some(({ id }) => id === body.id)) throw new ApiError('id_conflict', 409);
    const queue = {
      ...getSettings(records, body),
      id: body.id ?? randomUUID(),
      orgId: records.organization.id,
      isOpen: true,
      revision: 1,
      availableCount: 0,
      coverage: null,
    };
    records.queues.push(queue);
    return queue;
  }),
  defineFakeRoute('put', '/queues/{id}', ({ records, path, body }) => {
    const queue = getRecordById(records.queues, path.id);
    if (body.revision !== queue.revision) throw new ApiError('revision_conflict', 409);
    return Object.assign(queue, getSettings(records, body), { revision: queue.revision + 1 });
  }),
  // Answers with the coverage that is stored on the queue, whatever the draft holds.
  defineFakeRoute('post', '/queues/coverage', ({ records, body }) => {
    const queue = records.queues.find(({ id }) => id === body.id);
    return queue?.coverage ?? { unlicensedStates: [], uncoveredHours: [] };
  }),
];
