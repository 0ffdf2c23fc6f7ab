import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { GENERATED_USER_PASSWORD } from '../dev/records';
import { createApiClient } from '../test/apiClient';
import { buildPatient, createPatient } from '../test/builders';
import { createTestOrganization } from '../test/testOrganization';
import { startTestServer } from '../test/testServer';
import type { LoginResponse } from './auth/schemas';

const server = await startTestServer();
afterAll(() => server.stop());

const { caregiver, facility } = await createTestOrganization(server);
const familyName = 'Zzyzxowski';

/** Returns what `work` logged, once `expectedText` has appeared: a request is logged after its response. */
async function captureLog(expectedText: string, work: () => Promise<unknown>): Promise<string> {
  server.logLines.length = 0;
  await work();
  await expect.poll(() => server.logLines.join('')).toContain(expectedText);
  return server.logLines.join('');
}

test('a request is logged by operation, without its query string or token', async () => {
  const log = await captureLog('"operationId":"listPatients"', () =>
    caregiver.get(`/patients?search=${familyName}`),
  );

  expect(log).not.toContain(familyName);
  expect(log).not.toContain(caregiver.token);
});

test('a request body and its response are not logged', async () => {
  const log = await captureLog('createPatient', () =>
    createPatient(caregiver, { facilityId: facility.id, familyName }),
  );

  expect(log).not.toContain(familyName);
});

test('a login logs no email, password or token', async () => {
  const secrets = [caregiver.email, GENERATED_USER_PASSWORD];

  const log = await captureLog('logIn', async () => {
    const credentials = { email: caregiver.email, password: GENERATED_USER_PASSWORD };
    secrets.push((await createApiClient(server.url).post<LoginResponse>('/auth/login', credentials)).token);
  });

  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

test('malformed JSON is not logged', async () => {
  const log = await captureLog('"status":400', () =>
    fetch(`${server.url}/patients`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: `[${familyName}]`,
    }),
  );

  expect(log).not.toContain(familyName);
});

test('an unknown path is not logged', async () => {
  const log = await captureLog('"status":404', () => caregiver.send('GET', `/${familyName}`));

  expect(log).not.toContain(familyName);
});

test('a constraint violation is logged and answered without the failing row', async () => {
  const { systemDb } = server.context;
  await sql`alter table patients add constraint refusal check (false) not valid`.execute(systemDb);
  onTestFinished(
    async () => void (await sql`alter table patients drop constraint refusal`.execute(systemDb)),
  );
  let response;

  const log = await captureLog('"status":500', async () => {
    response = await caregiver.send(
      'POST',
      '/patients',
      buildPatient({ facilityId: facility.id, familyName }),
    );
  });

  expect(log).toContain('"constraint":"refusal"');
  expect(log + JSON.stringify(response)).not.toContain(familyName);
});

test('a database message that quotes a value is not logged, even as a cause', async () => {
  const { systemDb, logger } = server.context;

  const log = await captureLog('"code":"22007"', () =>
    sql`select ${`${familyName}\n    at ${familyName}`}::date`
      .execute(systemDb)
      .catch((cause: unknown) => logger.warn({ error: new Error('Wrapper', { cause }) }, 'Expected failure')),
  );

  expect(log).not.toContain(familyName);
});
