import { expect, test } from 'vitest';
import { buildMember, buildQueue, buildQueueStep, RoutingSimulator } from '../../test/routingSimulator';
import type { QueueMember } from './routingPass';

function createSimulator(...members: QueueMember[]) {
  return new RoutingSimulator({ primary: buildQueue(...members), backup: buildQueue() });
}

function createSimulatorWithTwoMembers() {
  return createSimulator(buildMember('second', { idleSinceMs: 2 }), buildMember('first', { idleSinceMs: 1 }));
}

test('offers a request to the longest-idle member', () => {
  const simulator = createSimulatorWithTwoMembers();

  expect(simulator.getOfferHolderId(simulator.request())).toBe('first');
});

test('counts idle time from the end of the last call', () => {
  const simulator = createSimulatorWithTwoMembers();
  const callId = simulator.request();
  simulator.connect(callId, 'first');
  simulator.act(callId, 'first', { type: 'end' });

  expect(simulator.getOfferHolderId(simulator.request())).toBe('second');
});

test.each<[string, Partial<QueueMember>]>([
  ['inactive', { active: false }],
  ['not_licensed', { licensedStates: ['PA'] }],
  ['busy', { availability: 'busy' }],
  ['offline', { availability: 'offline' }],
  ['in_another_call', { isEngagedElsewhere: true }],
  ['unreachable', { isReachable: false }],
])('skips a member as %s', (reason, overrides) => {
  const simulator = createSimulator(
    buildMember('skipped', overrides),
    buildMember('eligible', { idleSinceMs: 1 }),
  );

  const callId = simulator.request();

  expect(simulator.getOfferHolderId(callId)).toBe('eligible');
  expect(simulator.getEvents(callId, 'skipped')).toMatchObject([{ userId: 'skipped', reason }]);
});

test('records a skip once per level, however often the request is routed', () => {
  const simulator = createSimulator(buildMember('away', { availability: 'offline' }), buildMember('silent'));
  const callId = simulator.request({ steps: [buildQueueStep(120)] });

  simulator.advance(100_000);

  expect(simulator.getEvents(callId, 'skipped')).toHaveLength(1);
});

test.each([
  ['urgent', 29_999, 'first'],
  ['urgent', 30_000, 'second'],
  ['emergent', 14_999, 'first'],
  ['emergent', 15_000, 'second'],
] as const)('an %s request after %i ms rings the %s member', (urgency, elapsedMs, expectedHolderId) => {
  const simulator = createSimulatorWithTwoMembers();
  const callId = simulator.request({ urgency });

  simulator.advance(elapsedMs);

  expect(simulator.getOfferHolderId(callId)).toBe(expectedHolderId);
});

test('moves to the next member on a decline', () => {
  const simulator = createSimulatorWithTwoMembers();
  const callId = simulator.request();

  simulator.act(callId, 'first', { type: 'decline' });

  expect(simulator.getOfferHolderId(callId)).toBe('second');
});

test('while a step is pending, offers members who timed out again after everyone else', () => {
  const simulator = createSimulatorWithTwoMembers();
  const callId = simulator.request({ steps: [buildQueueStep(120)] });

  simulator.advance(90_000);

  expect(simulator.getOfferedIds(callId)).toEqual(['first', 'second', 'first', 'second']);
});

test('never offers a request again to a member who declined it', () => {
  const simulator = createSimulatorWithTwoMembers();
  const callId = simulator.request({ steps: [buildQueueStep(120)] });

  simulator.act(callId, 'first', { type: 'decline' });
  simulator.advance(60_000);

  expect(simulator.getOfferedIds(callId)).toEqual(['first', 'second', 'second', 'second']);
});

test('gives a member one offer at a time', () => {
  const simulator = createSimulator(buildMember('only'));
  simulator.request();

  expect(simulator.getStatus(simulator.request())).toBe('queued');
});

test('serves the most urgent waiting request first', () => {
  const simulator = createSimulator(buildMember('late', { availability: 'offline' }));
  simulator.request({ urgency: 'routine' });
  simulator.request({ urgency: 'urgent' });
  simulator.advance(1000);
  const emergentId = simulator.request({ urgency: 'emergent' });

  simulator.updateMember('late', { availability: 'available' });

  expect(simulator.getOfferHolderId(emergentId)).toBe('late');
});

test('serves the oldest of equally urgent requests first', () => {
  const simulator = createSimulator(buildMember('late', { availability: 'offline' }));
  const olderId = simulator.request();
  simulator.advance(1);
  simulator.request();
  simulator.state.calls.reverse();

  simulator.updateMember('late', { availability: 'available' });

  expect(simulator.getOfferHolderId(olderId)).toBe('late');
});

test('withdraws an offer when its holder goes offline', () => {
  const simulator = createSimulatorWithTwoMembers();
  const callId = simulator.request();

  simulator.updateMember('first', { availability: 'offline' });

  expect(simulator.getOfferHolderId(callId)).toBe('second');
});

test('keeps an offer when its holder only loses the connection', () => {
  const simulator = createSimulatorWithTwoMembers();
  const callId = simulator.request();

  simulator.updateMember('first', { isReachable: false });

  expect(simulator.getOfferHolderId(callId)).toBe('first');
});

test('withdraws an offer when its holder picks up another request', () => {
  const simulator = createSimulator(buildMember('only'));
  const offeredId = simulator.request({ urgency: 'routine', steps: [buildQueueStep(60)] });
  const waitingId = simulator.request({ urgency: 'emergent' });

  simulator.act(waitingId, 'only', { type: 'accept' });

  expect([simulator.getStatus(offeredId), simulator.getStatus(waitingId)]).toEqual(['queued', 'accepted']);
});
