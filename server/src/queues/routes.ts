import { ALL_ROLES, defineRoute } from '../http/route';
import { createPageSchema, idParamsSchema } from '../http/schemas';
import { getDraftCoverage, getQueue, listQueues } from './queries';
import {
  callQueueListItemSchema,
  callQueueSchema,
  coverageRequestSchema,
  createQueueSchema,
  queueCoverageSchema,
  queueQuerySchema,
  updateQueueSchema,
} from './schemas';
import { createQueue, updateQueue } from './service';

export const queueRoutes = [
  defineRoute({
    operationId: 'listQueues',
    summary: 'List the call queues by name',
    method: 'get',
    path: '/queues',
    roles: ALL_ROLES,
    query: queueQuerySchema,
    response: createPageSchema(callQueueListItemSchema),
    handler: (context, { query }) => listQueues(context, query),
  }),
  defineRoute({
    operationId: 'getQueue',
    summary: 'Get a call queue',
    method: 'get',
    path: '/queues/{id}',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: callQueueSchema,
    handler: (context, { params }) => getQueue(context, params.id),
  }),
  defineRoute({
    operationId: 'createQueue',
    summary: 'Create a call queue',
    method: 'post',
    path: '/queues',
    roles: ['admin'],
    body: createQueueSchema,
    response: callQueueSchema,
    status: 201,
    handler: (context, { body }) => createQueue(context, body),
  }),
  defineRoute({
    operationId: 'updateQueue',
    summary: "Replace a call queue's settings",
    method: 'put',
    path: '/queues/{id}',
    roles: ['admin'],
    params: idParamsSchema,
    body: updateQueueSchema,
    response: callQueueSchema,
    handler: (context, { params, body }) => updateQueue(context, params.id, body),
  }),
  defineRoute({
    operationId: 'getQueueCoverage',
    summary: 'Find the states and hours that an unsaved queue would leave uncovered',
    method: 'post',
    path: '/queues/coverage',
    roles: ['admin'],
    allowWhenSuspended: true,
    body: coverageRequestSchema,
    response: queueCoverageSchema,
    handler: (context, { body }) => getDraftCoverage(context, body),
  }),
];
