import { zodResolver } from '@hookform/resolvers/zod';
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
  matchesFields,
  patientFormSchema,
  type PatientFields,
  type PatientFormValues,
} from '@/lib/patients/patientForm';

import { useSavePatient, type SaveRequest } from '../queries';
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
  // A request can be stored although its response is lost, so the server may hold any of these.
  const [submissions, setSubmissions] = useState<PatientFields[]>([]);
  const [hasNewerInput, setHasNewerInput] = useState(false);
  const [conflict, setConflict] = useState<ConcurrentEdits | null>(null);
  const form = useForm({
    resolver: zodResolver(patientFormSchema),
    defaultValues: initialPatient
      ? getFormValues(initialPatient)
      : { ...EMPTY_FORM_VALUES, facilityId: facility?.id ?? '', unit: filter.unit },
  });

  /** Keeps the form open if its input changed while `fields` were being saved. */
  function finishSave(patient: Patient, fields: PatientFields) {
    const currentFields = patientFormSchema.safeParse(form.getValues()).data;
    if (isEqual(currentFields, fields)) {
      playHaptic('success');
      setSavedPatient(patient);
    } else {
      setBasePatient(patient);
      setHasNewerInput(true);
    }
  }

  function reportFailure(error: Error) {
    playHaptic('error');
    if (hasErrorCode(error, 'mrn_taken')) {
      form.setError('mrn', { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  }

  function mergeRemoteEdit(base: PatientFields, remote: Patient) {
    const edits = { base: getFormValues(base), local: form.getValues(), remote: getFormValues(remote) };
    playHaptic('warning');
    setBasePatient(remote);
    setConflict(edits);
    form.reset(edits.remote);
    form.reset(mergeEdits(edits), { keepDefaultValues: true });
  }

  function sendFields(fields: PatientFields, base: Patient | undefined) {
    const request: SaveRequest = base
      ? {
          type: 'update',
          patientId: base.id,
          body: { ...getChangedFields(base, fields), revision: base.revision },
        }
      : { type: 'create', patientId: newPatientId, body: fields };

    savePatient.mutate(request, {
      onSuccess: ({ status, patient }) => {
        if (status === 'saved' || matchesFields(patient, fields)) return finishSave(patient, fields);
        const isOwnRevision = submissions.some((submission) => matchesFields(patient, submission));
        if (!isOwnRevision) return mergeRemoteEdit(base ?? submissions[0] ?? fields, patient);
        setBasePatient(patient);
        sendFields(fields, patient);
      },
      onError: reportFailure,
    });
  }

  function saveFields(fields: PatientFields) {
    if (basePatient && submissions.length === 0 && matchesFields(basePatient, fields)) {
      return finishSave(basePatient, fields);
    }
    setConflict(null);
    setHasNewerInput(false);
    setSubmissions([...submissions, fields]);
    sendFields(fields, basePatient);
  }

  return {
    form,
    conflict,
    savedPatient,
    hasNewerInput,
    hasUnsavedInput: savedPatient === null && (form.formState.isDirty || submissions.length > 0),
    submitForm: form.handleSubmit(saveFields, () => playHaptic('error')),
    isSaving: savePatient.isPending,
    /** A failure that belongs to no field. */
    saveError: hasErrorCode(savePatient.error, 'mrn_taken') ? null : savePatient.error,
  };
}
