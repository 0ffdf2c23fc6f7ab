import { useState, type ReactNode } from 'react';

import { useIsReadOnly } from '@/app/organization/queries';
import { ReadOnlyBanner } from '@/app/organization/ReadOnlyBanner';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ErrorBanner } from '@/components/ErrorBanner';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { hasErrorCode } from '@/lib/api/ApiError';
import type { Encounter, FormTemplate, PatientSummary } from '@/lib/api/types';
import { getBedsideFields, getClinicianFields } from '@/lib/encounters/noteFields';
import { playHaptic } from '@/lib/haptics';
import { translate } from '@/lib/i18n';
import { formatFullName } from '@/lib/patients/formatPatient';

import { useSendNote, type NoteSubmission, type NoteTarget } from './queries';
import { useNoteForm } from './useNoteForm';

interface NoteFormProps {
  header: ReactNode;
  target: NoteTarget;
  patient: PatientSummary;
  template: FormTemplate;
  encounter?: Encounter;
  onSent?: () => void;
  /** What the writer reads first. */
  children: ReactNode;
}

/** A caregiver answers the template and submits. A clinician writes assessment and plan, and signs. */
export function NoteForm({ header, target, patient, template, encounter, onSent, children }: NoteFormProps) {
  const isClinician = useCurrentUser().role === 'clinician';
  const isReadOnly = useIsReadOnly();
  const fields = isClinician ? getClinicianFields(encounter) : getBedsideFields(template, encounter);
  const { control, formState, handleSubmit, setError } = useNoteForm(target, fields);
  const sendNote = useSendNote();
  // Holds the revision that was on screen when Sign was pressed, whatever arrives behind the dialog.
  const [unconfirmedSignature, setUnconfirmedSignature] = useState<NoteSubmission | null>(null);

  function sendSubmission(submission: NoteSubmission) {
    setUnconfirmedSignature(null);
    sendNote.mutate(submission, { onSuccess: onSent, onError: () => playHaptic('error') });
  }

  const submitForm = handleSubmit((values) => {
    if (isClinician) setUnconfirmedSignature({ target, action: 'sign', values });
    else if (Object.values(values).some(Boolean)) sendSubmission({ target, action: 'submit', values });
    else setError('root', { message: translate('encounters.emptyNote') });
  });

  const warningMessage = hasErrorCode(sendNote.error, 'revision_conflict')
    ? translate('encounters.changed')
    : formState.errors.root?.message;
  const footer = (
    <>
      {warningMessage ? (
        <Banner tone="warning" icon="alert-circle" title={warningMessage} />
      ) : (
        <ErrorBanner error={sendNote.error} />
      )}
      <Button
        label={translate(isClinician ? 'encounters.sign' : 'encounters.submit')}
        icon={isClinician ? 'edit-3' : 'send'}
        isDisabled={isReadOnly}
        isLoading={sendNote.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ReadOnlyBanner />
      {children}
      {fields.map(({ name, label, placeholder }) => (
        <TextField
          key={name}
          control={control}
          name={name}
          label={label}
          placeholder={placeholder}
          multiline
          scrollEnabled={false}
          readOnly={sendNote.isPending}
        />
      ))}
      <Text variant="caption">{translate('encounters.draftHint')}</Text>
      {unconfirmedSignature && (
        <ConfirmDialog
          icon="edit-3"
          title={translate('encounters.signTitle')}
          message={translate('encounters.signMessage', { patientName: formatFullName(patient) })}
          confirmLabel={translate('encounters.signConfirm')}
          onConfirm={() => sendSubmission(unconfirmedSignature)}
          onCancel={() => setUnconfirmedSignature(null)}
        />
      )}
    </Screen>
  );
}
