import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'node:crypto';

import { startFakeApi } from '@/dev/fake-api/server';
import { DeviceAccounts } from '@/lib/accounts/deviceAccounts';
import { createApiClient } from '@/lib/api/client';
import type { User } from '@/lib/api/types';
import type { NewOutboxEntry } from '@/lib/outbox/types';

import { buildPatient, buildRecords, buildUser } from './builders';
import { createFakeServices } from './fakeServices';

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
  await AsyncStorage.clear();
});

export function buildReadingEntry(patientId: string): NewOutboxEntry {
  const takenAt = new Date().toISOString();
  return {
    patient: { id: patientId, displayName: 'Alvarez, Rosa' },
    write: {
      type: 'reading',
      body: { id: randomUUID(), patientId, type: 'hr', value: 72, unit: 'bpm', takenAt },
    },
  };
}

/** A device's accounts on the fake API, without React. Dana and Sam are not signed in yet. */
export async function createAccountsFixture() {
  const [dana, sam] = [buildUser(), buildUser({ name: 'Sam Okafor' })];
  const patient = buildPatient();
  const api = await startFakeApi(buildRecords({ users: [dana, sam], patients: [patient] }));
  const services = createFakeServices(api.url);
  let accounts = new DeviceAccounts(services);
  let stopWork = accounts.startBackgroundWork();
  cleanups.push(
    () => api.stop(),
    () => stopWork(),
  );

  return {
    api,
    services,
    dana,
    sam,
    getAccounts: () => accounts,
    getAccount: (user: User) => accounts.registry.getAccount(user.id),
    /** Resolves to the new token. */
    async signIn(user: User) {
      const body = { email: user.email, password: api.records.password };
      const { token } = await createApiClient({ baseUrl: api.url }).post('/auth/login', { body });
      await accounts.data.openData(user.id);
      await accounts.signIn(user, token);
      return token;
    },
    async addReading(user: User) {
      await (await accounts.data.openData(user.id)).outbox.addEntry(buildReadingEntry(patient.id));
    },
    setIsOnline(isOnline: boolean) {
      api.setFault(isOnline ? null : { type: 'disconnect' });
      services.connectivity.setIsConnected(isOnline);
    },
    async restart() {
      stopWork();
      accounts = new DeviceAccounts(services);
      stopWork = accounts.startBackgroundWork();
      await accounts.load();
    },
  };
}
