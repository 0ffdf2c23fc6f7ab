import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { createCallOrganization, createQueue, createRingingCall, goOnDuty } from '../../test/callBuilders';
import { createTestOrganization } from '../../test/testOrganization';
import { startTestServer } from '../../test/testServer';
import type { ErrorResponse } from '../http/schemas';

const server = await startTestServer();
afterAll(() => server.stop());

const PHONE_STEP = { afterSec: 60, toPhone: '614-555-0142' };
const ALL_DAY = { day: 1, start: '00:00', end: '00:00' };

describe('a queue', () => {
  test('stores telephone numbers in E.164', async () => {
    const { admin } = await createTestOrganization(server);

    expect(
      await createQueue(admin, { escalation: [PHONE_STEP], fallbackPhone: '(614) 555 0199' }),
    ).toMatchObject({
      escalation: [{ afterSec: 60, toQueueId: null, toPhone: '+16145550142' }],
      fallbackPhone: '+16145550199',
    });
  });

  test('is created once by a retried request', async () => {
    const { admin } = await createTestOrganization(server);
    const id = randomUUID();

    await createQueue(admin, { id });
    await createQueue(admin, { id });

    expect(await admin.get('/queues')).toMatchObject({ items: [{ id }] });
  });

  test('refuses an edit of an older revision', async () => {
    const { admin, queue } = await createCallOrganization(server);
    await admin.put(`/queues/${queue.id}`, { ...queue, name: 'Nights' });

    const response = await admin.send('PUT', `/queues/${queue.id}`, { ...queue, name: 'Weekends' });

    expect(response).toMatchObject({ status: 409, body: { code: 'revision_conflict' } });
  });

  test.each(['caregiver', 'clinician'] as const)('cannot be edited by a %s', async (role) => {
    const { queue, ...users } = await createCallOrganization(server);

    expect((await users[role].send('PUT', `/queues/${queue.id}`, queue)).status).toBe(403);
  });

  test('is not found by another organization', async () => {
    const { queue } = await createCallOrganization(server);
    const { admin } = await createTestOrganization(server);

    expect((await admin.send('GET', `/queues/${queue.id}`)).status).toBe(404);
  });
});

describe('validation', () => {
  async function getInvalidPaths(
    organization: Awaited<ReturnType<typeof createCallOrganization>>,
    changes: object,
  ) {
    const { admin, queue } = organization;
    const response = await admin.send<ErrorResponse>('PUT', `/queues/${queue.id}`, { ...queue, ...changes });
    return Object.keys(response.body.fieldErrors ?? {});
  }

  test.each([
    ['no target', { afterSec: 60 }, 'escalation.0'],
    ['two targets', { ...PHONE_STEP, toQueueId: randomUUID() }, 'escalation.0'],
    ['an unknown queue', { afterSec: 60, toQueueId: randomUUID() }, 'escalation.0.toQueueId'],
    ['9 s', { ...PHONE_STEP, afterSec: 9 }, 'escalation.0.afterSec'],
    ['3601 s', { ...PHONE_STEP, afterSec: 3601 }, 'escalation.0.afterSec'],
  ])('refuses a step with %s', async (_description, step, expectedPath) => {
    expect(await getInvalidPaths(await createCallOrganization(server), { escalation: [step] })).toEqual([
      expectedPath,
    ]);
  });

  test.each([10, 3600])('accepts 10 steps of %i s', async (afterSec) => {
    const escalation = Array.from({ length: 10 }, () => ({ ...PHONE_STEP, afterSec }));

    expect((await createCallOrganization(server, { escalation })).queue.escalation).toHaveLength(10);
  });

  test.each(['911', '+1 911', '911-555-0142', '112', '988', '555-0142', '614-555-0142 x12', 'call me'])(
    'refuses the telephone number "%s"',
    async (toPhone) => {
      const changes = { escalation: [{ afterSec: 60, toPhone }], fallbackPhone: toPhone };

      expect(await getInvalidPaths(await createCallOrganization(server), changes)).toEqual([
        'escalation.0.toPhone',
        'fallbackPhone',
      ]);
    },
  );

  test.each([
    ['11 steps', { escalation: Array.from({ length: 11 }, () => PHONE_STEP) }, 'escalation'],
    ['501 members', { memberIds: Array.from({ length: 501 }, () => randomUUID()) }, 'memberIds'],
    ['an unknown time zone', { hours: { timezone: 'Ohio', intervals: [] } }, 'hours.timezone'],
    ['day 7', { hours: { timezone: 'UTC', intervals: [{ ...ALL_DAY, day: 7 }] } }, 'hours.intervals.0.day'],
    [
      '24:00',
      { hours: { timezone: 'UTC', intervals: [{ ...ALL_DAY, end: '24:00' }] } },
      'hours.intervals.0.end',
    ],
    ['a NUL character', { name: 'a\0b' }, 'name'],
  ])('refuses %s', async (_description, changes, expectedPath) => {
    expect(await getInvalidPaths(await createCallOrganization(server), changes)).toEqual([expectedPath]);
  });

  test('refuses a step to the queue itself', async () => {
    const organization = await createCallOrganization(server);
    const escalation = [{ afterSec: 60, toQueueId: organization.queue.id }];

    expect(await getInvalidPaths(organization, { escalation })).toEqual(['escalation.0.toQueueId']);
  });

  test("admits only the organization's own active clinicians", async () => {
    const organization = await createCallOrganization(server);
    const users = [
      organization.caregiver,
      await organization.addUser({ role: 'clinician', active: false }),
      (await createTestOrganization(server)).clinician,
    ];

    for (const { id } of users)
      expect(await getInvalidPaths(organization, { memberIds: [id] })).toEqual(['memberIds']);
  });
});

describe('the queue list', () => {
  test.each([
    ['OH', 1],
    ['IN', 0],
  ])('for a facility in %s counts %i available members', async (state, availableCount) => {
    const { admin, clinician, addFacility } = await createCallOrganization(server);
    await goOnDuty(server.url, clinician);
    const facility = await addFacility({ state });

    expect(await admin.get(`/queues?facilityId=${facility.id}`)).toMatchObject({
      items: [{ availableCount }],
    });
  });

  test('does not count a member who holds an offer', async () => {
    const { caregiver } = await createRingingCall(server);

    expect(await caregiver.get('/queues')).toMatchObject({ items: [{ availableCount: 0 }] });
  });

  test('shows coverage to admins only', async () => {
    const { admin, caregiver, addFacility } = await createCallOrganization(server);
    await addFacility({ name: 'Riverbend', state: 'IN' });

    const coverage = {
      unlicensedStates: [{ state: 'IN', facilityNames: ['Riverbend'] }],
      uncoveredHours: [],
    };
    expect(await admin.get('/queues')).toMatchObject({ items: [{ coverage }] });
    expect(await caregiver.get('/queues')).toMatchObject({ items: [{ coverage: null }] });
  });
});

test("an unsaved queue's coverage includes its escalation queues", async () => {
  const { admin, queue } = await createCallOrganization(server);
  const draft = { memberIds: [], escalation: [{ afterSec: 60, toQueueId: queue.id }] };

  expect(await admin.post('/queues/coverage', draft)).toEqual({ unlicensedStates: [], uncoveredHours: [] });
});
