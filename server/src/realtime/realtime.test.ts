import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { createReading } from '../../test/builders';
import {
  actOnCall,
  createCallOrganization,
  createConnectedCall,
  createRingingCall,
  getCall,
  goOnDuty,
} from '../../test/callBuilders';
import { connectSocket, waitUntil } from '../../test/sockets';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

function countConnections(userId: string) {
  const rows = server.context.systemDb
    .selectFrom('socketConnections')
    .select('id')
    .where('userId', '=', userId);
  return rows.execute().then(({ length }) => length);
}

describe('a socket', () => {
  test.each([['unknown-token'], [undefined], [{ nested: true }]])(
    'is refused with the token %j',
    async (token) => {
      await expect(connectSocket(server.url, token)).rejects.toThrow('unauthenticated');
    },
  );

  test('is closed when its session signs out', async () => {
    const { caregiver } = await createCallOrganization(server);
    const { socket } = await connectSocket(server.url, caregiver.token);

    await caregiver.post('/auth/logout');

    await waitUntil(() => expect(socket.connected).toBe(false));
  });

  test('is closed when its session expires', async () => {
    const { caregiver } = await createCallOrganization(server);
    const { socket } = await connectSocket(server.url, caregiver.token);

    server.clock.advance(server.context.config.SESSION_TTL_HOURS * 3_600_000);
    await server.realtime.refreshPresence();

    await waitUntil(() => expect(socket.connected).toBe(false));
  });

  test('is closed when its user is deactivated', async () => {
    const { caregiver, run } = await createCallOrganization(server);
    const { socket } = await connectSocket(server.url, caregiver.token);

    await run(({ db }) => db.updateTable('users').set({ active: false }).execute());
    await server.realtime.refreshPresence();

    await waitUntil(() => expect(socket.connected).toBe(false));
  });
});

describe('presence', () => {
  test('ends with the last socket', async () => {
    const { clinician, requestClinician } = await createCallOrganization(server);
    (await goOnDuty(server.url, clinician)).socket.close();
    await waitUntil(async () => expect(await countConnections(clinician.id)).toBe(0));

    expect((await requestClinician()).status).toBe('queued');
  });

  test('of a live socket is extended', async () => {
    const { clinician, requestClinician } = await createCallOrganization(server);
    await goOnDuty(server.url, clinician);
    await sql`update socket_connections set expires_at = now()`.execute(server.context.systemDb);

    await server.realtime.refreshPresence();

    expect((await requestClinician()).status).toBe('ringing');
  });

  test('that drops for a moment does not cost a ringing offer', async () => {
    const { call, clinician, clinicianSocket } = await createRingingCall(server);
    clinicianSocket.socket.close();
    await waitUntil(async () => expect(await countConnections(clinician.id)).toBe(0));

    await (await connectSocket(server.url, clinician.token)).flush();

    expect(await getCall(clinician, call.id)).toMatchObject({
      offeredTo: clinician.id,
      offerStartedAt: call.offerStartedAt,
    });
  });
});

describe('change events', () => {
  test("reach the facility's caregivers and nobody outside it", async () => {
    const { caregiver, patient, addFacility, addCaregiver, addClinician, requestClinician } =
      await createCallOrganization(server);
    const outsiders = [
      await addCaregiver((await addFacility()).id),
      await addClinician(),
      (await createCallOrganization(server)).admin,
    ];
    const outsideSockets = await Promise.all(outsiders.map(({ token }) => connectSocket(server.url, token)));
    const insideSocket = await connectSocket(server.url, caregiver.token);

    await createReading(caregiver, { patientId: patient.id });
    await requestClinician();

    await waitUntil(() => expect(insideSocket.getEvents('call-request:changed')).toHaveLength(1));
    expect(insideSocket.getEvents('patient:changed')).toContainEqual({ patientId: patient.id });
    for (const socket of outsideSockets) {
      await socket.flush();
      expect([...socket.getEvents('call-request:changed'), ...socket.getEvents('patient:changed')]).toEqual(
        [],
      );
    }
  });

  test('about a waiting request reach a member who was added while connected', async () => {
    const { admin, queue, addClinician, requestClinician } = await createCallOrganization(server);
    const newMember = await addClinician();
    const socket = await connectSocket(server.url, newMember.token);
    await admin.put(`/queues/${queue.id}`, { ...queue, memberIds: [newMember.id] });

    const call = await requestClinician();

    await waitUntil(() =>
      expect(socket.getEvents('call-request:changed')).toEqual([{ callRequestId: call.id }]),
    );
  });

  test('tell a clinician that their offer was withdrawn', async () => {
    const { call, caregiver, clinicianSocket } = await createRingingCall(server);

    await actOnCall(caregiver, call.id, 'cancel');

    await waitUntil(() => expect(clinicianSocket.getEvents('call-request:changed')).toHaveLength(2));
  });

  test('tell the remote clinician about a reading taken during the visit', async () => {
    const { caregiver, patient, clinicianSocket } = await createConnectedCall(server);

    await createReading(caregiver, { patientId: patient.id });

    await waitUntil(() =>
      expect(clinicianSocket.getEvents('patient:changed')).toEqual([{ patientId: patient.id }]),
    );
  });

  test("tell a clinician's other devices about a change of availability", async () => {
    const { clinician } = await createCallOrganization(server);

    const socket = await goOnDuty(server.url, clinician);

    await waitUntil(() => expect(socket.getEvents('user:changed')).toHaveLength(1));
  });
});
