import { useState, type ReactNode } from 'react';

import { useIsReadOnly } from '@/app/organization/queries';
import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorBanner } from '@/components/ErrorBanner';
import { PatientAlerts } from '@/components/PatientAlerts';
import { Screen } from '@/components/Screen';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { Facility, PatientSummary } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

import { DialButton } from '../DialButton';
import { NoConnectionSheet } from '../request/NoConnectionSheet';
import { ReasonField } from '../request/ReasonField';
import { SuspendedCard } from '../request/SuspendedCard';
import { UrgencyField } from '../request/UrgencyField';
import { useCallForm } from '../request/useCallForm';
import { FacilityField } from './FacilityField';

const COMMON_REASONS = ['followUp', 'results', 'orders', 'medication'] as const;

interface CallFacilityFormProps {
  header: ReactNode;
  /** The facilities to choose from. */
  facilities: Facility[];
  patient?: PatientSummary;
  initialReason?: string;
}

export function CallFacilityForm({ header, facilities, patient, initialReason }: CallFacilityFormProps) {
  const { licensedStates } = useCurrentUser();
  const isReadOnly = useIsReadOnly();
  const { control, handleSubmit, sender, hasUnsavedInput } = useCallForm({ reason: initialReason });
  const [pickedId, setPickedId] = useState<string | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const licensedFacilities = facilities.filter(({ state }) => licensedStates.includes(state));
  const facility =
    licensedFacilities.length === 1
      ? licensedFacilities[0]
      : licensedFacilities.find(({ id }) => id === pickedId);
  const canCall = licensedFacilities.length > 0;
  const submit = handleSubmit(async (values) => {
    if (facility) await sender.sendRequest({ ...values, facilityId: facility.id, patientId: patient?.id });
  });

  const footer = (
    <>
      <ErrorBanner error={sender.error} />
      <Button
        icon="video"
        label={translate('calls.facility.start')}
        isDisabled={!canCall}
        isLoading={sender.isSending}
        onPress={() => {
          setHasSubmitted(true);
          void submit();
        }}
      />
    </>
  );

  return (
    <Screen header={header} footer={!isReadOnly && footer}>
      {patient && <PatientAlerts patient={patient} />}
      {isReadOnly && (
        <SuspendedCard>{facility?.phone && <DialButton phoneNumber={facility.phone} />}</SuspendedCard>
      )}
      <FacilityField
        facilities={facilities}
        selectedId={facility?.id}
        error={hasSubmitted && !facility ? translate('calls.facility.facilityRequired') : undefined}
        onSelect={setPickedId}
      />
      {canCall && !isReadOnly && (
        <>
          <ReasonField
            control={control}
            placeholder={translate('calls.facility.reasonPlaceholder')}
            commonReasons={COMMON_REASONS.map((key) => translate(`calls.facility.commonReasons.${key}`))}
          />
          <UrgencyField control={control} />
        </>
      )}
      {facility && !isReadOnly && (
        <NoConnectionSheet sender={sender} name={facility.name} phoneNumber={facility.phone} />
      )}
      <DiscardGuard hasUnsavedInput={hasUnsavedInput} />
    </Screen>
  );
}
