import type { NotificationType } from '../database/types.generated';
import { buildCallMessage, buildUpdateMessage, type PushMessage } from '../push/messages';
import { getOfferHolderId, type RoutedCall } from '../routing/callState';
import { getPhaseDeadlineMs } from '../routing/deadlines';
import type { CallChange } from '../routing/saveDecision';
import type { CallEventType } from '../routing/timeline';

export interface CallAudience {
  adminIds: string[];
  /** Every active caregiver of the call's facility. */
  caregiverIds: string[];
  /** Those of them who are reachable and not in a call. */
  ringableCaregiverIds: string[];
}

export type EncounterNotificationType = Extract<NotificationType, `encounter_${string}`>;
type CallNotificationType = Exclude<NotificationType, EncounterNotificationType>;

export interface NewNotification {
  userId: string;
  type: CallNotificationType;
  callRequestId: string;
}

export interface PushDelivery {
  userId: string;
  message: PushMessage;
}

export function hasEvent({ events }: CallChange, type: CallEventType): boolean {
  return events.some((event) => event.type === type);
}

function getRingingIds(call: RoutedCall | null, audience: CallAudience): string[] {
  const phase = call?.phase;
  if (phase?.name === 'offered') return [phase.clinicianId];
  if (phase?.name !== 'ringing_site') return [];
  return audience.ringableCaregiverIds.filter((id) => !phase.declinedIds.includes(id));
}

export function getNotifications(change: CallChange, audience: CallAudience): NewNotification[] {
  const { after: call, events } = change;
  const typesByUserId = new Map<string, CallNotificationType>();

  for (const { type, userId } of events) {
    const wasUnanswered =
      type === 'offer_timed_out' || (type === 'offer_withdrawn' && hasEvent(change, 'escalated'));
    const isStillInvolved = userId === getOfferHolderId(call) || userId === call.acceptedById;
    if (wasUnanswered && userId && !isStillInvolved) typesByUserId.set(userId, 'offer_missed');
  }
  if (hasEvent(change, 'escalated')) typesByUserId.set(call.requesterId, 'request_escalated');
  if (hasEvent(change, 'missed')) {
    for (const userId of [call.requesterId, ...audience.adminIds])
      typesByUserId.set(userId, 'request_missed');
    if (call.direction === 'clinician_to_site') {
      for (const userId of audience.caregiverIds) typesByUserId.set(userId, 'site_call_missed');
    }
  }
  return [...typesByUserId].map(([userId, type]) => ({ userId, type, callRequestId: call.id }));
}

/** Returns at most one push for each user. On the device it replaces the previous push about the same call. */
export function getPushDeliveries(change: CallChange, audience: CallAudience, nowMs: number): PushDelivery[] {
  const { before, after: call, events } = change;
  const messagesByUserId = new Map<string, PushMessage>();
  const deadlineMs = getPhaseDeadlineMs(call) ?? nowMs;
  const ringingIds = getRingingIds(call, audience);

  const answeredIds = events
    .filter(({ type }) => type === 'accepted' || type === 'declined')
    .map(({ userId }) => userId);
  for (const userId of getRingingIds(before, audience)) {
    if (ringingIds.includes(userId) || answeredIds.includes(userId)) continue;
    messagesByUserId.set(userId, buildUpdateMessage('call_ended', call.id, nowMs));
  }
  for (const { userId, type } of getNotifications(change, audience)) {
    messagesByUserId.set(userId, buildUpdateMessage(type, call.id, nowMs));
  }
  if (before === null || hasEvent(change, 'offered')) {
    for (const userId of ringingIds)
      messagesByUserId.set(userId, buildCallMessage('call_offer', call.id, deadlineMs));
  }
  if (hasEvent(change, 'accepted')) {
    messagesByUserId.set(call.requesterId, buildCallMessage('call_accepted', call.id, deadlineMs));
  }
  return [...messagesByUserId].map(([userId, message]) => ({ userId, message }));
}
