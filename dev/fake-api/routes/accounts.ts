import { randomUUID } from 'node:crypto';

import { ApiError } from '@/lib/api/ApiError';

import { defineFakeRoute, getPage } from '../route';

export const accountRoutes = [
  defineFakeRoute('post', '/auth/login', ({ records, body }) => {
    const user = records.users.find(({ email }) => email === body.email);
    if (!user || body.password !== records.password) throw new ApiError('invalid_credentials', 401);
    const token = randomUUID();
    records.userIdsByToken.set(token, user.id);
    return { token, user };
  }),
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
  defineFakeRoute('get', '/facilities', ({ records, query }) => getPage(records.facilities, query)),
];
