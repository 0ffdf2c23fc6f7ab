import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { createCallOrganization, createConnectedCall, getCall } from '../../test/callBuilders';
import { waitForBlockedStatement } from '../../test/databaseActivity';
import { buildError } from '../../test/expectedErrors';
import { waitUntil } from '../../test/sockets';
import { startTestServer } from '../../test/testServer';
import type { OrganizationContext } from '../context';
import { removeExpiredConnections } from '../realtime/presence';
import { lockRouting } from './service';

const server = await startTestServer();
afterAll(() => server.stop());

async function holdRoutingLock(context: OrganizationContext): Promise<void> {
  await lockRouting(context);
  await sql`set local idle_in_transaction_session_timeout = 0`.execute(context.db);
}

test("an organization whose routing lock is held does not stop another's deadlines", async () => {
  const blockedOrganization = await createCallOrganization(server);
  const { caregiver, requestClinician } = await createCallOrganization(server);
  await blockedOrganization.requestClinician({ urgency: 'emergent' });
  const call = await requestClinician();

  await blockedOrganization.run(async (context) => {
    await holdRoutingLock(context);
    server.clock.advance(15_000);
    await waitForBlockedStatement(server);
    server.clock.advance(15_000);

    await waitUntil(async () => expect((await getCall(caregiver, call.id)).status).toBe('missed'));
  });
});

test('a request that cannot get the routing lock is answered 503, which frees its connection', async () => {
  const { caregiver, buildRequest, run } = await createCallOrganization(server);

  const response = await run(async (context) => {
    await holdRoutingLock(context);
    return caregiver.send('POST', '/call-requests', buildRequest());
  });

  expect(response).toMatchObject(buildError(503, 'service_unavailable'));
});

test("an organization whose routing lock is held does not keep another's expired connection", async () => {
  const blockedOrganization = await createConnectedCall(server);
  const { caregiver, run } = await createCallOrganization(server);
  const expiredConnection = { userId: caregiver.id, sessionId: caregiver.id, expiresAt: new Date(0) };

  await blockedOrganization.run(async (context) => {
    await holdRoutingLock(context);
    await sql`update socket_connections set expires_at = now()`.execute(server.context.systemDb);
    await run(({ db }) => db.insertInto('socketConnections').values(expiredConnection).execute());
    await removeExpiredConnections(server.context);
  });

  expect(await run(({ db }) => db.selectFrom('socketConnections').select('id').execute())).toEqual([]);
});
