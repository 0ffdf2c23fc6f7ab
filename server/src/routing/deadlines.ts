import type { RoutedCall } from './callState';

export const OFFER_TIMEOUT_MS = 30_000;
export const JOIN_TIMEOUT_MS = 60_000;
export const REJOIN_TIMEOUT_MS = 60_000;
export const DIAL_TIMEOUT_MS = 120_000;
export const PHONE_OUTCOME_TIMEOUT_MS = 15 * 60_000;

function scaleForUrgency(call: RoutedCall, durationMs: number): number {
  return call.urgency === 'emergent' ? durationMs / 2 : durationMs;
}

export function getOfferExpiryMs(call: RoutedCall, startedAtMs: number): number {
  return startedAtMs + scaleForUrgency(call, OFFER_TIMEOUT_MS);
}

/** Null when no escalation step is left. */
export function getStepDeadlineMs(call: RoutedCall): number | null {
  const { steps, level, levelEnteredAtMs } = call.route;
  const step = steps[level];
  return step ? levelEnteredAtMs + scaleForUrgency(call, step.afterSec * 1000) : null;
}

/** When the current phase ends unless somebody acts. Null in a connected call and after the end. */
export function getPhaseDeadlineMs(call: RoutedCall): number | null {
  const { phase, route } = call;
  switch (phase.name) {
    case 'waiting':
      return getStepDeadlineMs(call) ?? getOfferExpiryMs(call, route.levelEnteredAtMs);
    case 'offered':
    case 'ringing_site':
      return Math.min(getOfferExpiryMs(call, phase.startedAtMs), getStepDeadlineMs(call) ?? Infinity);
    case 'awaiting_dial':
      return getStepDeadlineMs(call) ?? route.levelEnteredAtMs + scaleForUrgency(call, DIAL_TIMEOUT_MS);
    case 'dialed':
      return phase.dialedAtMs + PHONE_OUTCOME_TIMEOUT_MS;
    case 'accepted':
      return phase.joinDeadlineMs;
    case 'in_call':
      return phase.rejoinDeadlineMs;
    case 'completed':
    case 'missed':
    case 'cancelled':
      return null;
  }
}

/** When routing must next look at `call`. Queues close on the minute, so a waiting call is checked on each. */
export function getNextDeadlineMs(call: RoutedCall, nowMs: number): number | null {
  const deadlineMs = getPhaseDeadlineMs(call);
  if (deadlineMs === null || call.phase.name !== 'waiting') return deadlineMs;
  return Math.min(deadlineMs, (Math.floor(nowMs / 60_000) + 1) * 60_000);
}
