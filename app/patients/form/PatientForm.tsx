import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useIsReadOnly } from '@/app/organization/queries';
import { ReadOnlyBanner } from '@/app/organization/ReadOnlyBanner';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { ErrorBanner } from '@/components/ErrorBanner';
import type { IconName } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useIsOffline } from '@/hooks/useIsOffline';
import { hasErrorCode } from '@/lib/api/ApiError';
import type { Facility, Patient } from '@/lib/api/types';
import { translate } from '@/lib/i18n';
import { describeChanges } from '@/lib/patients/describeChanges';

import { AllergyFields } from './AllergyFields';
import { CodeStatusField } from './CodeStatusField';
import { ConflictNotice } from './ConflictNotice';
import { ErrorSummary } from './ErrorSummary';
import { IdentityFields } from './IdentityFields';
import { LocationFields } from './LocationFields';
import { MedicationRows } from './MedicationRows';
import { RepresentativeFields } from './RepresentativeFields';
import { TextRows } from './TextRows';
import { usePatientForm } from './usePatientForm';

interface PatientFormProps {
  header: ReactNode;
  /** Absent for a new patient. */
  patient?: Patient;
  facilities: Facility[];
  onSaved: (patient: Patient) => void;
}

export function PatientForm({ header, patient, facilities, onSaved }: PatientFormProps) {
  const isReadOnly = useIsReadOnly();
  const { form, conflict, savedPatient, hasNewerInput, hasUnsavedInput, submitForm, isSaving, saveError } =
    usePatientForm(patient);
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedPatient) handleSaved(savedPatient);
  }, [savedPatient]);

  const footer = (
    <>
      {conflict && <ConflictNotice changes={describeChanges(conflict, facilities)} onSave={submitForm} />}
      {hasNewerInput && <Banner tone="warning" icon="edit-2" title={translate('patients.form.newerInput')} />}
      <ErrorSummary />
      {isReadOnly ? <ReadOnlyBanner /> : <SaveProblem error={saveError} />}
      <Button
        label={translate('patients.form.save')}
        isLoading={isSaving || savedPatient !== null}
        isDisabled={isReadOnly}
        onPress={submitForm}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen header={header} footer={footer}>
        <IdentityFields />
        <LocationFields facilities={facilities} />
        <OptionalSectionHeader icon="alert-triangle" title={translate('patients.form.alerts')} />
        <AllergyFields />
        <CodeStatusField />
        <TextRows name="precautions" />
        <OptionalSectionHeader icon="package" title={translate('patients.fields.medications')} />
        <MedicationRows />
        <OptionalSectionHeader icon="clipboard" title={translate('patients.fields.problems')} />
        <TextRows name="problems" />
        <OptionalSectionHeader icon="user" title={translate('patients.fields.representative')} />
        <RepresentativeFields />
      </Screen>
      <DiscardGuard hasUnsavedInput={hasUnsavedInput} />
    </FormProvider>
  );
}

/** A patient is never queued like a reading: only the server can check the record number. */
function SaveProblem({ error }: { error: Error | null }) {
  const isOffline = useIsOffline();
  if (!isOffline && !hasErrorCode(error, 'network_error')) return <ErrorBanner error={error} />;
  return (
    <Banner
      tone={error ? 'critical' : 'warning'}
      icon="wifi-off"
      title={translate('patients.form.needsConnection')}
      detail={translate(error ? 'patients.form.unconfirmedDetail' : 'patients.form.needsConnectionDetail')}
    />
  );
}

function OptionalSectionHeader({ icon, title }: { icon: IconName; title: string }) {
  return (
    <View style={styles.sectionHeader}>
      <SectionHeader
        icon={icon}
        title={title}
        trailing={<Text variant="caption">{translate('common.optional')}</Text>}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginTop: 12 },
});
