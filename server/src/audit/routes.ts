import { ALL_ROLES, defineRoute } from '../http/route';
import { createPageSchema } from '../http/schemas';
import { recordCachedView } from './cachedViews';
import { auditEventSchema, auditQuerySchema, createAuditEventSchema } from './schemas';
import { listAuditEvents } from './service';

export const auditRoutes = [
  defineRoute({
    operationId: 'listAuditEvents',
    summary: "List the organization's audit events, newest first",
    method: 'get',
    path: '/audit-events',
    roles: ['admin'],
    query: auditQuerySchema,
    response: createPageSchema(auditEventSchema),
    handler: (context, { query }) => listAuditEvents(context, query),
  }),
  defineRoute({
    operationId: 'createAuditEvent',
    summary: 'Report a chart or a note that the device showed from its cache',
    method: 'post',
    path: '/audit-events',
    roles: ALL_ROLES,
    allowWhenSuspended: true,
    body: createAuditEventSchema,
    handler: (context, { body }) => recordCachedView(context, body),
  }),
];
