import { useWatch } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { ScreenProps } from '@/app/navigation/routes';
import { useIsReadOnly } from '@/app/organization/queries';
import { usePatientSummary } from '@/app/patients/queries';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ListSkeleton } from '@/components/ListSkeleton';
import { PatientAlerts } from '@/components/PatientAlerts';
import { QueryBoundary, useIsUnavailable } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { getQueuePhoneNumber } from '@/lib/calls/callForm';
import { isOpenRequestFor } from '@/lib/calls/callStage';
import { translate } from '@/lib/i18n';
import { formatIdentity } from '@/lib/patients/formatPatient';

import { ActiveRequestCard } from '../ActiveRequestCard';
import { EmergencyBanner } from '../EmergencyBanner';
import { FallbackNumbers } from '../FallbackNumbers';
import { useActiveCallRequests } from '../queries';
import { NoConnectionSheet } from './NoConnectionSheet';
import { QueueField } from './QueueField';
import { ReasonField } from './ReasonField';
import { SuspendedCard } from './SuspendedCard';
import { UrgencyField } from './UrgencyField';
import { useCallForm } from './useCallForm';
import { useQueueChoice } from './useQueueChoice';

const COMMON_REASONS = ['breathing', 'chestPain', 'fall', 'fever', 'confusion', 'wound'] as const;

export function RequestClinicianScreen({ route, navigation }: ScreenProps<'RequestClinician'>) {
  const { patientId } = route.params;
  const { facilityIds } = useCurrentUser();
  const isReadOnly = useIsReadOnly();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const patientQuery = usePatientSummary(patientId);
  const patient = patientQuery.data;
  const isPatientUnavailable = useIsUnavailable(patientQuery);
  // Offline and without the patient, the user's own facility still gives a number to call.
  const queueChoice = useQueueChoice(patient?.facilityId ?? facilityIds[0]);
  const { control, handleSubmit, sender, hasUnsavedInput } = useCallForm(route.params);
  const urgency = useWatch({ control, name: 'urgency' });
  const openRequest = useActiveCallRequests().data?.find((item) => isOpenRequestFor(item, patientId));

  const { queue } = queueChoice;
  const phoneNumber = queue ? getQueuePhoneNumber(queue) : null;
  const emergencyBanner = <EmergencyBanner urgency={urgency} patient={patient ?? null} />;
  const header = (
    <ScreenHeader title={translate('calls.request.title')} subtitle={patient && formatIdentity(patient)} />
  );
  const patientAlerts = (
    <QueryBoundary query={patientQuery} skeleton={<ListSkeleton rowCount={4} />}>
      {(summary) => <PatientAlerts patient={summary} />}
    </QueryBoundary>
  );

  if (openRequest && !sender.isSending && !sender.createdRequest) {
    const viewRequest = () => navigation.replace('CallStatus', { callRequestId: openRequest.id });
    return (
      <Screen
        header={header}
        footer={<Button label={translate('calls.actions.viewRequest')} onPress={viewRequest} />}
      >
        {patientAlerts}
        <Banner tone="info" icon="info" title={translate('calls.request.alreadyOpen')} />
        <ActiveRequestCard callRequest={openRequest} />
        {emergencyBanner}
      </Screen>
    );
  }

  if (isReadOnly || !patient) {
    const fallbackNumbers = <FallbackNumbers phoneNumber={phoneNumber} />;
    return (
      <Screen header={header}>
        {patientAlerts}
        {isReadOnly ? (
          <SuspendedCard>{fallbackNumbers}</SuspendedCard>
        ) : (
          isPatientUnavailable && fallbackNumbers
        )}
      </Screen>
    );
  }

  const submit = handleSubmit((values) => sender.sendRequest({ ...values, patientId, queueId: queue?.id }));
  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorBanner error={sender.error} />
          {/* Above the keyboard of a small phone, it would cover the reason. */}
          {!isKeyboardVisible && emergencyBanner}
          <Button
            icon="video"
            label={translate('calls.request.send')}
            isDisabled={queueChoice.isMissing}
            isLoading={sender.isSending}
            onPress={() => void submit()}
          />
        </>
      }
    >
      {patientAlerts}
      <ReasonField
        control={control}
        placeholder={translate('calls.request.reasonPlaceholder')}
        commonReasons={COMMON_REASONS.map((key) => translate(`calls.request.commonReasons.${key}`))}
      />
      <UrgencyField control={control} hint={translate(`calls.request.urgencyHints.${urgency}`)} />
      <QueueField choice={queueChoice} />
      {!queueChoice.isMissing && (
        <NoConnectionSheet sender={sender} name={queue?.name} phoneNumber={phoneNumber} />
      )}
      <DiscardGuard hasUnsavedInput={hasUnsavedInput} />
    </Screen>
  );
}
