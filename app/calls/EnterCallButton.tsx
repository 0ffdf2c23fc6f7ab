import { Button } from '@/components/Button';
import type { CallRequest } from '@/lib/api/types';
import { isActionAllowed } from '@/lib/calls/callStage';
import { translate } from '@/lib/i18n';

import { useAcceptCall } from './AcceptCallContext';
import { openVisitRoom, useOpenVisitId } from './callNavigation';

interface EnterCallButtonProps {
  callRequest: CallRequest;
  isCompact?: boolean;
}

/** Accept, Join or Rejoin. Renders nothing for a user who may do none of them. */
export function EnterCallButton({ callRequest, isCompact }: EnterCallButtonProps) {
  const { id, status } = callRequest;
  const { acceptCall, pendingRequestId } = useAcceptCall();
  const openVisitId = useOpenVisitId();

  if (isActionAllowed(callRequest, 'join')) {
    const isInOtherVisit = openVisitId !== null && openVisitId !== id;
    const label = translate(status === 'in_call' ? 'calls.actions.rejoin' : 'calls.actions.join');
    return (
      <Button
        icon="video"
        label={isInOtherVisit ? translate('calls.incoming.endsCurrentVisit') : label}
        isCompact={isCompact}
        isDisabled={isInOtherVisit}
        onPress={() => openVisitRoom(id)}
      />
    );
  }
  if (!isActionAllowed(callRequest, 'accept')) return null;
  return (
    <Button
      icon="video"
      label={translate('calls.actions.accept')}
      isCompact={isCompact}
      isLoading={pendingRequestId === id}
      onPress={() => acceptCall(id)}
    />
  );
}
