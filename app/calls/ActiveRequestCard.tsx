import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { CodeStatusTag } from '@/components/PatientAlerts';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { CallRequest } from '@/lib/api/types';
import { getOfferProgress, isActionAllowed, isIncomingRequest } from '@/lib/calls/callStage';
import { formatCallHeadline, formatFacility } from '@/lib/calls/describeCallStatus';
import { joinDetails } from '@/lib/format/text';
import { formatDateTime } from '@/lib/format/time';
import { formatAgeAndSex, formatListName, formatLocation } from '@/lib/patients/formatPatient';

import { openCallStatus } from './callNavigation';
import { ElapsedTime } from './ElapsedTime';
import { EnterCallButton } from './EnterCallButton';
import { MissedCallNumbers } from './MissedCallNumbers';
import { MissedRequestActions } from './MissedRequestActions';
import { TelephoneStepActions } from './TelephoneStepActions';
import { UrgencyTag } from './UrgencyTag';
import { useServerNow } from './useServerNow';

interface ActiveRequestCardProps {
  callRequest: CallRequest;
}

/** A request on Home, for any role and state, with the actions that the user may take. */
export function ActiveRequestCard({ callRequest }: ActiveRequestCardProps) {
  const { role } = useCurrentUser();
  const { id, status, urgency } = callRequest;
  const isIncoming = role === 'clinician' && isIncomingRequest(callRequest);

  return (
    <Card isCritical={status === 'missed' || urgency === 'emergent'}>
      <Touchable onPress={() => openCallStatus(id)} style={styles.summary}>
        {isIncoming ? (
          <IncomingSummary callRequest={callRequest} />
        ) : (
          <ProgressSummary callRequest={callRequest} />
        )}
      </Touchable>
      <EnterCallButton callRequest={callRequest} isCompact />
      <TelephoneStepActions callRequest={callRequest} isCompact />
      {isActionAllowed(callRequest, 'acknowledge') && (
        <>
          <MissedRequestActions callRequest={callRequest} isCompact onRetried={openCallStatus} />
          <MissedCallNumbers callRequest={callRequest} />
        </>
      )}
    </Card>
  );
}

function IncomingSummary({ callRequest }: ActiveRequestCardProps) {
  const { patient, facility, reason, urgency, createdAt } = callRequest;
  return (
    <>
      <Row isSpread>
        <UrgencyTag urgency={urgency} />
        <Text variant="tag" isTabular>
          <ElapsedTime since={createdAt} />
        </Text>
      </Row>
      <Text variant="item">
        {patient ? joinDetails(formatListName(patient), formatAgeAndSex(patient)) : facility.name}
      </Text>
      <Text variant="caption">{joinDetails(reason, formatFacility(callRequest))}</Text>
      {!isActionAllowed(callRequest, 'accept') && (
        <Text variant="caption">{formatCallHeadline(callRequest)}</Text>
      )}
    </>
  );
}

function ProgressSummary({ callRequest }: ActiveRequestCardProps) {
  const { patient, facility, reason, urgency, status, createdAt, startedAt, endedAt } = callRequest;
  const isMissed = status === 'missed';
  return (
    <>
      <Row>
        <Text variant="item" style={styles.growing}>
          {patient ? joinDetails(formatListName(patient), formatLocation(patient)) : facility.name}
        </Text>
        <UrgencyTag urgency={urgency} />
      </Row>
      <Row>
        <Text
          variant={isMissed ? 'label' : 'caption'}
          color={isMissed ? 'critical' : undefined}
          style={styles.growing}
        >
          {formatCallHeadline(callRequest)}
        </Text>
        <Text variant="tag" isTabular>
          {endedAt ? formatDateTime(endedAt) : <ElapsedTime since={startedAt ?? createdAt} />}
        </Text>
      </Row>
      {isMissed && (
        <Row isSpread isWrapping>
          <Text variant="caption" style={styles.shrinking}>
            {reason}
          </Text>
          {patient && <CodeStatusTag patient={patient} />}
        </Row>
      )}
      {callRequest.offerExpiresAt && <OfferProgressBar callRequest={callRequest} />}
    </>
  );
}

function OfferProgressBar({ callRequest }: ActiveRequestCardProps) {
  return <ProgressBar fraction={getOfferProgress(callRequest, useServerNow())} />;
}

const styles = StyleSheet.create({
  // The negative margin lets the pressed state reach past the text, into the card's padding.
  summary: { gap: 6, margin: -8, marginBottom: -4, padding: 8, paddingBottom: 6, borderRadius: 10 },
  growing: { flex: 1 },
  shrinking: { flexShrink: 1 },
});
