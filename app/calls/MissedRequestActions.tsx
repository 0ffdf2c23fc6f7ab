import { StyleSheet } from 'react-native';

import { useIsReadOnly } from '@/app/organization/queries';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Row } from '@/components/Row';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { CallRequest } from '@/lib/api/types';
import { getRetryDetails } from '@/lib/calls/callForm';
import { getFallbackContact } from '@/lib/calls/callStage';
import { translate } from '@/lib/i18n';

import { useCallAction } from './queries';
import { NoConnectionSheet } from './request/NoConnectionSheet';
import { useSendCallRequest } from './request/useSendCallRequest';

interface MissedRequestActionsProps {
  callRequest: CallRequest;
  isCompact?: boolean;
  /** Receives the ID of the request that replaces the missed one. */
  onRetried: (callRequestId: string) => void;
}

/** Acknowledge and Retry. A retry also acknowledges, so that Home shows only the new request. */
export function MissedRequestActions({ callRequest, isCompact, onRetried }: MissedRequestActionsProps) {
  const user = useCurrentUser();
  const isReadOnly = useIsReadOnly();
  const acknowledge = useCallAction('acknowledge');
  const sender = useSendCallRequest();
  // An admin may acknowledge a clinician's call, but cannot place it.
  const canRetry = callRequest.direction === 'site_to_clinician' || callRequest.requester.id === user.id;

  const retry = () =>
    sender.sendRequest(getRetryDetails(callRequest), ({ id }) => {
      acknowledge.mutate(callRequest.id);
      onRetried(id);
    });

  return (
    <>
      <ErrorBanner error={sender.error ?? acknowledge.error} />
      <Row isWrapping>
        <Button
          variant="secondary"
          label={translate('calls.actions.acknowledge')}
          isCompact={isCompact}
          isLoading={acknowledge.isPending}
          onPress={() => acknowledge.mutate(callRequest.id)}
          style={styles.button}
        />
        {canRetry && !isReadOnly && (
          <Button
            icon="refresh-cw"
            label={translate('common.retry')}
            isCompact={isCompact}
            isLoading={sender.isSending}
            onPress={() => void retry()}
            style={styles.button}
          />
        )}
      </Row>
      <NoConnectionSheet sender={sender} {...getFallbackContact(callRequest)} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
