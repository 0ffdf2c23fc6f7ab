import { ALL_ROLES, defineRoute } from '../http/route';
import { createPageSchema } from '../http/schemas';
import { updateProfileSchema, userQuerySchema, userSchema } from './schemas';
import { getUser, listUsers, updateProfile } from './service';

export const userRoutes = [
  defineRoute({
    operationId: 'getProfile',
    summary: 'Get the signed-in user',
    method: 'get',
    path: '/users/me',
    roles: ALL_ROLES,
    response: userSchema,
    handler: (context) => getUser(context, context.user.id),
  }),
  defineRoute({
    operationId: 'updateProfile',
    summary: "Change the signed-in user's preferences",
    method: 'patch',
    path: '/users/me',
    roles: ALL_ROLES,
    body: updateProfileSchema,
    response: userSchema,
    handler: (context, { body }) => updateProfile(context, body),
  }),
  defineRoute({
    operationId: 'listUsers',
    summary: "List the organization's users by name",
    method: 'get',
    path: '/users',
    roles: ['admin'],
    query: userQuerySchema,
    response: createPageSchema(userSchema),
    handler: (context, { query }) => listUsers(context, query),
  }),
];
