import { isQueueOpen } from '../queues/hours';
import { getOccupiedUserIds, getOfferHolderId, type RoutedCall, type Urgency } from './callState';
import { getStepDeadlineMs } from './deadlines';
import { getSkipReason } from './eligibility';
import { escalateCall, markUnanswered } from './escalation';
import {
  enterPhase,
  getCurrentQueue,
  missCall,
  recordEvent,
  type QueueMember,
  type RoutingPass,
} from './routingPass';

const URGENCY_RANKS: Record<Urgency, number> = { emergent: 0, urgent: 1, routine: 2 };

export function compareCallPriority(first: RoutedCall, second: RoutedCall): number {
  return (
    URGENCY_RANKS[first.urgency] - URGENCY_RANKS[second.urgency] || first.createdAtMs - second.createdAtMs
  );
}

export function endOffer(
  pass: RoutingPass,
  call: RoutedCall,
  clinicianId: string,
  type: 'declined' | 'offer_timed_out' | 'offer_withdrawn',
): void {
  if (type === 'declined') call.route.declinedIds.push(clinicianId);
  else markUnanswered(call, clinicianId);
  enterPhase(pass, call, { name: 'waiting' });
  recordEvent(pass, call, { type, userId: clinicianId });
}

/** Withdraws each offer whose holder went off duty, lost their license or took another call. */
export function withdrawInvalidOffers(pass: RoutingPass): void {
  const occupiedIds = new Set(pass.calls.flatMap(getOccupiedUserIds));
  for (const call of pass.calls) {
    const holderId = getOfferHolderId(call);
    if (holderId === null) continue;
    const holder = getCurrentQueue(pass, call).members.find((member) => member.id === holderId);
    const reason = holder ? getSkipReason(holder, call.facilityState, occupiedIds.has(holderId)) : 'inactive';
    // A dropped connection usually returns within the offer, so it alone withdraws nothing.
    if (reason !== null && reason !== 'unreachable') endOffer(pass, call, holderId, 'offer_withdrawn');
  }
}

/** Returns the members who can be offered `call`, and records once per level why each other one cannot. */
function selectCandidates(pass: RoutingPass, call: RoutedCall, engagedIds: Set<string>): QueueMember[] {
  const { route } = call;
  const isLastLevel = getStepDeadlineMs(call) === null;
  const excludedIds = new Set([...route.declinedIds, ...(isLastLevel ? route.levelOfferedIds : [])]);
  const skippedIds = new Set(route.levelSkippedIds);
  const candidates: QueueMember[] = [];
  for (const member of getCurrentQueue(pass, call).members) {
    if (excludedIds.has(member.id)) continue;
    const reason = getSkipReason(member, call.facilityState, engagedIds.has(member.id));
    if (reason === null) {
      candidates.push(member);
    } else if (!skippedIds.has(member.id)) {
      route.levelSkippedIds.push(member.id);
      recordEvent(pass, call, { type: 'skipped', userId: member.id, queueId: route.queueId, reason });
    }
  }
  return candidates;
}

function sortCandidates(pass: RoutingPass, call: RoutedCall, candidates: QueueMember[]): QueueMember[] {
  // indexOf yields -1 for a member who has not been rung, which sorts them before all who have.
  const getRetryRank = (member: QueueMember) => call.route.unansweredIds.indexOf(member.id);
  const getIdleSinceMs = (member: QueueMember) =>
    pass.releasedIds.has(member.id) ? pass.nowMs : member.idleSinceMs;
  return candidates.sort(
    (first, second) =>
      getRetryRank(first) - getRetryRank(second) || getIdleSinceMs(first) - getIdleSinceMs(second),
  );
}

function offerCall(pass: RoutingPass, call: RoutedCall, engagedIds: Set<string>): void {
  const { route } = call;
  while (call.phase.name === 'waiting' && !isQueueOpen(getCurrentQueue(pass, call).hours, pass.nowMs)) {
    recordEvent(pass, call, { type: 'queue_closed', queueId: route.queueId });
    escalateCall(pass, call, 'queue_closed');
  }
  if (call.phase.name !== 'waiting') return;

  const [member] = sortCandidates(pass, call, selectCandidates(pass, call, engagedIds));
  if (member) {
    engagedIds.add(member.id);
    if (!route.levelOfferedIds.includes(member.id)) route.levelOfferedIds.push(member.id);
    enterPhase(pass, call, { name: 'offered', clinicianId: member.id, startedAtMs: pass.nowMs });
    recordEvent(pass, call, { type: 'offered', userId: member.id, queueId: route.queueId });
  } else if (getStepDeadlineMs(call) === null && route.levelOfferedIds.length > 0) {
    const didAllDecline = route.levelOfferedIds.every((id) => route.declinedIds.includes(id));
    missCall(pass, call, didAllDecline ? 'declined' : 'no_answer');
  }
}

/** Offers each waiting call, by urgency and then age, to the longest-idle eligible member of its queue. */
export function offerWaitingCalls(pass: RoutingPass): void {
  const engagedIds = new Set(
    pass.calls
      .flatMap((call) => [...getOccupiedUserIds(call), getOfferHolderId(call)])
      .filter((id) => id !== null),
  );
  const waitingCalls = pass.calls.filter((call) => call.phase.name === 'waiting');
  for (const call of waitingCalls.sort(compareCallPriority)) offerCall(pass, call, engagedIds);
}
