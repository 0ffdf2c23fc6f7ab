import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { createApiClient } from '../test/apiClient';
import { FORBIDDEN, UNAUTHENTICATED } from '../test/expectedErrors';
import { createTestOrganization } from '../test/testOrganization';
import { startTestServer } from '../test/testServer';
import { ALL_ROLES } from './http/route';
import { routes } from './routes';

const server = await startTestServer();
afterAll(() => server.stop());

const organization = await createTestOrganization(server);
const operations = routes.map(({ operationId, method, path, roles }) => ({
  operationId,
  roles,
  method: method.toUpperCase(),
  path: path.replaceAll(/\{\w+\}/g, randomUUID()),
}));
const excludedCalls = operations.flatMap((operation) =>
  ALL_ROLES.filter((role) => operation.roles?.includes(role) === false).map((role) => ({
    ...operation,
    role,
  })),
);

test('only the health check and the password checks are public', () => {
  expect(operations.filter(({ roles }) => !roles).map(({ operationId }) => operationId)).toEqual([
    'getHealth',
    'logIn',
    'verifyPassword',
  ]);
});

test('operation IDs are unique', () => {
  expect(new Set(operations.map(({ operationId }) => operationId)).size).toBe(operations.length);
});

test.each(operations.filter(({ roles }) => roles))(
  '$operationId needs a session',
  async ({ method, path }) => {
    expect(await createApiClient(server.url).send(method, path)).toMatchObject(UNAUTHENTICATED);
  },
);

test.each(excludedCalls)('$operationId refuses the role $role', async ({ method, path, role }) => {
  expect(await organization[role].send(method, path)).toMatchObject(FORBIDDEN);
});

test.each(['/users', '/audit-events'])('%s is for admins only', async (path) => {
  expect(await organization.caregiver.send('GET', path)).toMatchObject(FORBIDDEN);
  expect(await organization.clinician.send('GET', path)).toMatchObject(FORBIDDEN);
});
