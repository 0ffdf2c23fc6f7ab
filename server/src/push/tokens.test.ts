import { afterAll, expect, test } from 'vitest';
import { createTestOrganization } from '../../test/testOrganization';
import { startTestServer } from '../../test/testServer';
import { loadDevices } from './tokens';

const server = await startTestServer();
afterAll(() => server.stop());

test("removing a session's push token leaves the other users' tokens", async () => {
  const { orgId, caregiver, clinician } = await createTestOrganization(server);
  await caregiver.put('/push-token', { platform: 'ios', token: 'tablet' });
  await clinician.put('/push-token', { platform: 'ios', token: 'phone' });

  await caregiver.send('DELETE', '/push-token');

  expect(await loadDevices(server.context, orgId, [caregiver.id, clinician.id])).toMatchObject([
    { userId: clinician.id, token: 'phone' },
  ]);
});
