import { afterAll, expect, test } from 'vitest';
import { GENERATED_USER_PASSWORD } from '../../dev/records';
import { createTestOrganization } from '../../test/testOrganization';
import { startTestServer, type TestServer } from '../../test/testServer';
import { MAX_ATTEMPTS_PER_ACCOUNT, MAX_ATTEMPTS_PER_ADDRESS } from './loginLimiter';

const server = await startTestServer();
const proxiedServer = await startTestServer({
  environment: { DATABASE_URL: server.context.config.DATABASE_URL, TRUSTED_PROXY_COUNT: '1' },
});
afterAll(async () => {
  await proxiedServer.stop();
  await server.stop();
});

interface Attempt {
  email: string;
  password?: string;
  target?: TestServer;
  forwardedFor?: string;
}

function attemptLogin({ email, password = GENERATED_USER_PASSWORD, target = server, forwardedFor }: Attempt) {
  return fetch(`${target.url}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(forwardedFor && { 'X-Forwarded-For': forwardedFor }) },
    body: JSON.stringify({ email, password }),
  });
}

async function failLogins(attempt: Attempt, attemptCount: number): Promise<number[]> {
  const attempts = Array.from({ length: attemptCount }, () =>
    attemptLogin({ ...attempt, password: 'wrong' }),
  );
  return (await Promise.all(attempts)).map((response) => response.status);
}

test.each([
  [MAX_ATTEMPTS_PER_ADDRESS - 1, 200],
  [MAX_ATTEMPTS_PER_ADDRESS, 429],
])('after %i failures the right password gets %i', async (failureCount, expectedStatus) => {
  const { email } = (await createTestOrganization(server)).caregiver;

  await failLogins({ email }, failureCount);

  expect((await attemptLogin({ email })).status).toBe(expectedStatus);
});

test('a refusal says when to retry', async () => {
  const { email } = (await createTestOrganization(server)).caregiver;
  await failLogins({ email }, MAX_ATTEMPTS_PER_ADDRESS);

  const response = await attemptLogin({ email });

  expect(await response.json()).toMatchObject({ code: 'rate_limited' });
  expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
});

test('parallel attempts cannot exceed the limit', async () => {
  const { email } = (await createTestOrganization(server)).caregiver;

  const statuses = await failLogins({ email }, 3 * MAX_ATTEMPTS_PER_ADDRESS);

  expect(statuses.filter((status) => status === 401)).toHaveLength(MAX_ATTEMPTS_PER_ADDRESS);
});

test('a locked account does not lock out a colleague at the same address', async () => {
  const { caregiver, clinician } = await createTestOrganization(server);

  await failLogins({ email: caregiver.email }, MAX_ATTEMPTS_PER_ACCOUNT + 1);

  expect((await attemptLogin({ email: clinician.email })).status).toBe(200);
});

test('failures at one address do not lock the account at another', async () => {
  const { email } = (await createTestOrganization(server)).caregiver;

  await failLogins({ email, target: proxiedServer, forwardedFor: '192.0.2.1' }, MAX_ATTEMPTS_PER_ACCOUNT + 1);

  expect((await attemptLogin({ email, target: proxiedServer, forwardedFor: '192.0.2.2' })).status).toBe(200);
});

test('failures spread over many addresses lock the account', async () => {
  const { email } = (await createTestOrganization(server)).caregiver;

  for (let index = 0; index < MAX_ATTEMPTS_PER_ACCOUNT / MAX_ATTEMPTS_PER_ADDRESS; index++) {
    await failLogins(
      { email, target: proxiedServer, forwardedFor: `192.0.2.${index}` },
      MAX_ATTEMPTS_PER_ADDRESS,
    );
  }

  expect((await attemptLogin({ email, target: proxiedServer, forwardedFor: '192.0.2.200' })).status).toBe(
    429,
  );
});

test('X-Forwarded-For is ignored when no proxy is configured', async () => {
  const { email } = (await createTestOrganization(server)).caregiver;

  await failLogins({ email, forwardedFor: '192.0.2.1' }, MAX_ATTEMPTS_PER_ADDRESS);

  expect((await attemptLogin({ email, forwardedFor: '192.0.2.2' })).status).toBe(429);
});

test('servers that share a database share the count', async () => {
  const { email } = (await createTestOrganization(server)).caregiver;

  await failLogins({ email, target: proxiedServer }, MAX_ATTEMPTS_PER_ADDRESS);

  expect((await attemptLogin({ email, target: server })).status).toBe(429);
});

test('a successful login resets the count', async () => {
  const { email } = (await createTestOrganization(server)).caregiver;
  await failLogins({ email }, MAX_ATTEMPTS_PER_ADDRESS - 1);

  await attemptLogin({ email });

  expect(await failLogins({ email }, 2)).toEqual([401, 401]);
});
