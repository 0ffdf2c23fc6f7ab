import { zodResolver } from '@hookform/resolvers/zod';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useForm, useFormContext } from 'react-hook-form';

import { useServices } from '@/context/ServicesContext';
import { hasErrorCode } from '@/lib/api/ApiError';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import type { Patient } from '@/lib/api/types';
import { playHaptic } from '@/lib/haptics';
import { mergeEdits, type ConcurrentEdits } from '@/lib/patients/mergeEdits';
import {
  EMPTY_FORM_VALUES,
  getChangedFields,
  getFormValues,
  patientFormSchema,
  type PatientFields,
  type PatientFormValues,
} from '@/lib/patients/patientForm';

import { useSavePatient } from '../queries';
import { usePatientFilter } from '../usePatientFilter';

export function usePatientFormContext() {
  return useFormContext<PatientFormValues, unknown, PatientFields>();
}

/** The form's state and its save. Without `initialPatient`, the save creates a patient. */
export function usePatientForm(initialPatient: Patient | undefined) {
  const { cryptography } = useServices();
  const { facility, filter } = usePatientFilter();
  const savePatient = useSavePatient();
  const [newPatientId] = useState(() => cryptography.createUuid());
  // The revision that the input is based on. A background refetch must not advance it.
  const [basePatient, setBasePatient] = useState(initialPatient);
  const [savedPatient, setSavedPatient] = useState<Patient | null>(null);
  const [conflict, setConflict] = useState<ConcurrentEdits | null>(null);
  const form = useForm({
    resolver: zodResolver(patientFormSchema),
    defaultValues: initialPatient
      ? getFormValues(initialPatient)
      : { ...EMPTY_FORM_VALUES, facilityId: facility?.id ?? '', unit: filter.unit },
  });

  function finishSave(patient: Patient) {
    playHaptic('success');
    setSavedPatient(patient);
  }

  function reportFailure(error: Error) {
    playHaptic('error');
    if (hasErrorCode(error, 'mrn_taken')) {
      form.setError('mrn', { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  }

  function mergeRemoteEdit(base: Patient, remote: Patient) {
    const edits = { base: getFormValues(base), local: form.getValues(), remote: getFormValues(remote) };
    const mergedValues = mergeEdits(edits);
    // The conflicting edit was this user's own, and its response was lost.
    if (isEqual(edits.local, edits.remote)) return finishSave(remote);

    playHaptic('warning');
    setBasePatient(remote);
    setConflict(edits);
    form.reset(edits.remote);
    form.reset(mergedValues, { keepDefaultValues: true });
  }

  function saveFields(fields: PatientFields) {
    setConflict(null);
    if (!basePatient) {
      return savePatient.mutate(
        { type: 'create', body: { ...fields, id: newPatientId } },
        { onSuccess: ({ patient }) => finishSave(patient), onError: reportFailure },
      );
    }

    const changes = getChangedFields(basePatient, fields);
    if (isEmpty(changes)) return finishSave(basePatient);
    savePatient.mutate(
      { type: 'update', patientId: basePatient.id, body: { ...changes, revision: basePatient.revision } },
      {
        onSuccess: ({ status, patient }) =>
          status === 'saved' ? finishSave(patient) : mergeRemoteEdit(basePatient, patient),
        onError: reportFailure,
      },
    );
  }

  return {
    form,
    conflict,
    savedPatient,
    submitForm: form.handleSubmit(saveFields, () => playHaptic('error')),
    isSaving: savePatient.isPending,
    /** A failure that belongs to no field. */
    saveError: hasErrorCode(savePatient.error, 'mrn_taken') ? null : savePatient.error,
  };
}
