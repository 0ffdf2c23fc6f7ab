import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { useIsLocked } from '@/context/LockContext';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import type { CallRequest } from '@/lib/api/types';
import { getCallAlerts } from '@/lib/calls/callAlerts';
import { isActionAllowed } from '@/lib/calls/callStage';
import { getServerNow } from '@/lib/calls/serverClock';

import { openVisitRoom, useOpenVisitId, useViewedRequestId } from '../callNavigation';

/**
 * The one alert that interrupts the user now. Opens the visit room instead when the app starts during a
 * call, and when a request is accepted while its status is on screen. It never opens the room while locked.
 */
export function useCallAlert(callRequests: CallRequest[] | undefined) {
  const user = useCurrentUser();
  const isInForeground = useIsInForeground();
  const isLocked = useIsLocked();
  const viewedRequestId = useViewedRequestId();
  const openVisitId = useOpenVisitId();
  const alerts = getCallAlerts(callRequests ?? [], user.id);

  // Null until the first response. What was missed before the app started is on Home, and does not ring.
  const [dismissedKeys, setDismissedKeys] = useState<string[] | null>(null);
  if (dismissedKeys === null && callRequests) {
    setDismissedKeys(alerts.filter(({ kind }) => kind === 'missed').map(({ key }) => key));
  }
  const dismissAlert = useCallback((key: string) => setDismissedKeys((keys) => [...(keys ?? []), key]), []);

  // A clinician who accepted during another visit is still waiting when that visit ends.
  const [postponedKeys, setPostponedKeys] = useState<string[]>([]);
  function postponeAlert(key: string) {
    if (openVisitId) setPostponedKeys((keys) => [...keys, key]);
    else dismissAlert(key);
  }

  const canResume = callRequests !== undefined && !isLocked;
  const hasResumed = useRef(false);
  const resumeCall = useEffectEvent(() => {
    hasResumed.current = true;
    const ongoingCall = callRequests?.find((item) => isActionAllowed(item, 'join'));
    if (ongoingCall) openVisitRoom(ongoingCall.id);
  });
  useEffect(() => {
    if (canResume && !hasResumed.current) resumeCall();
  }, [canResume]);

  const pendingAlerts = dismissedKeys ? alerts.filter(({ key }) => !dismissedKeys.includes(key)) : [];
  const joinedAlert = pendingAlerts.find(
    ({ kind, callRequest }) => kind === 'join' && callRequest.id === openVisitId,
  );
  // Otherwise the alert would come back for a user who leaves the room before the call connects.
  if (joinedAlert) dismissAlert(joinedAlert.key);

  const alert = pendingAlerts.find(({ key }) => !openVisitId || !postponedKeys.includes(key));
  const key = alert?.key;
  const expiresAt = alert?.expiresAt;
  useEffect(() => {
    if (!key || !expiresAt) return;
    const timer = setTimeout(() => dismissAlert(key), Date.parse(expiresAt) - getServerNow());
    return () => clearTimeout(timer);
  }, [key, expiresAt, dismissAlert]);

  const joinId = alert?.kind === 'join' ? alert.callRequest.id : null;
  // The camera cannot start in the background, where the push notification rings instead.
  const shouldJoin =
    joinId !== null && joinId === viewedRequestId && !openVisitId && isInForeground && !isLocked;
  useEffect(() => {
    if (shouldJoin) openVisitRoom(joinId);
  }, [shouldJoin, joinId]);

  return { alert: shouldJoin ? undefined : alert, dismissAlert, postponeAlert };
}
