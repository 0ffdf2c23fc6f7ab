import type { MissReason, RoutedCall } from './callState';
import { enterPhase, missCall, recordEvent, type RoutingPass } from './routingPass';

function restartLevel(pass: RoutingPass, call: RoutedCall): void {
  call.route.levelEnteredAtMs = pass.nowMs;
  call.route.levelOfferedIds = [];
  call.route.levelSkippedIds = [];
}

/** Moves `call` to its pending step's target, or ends it as missed for `missReason` when no step is left. */
export function escalateCall(pass: RoutingPass, call: RoutedCall, missReason: MissReason): void {
  const { route } = call;
  const step = route.steps[route.level];
  if (!step) return missCall(pass, call, missReason);

  route.level += 1;
  route.hasReturnedToLevel = false;
  route.queueId = step.toQueueId ?? route.queueId;
  restartLevel(pass, call);
  enterPhase(
    pass,
    call,
    step.toPhone === null ? { name: 'waiting' } : { name: 'awaiting_dial', phone: step.toPhone },
  );
  recordEvent(pass, call, { type: 'escalated', queueId: step.toQueueId, phone: step.toPhone });
}

export function markUnanswered(call: RoutedCall, clinicianId: string): void {
  call.route.unansweredIds = [...call.route.unansweredIds.filter((id) => id !== clinicianId), clinicianId];
}

/** Undoes an accept that never became a visit. */
export function returnCallToQueue(pass: RoutingPass, call: RoutedCall): void {
  const { route, acceptedById } = call;
  if (call.direction === 'clinician_to_site') return missCall(pass, call, 'not_joined');

  if (acceptedById !== null) markUnanswered(call, acceptedById);
  call.acceptedById = null;
  call.acceptedAtMs = null;
  enterPhase(pass, call, { name: 'waiting' });
  recordEvent(pass, call, { type: 'returned_to_queue', userId: acceptedById, queueId: route.queueId });

  // A level restarts only once, or a clinician whose device cannot join could hold the request forever.
  if (route.hasReturnedToLevel) return escalateCall(pass, call, 'not_joined');
  route.hasReturnedToLevel = true;
  restartLevel(pass, call);
}

export function failTelephoneStep(
  pass: RoutingPass,
  call: RoutedCall,
  phone: string,
  reason: MissReason,
): void {
  recordEvent(pass, call, { type: 'phone_unanswered', phone });
  escalateCall(pass, call, reason);
}
