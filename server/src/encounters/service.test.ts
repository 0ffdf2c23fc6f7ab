import { afterAll, expect, test } from 'vitest';
import {
  createEncounter,
  createOrganizationWithPatient,
  createReading,
  createSignedEncounter,
  createSubmittedEncounter,
} from '../../test/builders';
import { buildFieldError, NOT_FOUND } from '../../test/expectedErrors';
import { createDraftTemplate, createPublishedTemplate } from '../../test/templateBuilders';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const AWAITING_SIGNATURE_PATH = '/encounters?awaitingSignature=true';

test('a new encounter is a draft on the general visit template', async () => {
  const { caregiver, patient } = await createOrganizationWithPatient(server);

  const encounter = await createEncounter(caregiver, patient.id);

  expect(encounter).toMatchObject({
    status: 'draft',
    createdByName: caregiver.name,
    patient: { id: patient.id },
  });
  expect(await caregiver.get(`/templates/${encounter.templateId}`)).toMatchObject({ name: 'General visit' });
});

test("an encounter cannot use another organization's template", async () => {
  const other = await createOrganizationWithPatient(server);
  const { templateId } = await createEncounter(other.caregiver, other.patient.id);
  const { caregiver, patient } = await createOrganizationWithPatient(server);

  expect(await caregiver.send('POST', '/encounters', { patientId: patient.id, templateId })).toMatchObject(
    NOT_FOUND,
  );
});

test("a colleague's draft is not found", async () => {
  const { caregiver, clinician, patient } = await createOrganizationWithPatient(server);
  const { id } = await createEncounter(caregiver, patient.id);

  expect(await clinician.send('GET', `/encounters/${id}`)).toMatchObject(NOT_FOUND);
});

test('a draft that was begun offline keeps a version that was retired since', async () => {
  const { admin, caregiver, patient } = await createOrganizationWithPatient(server);
  const { id: templateId } = await createPublishedTemplate(admin);
  await admin.post(`/templates/${templateId}/retire`);

  expect(await caregiver.post('/encounters', { patientId: patient.id, templateId })).toMatchObject({
    templateId,
  });
});

test('an encounter cannot use an unpublished template', async () => {
  const { admin, patient } = await createOrganizationWithPatient(server);
  const { id: templateId } = await createDraftTemplate(admin);

  expect(await admin.send('POST', '/encounters', { patientId: patient.id, templateId })).toMatchObject(
    NOT_FOUND,
  );
});

test("ownDrafts lists the user's unsubmitted drafts only", async () => {
  const { admin, caregiver, patient } = await createOrganizationWithPatient(server);
  const { id } = await createEncounter(caregiver, patient.id);
  await createSubmittedEncounter(caregiver, patient.id);
  await createEncounter(admin, patient.id);

  expect(await caregiver.get('/encounters?ownDrafts=true')).toMatchObject({ items: [{ id }] });
});

test('a note to sign has the worst flag of its readings', async () => {
  const { caregiver, clinician, patient } = await createOrganizationWithPatient(server);
  const { id, revision } = await createEncounter(caregiver, patient.id);
  for (const value of [96, 82, 88]) await createReading(caregiver, { patientId: patient.id, value });
  await caregiver.post(`/encounters/${id}/submit`, { revision });

  expect(await clinician.get(AWAITING_SIGNATURE_PATH)).toMatchObject({ items: [{ worstFlag: 'critical' }] });
});

test("a submitted encounter awaits the facility's clinician", async () => {
  const { caregiver, clinician, patient } = await createOrganizationWithPatient(server);
  const { id } = await createSubmittedEncounter(caregiver, patient.id);

  expect(await clinician.get(AWAITING_SIGNATURE_PATH)).toMatchObject({ items: [{ id }] });
});

test("a clinician's own draft awaits their signature", async () => {
  const { clinician, patient } = await createOrganizationWithPatient(server);
  const { id } = await createEncounter(clinician, patient.id);

  expect(await clinician.get(AWAITING_SIGNATURE_PATH)).toMatchObject({ items: [{ id }] });
});

test("signed encounters and a caregiver's drafts await no signature", async () => {
  const { caregiver, clinician, patient } = await createOrganizationWithPatient(server);
  await createEncounter(caregiver, patient.id);
  await createSignedEncounter(clinician, patient.id);

  expect(await clinician.get(AWAITING_SIGNATURE_PATH)).toMatchObject({ items: [] });
});

test('the list needs a patient, awaitingSignature or ownDrafts', async () => {
  const { admin } = await createOrganizationWithPatient(server);

  expect(await admin.send('GET', '/encounters')).toMatchObject(buildFieldError('patientId'));
});
