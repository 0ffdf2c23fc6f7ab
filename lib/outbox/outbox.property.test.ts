import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import partition from 'lodash/partition';

import {
  getCurrentRun,
  NETWORK_OUTCOMES,
  OutboxSimulation,
  WRITE_FAULTS,
  type SimulatedUser,
} from '@/test/outboxSimulation';

jest.mock('@/lib/reportError');

const SEED = 20_270_111;
const RUN_COUNT = 300;

const ACTIONS = ['read', 'draft', 'answer', 'fault', 'restart', 'wait', 'reconnect'] as const;
const ACTION_WEIGHTS = { read: 5, draft: 3, answer: 10, fault: 2, restart: 2, wait: 2, reconnect: 1 };

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...ACTIONS.map((action) => ({ arbitrary: fc.constant(action), weight: ACTION_WEIGHTS[action] })),
  ),
  userIndex: fc.nat(1),
  isRejected: fc.constantFrom(false, false, false, true),
  isKilled: fc.boolean(),
  requestIndex: fc.nat(3),
  outcome: fc.oneof(fc.constant('delivered' as const), fc.constantFrom(...NETWORK_OUTCOMES)),
  writeFaults: fc.array(fc.constantFrom(null, ...WRITE_FAULTS), { minLength: 1, maxLength: 3 }),
  /** A small count starts the next step in the middle of a write. Null lets everything settle. */
  microtaskCount: fc.option(fc.nat(30), { freq: 2 }),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function runStep(simulation: OutboxSimulation, user: SimulatedUser, step: Step) {
  switch (step.action) {
    case 'read':
      return simulation.saveReading(user, step.isRejected);
    case 'draft':
      return simulation.saveDraft(user);
    case 'answer':
      return simulation.answerRequest(step.requestIndex, step.outcome);
    case 'fault':
      return void user.writeFaults.push(...step.writeFaults);
    case 'restart':
      return simulation.restart(user, step.isKilled);
    case 'wait':
      return jest.advanceTimersByTimeAsync(5_000);
    case 'reconnect':
      simulation.services.connectivity.setIsConnected(false);
      return simulation.services.connectivity.setIsConnected(true);
  }
}

async function restartKilledRuns(simulation: OutboxSimulation) {
  for (const user of simulation.users) {
    if (getCurrentRun(user).isKilled) await simulation.restart(user, true);
  }
}

/** Runs `steps`, then ends the write faults. Requests can still be unanswered. */
async function runSimulation(steps: Step[]): Promise<OutboxSimulation> {
  const simulation = new OutboxSimulation();
  await simulation.addUser();
  await simulation.addUser();
  for (const step of steps) {
    const user = simulation.users[step.userIndex];
    if (user) await runStep(simulation, user, step);
    if (step.microtaskCount === null) await jest.advanceTimersByTimeAsync(0);
    for (let count = 0; count < (step.microtaskCount ?? 0); count += 1) await Promise.resolve();
    await restartKilledRuns(simulation);
  }

  for (const user of simulation.users) user.writeFaults.length = 0;
  await jest.advanceTimersByTimeAsync(0);
  await restartKilledRuns(simulation);
  return simulation;
}

async function checkProperty(check: (simulation: OutboxSimulation) => Promise<void>) {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
    async (steps) => {
      jest.clearAllTimers();
      jest.clearAllMocks();
      await AsyncStorage.clear();
      await check(await runSimulation(steps));
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('every saved reading arrives once under its author, in capture order, and a rejected one after Retry', () =>
  checkProperty(async (simulation) => {
    await simulation.drain();
    simulation.isRejecting = false;
    for (const { outbox } of simulation.users) {
      for (const { id } of outbox.getEntries()) await outbox.retryEntry(id);
    }
    await simulation.drain();

    for (const { captures, storedReadingIds, outbox } of simulation.users) {
      const expectedCaptures = captures.filter(
        ({ result, readingId }) =>
          result === 'saved' || (result === 'unknown' && storedReadingIds.includes(readingId)),
      );
      const [rejected, accepted] = partition(expectedCaptures, 'isRejected');
      expect(storedReadingIds).toEqual([...accepted, ...rejected].map(({ readingId }) => readingId));
      expect(outbox.getEntries()).toEqual([]);
    }
  }));

test('the last saved content of a draft arrives', () =>
  checkProperty(async (simulation) => {
    await simulation.drain();

    for (const { storedDraftSequence, savedDraftSequence } of simulation.users) {
      expect(storedDraftSequence).toBeGreaterThanOrEqual(savedDraftSequence);
    }
  }));

test('every entry in an outbox is on the device', () =>
  checkProperty(async (simulation) => {
    for (const user of simulation.users) expect(await simulation.findUnstoredEntryIds(user)).toEqual([]);
  }));

test('an uploader sends no surplus request', () =>
  checkProperty(async (simulation) => {
    await simulation.drain();

    expect(simulation.findSurplusRequests()).toEqual([]);
  }));
