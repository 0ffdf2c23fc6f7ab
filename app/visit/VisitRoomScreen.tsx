import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useCallAction, useCallRequest } from '@/app/calls/queries';
import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/Button';
import { useServices } from '@/context/ServicesContext';
import { hasErrorCode } from '@/lib/api/ApiError';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { isActionAllowed } from '@/lib/calls/callStage';
import { translate } from '@/lib/i18n';

import { CallNotice } from './CallNotice';
import { ConnectingNotice } from './CallStateNotice';
import { EndedVisit } from './EndedVisit';
import { LiveVisit } from './LiveVisit';
import { StageBackground } from './VideoStage';
import { VisitFrame } from './VisitFrame';
import { VisitHeader } from './VisitHeader';

export function VisitRoomScreen({ route, navigation }: ScreenProps<'VisitRoom'>) {
  const { callRequestId } = route.params;
  const { screenProtection } = useServices();
  const query = useCallRequest(callRequestId);
  const endAction = useCallAction('end');
  // Not `endAction.isError`: a retry clears that, which would turn the camera back on.
  const [hasEndFailed, setHasEndFailed] = useState(false);
  // A clinician can lose access to a cached request when it returns to its queue.
  const callRequest = hasErrorCode(query.error, 'not_found') ? undefined : query.data;
  const canJoin = callRequest && isActionAllowed(callRequest, 'join');
  const endVisit = () => endAction.mutate(callRequestId, { onError: () => setHasEndFailed(true) });
  const isLive = canJoin && !hasEndFailed;

  const isVideoShown = useIsFocused() && isLive;
  useEffect(
    () => (isVideoShown ? screenProtection.allowVideo() : undefined),
    [isVideoShown, screenProtection],
  );

  if (isLive) {
    return <LiveVisit callRequest={callRequest} isEnding={endAction.isPending} onEnd={endVisit} />;
  }

  function renderFailure(title: string, message: string, onRetry: () => void) {
    return (
      <CallNotice icon="alert-circle" title={title} message={message}>
        <Button
          icon="refresh-cw"
          label={translate('common.retry')}
          isLoading={endAction.isPending}
          onPress={onRetry}
        />
        <Button variant="secondary" label={translate('visit.leave')} onPress={() => navigation.goBack()} />
      </CallNotice>
    );
  }

  function renderNotice() {
    if (canJoin) {
      return renderFailure(
        translate('visit.endFailed.title'),
        translate('visit.endFailed.message'),
        endVisit,
      );
    }
    // A cached request that was still ringing cannot be joined either, but has not ended.
    if (callRequest && (callRequest.endedAt || (query.isSuccess && !query.isFetching))) {
      return <EndedVisit callRequest={callRequest} />;
    }
    if (query.isFetching) return <ConnectingNotice />;
    return renderFailure(
      translate('common.loadFailed'),
      getErrorMessage(query.error),
      () => void query.refetch(),
    );
  }

  return (
    <VisitFrame>
      {callRequest && <VisitHeader callRequest={callRequest} />}
      <StageBackground>{renderNotice()}</StageBackground>
    </VisitFrame>
  );
}
