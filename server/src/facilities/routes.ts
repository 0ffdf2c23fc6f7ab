import { ALL_ROLES, defineRoute } from '../http/route';
import { createPageSchema, pageQuerySchema } from '../http/schemas';
import { facilitySchema } from './schemas';
import { listFacilities } from './service';

export const facilityRoutes = [
  defineRoute({
    operationId: 'listFacilities',
    summary: 'List facilities by name; a caregiver gets only their own',
    method: 'get',
    path: '/facilities',
    roles: ALL_ROLES,
    query: pageQuerySchema,
    response: createPageSchema(facilitySchema),
    handler: (context, { query }) => listFacilities(context, query),
  }),
];
