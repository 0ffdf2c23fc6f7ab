import { afterAll, expect, test } from 'vitest';
import accounts from '../../dev/accounts.json';
import type { LoginResponse } from '../src/auth/schemas';
import { createApiClient } from '../test/apiClient';
import { startTestServer } from '../test/testServer';
import { seedDemoIfMissing } from './demoAccounts';
import { getCyclicItem } from './random';

const server = await startTestServer();
afterAll(() => server.stop());
await seedDemoIfMissing(server.context);

function logIn(account: { email: string; password: string }): Promise<LoginResponse> {
  return createApiClient(server.url).post('/auth/login', account);
}

test.each(accounts)('$email logs in as $role', async (account) => {
  expect(await logIn(account)).toMatchObject({ user: { role: account.role } });
});

test('the demo caregiver finds Rosa Alvarez with a low SpO2', async () => {
  const { token } = await logIn(getCyclicItem(accounts, 0));

  expect(await createApiClient(server.url, token).get('/patients?search=20418')).toMatchObject({
    items: [
      { familyName: 'Alvarez', codeStatus: 'dnr', alertReading: { type: 'spo2', value: 89, flag: 'low' } },
    ],
  });
});

test('seeding again adds nothing', async () => {
  await seedDemoIfMissing(server.context);

  expect(await server.context.systemDb.selectFrom('patients').select('id').execute()).toHaveLength(60);
});
