import { createHash } from 'node:crypto';
import { afterAll, expect, test, vi } from 'vitest';
import { GENERATED_USER_PASSWORD as password } from '../../dev/records';
import { createApiClient } from '../../test/apiClient';
import { buildError, FORBIDDEN, UNAUTHENTICATED } from '../../test/expectedErrors';
import { createTestOrganization } from '../../test/testOrganization';
import { startTestServer } from '../../test/testServer';
import type { LoginResponse } from './schemas';

const server = await startTestServer({ environment: { SESSION_TTL_HOURS: '1' } });
afterAll(() => server.stop());

const anonymous = createApiClient(server.url);
const INVALID_CREDENTIALS = buildError(401, 'invalid_credentials');

function logIn(email: string): Promise<LoginResponse> {
  return anonymous.post('/auth/login', { email, password });
}

test('a login returns a token that identifies the user', async () => {
  const { caregiver } = await createTestOrganization(server);

  const { token, user } = await logIn(caregiver.email);

  expect(user.id).toBe(caregiver.id);
  expect(await createApiClient(server.url, token).get('/users/me')).toEqual(user);
});

test('a login ignores case and surrounding spaces in the email', async () => {
  const { caregiver } = await createTestOrganization(server);

  const { user } = await logIn(` ${caregiver.email.toUpperCase()} `);

  expect(user.id).toBe(caregiver.id);
});

test('a wrong password and an unknown email get the same answer', async () => {
  const { caregiver } = await createTestOrganization(server);

  const wrongPassword = await anonymous.send('POST', '/auth/login', {
    email: caregiver.email,
    password: 'wrong',
  });
  const unknownEmail = await anonymous.send('POST', '/auth/login', {
    email: 'nobody@tendline.example',
    password,
  });

  expect(wrongPassword).toMatchObject(INVALID_CREDENTIALS);
  expect(unknownEmail.body).toEqual(wrongPassword.body);
});

test('a deactivated user cannot log in', async () => {
  const { addUser } = await createTestOrganization(server);
  const { email } = await addUser({ role: 'caregiver', active: false });

  expect(await anonymous.send('POST', '/auth/login', { email, password })).toMatchObject(INVALID_CREDENTIALS);
});

test('deactivation ends an existing session at once', async () => {
  const { caregiver, run } = await createTestOrganization(server);

  await run(({ db }) =>
    db.updateTable('users').set({ active: false }).where('id', '=', caregiver.id).execute(),
  );

  expect(await caregiver.send('GET', '/users/me')).toMatchObject(UNAUTHENTICATED);
});

test('a role change applies to an existing session at once', async () => {
  const { admin, run } = await createTestOrganization(server);

  await run(({ db }) =>
    db.updateTable('users').set({ role: 'caregiver' }).where('id', '=', admin.id).execute(),
  );

  expect(await admin.send('GET', '/users')).toMatchObject(FORBIDDEN);
});

test('an unknown token is refused', async () => {
  expect(await createApiClient(server.url, 'unknown').send('GET', '/users/me')).toMatchObject(
    UNAUTHENTICATED,
  );
});

test('a logout revokes the session', async () => {
  const { caregiver } = await createTestOrganization(server);

  await caregiver.post('/auth/logout');

  expect(await caregiver.send('GET', '/users/me')).toMatchObject(UNAUTHENTICATED);
});

test("a logout keeps the user's other sessions", async () => {
  const { caregiver } = await createTestOrganization(server);
  const otherDevice = createApiClient(server.url, (await logIn(caregiver.email)).token);

  await caregiver.post('/auth/logout');

  expect(await otherDevice.send('GET', '/users/me')).toMatchObject({ status: 200 });
});

test('a logout emits sessionEnded', async () => {
  const { caregiver } = await createTestOrganization(server);
  const listener = vi.fn();
  server.context.events.once('sessionEnded', listener);

  await caregiver.post('/auth/logout');

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ userId: caregiver.id }));
});

test.each([
  [59, 200],
  [60, 401],
])('a one-hour session answers after %i minutes with %i', async (minuteCount, expectedStatus) => {
  const { caregiver } = await createTestOrganization(server);

  server.clock.advance(minuteCount * 60_000);

  expect(await caregiver.send('GET', '/users/me')).toMatchObject({ status: expectedStatus });
});

test('the database stores the SHA-256 hash of a token', async () => {
  const { caregiver, run } = await createTestOrganization(server);

  const session = await run(({ db }) =>
    db
      .selectFrom('sessions')
      .select('tokenHash')
      .where('userId', '=', caregiver.id)
      .executeTakeFirstOrThrow(),
  );

  expect(session.tokenHash).toEqual(createHash('sha256').update(caregiver.token).digest());
});

test('the database stores a password as an Argon2id hash', async () => {
  const { run } = await createTestOrganization(server);

  const user = await run(({ db }) => db.selectFrom('users').select('passwordHash').executeTakeFirstOrThrow());

  expect(user.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});
