import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useFacilities } from '@/app/organization/queries';
import { isTransientError } from '@/lib/api/ApiError';

import { AcceptCallContext } from '../AcceptCallContext';
import { useActiveCallRequests, useQueueDirectory } from '../queries';
import { AnswerFailureSheet } from './AnswerFailureSheet';
import { IncomingCallSheet } from './IncomingCallSheet';
import { UnansweredRequestAlert } from './UnansweredRequestAlert';
import { useAnswerCall } from './useAnswerCall';
import { useCallAlert } from './useCallAlert';
import { useIsAwaitingUnlock } from './useIsAwaitingUnlock';
import { usePushResponses } from './usePushResponses';

/** Rings and interrupts above `children`, and above any sheet or dialog that they open. */
export function CallAlertHost({ children }: { children: ReactNode }) {
  const callRequests = useActiveCallRequests().data;
  const { alert, dismissAlert, postponeAlert } = useCallAlert(callRequests);
  const answer = useAnswerCall(callRequests);
  usePushResponses(answer);
  // Held in the cache from the start, because their telephone numbers are needed when the connection is gone.
  useFacilities();
  useQueueDirectory();

  const { failure } = answer;
  const isCall = alert?.kind === 'offer' || alert?.kind === 'join';
  // The sheet would cover the keypad on which its user is answering.
  const isAwaitingUnlock = useIsAwaitingUnlock(alert);
  const isRinging = isCall && !isAwaitingUnlock;

  // The failure of an earlier answer says nothing about a new offer, even one of the same request.
  const offerKey = alert?.kind === 'offer' ? alert.key : null;
  const dismissFailure = useEffectEvent(() => failure?.dismiss());
  useEffect(() => {
    if (offerKey) dismissFailure();
  }, [offerKey]);

  function renderAlert() {
    if (!alert) return failure && <AnswerFailureSheet failure={failure} />;
    const { key, kind, callRequest } = alert;
    const dismiss = () => dismissAlert(key);
    if (!isCall) return <UnansweredRequestAlert key={key} callRequest={callRequest} onClose={dismiss} />;
    if (isAwaitingUnlock) return null;

    const canRetry = failure?.callRequestId === callRequest.id && isTransientError(failure.error);
    return (
      <IncomingCallSheet
        key={key}
        alert={alert}
        error={canRetry ? failure.error : null}
        isAccepting={answer.pendingRequestId === callRequest.id}
        onAccept={() =>
          kind === 'offer' ? answer.acceptCall(callRequest.id) : answer.joinCall(callRequest.id)
        }
        onDecline={() => {
          if (kind === 'join') return postponeAlert(key);
          dismiss();
          answer.declineCall(callRequest.id);
        }}
      />
    );
  }

  return (
    <AcceptCallContext value={answer}>
      <Portal.Host>
        <View collapsable={false} aria-hidden={isRinging} style={styles.content}>
          {children}
        </View>
        {renderAlert()}
      </Portal.Host>
    </AcceptCallContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
