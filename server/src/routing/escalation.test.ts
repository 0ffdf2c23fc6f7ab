import { describe, expect, test } from 'vitest';
import {
  buildMember,
  buildPhoneStep,
  buildQueue,
  buildQueueStep,
  PHONE,
  RoutingSimulator,
} from '../../test/routingSimulator';

function createSimulator(primary = buildQueue(buildMember('silent'))) {
  return new RoutingSimulator({ primary, backup: buildQueue(buildMember('physician')) });
}

function buildMondayQueue(start: string, end: string) {
  return { members: [], hours: { timezone: 'UTC', intervals: [{ day: 1, start, end }] } };
}

describe('queue steps', () => {
  test.each([
    ['urgent', 59_999, 0],
    ['urgent', 60_000, 1],
    ['emergent', 29_999, 0],
    ['emergent', 30_000, 1],
  ] as const)(
    'an %s request with a 60 s step is after %i ms at level %i',
    (urgency, elapsedMs, expectedLevel) => {
      const simulator = createSimulator();
      const callId = simulator.request({ urgency, steps: [buildQueueStep(60)] });

      simulator.advance(elapsedMs);

      expect(simulator.getCall(callId).route.level).toBe(expectedLevel);
    },
  );

  test("a step's deadline withdraws the ringing offer and rings the next queue", () => {
    const simulator = createSimulator();
    const callId = simulator.request({ steps: [buildQueueStep(20)] });

    simulator.advance(20_000);

    expect(simulator.getEvents(callId, 'offer_withdrawn')).toMatchObject([{ userId: 'silent' }]);
    expect(simulator.getOfferHolderId(callId)).toBe('physician');
  });

  test.each([
    [99_999, 1],
    [100_000, 2],
  ])('afterSec counts from entering the level: after %i ms the level is %i', (elapsedMs, expectedLevel) => {
    const simulator = createSimulator();
    const callId = simulator.request({ steps: [buildQueueStep(60), buildPhoneStep(40)] });

    simulator.advance(elapsedMs);

    expect(simulator.getCall(callId).route.level).toBe(expectedLevel);
  });

  test('a closed queue escalates at once', () => {
    const simulator = createSimulator(buildMondayQueue('19:00', '07:00'));

    expect(simulator.getOfferHolderId(simulator.request({ steps: [buildQueueStep(60)] }))).toBe('physician');
  });

  test('a queue that closes while a request waits escalates it then', () => {
    const simulator = createSimulator(buildMondayQueue('07:00', '12:01'));
    const callId = simulator.request({ steps: [buildQueueStep(600)] });

    simulator.advance(61_000);

    expect(simulator.getCall(callId).route).toMatchObject({
      level: 1,
      levelEnteredAtMs: simulator.nowMs - 1000,
    });
  });
});

describe('with no step left', () => {
  test('each eligible member is offered once, then the request is missed', () => {
    const simulator = createSimulator(buildQueue(buildMember('first'), buildMember('second')));
    const callId = simulator.request();

    simulator.advance(60_000);

    expect(simulator.getOfferedIds(callId)).toEqual(['first', 'second']);
    expect(simulator.getCall(callId).phase).toMatchObject({ name: 'missed', reason: 'no_answer' });
  });

  test('the last decline ends the request at once', () => {
    const simulator = createSimulator();
    const callId = simulator.request();

    simulator.act(callId, 'silent', { type: 'decline' });

    expect(simulator.getCall(callId).phase).toMatchObject({ name: 'missed', reason: 'declined' });
  });

  test.each([
    ['urgent', 29_999, 'queued'],
    ['urgent', 30_000, 'missed'],
    ['emergent', 14_999, 'queued'],
    ['emergent', 15_000, 'missed'],
  ] as const)(
    'an %s request with nobody eligible is after %i ms %s',
    (urgency, elapsedMs, expectedStatus) => {
      const simulator = createSimulator(buildQueue());
      const callId = simulator.request({ urgency });

      simulator.advance(elapsedMs);

      expect(simulator.getStatus(callId)).toBe(expectedStatus);
    },
  );

  test('a member who becomes available late still gets a whole offer', () => {
    const simulator = createSimulator(buildQueue(buildMember('late', { availability: 'offline' })));
    const callId = simulator.request();
    simulator.advance(29_000);

    simulator.updateMember('late', { availability: 'available' });
    simulator.advance(29_999);

    expect(simulator.getOfferHolderId(callId)).toBe('late');
  });

  test('a closed queue misses the request at once', () => {
    const simulator = createSimulator(buildMondayQueue('19:00', '07:00'));

    expect(simulator.getCall(simulator.request()).phase).toMatchObject({
      name: 'missed',
      reason: 'queue_closed',
    });
  });
});

describe('telephone steps', () => {
  function escalateToPhone(laterSteps = [buildQueueStep(60)]) {
    const simulator = createSimulator();
    const callId = simulator.request({ steps: [buildPhoneStep(10), ...laterSteps] });
    simulator.advance(10_000);
    return { simulator, callId };
  }

  test('the request waits for the caregiver to dial the number', () => {
    const { simulator, callId } = escalateToPhone();

    expect(simulator.getCall(callId).phase).toEqual({ name: 'awaiting_dial', phone: PHONE });
  });

  test('without a dial, the next step starts after its afterSec', () => {
    const { simulator, callId } = escalateToPhone();

    simulator.advance(60_000);

    expect(simulator.getOfferHolderId(callId)).toBe('physician');
  });

  test.each([
    [119_999, 'queued'],
    [120_000, 'missed'],
  ])('without a dial or a next step, the request is after %i ms %s', (elapsedMs, expectedStatus) => {
    const { simulator, callId } = escalateToPhone([]);

    simulator.advance(elapsedMs);

    expect(simulator.getStatus(callId)).toBe(expectedStatus);
  });

  test.each([
    [899_999, 1],
    [900_000, 2],
  ])('a dial holds the step: after %i ms the level is %i', (elapsedMs, expectedLevel) => {
    const { simulator, callId } = escalateToPhone();

    simulator.act(callId, 'nurse', { type: 'dial' });
    simulator.advance(elapsedMs);

    expect(simulator.getCall(callId).route.level).toBe(expectedLevel);
  });

  test.each([
    [true, { name: 'completed', reason: 'reached_by_phone' }],
    [false, { name: 'missed', reason: 'phone_not_reached' }],
  ])('an outcome of reached=%s on the last step ends the request as %o', (reached, expectedPhase) => {
    const { simulator, callId } = escalateToPhone([]);

    simulator.act(callId, 'nurse', { type: 'dial' });
    simulator.act(callId, 'nurse', { type: 'report_phone_outcome', reached });

    expect(simulator.getCall(callId).phase).toMatchObject(expectedPhase);
  });
});
