import type { CallRequest } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

export const EMERGENCY_NUMBER = '911';

/** `status`, with the telephone steps and the calls to a facility told apart from a queue's offers. */
export type CallStage = CallRequest['status'] | 'ringing_site' | 'awaiting_dial' | 'dialed';

export function getCallStage({ status, channel, direction }: CallRequest): CallStage {
  if (channel === 'phone' && status === 'queued') return 'awaiting_dial';
  if (channel === 'phone' && status === 'ringing') return 'dialed';
  return direction === 'clinician_to_site' && status === 'ringing' ? 'ringing_site' : status;
}

export function isActionAllowed(
  { allowedActions }: CallRequest,
  action: CallRequest['allowedActions'][number],
): boolean {
  return allowedActions.includes(action);
}

/** The share of the current offer's time that has passed, from 0 to 1. 0 while nobody is rung. */
export function getOfferProgress({ offerStartedAt, offerExpiresAt }: CallRequest, nowMs: number): number {
  if (!offerStartedAt || !offerExpiresAt) return 0;
  const startMs = Date.parse(offerStartedAt);
  return Math.min(1, Math.max(0, (nowMs - startMs) / (Date.parse(offerExpiresAt) - startMs)));
}

/** Rounded up, so that a countdown reads 0 only once `deadline` has passed. */
export function getRemainingSeconds(deadline: string, nowMs: number): number {
  return Math.max(0, Math.ceil((Date.parse(deadline) - nowMs) / 1000));
}

/** Whom to telephone when the request cannot get through. */
export function getFallbackContact({ direction, facility, fallbackPhone }: CallRequest) {
  return direction === 'clinician_to_site'
    ? { name: facility.name, phoneNumber: facility.phone }
    : { name: translate('calls.offline.fallbackName'), phoneNumber: fallbackPhone };
}

/** A patient has at most one of these at a time. */
export function isOpenRequestFor(callRequest: CallRequest, patientId: string | undefined): boolean {
  const { direction, endedAt } = callRequest;
  return callRequest.patientId === patientId && direction === 'site_to_clinician' && endedAt === null;
}

/** Whether one of a clinician's active requests waits in their queue, as opposed to being their own call. */
export function isIncomingRequest({ direction, allowedActions }: CallRequest): boolean {
  return direction === 'site_to_clinician' && !allowedActions.includes('join');
}
