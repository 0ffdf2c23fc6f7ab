import type { CallDetails, EscalationStep, RoutedCall } from './callState';
import { JOIN_TIMEOUT_MS } from './deadlines';
import { failTelephoneStep, returnCallToQueue } from './escalation';
import { endOffer } from './offers';
import {
  getRejection,
  getStartRejection,
  isAlreadyDone,
  type CallAction,
  type CallActor,
  type Rejection,
} from './permissions';
import { joinRoom, leaveRoom } from './room';
import { completeCall, enterPhase, missCall, recordEvent, type RoutingPass } from './routingPass';

export type ActionInput =
  { type: Exclude<CallAction, 'report_phone_outcome'> } | { type: 'report_phone_outcome'; reached: boolean };

export type StartCommand = {
  type: 'start';
  actor: CallActor;
  details: CallDetails;
  queueId: string | null;
  steps: EscalationStep[];
};
type ActionCommand = ActionInput & { callId: string; actor: CallActor };

export type RoutingCommand =
  | StartCommand
  | ActionCommand
  | { type: 'leave'; callId: string; userId: string }
  /** Time passed, or something changed that eligibility depends on. */
  | { type: 'reevaluate' };

export function buildNewCall({ details, queueId, steps }: StartCommand, nowMs: number): RoutedCall {
  return {
    ...details,
    phase: { name: 'waiting' },
    route: {
      steps,
      level: 0,
      queueId,
      levelEnteredAtMs: nowMs,
      levelOfferedIds: [],
      levelSkippedIds: [],
      hasReturnedToLevel: false,
      declinedIds: [],
      unansweredIds: [],
    },
    acceptedById: null,
    createdAtMs: nowMs,
    acceptedAtMs: null,
    startedAtMs: null,
    endedAtMs: null,
  };
}

function startCall(pass: RoutingPass, command: StartCommand): void {
  const call = buildNewCall(command, pass.nowMs);
  pass.calls.push(call);
  recordEvent(pass, call, { type: 'requested', userId: call.requesterId, queueId: command.queueId });
  if (call.direction === 'clinician_to_site') {
    enterPhase(pass, call, { name: 'ringing_site', startedAtMs: pass.nowMs, declinedIds: [] });
  }
}

function acceptCall(pass: RoutingPass, call: RoutedCall, userId: string): void {
  call.acceptedById = userId;
  call.acceptedAtMs = pass.nowMs;
  enterPhase(pass, call, { name: 'accepted', presentIds: [], joinDeadlineMs: pass.nowMs + JOIN_TIMEOUT_MS });
  recordEvent(pass, call, { type: 'accepted', userId });
}

function declineCall(pass: RoutingPass, call: RoutedCall, userId: string): void {
  if (call.phase.name !== 'ringing_site') return endOffer(pass, call, userId, 'declined');
  const { declinedIds } = call.phase;
  declinedIds.push(userId);
  recordEvent(pass, call, { type: 'declined', userId });
  const caregiverIds = pass.siteCaregiverIds.get(call.facilityId) ?? [];
  if (caregiverIds.every((id) => declinedIds.includes(id))) missCall(pass, call, 'declined');
}

function endCall(pass: RoutingPass, call: RoutedCall, userId: string): void {
  if (call.phase.name === 'in_call') return completeCall(pass, call, 'ended_by_participant', userId);
  if (userId === call.requesterId) return completeCall(pass, call, 'ended_before_connect', userId);
  // The person who accepted hung up before any visit took place, so the requester still needs somebody.
  call.route.declinedIds.push(userId);
  returnCallToQueue(pass, call);
}

function applyAction(pass: RoutingPass, call: RoutedCall, command: ActionCommand): void {
  const { phase } = call;
  const userId = command.actor.id;
  switch (command.type) {
    case 'accept':
      return acceptCall(pass, call, userId);
    case 'decline':
      return declineCall(pass, call, userId);
    case 'join':
      return joinRoom(pass, call, userId);
    case 'end':
      return endCall(pass, call, userId);
    case 'cancel':
      enterPhase(pass, call, { name: 'cancelled' });
      return recordEvent(pass, call, { type: 'cancelled', userId });
    case 'acknowledge':
      if (phase.name === 'missed') phase.acknowledgedAtMs = pass.nowMs;
      return;
    case 'dial':
      // A redial does not extend the time allowed for the outcome.
      if (phase.name !== 'awaiting_dial') return;
      enterPhase(pass, call, { name: 'dialed', phone: phase.phone, dialedAtMs: pass.nowMs });
      return recordEvent(pass, call, { type: 'dialed', userId, phone: phase.phone });
    case 'report_phone_outcome':
      if (phase.name !== 'dialed') return;
      return command.reached
        ? completeCall(pass, call, 'reached_by_phone', userId)
        : failTelephoneStep(pass, call, phase.phone, 'phone_not_reached');
  }
}

/** Applies `command`, or returns why it is rejected and changes nothing. */
export function applyCommand(pass: RoutingPass, command: RoutingCommand): Rejection | null {
  if (command.type === 'reevaluate') return null;
  if (command.type === 'start') {
    const rejection = getStartRejection(command.details, command.actor);
    if (rejection === null) startCall(pass, command);
    return rejection;
  }

  const call = pass.calls.find(({ id }) => id === command.callId);
  if (!call) throw new Error(`callId=${command.callId} is not in the routing state`);
  if (command.type === 'leave') {
    leaveRoom(pass, call, command.userId);
    return null;
  }

  const rejection = getRejection(call, command.type, command.actor);
  if (rejection === null) applyAction(pass, call, command);
  return rejection === 'request_ended' && isAlreadyDone(call, command.type) ? null : rejection;
}
