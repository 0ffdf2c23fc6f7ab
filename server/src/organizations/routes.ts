import { ALL_ROLES, defineRoute } from '../http/route';
import { organizationSchema, updateOrganizationSchema } from './schemas';
import { getOrganization, updateOrganization } from './service';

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
  defineRoute({
    operationId: 'updateOrganization',
    summary: "Change the organization's settings",
    method: 'patch',
    path: '/organization',
    roles: ['admin'],
    body: updateOrganizationSchema,
    response: organizationSchema,
    handler: (context, { body }) => updateOrganization(context, body),
  }),
];
