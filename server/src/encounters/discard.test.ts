import { afterAll, expect, test } from 'vitest';
import {
  createEncounter,
  createOrganizationWithPatient,
  createReading,
  createSignedEncounter,
  createSubmittedEncounter,
  listAuditActions,
} from '../../test/builders';
import { createAcceptedCall } from '../../test/callBuilders';
import { buildError, NOT_FOUND } from '../../test/expectedErrors';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const { admin, caregiver, clinician, patient } = await createOrganizationWithPatient(server);

async function createDiscardedDraftId(): Promise<string> {
  const { id } = await createEncounter(caregiver, patient.id);
  await caregiver.post(`/encounters/${id}/discard`);
  return id;
}

test("a discarded draft is in neither the chart nor the user's drafts", async () => {
  const { caregiver, patient } = await createOrganizationWithPatient(server);
  const { id } = await createEncounter(caregiver, patient.id);

  await caregiver.post(`/encounters/${id}/discard`);

  expect(await caregiver.get(`/patients/${patient.id}/chart`)).toMatchObject({ encounters: [] });
  expect(await caregiver.get('/encounters?ownDrafts=true')).toMatchObject({ items: [] });
});

test('a late autosave does not bring a discarded draft back', async () => {
  const id = await createDiscardedDraftId();

  expect(await caregiver.send('PATCH', `/encounters/${id}`, { revision: 1, answers: {} })).toMatchObject(
    NOT_FOUND,
  );
});

test('a retried discard succeeds and is audited once', async () => {
  const id = await createDiscardedDraftId();

  await caregiver.post(`/encounters/${id}/discard`);

  expect(await listAuditActions(admin, id)).toEqual(['encounter.discard', 'encounter.create']);
});

test("a discarded draft's readings stay in the chart without an encounter", async () => {
  const { caregiver, patient } = await createOrganizationWithPatient(server);
  const { id } = await createEncounter(caregiver, patient.id);
  const reading = await createReading(caregiver, { patientId: patient.id });

  await caregiver.post(`/encounters/${id}/discard`);

  expect(await caregiver.get(`/vitals?patientId=${patient.id}`)).toMatchObject({
    items: [{ id: reading.id, encounterId: null }],
  });
});

test('a new reading does not join a discarded draft', async () => {
  await createDiscardedDraftId();

  expect(await createReading(caregiver, { patientId: patient.id })).toMatchObject({ encounterId: null });
});

test("an admin cannot discard a colleague's draft", async () => {
  const { id } = await createEncounter(clinician, patient.id);

  expect(await admin.send('POST', `/encounters/${id}/discard`)).toMatchObject(NOT_FOUND);
});

test('a submitted encounter cannot be discarded', async () => {
  const { id } = await createSubmittedEncounter(caregiver, patient.id);

  expect(await caregiver.send('POST', `/encounters/${id}/discard`)).toMatchObject(
    buildError(409, 'encounter_submitted'),
  );
});

test('a signed encounter cannot be discarded', async () => {
  const { id } = await createSignedEncounter(clinician, patient.id);

  expect(await clinician.send('POST', `/encounters/${id}/discard`)).toMatchObject(
    buildError(409, 'encounter_signed'),
  );
});

test("a call's draft cannot be discarded", async () => {
  const { call, clinician } = await createAcceptedCall(server);

  expect(await clinician.send('POST', `/encounters/${call.encounterId}/discard`)).toMatchObject(
    buildError(409, 'encounter_documents_call'),
  );
});
