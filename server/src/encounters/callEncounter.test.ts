import { afterAll, describe, expect, test } from 'vitest';
import type { ApiClient } from '../../test/apiClient';
import {
  createAmendment,
  createEncounter,
  createReading,
  createSignedEncounter,
  createSubmittedEncounter,
  listAuditActions,
  NOTE,
} from '../../test/builders';
import {
  actOnCall,
  createAcceptedCall,
  createCallOrganization,
  createConnectedCall,
  createRingingCall,
  getCall,
  goOnDuty,
} from '../../test/callBuilders';
import { waitForBlockedStatement } from '../../test/databaseActivity';
import { FORBIDDEN } from '../../test/expectedErrors';
import { startTestServer } from '../../test/testServer';
import { runInSession } from '../auth/sessions';
import { createVital } from '../vitals/service';
import type { Encounter } from './schemas';

const server = await startTestServer();
afterAll(() => server.stop());

test("a reading during a call goes to the call's encounter, not to its author's newer draft", async () => {
  const { call, caregiver, patient } = await createAcceptedCall(server);
  await createEncounter(caregiver, patient.id);

  expect(await createReading(caregiver, { patientId: patient.id })).toMatchObject({
    encounterId: call.encounterId,
  });
});

test("a caregiver's reading after the call does not go to the call's encounter", async () => {
  const { call, caregiver, patient } = await createConnectedCall(server);
  await actOnCall(caregiver, call.id, 'end');

  expect(await createReading(caregiver, { patientId: patient.id })).toMatchObject({ encounterId: null });
});

test("a call's note awaits the clinician who accepted, with the call's reason", async () => {
  const { call, clinician } = await createAcceptedCall(server);

  expect(await clinician.get('/encounters?awaitingSignature=true')).toMatchObject({
    items: [{ id: call.encounterId, reason: call.reason }],
  });
});

test("another clinician cannot sign a call's draft", async () => {
  const { call, facility, addUser } = await createAcceptedCall(server);
  const otherClinician = await addUser({ role: 'clinician', facilityIds: [facility.id] });

  const response = await otherClinician.send('POST', `/encounters/${call.encounterId}/sign`, {
    revision: 1,
    ...NOTE,
  });

  expect(response).toMatchObject(FORBIDDEN);
});

test('an undone accept is audited as an edit of the encounter', async () => {
  const { call, admin, clinician } = await createAcceptedCall(server);

  await actOnCall(clinician, call.id, 'end');

  expect(await listAuditActions(admin, call.encounterId ?? '')).toEqual([
    'encounter.update',
    'encounter.create',
  ]);
});

test("a call's draft is among the own drafts of the caregiver who last wrote to it", async () => {
  const { call, caregiver } = await createAcceptedCall(server);
  await caregiver.patch(`/encounters/${call.encounterId}`, { revision: 1, answers: { concern: 'Cough' } });

  expect(await caregiver.get('/encounters?ownDrafts=true')).toMatchObject({
    items: [{ id: call.encounterId }],
  });
});

test('a call links to the newest version of its note', async () => {
  const { call, clinician } = await createAcceptedCall(server);
  const { id } = await clinician.post<Encounter>(`/encounters/${call.encounterId}/sign`, {
    revision: 1,
    ...NOTE,
  });

  const amendment = await createAmendment(clinician, id);

  expect(await getCall(clinician, call.id)).toMatchObject({ encounterId: amendment.id });
});

test('a clinician who accepts after another signed and never joined gets a new note', async () => {
  const { call, admin, clinician, queue, addClinician } = await createAcceptedCall(server);
  const nextClinician = await addClinician();
  await admin.put(`/queues/${queue.id}`, {
    name: queue.name,
    revision: queue.revision,
    memberIds: [nextClinician.id],
  });
  await goOnDuty(server.url, nextClinician);
  await clinician.post(`/encounters/${call.encounterId}/sign`, { revision: 1, ...NOTE });
  await actOnCall(clinician, call.id, 'end');

  const { encounterId } = await actOnCall(nextClinician, call.id, 'accept');

  expect(await nextClinician.get(`/encounters/${encounterId}`)).toMatchObject({
    status: 'draft',
    callRequestId: call.id,
    createdBy: nextClinician.id,
  });
});

