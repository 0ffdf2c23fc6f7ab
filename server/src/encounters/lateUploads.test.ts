import { afterAll, describe, expect, test } from 'vitest';
import {
  buildReading,
  createEncounter,
  createOrganizationWithPatient,
  createReading,
} from '../../test/builders';
import { actOnCall, createAcceptedCall, createConnectedCall } from '../../test/callBuilders';
import { startTestServer } from '../../test/testServer';
import type { Encounter } from './schemas';

const server = await startTestServer();
afterAll(() => server.stop());

function getTimestamp(minutesFromNow: number): string {
  return new Date(server.clock.now().getTime() + minutesFromNow * 60_000).toISOString();
}

function getMinutesFromNow(timestamp: string | null): number {
  return (Date.parse(timestamp ?? '') - server.clock.now().getTime()) / 60_000;
}

describe('a reading that is uploaded late', () => {
  test.each([
    [59, true],
    [61, false],
  ])("and was taken %i minutes before a call joins the call's note: %s", async (minutes, isJoinExpected) => {
    const { call, caregiver, patient } = await createAcceptedCall(server);

    const reading = await createReading(caregiver, {
      patientId: patient.id,
      takenAt: getTimestamp(-minutes),
    });

    expect(reading.encounterId).toBe(isJoinExpected ? call.encounterId : null);
  });

  test('joins the unsigned note of the ended call during which it was taken', async () => {
    const { call, caregiver, patient } = await createConnectedCall(server);
    const takenAt = getTimestamp(0);
    server.clock.advance(1000);
    await actOnCall(caregiver, call.id, 'end');

    expect(await createReading(caregiver, { patientId: patient.id, takenAt })).toMatchObject({
      encounterId: call.encounterId,
    });
  });

  test('joins the offline draft in which it was taken, although a call is active', async () => {
    const { caregiver, patient } = await createAcceptedCall(server);
    const draft = await caregiver.post<Encounter>('/encounters', {
      patientId: patient.id,
      createdAt: getTimestamp(-185),
    });

    expect(
      await createReading(caregiver, { patientId: patient.id, takenAt: getTimestamp(-180) }),
    ).toMatchObject({ encounterId: draft.id });
  });

  test('does not join a draft that was begun hours after it', async () => {
    const { caregiver, patient } = await createOrganizationWithPatient(server);
    await createEncounter(caregiver, patient.id);

    expect(
      await createReading(caregiver, { patientId: patient.id, takenAt: getTimestamp(-180) }),
    ).toMatchObject({ encounterId: null });
  });
});

describe('from a device with a wrong clock', () => {
  test("a reading joins the active call's note", async () => {
    const { call, caregiver, patient } = await createAcceptedCall(server);
    const deviceTime = getTimestamp(-180);

    expect(
      await createReading(caregiver, { patientId: patient.id, takenAt: deviceTime, sentAt: deviceTime }),
    ).toMatchObject({ encounterId: call.encounterId });
  });

  test('a retried reading is stored once, although its sentAt differs', async () => {
    const { caregiver, patient } = await createOrganizationWithPatient(server);
    const body = buildReading({ patientId: patient.id, takenAt: getTimestamp(600) });
    const reading = await caregiver.post('/vitals', { ...body, sentAt: getTimestamp(601) });

    expect(await caregiver.post('/vitals', { ...body, sentAt: getTimestamp(605) })).toEqual(reading);
  });

  test('a reading is stored although the clock jumped by millennia before the upload', async () => {
    const { caregiver, patient } = await createOrganizationWithPatient(server);
    const takenAt = getTimestamp(-5);

    expect(
      await createReading(caregiver, { patientId: patient.id, takenAt, sentAt: '9999-01-01T00:00:00Z' }),
    ).toMatchObject({ takenAt });
  });

  test('a note gets its true times', async () => {
    const { caregiver, patient } = await createOrganizationWithPatient(server);
    const sentAt = getTimestamp(600);
    const { id } = await caregiver.post<Encounter>('/encounters', {
      patientId: patient.id,
      createdAt: getTimestamp(570),
      sentAt,
    });

    const note = await caregiver.post<Encounter>(`/encounters/${id}/submit`, {
      revision: 1,
      submittedAt: getTimestamp(590),
      sentAt,
    });

    expect(getMinutesFromNow(note.createdAt)).toBeCloseTo(-30, 0);
    expect(getMinutesFromNow(note.submittedAt)).toBeCloseTo(-10, 0);
  });

  test('a note is not submitted before it was begun', async () => {
    const { caregiver, patient } = await createOrganizationWithPatient(server);
    const { id, createdAt } = await createEncounter(caregiver, patient.id);

    expect(
      await caregiver.post(`/encounters/${id}/submit`, { revision: 1, submittedAt: getTimestamp(-600) }),
    ).toMatchObject({ submittedAt: createdAt });
  });
});
