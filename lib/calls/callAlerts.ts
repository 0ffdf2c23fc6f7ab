import type { CallRequest } from '@/lib/api/types';

import { getCallStage, isActionAllowed } from './callStage';

/** Most pressing first: someone waits on video, then someone waits for an answer. */
const ALERT_KINDS = ['join', 'offer', 'telephone', 'missed'] as const;

export interface CallAlert {
  kind: (typeof ALERT_KINDS)[number];
  /** Differs for each occurrence, so that a second offer of the same request rings again. */
  key: string;
  /** When the alert is void, even if the server cannot be reached. */
  expiresAt: string | null;
  callRequest: CallRequest;
}

function getCallAlert(callRequest: CallRequest, userId: string): CallAlert | null {
  const createAlert = (
    kind: CallAlert['kind'],
    occurrence: string | number | null,
    expiresAt: string | null,
  ) => ({
    kind,
    key: `${callRequest.id} ${kind} ${occurrence}`,
    expiresAt,
    callRequest,
  });

  if (isActionAllowed(callRequest, 'decline')) {
    return createAlert('offer', callRequest.offerStartedAt, callRequest.offerExpiresAt);
  }
  // Colleagues and admins see the request on Home. Only the user who made it is interrupted.
  if (callRequest.requester.id !== userId) return null;

  const stage = getCallStage(callRequest);
  if (stage === 'accepted') return createAlert('join', callRequest.acceptedAt, callRequest.rejoinDeadlineAt);
  if (stage === 'awaiting_dial') return createAlert('telephone', callRequest.escalationLevel, null);
  return isActionAllowed(callRequest, 'acknowledge')
    ? createAlert('missed', callRequest.endedAt, null)
    : null;
}

/** What should interrupt the user, most pressing first. */
export function getCallAlerts(callRequests: CallRequest[], userId: string): CallAlert[] {
  return callRequests
    .flatMap((callRequest) => getCallAlert(callRequest, userId) ?? [])
    .sort((first, second) => ALERT_KINDS.indexOf(first.kind) - ALERT_KINDS.indexOf(second.kind));
}
