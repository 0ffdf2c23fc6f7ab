import { afterAll, expect, test } from 'vitest';
import { createTestOrganization } from '../../test/testOrganization';
import { startTestServer } from '../../test/testServer';
import { getUtcDate } from '../clock';

const server = await startTestServer();
afterAll(() => server.stop());

test.each([
  ['today', getUtcDate(server.clock), ['OH']],
  ['in the past', '2020-01-01', []],
])(
  'a license that expires %s gives the expected licensedStates',
  async (_description, expiresOn, licensedStates) => {
    const { clinician, run } = await createTestOrganization(server);

    await run(({ db }) => db.updateTable('userLicenses').set({ expiresOn }).execute());

    expect(await clinician.get('/users/me')).toMatchObject({
      licensedStates,
      licenses: [{ state: 'OH', expiresOn }],
    });
  },
);

test('a user changes their unit system', async () => {
  const { caregiver } = await createTestOrganization(server);

  await caregiver.patch('/users/me', { unitSystem: 'metric' });

  expect(await caregiver.get('/users/me')).toMatchObject({ unitSystem: 'metric' });
});

test('a user cannot change their role through their profile', async () => {
  const { caregiver } = await createTestOrganization(server);

  expect(await caregiver.patch('/users/me', { unitSystem: 'us', role: 'admin' })).toMatchObject({
    role: 'caregiver',
  });
});

test("an admin lists the organization's users of one role", async () => {
  const { admin, clinician } = await createTestOrganization(server);

  expect(await admin.get('/users?role=clinician')).toMatchObject({ items: [{ id: clinician.id }] });
});
