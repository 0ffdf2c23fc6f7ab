import { randomUUID } from 'node:crypto';

import { ApiError } from '@/lib/api/ApiError';
import type { Schemas } from '@/lib/api/types';

import type { FakeRecords } from '../records';
import { defineFakeRoute, getPage } from '../route';

function authenticateUser(records: FakeRecords, credentials: Schemas['LoginRequest']) {
  const user = records.users.find(({ email }) => email === credentials.email);
  if (!user || credentials.password !== records.password) throw new ApiError('invalid_credentials', 401);
  return user;
}

export const accountRoutes = [
  defineFakeRoute('post', '/auth/login', ({ records, body }) => {
    const user = authenticateUser(records, body);
    const token = randomUUID();
    records.userIdsByToken.set(token, user.id);
    return { token, user };
  }),
  defineFakeRoute(
    'post',
    '/auth/verify-password',
    ({ records, body }) => void authenticateUser(records, body),
  ),
  defineFakeRoute('delete', '/push-token', () => undefined),
  defineFakeRoute('post', '/auth/logout', ({ records, token }) => void records.userIdsByToken.delete(token)),
  defineFakeRoute('get', '/users/me', ({ user }) => user),
  defineFakeRoute('patch', '/users/me', ({ user, body }) => Object.assign(user, body)),
  defineFakeRoute('get', '/users', ({ records, query }) =>
    getPage(
      records.users.filter(({ role }) => !query.role || role === query.role),
      query,
    ),
  ),
  defineFakeRoute('get', '/organization', ({ records }) => records.organization),
  defineFakeRoute('patch', '/organization', ({ records, body }) => Object.assign(records.organization, body)),
  defineFakeRoute('get', '/facilities', ({ records, query }) => getPage(records.facilities, query)),
];
