import { defineRoute } from '../http/route';
import { createPageSchema } from '../http/schemas';
import { auditEventSchema, auditQuerySchema } from './schemas';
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
];
