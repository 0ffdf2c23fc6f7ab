import { sql } from 'kysely';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { startServerProcess } from '../../bench/serverProcess';
import { createApiClient } from '../../test/apiClient';
import { createReading } from '../../test/builders';
import {
  advanceTime,
  createCallOrganization,
  createConnectedCall,
  createQueue,
  createRingingCall,
  getCall,
  goOnDuty,
} from '../../test/callBuilders';
import { countDatabaseConnections, waitForBlockedStatement } from '../../test/databaseActivity';
import { connectSocket, waitUntil } from '../../test/sockets';
import { startTestServer, type TestServer } from '../../test/testServer';
import type { CallRequest } from '../calls/schemas';
import type { Page } from '../database/pagination';
import { removeExpiredConnections } from '../realtime/presence';

/** Starts the production entry point as a second process on the database of `server`. */
async function startSecondProcess(server: TestServer) {
  const { DATABASE_URL, ROOM_TOKEN_SECRET } = server.context.config;
  const environment = { DATABASE_URL, ROOM_TOKEN_SECRET, DATABASE_POOL_SIZE: '4' };
  return startServerProcess(['--import', 'tsx', 'src/main.ts'], environment);
}

describe('two processes', async () => {
  const server = await startTestServer();
  const secondProcess = await startSecondProcess(server);
  afterAll(async () => {
    await secondProcess.stop();
    await server.stop();
  });

  test('ring a socket on one for a request made on the other', async () => {
    const { clinician, requestClinician } = await createCallOrganization(server);
    const socket = await goOnDuty(secondProcess.url, clinician);

    const call = await requestClinician();

    await waitUntil(() =>
      expect(socket.getEvents('call-request:changed')).toContainEqual({ callRequestId: call.id }),
    );
  });

  test('tell a socket on one about a reading saved on the other', async () => {
    const { caregiver, patient } = await createCallOrganization(server);
    const socket = await connectSocket(secondProcess.url, caregiver.token);

    await createReading(caregiver, { patientId: patient.id });

    await waitUntil(() =>
      expect(socket.getEvents('patient:changed')).toContainEqual({ patientId: patient.id }),
    );
  });

  test('relay a description that is too large for NOTIFY', async () => {
    const { caregiverSocket, clinicianSocket, clinicianPeerId } = await createConnectedCall(
      server,
      secondProcess.url,
    );
    const signal = { kind: 'description', type: 'offer', sdp: 'a'.repeat(20_000) };

    caregiverSocket.socket.emit('room:signal', { toPeerId: clinicianPeerId, signal });

    await waitUntil(() => expect(clinicianSocket.getEvents('room:signal')).toMatchObject([{ signal }]));
  });

  test('close a socket on one for a sign-out on the other', async () => {
    const { caregiver } = await createCallOrganization(server);
    const { socket } = await connectSocket(secondProcess.url, caregiver.token);

    await caregiver.post('/auth/logout');

    await waitUntil(() => expect(socket.connected).toBe(false));
  });

  async function interruptListening(): Promise<void> {
    const isListening = "query like 'LISTEN%'";
    await sql`
      select pg_terminate_backend(pid, 10000) from pg_stat_activity
      where datname = current_database() and ${sql.raw(isListening)}
    `.execute(server.context.systemDb);
    await waitUntil(async () =>
      expect(await countDatabaseConnections(server, `${isListening} and state = 'idle'`)).toBe(2),
    );
  }

  test('exchange events again after their LISTEN connections were lost twice', async () => {
    const { clinician } = await createCallOrganization(server);
    await interruptListening();
    await interruptListening();

    const socket = await connectSocket(secondProcess.url, clinician.token);
    await clinician.put('/users/me/availability', { availability: 'available' });

    await waitUntil(() => expect(socket.getEvents('user:changed')).toHaveLength(1));
  });

  test('make their clients reconnect after a LISTEN connection was lost', async () => {
    const { clinician } = await createCallOrganization(server);
    const { socket } = await connectSocket(secondProcess.url, clinician.token);
    const disconnectReason = new Promise((resolve) => socket.once('disconnect', resolve));

    await interruptListening();

    // socket.io's client reconnects by itself for this reason, and not for "io server disconnect".
    expect(await disconnectReason).toBe('transport close');
  });
});

// Each test starts a process, which is slow on a busy machine.
describe('killing one of two processes', { timeout: 90_000 }, () => {
  async function startProcesses() {
    const server = await startTestServer();
    onTestFinished(() => server.stop());
    const secondProcess = await startSecondProcess(server);
    onTestFinished(() => secondProcess.stop());
    return { server, secondUrl: secondProcess.url, kill: () => secondProcess.stop('SIGKILL') };
  }

  test('during offers loses no request', async () => {
    const { server, secondUrl, kill } = await startProcesses();
    const { admin, caregiver, addClinician, addPatient, buildRequest } = await createCallOrganization(server);
    const clinicians = await Promise.all([1, 2, 3].map(() => addClinician()));
    await Promise.all(clinicians.map((clinician) => goOnDuty(secondUrl, clinician)));
    const queue = await createQueue(admin, { memberIds: clinicians.map(({ id }) => id) });
    const patients = await Promise.all(Array.from({ length: 30 }, addPatient));
    const client = createApiClient(secondUrl, caregiver.token);

    const requests = patients.map(({ id }) =>
      client.post<CallRequest>('/call-requests', buildRequest({ patientId: id, queueId: queue.id })),
    );
    const results = Promise.allSettled(requests);
    await Promise.all(requests.slice(0, 5));
    await kill();
    const confirmedIds = (await results).flatMap((result) =>
      result.status === 'fulfilled' ? result.value.id : [],
    );
    for (let offerCount = 0; offerCount <= clinicians.length; offerCount += 1)
      await advanceTime(server, 30_000);

    const { items } = await caregiver.get<Page<CallRequest>>('/call-requests');
    expect(items.map(({ id }) => id)).toEqual(expect.arrayContaining(confirmedIds));
    expect(new Set(items.map(({ status }) => status))).toEqual(new Set(['missed']));
    expect(await caregiver.get('/notifications')).toMatchObject({ unreadCount: items.length });
  });

  test('in the middle of a decision leaves the offer as it was', async () => {
    const { server, secondUrl, kill } = await startProcesses();
    const { call, clinician } = await createRingingCall(server);

    // The table lock stops the decline after it has taken the routing lock and updated the request.
    await server.context.systemDb.transaction().execute(async (db) => {
      await sql`lock table call_events in share mode`.execute(db);
      const decline = Promise.allSettled([
        createApiClient(secondUrl, clinician.token).post(`/call-requests/${call.id}/decline`),
      ]);
      await waitForBlockedStatement(server);
      await kill();
      await decline;
    });

    expect(await clinician.post(`/call-requests/${call.id}/accept`)).toMatchObject({ status: 'accepted' });
  });

  test('starts the rejoin window of its participants once their presence expires', async () => {
    const { server, secondUrl, kill } = await startProcesses();
    const { call, clinician } = await createConnectedCall(server, secondUrl);
    await kill();

    await sql`update socket_connections set expires_at = now()`.execute(server.context.systemDb);
    await server.realtime.refreshPresence();
    await removeExpiredConnections(server.context);

    const { status, timeline } = await getCall(clinician, call.id);
    expect([status, timeline.at(-1)]).toMatchObject([
      'in_call',
      { type: 'disconnected', user: { name: 'Dana Ruiz' } },
    ]);
  });
});
