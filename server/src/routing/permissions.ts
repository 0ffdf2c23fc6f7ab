import { getOfferHolderId, hasOpenRoom, type CallDetails, type RoutedCall } from './callState';

export const CALL_ACTIONS = [
  'accept',
  'decline',
  'cancel',
  'join',
  'end',
  'acknowledge',
  'dial',
  'report_phone_outcome',
] as const;

export type CallAction = (typeof CALL_ACTIONS)[number];

export type Rejection =
  | 'forbidden'
  | 'not_licensed'
  | 'already_in_call'
  | 'offer_expired'
  | 'request_already_accepted'
  | 'request_cancelled'
  | 'request_ended'
  | 'invalid_call_state';

export interface CallActor {
  id: string;
  role: 'caregiver' | 'clinician' | 'admin';
  facilityIds: string[];
  queueIds: string[];
  licensedStates: string[];
  isInCall: boolean;
}

/** Says what happened to a call that is not in a phase that the action needs. */
function getPhaseRejection(call: RoutedCall): Rejection {
  if (hasOpenRoom(call)) return 'request_already_accepted';
  if (call.phase.name === 'cancelled') return 'request_cancelled';
  return call.endedAtMs === null ? 'invalid_call_state' : 'request_ended';
}

function isSiteCaregiver(call: CallDetails, actor: CallActor): boolean {
  return actor.role === 'caregiver' && actor.facilityIds.includes(call.facilityId);
}

/** A request belongs to the site, so that a colleague can cancel, dial or acknowledge it after a shift. */
function isOnRequestingSide(call: RoutedCall, actor: CallActor): boolean {
  if (actor.id === call.requesterId || actor.role === 'admin') return true;
  return call.direction === 'site_to_clinician' && isSiteCaregiver(call, actor);
}

function getSiteAnswerRejection(call: RoutedCall, actor: CallActor): Rejection | null {
  if (!isSiteCaregiver(call, actor)) return 'forbidden';
  if (call.phase.name !== 'ringing_site') return getPhaseRejection(call);
  if (call.phase.declinedIds.includes(actor.id)) return 'offer_expired';
  return actor.isInCall ? 'already_in_call' : null;
}

function getClinicianAnswerRejection(
  call: RoutedCall,
  actor: CallActor,
  action: CallAction,
): Rejection | null {
  if (actor.role !== 'clinician') return 'forbidden';
  if (action === 'accept' && !actor.licensedStates.includes(call.facilityState)) return 'not_licensed';
  if (getOfferHolderId(call) === actor.id) return null;
  if (hasOpenRoom(call) || call.endedAtMs !== null) return getPhaseRejection(call);

  const canPickUp =
    action === 'accept' &&
    call.phase.name === 'waiting' &&
    actor.queueIds.some((queueId) => queueId === call.route.queueId) &&
    !call.route.declinedIds.includes(actor.id);
  if (!canPickUp) return 'offer_expired';
  return actor.isInCall ? 'already_in_call' : null;
}

export function getStartRejection(details: CallDetails, actor: CallActor): Rejection | null {
  if (details.direction === 'site_to_clinician') return null;
  if (!actor.licensedStates.includes(details.facilityState)) return 'not_licensed';
  return actor.isInCall ? 'already_in_call' : null;
}

/** Why `actor` may not take `action` on `call`, or null if they may. */
export function getRejection(call: RoutedCall, action: CallAction, actor: CallActor): Rejection | null {
  const { phase } = call;
  const requirePhase = (isPermitted: boolean, isInPhase: boolean) => {
    if (!isPermitted) return 'forbidden';
    return isInPhase ? null : getPhaseRejection(call);
  };
  switch (action) {
    case 'accept':
    case 'decline':
      return call.direction === 'clinician_to_site'
        ? getSiteAnswerRejection(call, actor)
        : getClinicianAnswerRejection(call, actor, action);
    case 'join':
    case 'end':
      return requirePhase([call.requesterId, call.acceptedById].includes(actor.id), hasOpenRoom(call));
    case 'cancel':
      return requirePhase(isOnRequestingSide(call, actor), !hasOpenRoom(call) && call.endedAtMs === null);
    case 'acknowledge':
      return requirePhase(
        isOnRequestingSide(call, actor),
        phase.name === 'missed' && phase.acknowledgedAtMs === null,
      );
    case 'dial':
      return requirePhase(
        isOnRequestingSide(call, actor),
        phase.name === 'awaiting_dial' || phase.name === 'dialed',
      );
    case 'report_phone_outcome':
      return requirePhase(isOnRequestingSide(call, actor), phase.name === 'dialed');
  }
}

/** Both sides may hang up, and two people may dismiss a miss, at the same moment. Neither is an error. */
export function isAlreadyDone(call: RoutedCall, action: CallAction): boolean {
  const { phase } = call;
  if (action === 'end') return phase.name === 'completed';
  return action === 'acknowledge' && phase.name === 'missed' && phase.acknowledgedAtMs !== null;
}

export function getAllowedActions(call: RoutedCall, actor: CallActor): CallAction[] {
  return CALL_ACTIONS.filter((action) => getRejection(call, action, actor) === null);
}
