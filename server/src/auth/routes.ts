import { ALL_ROLES, definePublicRoute, defineRoute } from '../http/route';
import { loginRequestSchema, loginResponseSchema } from './schemas';
import { logIn, logOut } from './service';

export const authRoutes = [
  definePublicRoute({
    operationId: 'logIn',
    summary: 'Exchange an email and password for a session token',
    method: 'post',
    path: '/auth/login',
    body: loginRequestSchema,
    response: loginResponseSchema,
    handler: (server, { body, ipAddress }) => logIn(server, body, ipAddress),
  }),
  defineRoute({
    operationId: 'logOut',
    summary: 'Revoke the current session',
    method: 'post',
    path: '/auth/logout',
    roles: ALL_ROLES,
    allowWhenSuspended: true,
    handler: logOut,
  }),
];
