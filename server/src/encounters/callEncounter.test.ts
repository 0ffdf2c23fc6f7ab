import { afterAll, expect, test } from 'vitest';
import { createEncounter, createReading, NOTE } from '../../test/builders';
import { actOnCall, createAcceptedCall, createConnectedCall } from '../../test/callBuilders';
import { FORBIDDEN } from '../../test/expectedErrors';
import { startTestServer } from '../../test/testServer';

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
