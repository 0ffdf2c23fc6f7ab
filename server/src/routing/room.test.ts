import { describe, expect, test } from 'vitest';
import { buildMember, buildQueue, buildQueueStep, RoutingSimulator } from '../../test/routingSimulator';

function requestClinician(options: Parameters<RoutingSimulator['request']>[0] = {}) {
  const simulator = new RoutingSimulator({
    primary: buildQueue(buildMember('first'), buildMember('second', { idleSinceMs: 1 })),
    backup: buildQueue(buildMember('physician')),
  });
  return { simulator, callId: simulator.request(options) };
}

describe('an accepted request', () => {
  test('is in a call once both participants have joined', () => {
    const { simulator, callId } = requestClinician();

    simulator.connect(callId, 'first');

    expect(simulator.getStatus(callId)).toBe('in_call');
  });

  test.each([
    [59_999, 'accepted'],
    [60_000, 'ringing'],
  ])('that only one participant joined is after %i ms %s', (elapsedMs, expectedStatus) => {
    const { simulator, callId } = requestClinician({ urgency: 'emergent' });
    simulator.act(callId, 'first', { type: 'accept' });
    simulator.act(callId, 'nurse', { type: 'join' });

    simulator.advance(elapsedMs);

    expect(simulator.getStatus(callId)).toBe(expectedStatus);
  });

  test('returns to its own queue, where another member is rung first', () => {
    const { simulator, callId } = requestClinician({ steps: [buildQueueStep(60)] });
    simulator.act(callId, 'first', { type: 'accept' });

    simulator.advance(60_000);

    expect(simulator.getOfferHolderId(callId)).toBe('second');
  });

  test('escalates when nobody joins for the second time at one level', () => {
    const { simulator, callId } = requestClinician({ steps: [buildQueueStep(600)] });
    simulator.act(callId, 'first', { type: 'accept' });
    simulator.advance(60_000);
    simulator.act(callId, 'second', { type: 'accept' });

    simulator.advance(60_000);

    expect(simulator.getOfferHolderId(callId)).toBe('physician');
  });

  test('returns to its queue when the clinician hangs up before the visit starts', () => {
    const { simulator, callId } = requestClinician();
    simulator.act(callId, 'first', { type: 'accept' });

    simulator.act(callId, 'first', { type: 'end' });

    expect(simulator.getOfferHolderId(callId)).toBe('second');
  });

  test('ends when the requester hangs up before the visit starts', () => {
    const { simulator, callId } = requestClinician();
    simulator.act(callId, 'first', { type: 'accept' });

    simulator.act(callId, 'nurse', { type: 'end' });

    expect(simulator.getCall(callId).phase).toEqual({ name: 'completed', reason: 'ended_before_connect' });
  });
});

describe('a dropped call', () => {
  function dropCall() {
    const { simulator, callId } = requestClinician({ urgency: 'emergent' });
    simulator.connect(callId, 'first');
    simulator.apply({ type: 'leave', callId, userId: 'nurse' });
    return { simulator, callId };
  }

  test.each([
    [59_999, 'in_call'],
    [60_000, 'completed'],
  ])('is after %i ms %s, even when emergent', (elapsedMs, expectedStatus) => {
    const { simulator, callId } = dropCall();

    simulator.advance(elapsedMs);

    expect(simulator.getStatus(callId)).toBe(expectedStatus);
  });

  test('continues when the participant rejoins in time', () => {
    const { simulator, callId } = dropCall();
    simulator.advance(59_000);

    simulator.act(callId, 'nurse', { type: 'join' });
    simulator.advance(600_000);

    expect(simulator.getStatus(callId)).toBe('in_call');
  });

  test('gets no extra time when the other participant drops too', () => {
    const { simulator, callId } = dropCall();
    simulator.advance(30_000);

    simulator.apply({ type: 'leave', callId, userId: 'first' });
    simulator.advance(30_000);

    expect(simulator.getCall(callId).phase).toEqual({ name: 'completed', reason: 'connection_lost' });
  });
});
