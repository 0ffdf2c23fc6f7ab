import { afterAll, describe, expect, test } from 'vitest';
import {
  actOnCall,
  advanceTime,
  createCallOrganization,
  createQueue,
  createRingingCall,
  getCall,
  goOnDuty,
} from '../../test/callBuilders';
import { connectSocket, waitUntil } from '../../test/sockets';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

async function createQueueOfTwo() {
  const organization = await createCallOrganization(server);
  const colleague = await organization.addClinician();
  const memberIds = [organization.clinician.id, colleague.id];
  const queue = await createQueue(organization.admin, { memberIds });
  await goOnDuty(server.url, organization.clinician);
  await goOnDuty(server.url, colleague);
  return {
    ...organization,
    colleague,
    requestClinician: () => organization.requestClinician({ queueId: queue.id }),
  };
}

describe('a waiting request rings', () => {
  test('as soon as a member becomes available', async () => {
    const { caregiver, clinician, requestClinician } = await createCallOrganization(server);
    const call = await requestClinician();

    await goOnDuty(server.url, clinician);

    expect((await getCall(caregiver, call.id)).offeredTo).toBe(clinician.id);
  });

  test('as soon as an available member connects', async () => {
    const { caregiver, clinician, requestClinician } = await createCallOrganization(server);
    await clinician.put('/users/me/availability', { availability: 'available' });
    const call = await requestClinician();

    await (await connectSocket(server.url, clinician.token)).flush();

    expect([call.status, (await getCall(caregiver, call.id)).status]).toEqual(['queued', 'ringing']);
  });

  test("as soon as a member's call ends", async () => {
    const { call, caregiver, clinician, addPatient, requestClinician } = await createRingingCall(server);
    await actOnCall(clinician, call.id, 'accept');
    const waitingCall = await requestClinician({ patientId: (await addPatient()).id });

    await actOnCall(caregiver, call.id, 'end');

    expect([waitingCall.status, (await getCall(caregiver, waitingCall.id)).status]).toEqual([
      'queued',
      'ringing',
    ]);
  });

  test('as soon as an admin adds an available member', async () => {
    const { admin, queue, addClinician, requestClinician } = await createCallOrganization(server);
    const newMember = await addClinician();
    await goOnDuty(server.url, newMember);
    const call = await requestClinician();

    await admin.put(`/queues/${queue.id}`, { ...queue, memberIds: [newMember.id] });

    expect((await getCall(admin, call.id)).offeredTo).toBe(newMember.id);
  });
});

describe('idle time', () => {
  test('restarts when a call ends', async () => {
    const { caregiver, clinician, colleague, requestClinician } = await createQueueOfTwo();
    const call = await requestClinician();
    await actOnCall(clinician, call.id, 'accept');
    await actOnCall(caregiver, call.id, 'end');

    expect((await requestClinician()).offeredTo).toBe(colleague.id);
  });

  test('restarts on becoming available', async () => {
    const { clinician, colleague, requestClinician } = await createQueueOfTwo();

    await clinician.put('/users/me/availability', { availability: 'busy' });
    await clinician.put('/users/me/availability', { availability: 'available' });

    expect((await requestClinician()).offeredTo).toBe(colleague.id);
  });

  test('is kept when the same availability is sent again', async () => {
    const { clinician, requestClinician } = await createQueueOfTwo();

    await clinician.put('/users/me/availability', { availability: 'available' });

    expect((await requestClinician()).offeredTo).toBe(clinician.id);
  });
});

test('an offer moves on when its holder goes offline', async () => {
  const { caregiver, clinician, colleague, requestClinician } = await createQueueOfTwo();
  const call = await requestClinician();

  await clinician.put('/users/me/availability', { availability: 'offline' });

  expect((await getCall(caregiver, call.id)).offeredTo).toBe(colleague.id);
});

test('simultaneous requests give one clinician one offer', async () => {
  const { clinician, addPatient, requestClinician } = await createCallOrganization(server);
  await goOnDuty(server.url, clinician);
  const patients = await Promise.all(Array.from({ length: 10 }, addPatient));

  const calls = await Promise.all(patients.map(({ id }) => requestClinician({ patientId: id })));

  expect(calls.filter(({ status }) => status === 'ringing')).toHaveLength(1);
});

test('an unanswered request moves to the second queue after 60 s, at escalation level 1', async () => {
  const { admin, clinician, addClinician, requestClinician } = await createCallOrganization(server);
  const physician = await addClinician();
  const backup = await createQueue(admin, { name: 'Backup physicians', memberIds: [physician.id] });
  const escalation = [{ afterSec: 60, toQueueId: backup.id }];
  const queue = await createQueue(admin, { memberIds: [clinician.id], escalation });
  await Promise.all([goOnDuty(server.url, clinician), goOnDuty(server.url, physician)]);
  const call = await requestClinician({ queueId: queue.id });
  expect(call.nextStep).toMatchObject({ queueName: 'Backup physicians' });

  await advanceTime(server, 60_000);

  expect(await getCall(admin, call.id)).toMatchObject({
    escalationLevel: 1,
    queueId: backup.id,
    offeredTo: physician.id,
  });
});

test('a request keeps the steps that its queue had when it was made', async () => {
  const { call, admin, queue } = await createRingingCall(server, {
    escalation: [{ afterSec: 20, toPhone: '614-555-0142' }],
  });
  await admin.put(`/queues/${queue.id}`, { ...queue, escalation: [] });

  await advanceTime(server, 20_000);

  expect((await getCall(admin, call.id)).phoneNumber).toBe('+16145550142');
});

test('the poller ends a request that nobody can take', async () => {
  const { caregiver, requestClinician } = await createCallOrganization(server);
  const call = await requestClinician();

  server.clock.advance(30_000);

  await waitUntil(async () =>
    expect(await getCall(caregiver, call.id)).toMatchObject({
      status: 'missed',
      endReason: 'no_one_available',
    }),
  );
});
