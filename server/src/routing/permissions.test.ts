import { describe, expect, test } from 'vitest';
import { buildMember, buildQueue, buildQueueStep, RoutingSimulator } from '../../test/routingSimulator';

function createSimulator() {
  return new RoutingSimulator({
    primary: buildQueue(
      buildMember('first'),
      buildMember('busy', { availability: 'busy' }),
      buildMember('unlicensed', { licensedStates: ['PA'] }),
    ),
    backup: buildQueue(buildMember('physician')),
  });
}

describe('a late answer', () => {
  test('loses to a deadline that no poll has seen yet', () => {
    const simulator = createSimulator();
    const callId = simulator.request({ steps: [buildQueueStep(30)] });

    simulator.nowMs += 30_000;

    expect(simulator.act(callId, 'first', { type: 'accept' })).toBe('offer_expired');
  });

  test('learns that the request was cancelled', () => {
    const simulator = createSimulator();
    const callId = simulator.request();
    simulator.act(callId, 'nurse', { type: 'cancel' });

    expect(simulator.act(callId, 'first', { type: 'accept' })).toBe('request_cancelled');
  });

  test('cannot cancel an accepted request', () => {
    const simulator = createSimulator();
    const callId = simulator.request();
    simulator.act(callId, 'first', { type: 'accept' });

    expect(simulator.act(callId, 'nurse', { type: 'cancel' })).toBe('request_already_accepted');
  });

  test('may end a call that the other side has just ended', () => {
    const simulator = createSimulator();
    const callId = simulator.request();
    simulator.connect(callId, 'first');
    simulator.act(callId, 'first', { type: 'end' });

    expect(simulator.act(callId, 'nurse', { type: 'end' })).toBeNull();
  });
});

describe('picking up a waiting request', () => {
  test.each([
    ['busy', null],
    ['first', 'offer_expired'],
    ['unlicensed', 'not_licensed'],
    ['physician', 'offer_expired'],
    ['nurse', 'forbidden'],
  ])('that "first" declined answers "%s" with rejection %s', (userId, expectedRejection) => {
    const simulator = createSimulator();
    const callId = simulator.request({ steps: [buildQueueStep(60)] });
    simulator.act(callId, 'first', { type: 'decline' });

    expect(simulator.act(callId, userId, { type: 'accept' })).toBe(expectedRejection);
  });

  test('is rejected during another call', () => {
    const simulator = createSimulator();
    simulator.connect(simulator.request(), 'first');

    expect(simulator.act(simulator.request(), 'first', { type: 'accept' })).toBe('already_in_call');
  });
});

describe('a call to a site', () => {
  test('goes to the first caregiver who accepts', () => {
    const simulator = createSimulator();
    const { callId } = simulator.callSite('first');

    const rejections = ['aide', 'nurse'].map((userId) => simulator.act(callId, userId, { type: 'accept' }));

    expect(rejections).toEqual([null, 'request_already_accepted']);
  });

  test.each([
    [['aide'], 'ringing'],
    [['aide', 'nurse'], 'missed'],
  ])('that %j declined is %s', (userIds, expectedStatus) => {
    const simulator = createSimulator();
    const { callId } = simulator.callSite('first');

    for (const userId of userIds) simulator.act(callId, userId, { type: 'decline' });

    expect(simulator.getStatus(callId)).toBe(expectedStatus);
  });

  test.each([
    [29_999, 'ringing'],
    [30_000, 'missed'],
  ])('is after %i ms %s', (elapsedMs, expectedStatus) => {
    const simulator = createSimulator();
    const { callId } = simulator.callSite('first');

    simulator.advance(elapsedMs);

    expect(simulator.getStatus(callId)).toBe(expectedStatus);
  });

  test("needs a license in the facility's state", () => {
    expect(createSimulator().callSite('unlicensed').rejection).toBe('not_licensed');
  });

  test('keeps its clinician from being offered a request', () => {
    const simulator = createSimulator();
    simulator.callSite('first');

    expect(simulator.getStatus(simulator.request())).toBe('queued');
  });
});