describe("the requester's earlier note", () => {
  async function createOrganizationOnDuty() {
    const organization = await createCallOrganization(server);
    const { clinician, requestClinician } = organization;
    await goOnDuty(server.url, clinician);
    const requestAndAccept = async () => actOnCall(clinician, (await requestClinician()).id, 'accept');
    return { ...organization, requestAndAccept };
  }

  test.each([
    [59, true],
    [61, false],
  ])("submitted %i minutes before the request is the call's note: %s", async (minutes, isLinkExpected) => {
    const { caregiver, patient, requestAndAccept } = await createOrganizationOnDuty();
    const submittedAt = new Date(server.clock.now().getTime() - minutes * 60_000);
    const { id } = await caregiver.post<Encounter>('/encounters', {
      patientId: patient.id,
      createdAt: submittedAt,
    });
    await caregiver.post(`/encounters/${id}/submit`, { revision: 1, submittedAt });

    expect((await requestAndAccept()).encounterId === id).toBe(isLinkExpected);
  });

  test('that was just submitted is preferred to an older draft', async () => {
    const { caregiver, patient, requestAndAccept } = await createOrganizationOnDuty();
    await createEncounter(caregiver, patient.id);
    const { id } = await createSubmittedEncounter(caregiver, patient.id);

    expect(await requestAndAccept()).toMatchObject({ encounterId: id });
  });

  test('can be signed by the clinician who accepted, from outside the facility', async () => {
    const { caregiver, clinician, patient, requestAndAccept } = await createOrganizationOnDuty();
    const { id, revision } = await createSubmittedEncounter(caregiver, patient.id);
    await requestAndAccept();

    expect(await clinician.post(`/encounters/${id}/sign`, { revision, ...NOTE })).toMatchObject({
      status: 'signed',
    });
  });

  test('leaves review when the accept is undone', async () => {
    const { caregiver, clinician, patient, requestAndAccept } = await createOrganizationOnDuty();
    const { id } = await createSubmittedEncounter(caregiver, patient.id);
    const call = await requestAndAccept();
    await clinician.post(`/encounters/${id}/review`);

    await actOnCall(clinician, call.id, 'end');

    expect(await caregiver.get(`/encounters/${id}`)).toMatchObject({
      status: 'submitted',
      reviewerName: null,
      callRequestId: null,
    });
  });

  test('is not linked once it is discarded', async () => {
    const { caregiver, patient, requestAndAccept } = await createOrganizationOnDuty();
    const { id } = await createEncounter(caregiver, patient.id);
    await caregiver.post(`/encounters/${id}/discard`);

    expect((await requestAndAccept()).encounterId).not.toBe(id);
  });
});

describe("an accepted call's note", () => {
  async function acceptAndListReadings(clinician: ApiClient, callId: string) {
    const { encounterId } = await actOnCall(clinician, callId, 'accept');
    return (await clinician.get<Encounter>(`/encounters/${encounterId}`)).vitals;
  }

  test.each([
    [0, 1],
    [60, 1],
    [61, 0],
  ])('for a reading taken %i minutes before the request has %i readings', async (minutes, expectedCount) => {
    const { call, caregiver, clinician, patient } = await createRingingCall(server);
    const takenAt = new Date(Date.parse(call.createdAt) - minutes * 60_000).toISOString();
    await createReading(caregiver, { patientId: patient.id, takenAt });

    expect(await acceptAndListReadings(clinician, call.id)).toHaveLength(expectedCount);
  });

  test('gets a reading that is being saved at the moment of the accept', async () => {
    const { call, caregiver, clinician, patient } = await createRingingCall(server);

    const { pendingReadings } = await runInSession(server.context, caregiver.token, async (context) => {
      await createVital(context, { patientId: patient.id, type: 'spo2', value: 82 });
      const pendingReadings = acceptAndListReadings(clinician, call.id);
      await waitForBlockedStatement(server);
      return { pendingReadings };
    });

    expect(await pendingReadings).toMatchObject([{ value: 82 }]);
  });

  test("does not take a reading from a colleague's draft", async () => {
    const { call, admin, clinician, patient } = await createRingingCall(server);
    await createEncounter(admin, patient.id);
    await createReading(admin, { patientId: patient.id });

    expect(await acceptAndListReadings(clinician, call.id)).toEqual([]);
  });

  test("does not get another patient's reading", async () => {
    const { call, caregiver, clinician, addPatient } = await createRingingCall(server);
    await createReading(caregiver, { patientId: (await addPatient()).id });

    expect(await acceptAndListReadings(clinician, call.id)).toEqual([]);
  });
});

describe('the database refuses', () => {
  const RESTRICT_VIOLATION = { code: '23001' };

  test("to change a reading's value", async () => {
    const { run } = await createRingingCall(server);

    const update = run(({ db }) => db.updateTable('vitalReadings').set({ value: 99 }).execute());

    await expect(update).rejects.toThrow('permission denied');
  });

  test('to take a reading out of its encounter', async () => {
    const { caregiver, patient, run } = await createAcceptedCall(server);
    await createReading(caregiver, { patientId: patient.id });

    const update = run(({ db }) => db.updateTable('vitalReadings').set({ encounterId: null }).execute());

    await expect(update).rejects.toMatchObject(RESTRICT_VIOLATION);
  });

  test('to add a reading to a signed encounter', async () => {
    const { caregiver, clinician, patient, run } = await createRingingCall(server);
    const { id: encounterId } = await createSignedEncounter(clinician, patient.id);
    await createReading(caregiver, { patientId: patient.id });

    const update = run(({ db }) => db.updateTable('vitalReadings').set({ encounterId }).execute());

    await expect(update).rejects.toMatchObject(RESTRICT_VIOLATION);
  });
});
