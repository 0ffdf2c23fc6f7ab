import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { createReading } from '../../test/builders';
import {
  actOnCall,
  createCallOrganization,
  createRingingCall,
  getCall,
  listCallIds,
} from '../../test/callBuilders';
import { connectSocket, waitUntil } from '../../test/sockets';
import { startTestServer } from '../../test/testServer';
import type { CallRequest } from './schemas';

const server = await startTestServer();
afterAll(() => server.stop());

describe('a request for a clinician', () => {
  test('is already ringing in its response', async () => {
    const { call, clinician } = await createRingingCall(server);

    expect(call).toMatchObject({ status: 'ringing', offeredTo: clinician.id, allowedActions: ['cancel'] });
  });

  test("reaches the clinician's socket", async () => {
    const { call, clinicianSocket } = await createRingingCall(server);

    await waitUntil(() =>
      expect(clinicianSocket.getEvents('call-request:changed')).toEqual([{ callRequestId: call.id }]),
    );
  });

  test('shows the offered clinician the patient and the latest vitals', async () => {
    const { call, caregiver, clinician, patient } = await createRingingCall(server);
    await createReading(caregiver, { patientId: patient.id, value: 82 });

    expect(await getCall(clinician, call.id)).toMatchObject({
      patient: { id: patient.id },
      latestVitals: [{ value: 82, flag: 'critical' }],
      allowedActions: ['accept', 'decline'],
    });
  });

  test("goes to the facility's default queue when it names none", async () => {
    const { run, queue, requestClinician } = await createCallOrganization(server);
    await run(({ db }) => db.updateTable('facilities').set({ defaultQueueId: queue.id }).execute());

    expect(await requestClinician({ queueId: undefined })).toMatchObject({
      queueId: queue.id,
      queueName: queue.name,
    });
  });

  test('is created once by a double tap', async () => {
    const { caregiver, requestClinician } = await createCallOrganization(server);
    const id = randomUUID();

    await Promise.all([requestClinician({ id }), requestClinician({ id })]);

    expect(await listCallIds(caregiver, 'history')).toEqual([id]);
  });

  test('is created once when two are sent for one patient at the same moment', async () => {
    const { caregiver, buildRequest } = await createCallOrganization(server);

    const responses = await Promise.all(
      [1, 2].map(() => caregiver.send('POST', '/call-requests', buildRequest())),
    );

    expect(responses.sort((first, second) => first.status - second.status)).toMatchObject([
      { status: 201 },
      { status: 409, body: { code: 'request_already_open' } },
    ]);
  });

  test('can be made again after the previous one ended', async () => {
    const { call, caregiver, requestClinician } = await createRingingCall(server);
    await actOnCall(caregiver, call.id, 'cancel');

    expect((await requestClinician()).status).toBe('ringing');
  });

  test("cannot reuse another organization's request ID", async () => {
    const { call } = await createRingingCall(server);
    const { caregiver, buildRequest } = await createCallOrganization(server);

    const response = await caregiver.send('POST', '/call-requests', buildRequest({ id: call.id }));

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  test.each([
    [{ patientId: undefined }, 400, 'validation_failed'],
    [{ queueId: undefined }, 400, 'validation_failed'],
    [{ facilityId: randomUUID() }, 400, 'validation_failed'],
    [{ reason: ' ' }, 400, 'validation_failed'],
    [{ reason: 'a\0b' }, 400, 'validation_failed'],
    [{ reason: 'x'.repeat(501) }, 400, 'validation_failed'],
    [{ urgency: 'now' }, 400, 'validation_failed'],
    [{ id: 7 }, 400, 'validation_failed'],
    [{ patientId: randomUUID() }, 404, 'not_found'],
    [{ queueId: randomUUID() }, 404, 'not_found'],
  ])('with bad input %# is refused with a code', async (fields, status, code) => {
    const { caregiver, buildRequest } = await createCallOrganization(server);

    const response = await caregiver.send('POST', '/call-requests', { ...buildRequest(), ...fields });

    expect(response).toMatchObject({ status, body: { code } });
  });
});

describe("a clinician's call to a facility", () => {
  async function callFacility() {
    const organization = await createCallOrganization(server);
    const { clinician, caregiver, facility, addCaregiver } = organization;
    const colleague = await addCaregiver();
    const sockets = [
      await connectSocket(server.url, caregiver.token),
      await connectSocket(server.url, colleague.token),
    ];
    const call = await clinician.post<CallRequest>('/call-requests', {
      facilityId: facility.id,
      reason: 'Lab results',
    });
    return { ...organization, colleague, sockets, call };
  }

  test("reaches every signed-in caregiver's socket", async () => {
    const { sockets, call } = await callFacility();

    for (const socket of sockets) {
      await waitUntil(() =>
        expect(socket.getEvents('call-request:changed')).toEqual([{ callRequestId: call.id }]),
      );
    }
  });

  test('can be answered by a caregiver of the facility', async () => {
    const { caregiver, call } = await callFacility();

    expect(await getCall(caregiver, call.id)).toMatchObject({
      direction: 'clinician_to_site',
      status: 'ringing',
      allowedActions: ['accept', 'decline'],
    });
  });

  test('stops ringing the others at the first accept', async () => {
    const { caregiver, colleague, call } = await callFacility();

    await actOnCall(colleague, call.id, 'accept');

    expect([await listCallIds(caregiver, 'active'), await listCallIds(colleague, 'active')]).toEqual([
      [],
      [call.id],
    ]);
  });

  test('keeps ringing the others after one declines', async () => {
    const { caregiver, colleague, call } = await callFacility();

    await actOnCall(caregiver, call.id, 'decline');

    expect([await listCallIds(caregiver, 'active'), await listCallIds(colleague, 'active')]).toEqual([
      [],
      [call.id],
    ]);
  });

  test("is refused without a license in the facility's state", async () => {
    const { facility, addClinician } = await createCallOrganization(server);
    const clinician = await addClinician('Owen Park', ['IN']);

    const response = await clinician.send('POST', '/call-requests', {
      facilityId: facility.id,
      reason: 'Lab results',
    });

    expect(response).toMatchObject({ status: 403, body: { code: 'not_licensed' } });
  });
});
