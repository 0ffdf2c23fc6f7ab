import { ALL_ROLES, definePublicRoute, defineRoute } from '../http/route';
import { loginRequestSchema, loginResponseSchema } from './schemas';
import { logIn, logOut, verifyCredentials } from './service';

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
  definePublicRoute({
    operationId: 'verifyPassword',
    summary: 'Check an email and password without starting a session',
    method: 'post',
    path: '/auth/verify-password',
    body: loginRequestSchema,
    handler: (server, { body, ipAddress }) => verifyCredentials(server, body, ipAddress),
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
