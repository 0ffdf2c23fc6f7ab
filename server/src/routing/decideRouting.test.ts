import { URGENCIES } from '@tendline/clinical-rules';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import {
  buildMember,
  buildPhoneStep,
  buildQueueStep,
  CAREGIVER_IDS,
  RoutingSimulator,
} from '../../test/routingSimulator';
import { getOccupiedUserIds, getOfferHolderId } from './callState';
import type { CallEventType } from './timeline';

// Each test computes thousands of scenarios, which is slow on a busy machine.
vi.setConfig({ testTimeout: 180_000 });

const RUN_OPTIONS = { seed: 20270111, numRuns: 2500 };
const CLINICIAN_IDS = ['a', 'b', 'c', 'd'];
const QUEUE_IDS = ['primary', 'backup', 'closed'];
const CLOSED_HOURS = { timezone: 'UTC', intervals: [{ day: 4, start: '09:00', end: '17:00' }] };

const afterSec = fc.integer({ min: 10, max: 120 });
const queueId = fc.constantFrom(...QUEUE_IDS);
const clinicianId = fc.constantFrom(...CLINICIAN_IDS);
const step = fc.oneof(
  fc.tuple(afterSec, queueId).map(([seconds, toQueueId]) => buildQueueStep(seconds, toQueueId)),
  afterSec.map(buildPhoneStep),
);

type Operation = (simulator: RoutingSimulator) => void;

const requestOperation = fc
  .record({
    queueId,
    steps: fc.array(step, { maxLength: 3 }),
    urgency: fc.constantFrom(...URGENCIES),
    facilityState: fc.constantFrom('OH', 'PA'),
  })
  .map<Operation>((options) => (simulator) => simulator.request(options));

// Most actions come from somebody involved in the call, or few sequences would get past the first offer.
const actionOperation = fc
  .record({
    callIndex: fc.nat(),
    side: fc.constantFrom('clinician', 'clinician', 'requester', 'requester', 'anyone'),
    anyUserId: fc.constantFrom(...CLINICIAN_IDS, ...CAREGIVER_IDS),
    type: fc.constantFrom(
      'accept',
      'accept',
      'decline',
      'cancel',
      'join',
      'connect',
      'leave',
      'end',
      'dial',
      'outcome',
    ),
    reached: fc.boolean(),
  })
  .map<Operation>(({ callIndex, side, anyUserId, type, reached }) => (simulator) => {
    const call = simulator.state.calls[callIndex % simulator.state.calls.length];
    if (!call) return;
    const involvedId =
      side === 'requester' ? call.requesterId : (getOfferHolderId(call) ?? call.acceptedById);
    const userId = side === 'anyone' ? anyUserId : (involvedId ?? anyUserId);
    if (type === 'connect') simulator.connect(call.id, userId);
    else if (type === 'leave') simulator.apply({ type, callId: call.id, userId });
    else
      simulator.act(
        call.id,
        userId,
        type === 'outcome' ? { type: 'report_phone_outcome', reached } : { type },
      );
  });

const availabilityOperation = fc
  .tuple(clinicianId, fc.constantFrom('available', 'busy', 'offline'), fc.boolean())
  .map<Operation>(
    ([id, availability, isReachable]) =>
      (simulator) =>
        simulator.updateMember(id, { availability, isReachable }),
  );

const scenario = fc.record({
  licenses: fc.array(fc.subarray(['OH', 'PA']), {
    minLength: CLINICIAN_IDS.length,
    maxLength: CLINICIAN_IDS.length,
  }),
  memberships: fc.array(fc.subarray(CLINICIAN_IDS), {
    minLength: QUEUE_IDS.length,
    maxLength: QUEUE_IDS.length,
  }),
  operations: fc.array(
    fc.oneof(
      { weight: 3, arbitrary: requestOperation },
      { weight: 8, arbitrary: actionOperation },
      { weight: 2, arbitrary: availabilityOperation },
      { weight: 3, arbitrary: fc.nat(45_000).map<Operation>((ms) => (simulator) => simulator.advance(ms)) },
      { weight: 1, arbitrary: clinicianId.map<Operation>((id) => (simulator) => simulator.callSite(id)) },
    ),
    { maxLength: 40, size: 'max' },
  ),
});

