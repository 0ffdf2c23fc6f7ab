import axios from 'axios';

import { createApiClient } from '@/lib/api/client';
import { createSocket } from '@/lib/realtime/socket';

import accounts from '../accounts.json';
import { FAULT_MODE_PATH, type FaultMode } from '../faultModes';
import { startFaultProxy } from './faultProxy';
import { buildSampleRecords } from './sample/records';
import { startFakeApi } from './server';

const cleanups: (() => unknown)[] = [];

afterEach(() => Promise.all(cleanups.splice(0).map((cleanup) => cleanup())));

async function startProxiedApi() {
  const fakeApi = await startFakeApi(buildSampleRecords());
  const proxy = await startFaultProxy({ targetUrl: fakeApi.url, port: 0, host: '127.0.0.1' });
  cleanups.push(proxy.stop, fakeApi.stop);
  const baseUrl = `http://127.0.0.1:${proxy.port}`;
  const signIn = (email: string, password: string) =>
    createApiClient({ baseUrl }).post('/auth/login', { body: { email, password } });
  const { token } = await signIn('dana.ruiz@tendline.example', fakeApi.records.password);
  const setMode = (mode: FaultMode) => axios.put(baseUrl + FAULT_MODE_PATH, { mode });
  return { baseUrl, token, signIn, setMode, api: createApiClient({ baseUrl, token }) };
}

test.each(accounts)('signs $email in to the sample data as $role', async ({ email, password, role }) => {
  const { signIn } = await startProxiedApi();

  expect((await signIn(email, password)).user.role).toBe(role);
});

test.each([
  ['401', 'unauthenticated'],
  ['503', 'service_unavailable'],
  ['airplane', 'network_error'],
] as const)('the mode %s fails a read with %s', async (mode, code) => {
  const { api, setMode } = await startProxiedApi();

  await setMode(mode);

  await expect(api.get('/organization')).rejects.toMatchObject({ code });
});

test('the mode 403 refuses writes and answers reads', async () => {
  const { api, setMode } = await startProxiedApi();

  await setMode('403');

  await expect(api.patch('/users/me', { body: { unitSystem: 'metric' } })).rejects.toMatchObject({
    code: 'organization_suspended',
  });
  await expect(api.get('/users/me')).resolves.toMatchObject({ unitSystem: 'us' });
});

test('airplane mode closes an open socket', async () => {
  const { baseUrl, token, setMode } = await startProxiedApi();
  const socket = createSocket(baseUrl, token).connect();
  cleanups.push(() => socket.disconnect());
  await new Promise<void>((resolve) => socket.once('connect', resolve));
  const disconnection = new Promise((resolve) => socket.once('disconnect', resolve));

  await setMode('airplane');

  await expect(disconnection).resolves.toBe('transport close');
});

test('airplane mode can be turned off again', async () => {
  const { api, setMode } = await startProxiedApi();
  await setMode('airplane');

  await setMode('none');

  await expect(api.get('/health')).resolves.toEqual({ status: 'ok' });
});
