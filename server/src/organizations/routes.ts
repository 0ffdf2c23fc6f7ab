import { ALL_ROLES, defineRoute } from '../http/route';
import { organizationSchema } from './schemas';
import { getOrganization } from './service';

export const organizationRoutes = [
  defineRoute({
    operationId: 'getOrganization',
    summary: "Get the signed-in user's organization",
    method: 'get',
    path: '/organization',
    roles: ALL_ROLES,
    response: organizationSchema,
    handler: getOrganization,
  }),
];
