import { afterAll, describe, expect, test } from 'vitest';
import {
  createAmendment,
  createEncounter,
  createReading,
  createSubmittedEncounter,
  listAuditActions,
  NOTE,
} from '../../test/builders';
import {
  actOnCall,
  createAcceptedCall,
  createCallOrganization,
  createConnectedCall,
  getCall,
  goOnDuty,
} from '../../test/callBuilders';
import { FORBIDDEN } from '../../test/expectedErrors';
import { startTestServer } from '../../test/testServer';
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

  test.each([
    [59, true],
    [61, false],
  ])("last saved %i minutes before the request is the call's note: %s", async (minutes, isLinkExpected) => {
    const { caregiver, patient, run, requestAndAccept } = await createOrganizationOnDuty();
    const { id } = await createEncounter(caregiver, patient.id);
    const updatedAt = new Date(server.clock.now().getTime() - minutes * 60_000);
    await run(({ db }) => db.updateTable('encounters').set({ updatedAt }).execute());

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