function runScenarios(checks: { afterDecision?: Operation; afterScenario?: Operation }): void {
  const property = fc.property(scenario, ({ licenses, memberships, operations }) => {
    const queues = QUEUE_IDS.map((id, queueIndex) => {
      const members = (memberships[queueIndex] ?? []).map((memberId) =>
        buildMember(memberId, { licensedStates: licenses[CLINICIAN_IDS.indexOf(memberId)] ?? [] }),
      );
      return [id, { members, hours: id === 'closed' ? CLOSED_HOURS : null }] as const;
    });
    const simulator = new RoutingSimulator(Object.fromEntries(queues));
    simulator.onDecision = () => checks.afterDecision?.(simulator);
    for (const operation of operations) operation(simulator);
    checks.afterScenario?.(simulator);
  });
  fc.assert(property, RUN_OPTIONS);
}

test('no clinician has two offers, two calls, or an offer during a call', () => {
  runScenarios({
    afterDecision: ({ state }) => {
      const engagedIds = state.calls
        .flatMap((call) => [getOfferHolderId(call), ...getOccupiedUserIds(call)])
        .filter((id) => id !== null && CLINICIAN_IDS.includes(id));
      expect(new Set(engagedIds).size).toBe(engagedIds.length);
    },
  });
});

test('no unlicensed clinician is offered a request or accepts one', () => {
  runScenarios({
    afterScenario: (simulator) => {
      for (const { type, callId, userId } of simulator.events) {
        if ((type !== 'offered' && type !== 'accepted') || !userId || CAREGIVER_IDS.includes(userId))
          continue;
        const [member] = simulator.getMemberships(userId);
        expect(member?.licensedStates).toContain(simulator.getCall(callId).facilityState);
      }
    },
  });
});

// Written from the specification, independently of the table that the rules themselves check.
const STATUS_CHANGES: Partial<Record<CallEventType, { from: string[]; to: string }>> = {
  offered: { from: ['queued'], to: 'ringing' },
  offer_timed_out: { from: ['ringing'], to: 'queued' },
  offer_withdrawn: { from: ['ringing'], to: 'queued' },
  declined: { from: ['ringing'], to: 'queued' },
  escalated: { from: ['queued'], to: 'queued' },
  dialed: { from: ['queued'], to: 'ringing' },
  phone_unanswered: { from: ['queued', 'ringing'], to: 'queued' },
  accepted: { from: ['queued', 'ringing'], to: 'accepted' },
  returned_to_queue: { from: ['accepted'], to: 'queued' },
  connected: { from: ['accepted'], to: 'in_call' },
  completed: { from: ['ringing', 'accepted', 'in_call'], to: 'completed' },
  missed: { from: ['queued'], to: 'missed' },
  cancelled: { from: ['queued', 'ringing'], to: 'cancelled' },
};

test("a request's timeline holds only legal transitions and leads to its status", () => {
  runScenarios({
    afterScenario: (simulator) => {
      for (const call of simulator.state.calls.filter(({ direction }) => direction === 'site_to_clinician')) {
        let status = 'queued';
        for (const event of simulator.events.filter(({ callId }) => callId === call.id)) {
          const change = STATUS_CHANGES[event.type];
          if (change) expect(change.from).toContain(status);
          status = change?.to ?? status;
        }
        expect(simulator.getStatus(call.id)).toBe(status);
      }
    },
  });
});

test('every request ends exactly once after everybody stops acting and disconnects', () => {
  runScenarios({
    afterScenario: (simulator) => {
      for (const call of simulator.state.calls) {
        simulator.apply({ type: 'leave', callId: call.id, userId: call.requesterId });
      }
      simulator.advance(60 * 60_000);

      const endEvents = simulator.events.filter(({ type }) =>
        ['completed', 'missed', 'cancelled'].includes(type),
      );
      expect(endEvents.map(({ callId }) => callId).sort()).toEqual(
        simulator.state.calls.map(({ id }) => id).sort(),
      );
    },
  });
});
