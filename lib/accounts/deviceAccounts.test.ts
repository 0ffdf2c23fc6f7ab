import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { openUserCache } from '@/lib/cache/userCache';
import { createAccountsFixture } from '@/test/accountsFixture';

import { SIGNED_OUT_RETENTION_MS } from './deviceAccounts';
import { savePin } from './unlockMethods';

const MAX_KEYCHAIN_VALUE_BYTES = 2048;

/** Dana takes a reading offline, and Sam is at the screen. */
async function createSwitchedOutFixture() {
  const fixture = await createAccountsFixture();
  const { dana, sam } = fixture;
  const samToken = await fixture.signIn(sam);
  const danaToken = await fixture.signIn(dana);
  fixture.setIsOnline(false);
  await fixture.addReading(dana);
  await fixture.getAccounts().switchUser(sam.id);
  return { ...fixture, danaToken, samToken };
}

describe('a switched-out user', () => {
  test('uploads under their own name', async () => {
    const { api, dana, setIsOnline } = await createSwitchedOutFixture();

    setIsOnline(true);

    await waitFor(() => expect(api.records.vitals).toMatchObject([{ takenBy: dana.id }]));
  });

  test('uploads after a restart', async () => {
    const { api, dana, restart, setIsOnline } = await createSwitchedOutFixture();
    await restart();

    setIsOnline(true);

    await waitFor(() => expect(api.records.vitals).toMatchObject([{ takenBy: dana.id }]));
  });

  test('has their unsent items counted after a restart', async () => {
    const { dana, sam, restart, getAccounts } = await createSwitchedOutFixture();

    await restart();

    await waitFor(() => expect(getAccounts().data.getUnsentCounts()).toEqual({ [dana.id]: 1, [sam.id]: 0 }));
  });

  test('loses their push token', async () => {
    const { api, dana, sam, signIn } = await createAccountsFixture();
    await signIn(dana);

    await signIn(sam);

    await waitFor(() => expect(api.getRequests('DELETE /push-token')).toHaveLength(1));
  });
});

describe('a 401 for a switched-out user', () => {
  async function createExpiredFixture() {
    const fixture = await createSwitchedOutFixture();
    const { api, dana, services } = fixture;
    const cache = await openUserCache(services, dana.id);
    await cache.writeEntry(['patient', 'id'], {}, { updatedAt: Date.now(), usedAt: Date.now() });
    api.records.userIdsByToken.delete(fixture.danaToken);
    fixture.setIsOnline(true);
    await waitFor(() => expect(fixture.getAccount(dana).token).toBeNull());
    return fixture;
  }

  test('leaves the active user signed in', async () => {
    const { sam, samToken, getAccount, getAccounts } = await createExpiredFixture();

    expect(getAccounts().registry.getSnapshot().activeUserId).toBe(sam.id);
    expect(getAccount(sam).token).toBe(samToken);
  });

  test('removes their cached charts', async () => {
    const { services } = await createExpiredFixture();

    await waitFor(() => expect(services.files.contents.size).toBe(0));
  });

  test('keeps their outbox for their next sign-in', async () => {
    const { api, dana, signIn } = await createExpiredFixture();

    await signIn(dana);

    await waitFor(() => expect(api.records.vitals).toMatchObject([{ takenBy: dana.id }]));
  });
});

test("a late 401 for a user's previous token leaves the new one", async () => {
  const { dana, signIn, getAccount, getAccounts } = await createAccountsFixture();
  const previousToken = await signIn(dana);
  const token = await signIn(dana);

  await getAccounts().expireToken(previousToken);

  expect(getAccount(dana).token).toBe(token);
});

test('a second sign-in revokes the previous token', async () => {
  const { api, dana, signIn } = await createAccountsFixture();
  await signIn(dana);

  const token = await signIn(dana);

  await waitFor(() => expect([...api.records.userIdsByToken.keys()]).toEqual([token]));
});

test("a second user turns off the first one's biometrics", async () => {
  const { dana, sam, signIn, getAccount, getAccounts } = await createAccountsFixture();
  await signIn(dana);
  await getAccounts().registry.updateAccount(dana.id, { isBiometricsEnabled: true });

  await signIn(sam);

  expect(getAccount(dana).isBiometricsEnabled).toBe(false);
});

describe('a sign-out without a connection', () => {
  async function createSignedOutFixture({ hasUnsentItem = false } = {}) {
    const fixture = await createAccountsFixture();
    await fixture.signIn(fixture.dana);
    fixture.setIsOnline(false);
    if (hasUnsentItem) await fixture.addReading(fixture.dana);
    await fixture.getAccounts().signOut(fixture.dana.id);
    return fixture;
  }

  async function restartAfterRetention({
    dana,
    getAccounts,
    restart,
  }: Awaited<ReturnType<typeof createAccountsFixture>>) {
    const signedOutAtMs = Date.now() - SIGNED_OUT_RETENTION_MS - 1;
    await getAccounts().registry.updateAccount(dana.id, { signedOutAtMs });
    await restart();
    await waitFor(() => expect(getAccounts().data.findOutbox(dana.id)).toBeDefined());
  }

  test('revokes the session when the connection returns after a restart', async () => {
    const { api, restart, setIsOnline } = await createSignedOutFixture();
    await restart();

    setIsOnline(true);

    await waitFor(() => expect(api.records.userIdsByToken.size).toBe(0));
  });

  test('keeps the unsent items without uploading them', async () => {
    const { dana, getAccount, getAccounts, setIsOnline } = await createSignedOutFixture({
      hasUnsentItem: true,
    });

    setIsOnline(true);

    await waitFor(() => expect(getAccount(dana).tokensToRevoke).toEqual([]));
    expect(getAccounts().data.getUnsentCounts()).toEqual({ [dana.id]: 1 });
  });

  test('is forgotten after 30 days', async () => {
    const fixture = await createSignedOutFixture();

    await restartAfterRetention(fixture);

    expect(fixture.getAccounts().registry.getSnapshot().accounts).toEqual([]);
  });

  test('is remembered for as long as an item is unsent', async () => {
    const fixture = await createSignedOutFixture({ hasUnsentItem: true });

    await restartAfterRetention(fixture);

    expect(fixture.getAccounts().registry.getSnapshot().accounts).toHaveLength(1);
  });
});

test('a new installation finds no account in the keychain of the previous one', async () => {
  const { dana, signIn, restart, getAccounts } = await createAccountsFixture();
  await signIn(dana);
  await AsyncStorage.clear();

  await restart();

  expect(getAccounts().registry.getSnapshot()).toMatchObject({ accounts: [], activeUserId: null });
});

test('a keychain value stays under 2 KB, with many tokens to revoke', async () => {
  const { dana, services, getAccounts, setIsOnline } = await createAccountsFixture();
  const user = { ...dana, name: 'N'.repeat(200), email: 'e'.repeat(254) };
  setIsOnline(false);

  for (let index = 0; index < 50; index += 1)
    await getAccounts().signIn(user, String(index).padStart(43, 't'));
  await savePin(getAccounts().registry, services.cryptography, dana.id, '274906');

  const sizes = [...services.secureStorage.items.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(MAX_KEYCHAIN_VALUE_BYTES);
});

test('an account that the keychain could not read survives the sign-in of a colleague', async () => {
  const { services, dana, sam, signIn, restart, getAccount } = await createAccountsFixture();
  const token = await signIn(dana);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest
    .spyOn(services.secureStorage, 'getItem')
    .mockRejectedValueOnce(new Error('errSecInteractionNotAllowed'));
  await restart();
  await signIn(sam);

  await restart();

  expect(getAccount(dana).token).toBe(token);
});
