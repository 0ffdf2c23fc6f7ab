import type { RoutedCall } from './callState';
import { applyCommand, type RoutingCommand } from './commands';
import { offerWaitingCalls, withdrawInvalidOffers } from './offers';
import type { Rejection } from './permissions';
import type { RoutingPass, RoutingState } from './routingPass';
import type { TimelineEvent } from './timeline';
import { applyTimeouts } from './timeouts';

export interface RoutingDecision {
  calls: RoutedCall[];
  events: TimelineEvent[];
  releasedIds: string[];
  rejection: Rejection | null;
}

/** The routing rules as one pure function. `getNextDeadlineMs` says when to call it again for each call. */
export function decideRouting(state: RoutingState, command: RoutingCommand, nowMs: number): RoutingDecision {
  const pass: RoutingPass = {
    ...state,
    calls: structuredClone(state.calls),
    nowMs,
    events: [],
    releasedIds: new Set(),
  };

  // A deadline that passed before the command counts first, whether or not the poller has seen it.
  applyTimeouts(pass);
  if (pass.events.length > 0) offerWaitingCalls(pass);

  const rejection = applyCommand(pass, command);
  withdrawInvalidOffers(pass);
  offerWaitingCalls(pass);

  return { calls: pass.calls, events: pass.events, releasedIds: [...pass.releasedIds], rejection };
}
