import { afterAll, expect, test } from 'vitest';
import { createTestOrganization } from '../../test/testOrganization';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

test.each([
  ['caregiver', ['Maple Grove']],
  ['clinician', ['Aspen Court', 'Maple Grove']],
  ['admin', ['Aspen Court', 'Maple Grove']],
] as const)('the %s lists %j', async (role, expectedNames) => {
  const organization = await createTestOrganization(server);
  await organization.addFacility({ name: 'Aspen Court' });

  expect(await organization[role].get('/facilities')).toMatchObject({
    items: expectedNames.map((name) => ({ name })),
  });
});
