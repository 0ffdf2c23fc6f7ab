import { once } from 'node:events';
import { afterAll, expect, test } from 'vitest';
import {
  createAmendment,
  createOrganizationWithPatient,
  createSignedEncounter,
  createSubmittedEncounter,
  NOTE,
} from '../../test/builders';
import { createAcceptedCall } from '../../test/callBuilders';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

async function createNoteToSign() {
  const organization = await createOrganizationWithPatient(server);
  const { id, revision } = await createSubmittedEncounter(organization.caregiver, organization.patient.id);
  const signNote = () => organization.clinician.post(`/encounters/${id}/sign`, { revision, ...NOTE });
  return { ...organization, encounterId: id, signNote };
}

test('a signature notifies whoever submitted the note', async () => {
  const { caregiver, facility, encounterId, signNote } = await createNoteToSign();

  await signNote();

  expect(await caregiver.get('/notifications')).toMatchObject({
    items: [
      {
        type: 'encounter_signed',
        encounterId,
        callRequestId: null,
        patientName: 'Rosa Alvarez',
        facilityName: facility.name,
      },
    ],
  });
});

test('a signature notifies whoever requested the call', async () => {
  const { call, caregiver, clinician } = await createAcceptedCall(server);

  await clinician.post(`/encounters/${call.encounterId}/sign`, { revision: 1, ...NOTE });

  expect(await caregiver.get('/notifications')).toMatchObject({ items: [{ encounterId: call.encounterId }] });
});

test("a requester who also submitted the call's note is notified once", async () => {
  const { call, caregiver, clinician } = await createAcceptedCall(server);
  await caregiver.post(`/encounters/${call.encounterId}/submit`, { revision: 1 });

  await clinician.post(`/encounters/${call.encounterId}/sign`, { revision: 2, ...NOTE });

  expect(await caregiver.get('/notifications')).toMatchObject({ unreadCount: 1 });
});

test('a retried signature notifies once', async () => {
  const { caregiver, signNote } = await createNoteToSign();

  await signNote();
  await signNote();

  expect(await caregiver.get('/notifications')).toMatchObject({ unreadCount: 1 });
});

test('an amendment notifies with the new version', async () => {
  const { caregiver, clinician, encounterId, signNote } = await createNoteToSign();
  await signNote();

  const { id } = await createAmendment(clinician, encounterId);

  expect(await caregiver.get('/notifications?limit=1')).toMatchObject({
    items: [{ type: 'encounter_amended', encounterId: id }],
  });
});

test("a clinician's own note notifies nobody", async () => {
  const { caregiver, clinician, patient } = await createOrganizationWithPatient(server);

  await createSignedEncounter(clinician, patient.id);

  for (const user of [caregiver, clinician])
    expect(await user.get('/notifications')).toMatchObject({ items: [] });
});

test('the push for a signature names no patient', async () => {
  const { caregiver, encounterId, signNote } = await createNoteToSign();
  const pushRequest = once(server.context.events, 'pushRequested');

  await signNote();

  const message = {
    title: 'A note was signed',
    body: 'Open Tendline to read the plan.',
    data: { kind: 'notification', encounterId },
  };
  expect(await pushRequest).toMatchObject([{ deliveries: [{ userId: caregiver.id, message }] }]);
});
