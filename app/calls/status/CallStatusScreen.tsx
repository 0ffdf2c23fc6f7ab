import type { ScreenProps } from '@/app/navigation/routes';
import { Banner } from '@/components/Banner';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { hasErrorCode } from '@/lib/api/ApiError';
import type { CallRequest } from '@/lib/api/types';
import { isActionAllowed } from '@/lib/calls/callStage';
import { formatFacility } from '@/lib/calls/describeCallStatus';
import { formatUserName } from '@/lib/format/text';
import { translate } from '@/lib/i18n';
import { formatIdentity } from '@/lib/patients/formatPatient';

import { EmergencyBanner } from '../EmergencyBanner';
import { MissedCallNumbers } from '../MissedCallNumbers';
import { useCallRequest } from '../queries';
import { UrgencyTag } from '../UrgencyTag';
import { CallTimeline } from './CallTimeline';
import { CancelButton } from './CancelButton';
import { RelatedRecords } from './RelatedRecords';
import { StatusActions } from './StatusActions';
import { StatusHero } from './StatusHero';

export function CallStatusScreen({ route }: ScreenProps<'CallStatus'>) {
  const query = useCallRequest(route.params.callRequestId);
  const callRequest = hasErrorCode(query.error, 'not_found') ? undefined : query.data;

  return (
    <Screen
      header={<StatusHeader callRequest={callRequest} />}
      footer={callRequest && <StatusFooter callRequest={callRequest} />}
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query}>
        {(data) => <StatusContent callRequest={data} isLive={!query.error} />}
      </QueryBoundary>
    </Screen>
  );
}

function StatusHeader({ callRequest }: { callRequest: CallRequest | undefined }) {
  if (!callRequest) return <ScreenHeader title={translate('calls.status.titles.request')} />;
  const { direction, patient, urgency } = callRequest;
  const isRequesting = isActionAllowed(callRequest, 'cancel');
  const requestTitle = translate(isRequesting ? 'calls.request.title' : 'calls.status.titles.request');
  return (
    <ScreenHeader
      title={direction === 'clinician_to_site' ? translate('calls.status.titles.siteCall') : requestTitle}
      subtitle={patient ? formatIdentity(patient) : formatFacility(callRequest)}
      trailing={<UrgencyTag urgency={urgency} />}
    />
  );
}

function StatusContent({ callRequest, isLive }: { callRequest: CallRequest; isLive: boolean }) {
  const user = useCurrentUser();
  const { requester, direction, status, phoneNumber, endedAt } = callRequest;
  const canCancel = isActionAllowed(callRequest, 'cancel');
  const isWaiting = canCancel && !phoneNumber;
  const isOwnRequest = requester.id === user.id;
  const isColleagueRequest = !isOwnRequest && direction === 'site_to_clinician' && user.role !== 'clinician';
  // Without a connection the app cannot ring, so it offers the telephone in place of that promise.
  const needsTelephone = isActionAllowed(callRequest, 'acknowledge') || (isWaiting && !isLive);

  return (
    <>
      <StatusHero callRequest={callRequest} />
      {needsTelephone && <MissedCallNumbers callRequest={callRequest} />}
      {endedAt && !needsTelephone && <RelatedRecords callRequest={callRequest} />}
      <CallTimeline callRequest={callRequest} />
      {isWaiting && isLive && isOwnRequest && (
        <Banner tone="info" icon="info" title={translate('calls.status.keepWorking')} />
      )}
      {isColleagueRequest && (isWaiting || status === 'accepted') && (
        <Banner
          tone="info"
          icon="user"
          title={translate('calls.status.requesterJoins', { name: formatUserName(requester) })}
          detail={translate('calls.status.takeOver')}
        />
      )}
      {/* During a telephone step the footer is taken by the call's own buttons. */}
      {canCancel && phoneNumber && <CancelButton callRequest={callRequest} />}
    </>
  );
}

function StatusFooter({ callRequest }: { callRequest: CallRequest }) {
  const { direction, urgency, patient } = callRequest;
  const isUnanswered = isActionAllowed(callRequest, 'cancel') || isActionAllowed(callRequest, 'acknowledge');
  return (
    <>
      {isUnanswered && direction === 'site_to_clinician' && (
        <EmergencyBanner urgency={urgency} patient={patient} />
      )}
      <StatusActions callRequest={callRequest} />
    </>
  );
}
