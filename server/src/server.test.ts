import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../dev/databases';
import { createApiClient } from '../test/apiClient';
import { createOrganizationWithPatient } from '../test/builders';
import { waitForBlockedStatement } from '../test/databaseActivity';
import { buildError } from '../test/expectedErrors';
import { startTestServer } from '../test/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const { DATABASE_URL } = server.context.config;

test('the health check needs no session', async () => {
  expect(await createApiClient(server.url).get('/health')).toEqual({ status: 'ok' });
});

test('the health check answers 503 while the database is gone', async () => {
  const database = await createTemporaryDatabase();
  const orphanedServer = await startTestServer({ environment: { DATABASE_URL: database.url } });
  onTestFinished(() => orphanedServer.stop());

  await database.drop();

  await expect
    .poll(() => createApiClient(orphanedServer.url).send('GET', '/health'))
    .toMatchObject(buildError(503, 'service_unavailable'));
});

test('responses must not be cached', async () => {
  const { caregiver } = await createOrganizationWithPatient(server);

  expect((await caregiver.send('GET', '/patients')).headers.get('Cache-Control')).toBe('no-store');
});

test('two servers can migrate an empty database at the same time', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.drop());
  const options = { environment: { DATABASE_URL: database.url } };

  const servers = await Promise.all([startTestServer(options), startTestServer(options)]);
  const responses = await Promise.all(servers.map(({ url }) => createApiClient(url).get('/health')));
  await Promise.all(servers.map((runningServer) => runningServer.stop()));

  expect(responses).toEqual([{ status: 'ok' }, { status: 'ok' }]);
});

test('start-up fails when the port is taken', async () => {
  await expect(startTestServer({ environment: { DATABASE_URL, PORT: String(server.port) } })).rejects.toThrow(
    'EADDRINUSE',
  );
});

test('shutdown lets a request in progress finish', async () => {
  const { caregiver, patient, run } = await createOrganizationWithPatient(server);
  const stoppingServer = await startTestServer({ environment: { DATABASE_URL } });
  const client = createApiClient(stoppingServer.url, caregiver.token);

  // The row lock holds the request until the shutdown has begun.
  const { edit, shutdown } = await run(async ({ db }) => {
    await db.selectFrom('patients').select('id').forUpdate().execute();
    const blockedEdit = client.patch(`/patients/${patient.id}`, { revision: 1, room: '2' });
    await waitForBlockedStatement(server);
    return { edit: blockedEdit, shutdown: stoppingServer.stop() };
  });
  await shutdown;

  expect(await edit).toMatchObject({ room: '2' });
});
