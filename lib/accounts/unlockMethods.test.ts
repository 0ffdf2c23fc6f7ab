import { StorageError } from '@/lib/storage/StorageError';
import { createAccountsFixture } from '@/test/accountsFixture';

import { canOfferBiometrics, canUsePin, checkPin, savePin, verifyPassword } from './unlockMethods';

const PIN = '274906';
const WRONG_PIN = '583017';

async function createPinFixture() {
  const fixture = await createAccountsFixture();
  const { dana, services, getAccounts } = fixture;
  await fixture.signIn(dana);
  await savePin(getAccounts().registry, services.cryptography, dana.id, PIN);

  const tryPin = (pin: string) => checkPin(getAccounts().registry, services.cryptography, dana.id, pin);
  async function tryWrongPins(count: number) {
    for (let attempt = 0; attempt < count; attempt += 1) await tryPin(WRONG_PIN);
  }
  return { ...fixture, tryPin, tryWrongPins };
}

test('stores no PIN in plaintext', async () => {
  const { services } = await createPinFixture();

  expect([...services.secureStorage.items.values()].join()).not.toContain(PIN);
});

test.each([
  [4, true],
  [5, false],
])('after %i wrong PINs, the correct one passes: %s', async (count, isCorrect) => {
  const { tryPin, tryWrongPins } = await createPinFixture();

  await tryWrongPins(count);

  expect(await tryPin(PIN)).toMatchObject({ isCorrect });
});

test('the correct PIN restores the attempts', async () => {
  const { tryPin, tryWrongPins } = await createPinFixture();
  await tryWrongPins(4);

  await tryPin(PIN);

  expect(await tryPin(WRONG_PIN)).toEqual({ isCorrect: false, remainingAttemptCount: 4 });
});

test('a restart restores no attempt', async () => {
  const { tryPin, tryWrongPins, restart } = await createPinFixture();
  await tryWrongPins(3);

  await restart();

  expect(await tryPin(WRONG_PIN)).toEqual({ isCorrect: false, remainingAttemptCount: 1 });
});

test('an attempt that cannot be stored is not checked', async () => {
  const { services, tryPin } = await createPinFixture();
  jest.spyOn(services.secureStorage, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(tryPin(PIN)).rejects.toThrow(StorageError);
});

test('an attempt that cannot be stored is not counted', async () => {
  const { services, tryPin } = await createPinFixture();
  jest.spyOn(services.secureStorage, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(tryPin(PIN)).rejects.toThrow(StorageError);

  expect(await tryPin(WRONG_PIN)).toEqual({ isCorrect: false, remainingAttemptCount: 4 });
});

test('a new PIN that cannot be stored leaves the previous one', async () => {
  const { dana, services, getAccounts, tryPin } = await createPinFixture();
  jest.spyOn(services.secureStorage, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(savePin(getAccounts().registry, services.cryptography, dana.id, WRONG_PIN)).rejects.toThrow(
    StorageError,
  );

  expect(await tryPin(PIN)).toEqual({ isCorrect: true });
});

test('the password restores the attempts', async () => {
  const { api, dana, getAccounts, tryPin, tryWrongPins } = await createPinFixture();
  await tryWrongPins(5);

  await verifyPassword(getAccounts().registry, api.url, dana.id, api.records.password);

  expect(await tryPin(PIN)).toEqual({ isCorrect: true });
});

test('the PIN does not undo a sign-out', async () => {
  const { dana, getAccount, getAccounts } = await createPinFixture();

  await getAccounts().signOut(dana.id);

  expect(canUsePin(getAccount(dana))).toBe(false);
});

test('the PIN works again after the next sign-in', async () => {
  const { dana, getAccounts, signIn, tryPin } = await createPinFixture();
  await getAccounts().signOut(dana.id);

  await signIn(dana);

  expect(await tryPin(PIN)).toEqual({ isCorrect: true });
});

test('biometrics are not offered after a colleague has used the device and signed out', async () => {
  const { dana, sam, signIn, getAccount, getAccounts } = await createPinFixture();

  await signIn(sam);
  await getAccounts().signOut(sam.id);

  expect(canOfferBiometrics(getAccount(dana), getAccounts().registry.getSnapshot().accounts)).toBe(false);
});
