import { afterAll, expect, test } from 'vitest';
import { GENERATED_USER_PASSWORD as password } from '../../dev/records';
import { createApiClient } from '../../test/apiClient';
import { buildError } from '../../test/expectedErrors';
import { createTestOrganization } from '../../test/testOrganization';
import { startTestServer } from '../../test/testServer';
import { MAX_ATTEMPTS_PER_ADDRESS } from './loginLimiter';

const server = await startTestServer();
afterAll(() => server.stop());

const anonymous = createApiClient(server.url);

function verifyPassword(credentials: { email: string; password: string }) {
  return anonymous.send('POST', '/auth/verify-password', credentials);
}

test('accepts the correct password', async () => {
  const { caregiver } = await createTestOrganization(server);

  expect(await verifyPassword({ email: caregiver.email, password })).toMatchObject({ status: 204 });
});

test('refuses a wrong password', async () => {
  const { caregiver } = await createTestOrganization(server);

  expect(await verifyPassword({ email: caregiver.email, password: 'incorrect' })).toMatchObject(
    buildError(401, 'invalid_credentials'),
  );
});

test('is audited', async () => {
  const { admin, caregiver } = await createTestOrganization(server);

  await verifyPassword({ email: caregiver.email, password });

  expect(await admin.get('/audit-events')).toMatchObject({
    items: expect.arrayContaining([
      expect.objectContaining({ action: 'user.verify_password', userId: caregiver.id }),
    ]),
  });
});

test('counts toward the attempt limit of the login', async () => {
  const { email } = (await createTestOrganization(server)).caregiver;

  for (let attempt = 0; attempt < MAX_ATTEMPTS_PER_ADDRESS; attempt += 1) {
    await verifyPassword({ email, password: 'incorrect' });
  }

  expect(await anonymous.send('POST', '/auth/login', { email, password })).toMatchObject({ status: 429 });
});
