import { ALL_ROLES, defineRoute } from '../http/route';
import { createPageSchema } from '../http/schemas';
import { createVitalSchema, vitalQuerySchema, vitalReadingSchema } from './schemas';
import { createVital, listVitals } from './service';

export const vitalRoutes = [
  defineRoute({
    operationId: 'createVital',
    summary: 'Record a reading, and attach it to the open encounter',
    method: 'post',
    path: '/vitals',
    roles: ALL_ROLES,
    body: createVitalSchema,
    status: 201,
    response: vitalReadingSchema,
    handler: (context, { body }) => createVital(context, body),
  }),
  defineRoute({
    operationId: 'listVitals',
    summary: "List a patient's readings, newest first",
    method: 'get',
    path: '/vitals',
    roles: ALL_ROLES,
    query: vitalQuerySchema,
    response: createPageSchema(vitalReadingSchema),
    handler: (context, { query }) => listVitals(context, query),
  }),
];
