import { afterAll, describe, expect, test } from 'vitest';
import type { ApiClient } from '../../test/apiClient';
import {
  createAmendment,
  createEncounter,
  createReading,
  createSignedEncounter,
  NOTE,
} from '../../test/builders';
import { actOnCall, createAcceptedCall, createRingingCall } from '../../test/callBuilders';
import { waitForBlockedStatement } from '../../test/databaseActivity';
import { startTestServer } from '../../test/testServer';
import { runInSession } from '../auth/sessions';
import { createVital } from '../vitals/service';
import type { Encounter } from './schemas';

const server = await startTestServer();
afterAll(() => server.stop());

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

  test("does not get another patient's reading", async () => {
    const { call, caregiver, clinician, addPatient } = await createRingingCall(server);
    await createReading(caregiver, { patientId: (await addPatient()).id });

    expect(await acceptAndListReadings(clinician, call.id)).toEqual([]);
  });
});

describe("a critical reading in a colleague's private draft", () => {
  async function acceptCallAfterReading() {
    const organization = await createRingingCall(server);
    const { call, clinician, patient, addCaregiver } = organization;
    const colleague = await addCaregiver();
    const draft = await createEncounter(colleague, patient.id);
    const reading = await createReading(colleague, { patientId: patient.id, value: 82 });
    const { encounterId } = await actOnCall(clinician, call.id, 'accept');
    return { ...organization, colleague, draft, reading, notePath: `/encounters/${encounterId}` };
  }

  test("is in the call's note, and sets its flag", async () => {
    const { clinician, notePath, reading } = await acceptCallAfterReading();

    expect(await clinician.get(notePath)).toMatchObject({ vitals: [reading], worstFlag: 'critical' });
  });

  test('stays in that draft', async () => {
    const { colleague, draft, reading } = await acceptCallAfterReading();

    expect(await colleague.get(`/encounters/${draft.id}`)).toMatchObject({ vitals: [reading] });
  });

  test("stays in the call's signed note when the draft is discarded", async () => {
    const { clinician, colleague, draft, notePath, reading } = await acceptCallAfterReading();
    await clinician.post(`${notePath}/sign`, { revision: 1, ...NOTE });

    await colleague.post(`/encounters/${draft.id}/discard`);

    expect(await clinician.get(notePath)).toMatchObject({ vitals: [{ id: reading.id }] });
  });

  test("stays in an amendment of the call's note", async () => {
    const { clinician, notePath, reading } = await acceptCallAfterReading();
    const { id } = await clinician.post<Encounter>(`${notePath}/sign`, { revision: 1, ...NOTE });

    expect(await createAmendment(clinician, id)).toMatchObject({ vitals: [reading] });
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
