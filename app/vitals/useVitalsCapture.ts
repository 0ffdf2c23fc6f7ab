import { getDisplayUnit, VITAL_TYPES, type VitalType } from '@tendline/clinical-rules';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { PatientSummary, VitalReading } from '@/lib/api/types';
import { playHaptic } from '@/lib/haptics';
import { formatFullName } from '@/lib/patients/formatPatient';
import { buildLocalReading, isUrgentReading, type DisplayedReading } from '@/lib/vitals/localReadings';
import { EMPTY_DRAFT, evaluateDraft, hasTypedValue, type VitalDraft } from '@/lib/vitals/vitalDraft';

import { useLocalReadings, useReadingContext } from './useLocalReadings';

interface FailedSave {
  /** Kept, so that saving the same values again records when they were measured. */
  takenAt: string;
  /** The serialized values. */
  contentKey: string;
  error: Error;
}

export interface PromptedReading {
  reading: DisplayedReading;
  isSaved: boolean;
}

interface CaptureOptions {
  /** The draft that the reading belongs to, if the user has several for the patient. */
  draftId?: string;
  /** Runs before the reading enters the outbox, for a write that must precede it. A rejection fails the save. */
  onBeforeSave?: () => Promise<void>;
  /** Runs once the reading is stored on the device. */
  onSaved?: (reading: VitalReading) => void;
}

export type VitalsCapture = ReturnType<typeof useVitalsCapture>;

/** The state of one set of vitals: a draft for each type, the readings saved so far and the prompt. */
export function useVitalsCapture(
  patient: PatientSummary,
  initialType: VitalType,
  { draftId, onBeforeSave, onSaved }: CaptureOptions = {},
) {
  const { cryptography } = useServices();
  const { outbox } = useSession();
  const { unitSystem } = useCurrentUser();
  const context = useReadingContext();
  const localReadings = useLocalReadings(patient.id);
  const [type, selectType] = useState(initialType);
  const [drafts, setDrafts] = useState<Partial<Record<VitalType, VitalDraft>>>({});
  const [failedSaves, setFailedSaves] = useState<Partial<Record<VitalType, FailedSave>>>({});
  const [savingType, setSavingType] = useState<VitalType | null>(null);
  const [savedIds, setSavedIds] = useState<string[]>([]);
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);
  const [unsavedAlert, setUnsavedAlert] = useState<VitalReading | null>(null);

  const unit = getDisplayUnit(type, unitSystem);
  const draft = drafts[type] ?? EMPTY_DRAFT;
  const evaluation = evaluateDraft(type, draft, unit);
  const contentKey = JSON.stringify(evaluation.content);
  const failedSave = failedSaves[type]?.contentKey === contentKey ? failedSaves[type] : undefined;
  const savedReadings = localReadings.filter(({ id }) => savedIds.includes(id));

  const hasUnsavedValue = (otherType: VitalType) => hasTypedValue(drafts[otherType] ?? EMPTY_DRAFT);
  const requiresPrompt = (reading: VitalReading) => isUrgentReading(reading, context.thresholds);
  const savedAlert = savedReadings.find(
    (reading) => requiresPrompt(reading) && !dismissedIds.includes(reading.id),
  );

  function updateDraft(update: (current: VitalDraft) => VitalDraft) {
    setDrafts((current) => ({ ...current, [type]: update(current[type] ?? EMPTY_DRAFT) }));
  }

  async function saveReading() {
    updateDraft((current) => ({ ...current, finishedFields: ['value', 'value2', 'oxygenFlow'] }));
    const { content } = evaluation;
    if (!content) return playHaptic('error');

    const takenAt = failedSave?.takenAt ?? new Date().toISOString();
    const id = cryptography.createUuid();
    const body = { ...content, id, takenAt, patientId: patient.id, draftId, method: 'manual' as const };
    const reading = buildLocalReading(body, context);
    Keyboard.dismiss();
    setSavingType(type);
    setFailedSaves((current) => ({ ...current, [type]: undefined }));
    try {
      await onBeforeSave?.();
      await outbox.addEntry({
        patient: { id: patient.id, displayName: formatFullName(patient) },
        write: { type: 'reading', body },
      });
    } catch (cause) {
      const error = cause instanceof Error ? cause : new Error(String(cause));
      setFailedSaves((current) => ({ ...current, [type]: { takenAt, contentKey, error } }));
      return requiresPrompt(reading) ? setUnsavedAlert(reading) : playHaptic('error');
    } finally {
      setSavingType(null);
    }

    updateDraft(() => EMPTY_DRAFT);
    setSavedIds((current) => [...current, id]);
    if (!requiresPrompt(reading)) playHaptic('success');
    onSaved?.(reading);
  }

  function getPromptedReading(): PromptedReading | null {
    if (unsavedAlert) return { reading: unsavedAlert, isSaved: false };
    return savedAlert ? { reading: savedAlert, isSaved: true } : null;
  }

  function closePrompt() {
    if (unsavedAlert) setUnsavedAlert(null);
    else if (savedAlert) setDismissedIds((current) => [...current, savedAlert.id]);
  }

  return {
    type,
    selectType,
    unit,
    draft,
    updateDraft,
    evaluation,
    hasUnsavedValue,
    saveReading,
    savingType,
    /** Why the values on screen were not saved. */
    saveError: failedSave?.error ?? null,
    /** The user can move on to another type after a failed save. */
    otherFailedType: VITAL_TYPES.find(
      (other) => other !== type && failedSaves[other] && hasUnsavedValue(other),
    ),
    /** Newest first. */
    savedReadings,
    promptedReading: getPromptedReading(),
    closePrompt,
  };
}
