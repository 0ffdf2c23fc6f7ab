import { createFakeServices } from '@/test/fakeServices';

import { CLOCK_TOLERANCE_MS, openIdleLock } from './idleLock';

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openUnlockedLock() {
  const { secureStorage } = createFakeServices('https://api.test');
  const idleLock = await openIdleLock(secureStorage, 'user');
  idleLock.unlock();

  function isLockedAfter(elapsedMs: number) {
    jest.advanceTimersByTime(elapsedMs);
    idleLock.lockIfIdle();
    return idleLock.isLocked();
  }

  async function restartAfter(elapsedMs: number) {
    await jest.advanceTimersByTimeAsync(0);
    jest.setSystemTime(Date.now() + elapsedMs);
    return openIdleLock(secureStorage, 'user');
  }

  return { idleLock, isLockedAfter, restartAfter };
}

test('starts locked without a stored state', async () => {
  const idleLock = await openIdleLock(createFakeServices('https://api.test').secureStorage, 'user');

  expect(idleLock.isLocked()).toBe(true);
});

test.each([
  [5 * MINUTE_MS - 1, false],
  [5 * MINUTE_MS, true],
])('after %i idle ms, isLocked is %s', async (idleMs, expected) => {
  const { isLockedAfter } = await openUnlockedLock();

  expect(isLockedAfter(idleMs)).toBe(expected);
});

test("uses the organization's timeout", async () => {
  const { idleLock, isLockedAfter } = await openUnlockedLock();

  idleLock.setTimeoutMinutes(1);

  expect(isLockedAfter(MINUTE_MS)).toBe(true);
});

test('measures from the last activity', async () => {
  const { idleLock, isLockedAfter } = await openUnlockedLock();
  jest.advanceTimersByTime(4 * MINUTE_MS);

  idleLock.recordActivity();

  expect(isLockedAfter(4 * MINUTE_MS)).toBe(false);
});

test('locks on activity that comes after the timeout', async () => {
  const { idleLock } = await openUnlockedLock();
  jest.advanceTimersByTime(5 * MINUTE_MS);

  idleLock.recordActivity();

  expect(idleLock.isLocked()).toBe(true);
});

test('stays locked on activity', async () => {
  const { idleLock } = await openUnlockedLock();
  idleLock.lock();

  idleLock.recordActivity();

  expect(idleLock.isLocked()).toBe(true);
});

test('counts the time that the device slept', async () => {
  const { isLockedAfter } = await openUnlockedLock();

  jest.setSystemTime(Date.now() + 5 * MINUTE_MS);

  expect(isLockedAfter(0)).toBe(true);
});

test.each([
  [CLOCK_TOLERANCE_MS, false],
  [CLOCK_TOLERANCE_MS + 1, true],
])('with the clock set back by %i ms, isLocked is %s', async (setBackMs, expected) => {
  const { isLockedAfter } = await openUnlockedLock();
  jest.advanceTimersByTime(2 * MINUTE_MS);

  jest.setSystemTime(Date.now() - setBackMs);

  expect(isLockedAfter(0)).toBe(expected);
});

describe('a call', () => {
  test('prevents the lock', async () => {
    const { idleLock, isLockedAfter } = await openUnlockedLock();

    idleLock.startCall();

    expect(isLockedAfter(60 * MINUTE_MS)).toBe(false);
  });

  test('that keeps running in the background prevents the lock', async () => {
    const { idleLock, isLockedAfter } = await openUnlockedLock();
    idleLock.startCall();
    idleLock.setIsInBackground(true);

    isLockedAfter(4 * MINUTE_MS);

    expect(isLockedAfter(4 * MINUTE_MS)).toBe(false);
  });

  test('that was suspended in the background does not prevent the lock', async () => {
    const { idleLock, isLockedAfter } = await openUnlockedLock();
    idleLock.startCall();

    idleLock.setIsInBackground(true);

    expect(isLockedAfter(5 * MINUTE_MS)).toBe(true);
  });

  test.each([
    [5 * MINUTE_MS - 1, false],
    [5 * MINUTE_MS, true],
  ])('that ended %i ms ago leaves isLocked %s', async (idleMs, expected) => {
    const { idleLock, isLockedAfter } = await openUnlockedLock();
    const endCall = idleLock.startCall();
    jest.advanceTimersByTime(60 * MINUTE_MS);

    endCall();

    expect(isLockedAfter(idleMs)).toBe(expected);
  });
});

describe('a restart', () => {
  test.each([
    ['within the timeout stays unlocked', 4 * MINUTE_MS, false],
    ['after the timeout locks', 5 * MINUTE_MS, true],
    ['with the clock set back locks', -MINUTE_MS, true],
  ])('%s', async (_title, elapsedMs, expected) => {
    const { restartAfter } = await openUnlockedLock();

    expect((await restartAfter(elapsedMs)).isLocked()).toBe(expected);
  });

  test('keeps a manual lock', async () => {
    const { idleLock, restartAfter } = await openUnlockedLock();

    idleLock.lock();

    expect((await restartAfter(0)).isLocked()).toBe(true);
  });

  test('remembers the last activity', async () => {
    const { idleLock, restartAfter } = await openUnlockedLock();
    jest.advanceTimersByTime(4 * MINUTE_MS);

    idleLock.recordActivity();

    expect((await restartAfter(4 * MINUTE_MS)).isLocked()).toBe(false);
  });

  test("remembers the organization's timeout", async () => {
    const { idleLock, restartAfter } = await openUnlockedLock();

    idleLock.setTimeoutMinutes(1);

    expect((await restartAfter(MINUTE_MS)).isLocked()).toBe(true);
  });
});
