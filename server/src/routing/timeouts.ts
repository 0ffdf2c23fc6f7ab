import type { RoutedCall } from './callState';
import { getOfferExpiryMs, getPhaseDeadlineMs, getStepDeadlineMs } from './deadlines';
import { escalateCall, failTelephoneStep, returnCallToQueue } from './escalation';
import { endOffer } from './offers';
import { completeCall, missCall, type RoutingPass } from './routingPass';

function expirePhase(pass: RoutingPass, call: RoutedCall): void {
  const { phase } = call;
  switch (phase.name) {
    case 'waiting':
      return escalateCall(pass, call, 'no_one_available');
    case 'offered': {
      const hasTimedOut = getOfferExpiryMs(call, phase.startedAtMs) <= pass.nowMs;
      endOffer(pass, call, phase.clinicianId, hasTimedOut ? 'offer_timed_out' : 'offer_withdrawn');
      if ((getStepDeadlineMs(call) ?? Infinity) <= pass.nowMs) escalateCall(pass, call, 'no_answer');
      return;
    }
    case 'ringing_site':
      return missCall(pass, call, 'no_answer');
    case 'awaiting_dial':
      return failTelephoneStep(pass, call, phase.phone, 'phone_not_dialed');
    case 'dialed':
      return failTelephoneStep(pass, call, phase.phone, 'phone_outcome_unknown');
    case 'accepted':
      return returnCallToQueue(pass, call);
    case 'in_call':
      return completeCall(pass, call, 'connection_lost', null);
    case 'completed':
    case 'missed':
    case 'cancelled':
      return;
  }
}

/**
 * Applies each deadline that has passed. What follows is timed from `nowMs`, not from the deadline, so
 * after an outage every remaining offer and step still gets its full time.
 */
export function applyTimeouts(pass: RoutingPass): void {
  for (const call of pass.calls) {
    if ((getPhaseDeadlineMs(call) ?? Infinity) <= pass.nowMs) expirePhase(pass, call);
  }
}
