import { afterAll, describe, expect, test } from 'vitest';
import {
  actOnCall,
  advanceTime,
  createAcceptedCall,
  createCallOrganization,
  createQueue,
  createRingingCall,
  getCall,
  listCallIds,
} from '../../test/callBuilders';
import { FORBIDDEN } from '../../test/expectedErrors';
import { startTestServer } from '../../test/testServer';
import type { AuditEvent } from '../audit/schemas';
import type { Page } from '../database/pagination';
import type { CallRequest } from './schemas';

const server = await startTestServer();
afterAll(() => server.stop());

describe('a request', () => {
  test.each(['', '/accept', '/decline', '/cancel', '/end', '/acknowledge', '/dial', '/room-token'])(
    'answers 404 at "%s" to everyone outside its scope',
    async (suffix) => {
      const { call, addFacility, addCaregiver, addClinician } = await createRingingCall(server);
      const otherOrganization = await createCallOrganization(server);
      const outsiders = [
        await addCaregiver((await addFacility()).id),
        await addClinician(),
        otherOrganization.admin,
      ];

      const responses = await Promise.all(
        outsiders.map((user) => user.send(suffix ? 'POST' : 'GET', `/call-requests/${call.id}${suffix}`)),
      );

      expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
    },
  );

  test('cannot be cancelled by the clinician whom it rings', async () => {
    const { call, clinician } = await createRingingCall(server);

    expect((await clinician.send('POST', `/call-requests/${call.id}/cancel`)).status).toBe(403);
  });

  test('shows why members were skipped to admins only', async () => {
    const { admin, caregiver, requestClinician } = await createCallOrganization(server);
    const { id } = await requestClinician();

    expect((await getCall(admin, id)).timeline).toMatchObject([
      { type: 'requested' },
      { type: 'skipped', reason: 'offline', user: { name: 'Priya Nair' } },
    ]);
    expect((await getCall(caregiver, id)).timeline).toMatchObject([{ type: 'requested' }]);
  });
});

describe("a remote clinician's access to the patient", () => {
  test('does not come from a request that waits in their queue', async () => {
    const { clinician, requestClinician } = await createCallOrganization(server);
    const call = await requestClinician();

    expect(await getCall(clinician, call.id)).toMatchObject({ patient: null, allowedActions: ['accept'] });
  });

  test('starts with the offer', async () => {
    const { clinician, patient } = await createRingingCall(server);

    expect((await clinician.send('GET', `/patients/${patient.id}/chart`)).status).toBe(200);
  });

  test('ends with a decline', async () => {
    const { call, clinician, patient } = await createRingingCall(server);

    await actOnCall(clinician, call.id, 'decline');

    expect((await clinician.send('GET', `/patients/${patient.id}/chart`)).status).toBe(404);
  });

  test('ends when they hang up before the visit', async () => {
    const { call, clinician, patient } = await createAcceptedCall(server);

    await actOnCall(clinician, call.id, 'end');

    expect((await clinician.send('GET', `/patients/${patient.id}/chart`)).status).toBe(404);
  });

  test('outlasts a call whose note they have to sign', async () => {
    const { call, caregiver, clinician, patient } = await createAcceptedCall(server);

    await actOnCall(caregiver, call.id, 'end');

    expect((await clinician.send('GET', `/patients/${patient.id}/chart`)).status).toBe(200);
  });
});

describe("a request's reason", () => {
  test('is shown to a member while the request waits in their queue', async () => {
    const { clinician, requestClinician } = await createCallOrganization(server);
    const call = await requestClinician();

    expect((await getCall(clinician, call.id)).reason).toBe(call.reason);
  });

  test('is shown to a member who let it ring out, for a call back', async () => {
    const { call, clinician } = await createRingingCall(server);
    await advanceTime(server, 30_000);

    expect((await getCall(clinician, call.id)).reason).toBe(call.reason);
  });

  test('is hidden from a member who declined', async () => {
    const { call, clinician } = await createRingingCall(server);

    expect((await actOnCall(clinician, call.id, 'decline')).reason).toBe('');
  });

  test('is hidden from a member who was never rung, once the request has ended', async () => {
    const { clinician, requestClinician } = await createCallOrganization(server);
    const call = await requestClinician();
    await advanceTime(server, 30_000);

    expect((await getCall(clinician, call.id)).reason).toBe('');
  });
});

test('an offer does not let a clinician move the patient to another facility', async () => {
  const { clinician, patient, addFacility } = await createRingingCall(server);
  const body = { revision: patient.revision, facilityId: (await addFacility()).id };

  expect(await clinician.send('PATCH', `/patients/${patient.id}`, body)).toMatchObject(FORBIDDEN);
});

describe('the active list', () => {
  test("puts a clinician's own offer first, then waiting requests by urgency", async () => {
    const { call, clinician, addPatient, requestClinician } = await createRingingCall(server);
    const routine = await requestClinician({ patientId: (await addPatient()).id, urgency: 'routine' });
    const emergent = await requestClinician({ patientId: (await addPatient()).id, urgency: 'emergent' });

    expect(await listCallIds(clinician, 'active')).toEqual([call.id, emergent.id, routine.id]);
  });

  test('hides a waiting request from a member who is not licensed for it', async () => {
    const { admin, addClinician, requestClinician } = await createCallOrganization(server);
    const unlicensedClinician = await addClinician('Owen Park', ['IN']);
    await requestClinician({
      queueId: (await createQueue(admin, { memberIds: [unlicensedClinician.id] })).id,
    });

    expect(await listCallIds(unlicensedClinician, 'active')).toEqual([]);
  });

  test('keeps a missed request until it is acknowledged', async () => {
    const { call, caregiver } = await createRingingCall(server);
    await advanceTime(server, 30_000);
    expect(await listCallIds(caregiver, 'active')).toEqual([call.id]);

    await actOnCall(caregiver, call.id, 'acknowledge');

    expect(await listCallIds(caregiver, 'active')).toEqual([]);
  });
});

test.each(['active', 'history'])('the %s list pages through every request once', async (view) => {
  const { caregiver, addPatient, requestClinician } = await createCallOrganization(server);
  const calls = [await requestClinician(), await requestClinician({ patientId: (await addPatient()).id })];

  const path = `/call-requests?view=${view}&limit=1`;
  const firstPage = await caregiver.get<Page<CallRequest>>(path);
  const secondPage = await caregiver.get<Page<CallRequest>>(`${path}&cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id).sort()).toEqual(
    calls.map(({ id }) => id).sort(),
  );
  expect(secondPage.nextCursor).toBeNull();
});

test("a clinician's history has their calls, and not their colleagues'", async () => {
  const { call, clinician, addClinician } = await createAcceptedCall(server);

  expect([
    await listCallIds(clinician, 'history'),
    await listCallIds(await addClinician(), 'history'),
  ]).toEqual([[call.id], []]);
});

test('the audit log has each action, and one view however often the request is refetched', async () => {
  const { call, admin, clinician, patient } = await createRingingCall(server);

  await getCall(clinician, call.id);
  await listCallIds(clinician, 'active');
  await actOnCall(clinician, call.id, 'decline');

  const { items } = await admin.get<Page<AuditEvent>>(`/audit-events?patientId=${patient.id}`);
  expect(items.filter(({ entityId }) => entityId === call.id).map(({ action }) => action)).toEqual([
    'call_request.decline',
    'call_request.view',
    'call_request.create',
  ]);
});
