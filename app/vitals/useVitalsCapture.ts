import {
  assessVital,
  convertToMeasurement,
  getDisplayUnit,
  VITAL_TYPES,
  type VitalType,
} from '@tendline/clinical-rules';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useVitalThresholds } from '@/app/organization/queries';
import { useServices } from '@/context/ServicesContext';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { VitalReading } from '@/lib/api/types';
import { playHaptic } from '@/lib/haptics';
import type { FlaggedMeasurement } from '@/lib/vitals/describeReading';
import { mergeReadings } from '@/lib/vitals/readingLists';
import { EMPTY_DRAFT, evaluateDraft, hasTypedValue, type VitalDraft } from '@/lib/vitals/vitalDraft';

import { useCreateReading } from './queries';

/** The last try to save a type. It is kept until it succeeds, so that a retry cannot store a duplicate. */
interface SaveAttempt {
  id: string;
  takenAt: string;
  /** The serialized values. Different values are a different reading, with its own ID. */
  contentKey: string;
  error: Error | null;
}

export interface PromptedReading {
  measurement: FlaggedMeasurement;
  /** Null when the save failed. */
  savedAt: string | null;
}

export type VitalsCapture = ReturnType<typeof useVitalsCapture>;

/** The state of one set of vitals: a draft for each type, the readings saved so far and the prompt. */
export function useVitalsCapture(
  patientId: string,
  initialType: VitalType,
  chartReadings: VitalReading[] = [],
) {
  const { cryptography } = useServices();
  const { unitSystem } = useCurrentUser();
  const thresholds = useVitalThresholds();
  const createReading = useCreateReading();
  const [type, selectType] = useState(initialType);
  const [drafts, setDrafts] = useState<Partial<Record<VitalType, VitalDraft>>>({});
  const [attempts, setAttempts] = useState<Partial<Record<VitalType, SaveAttempt>>>({});
  const [savedReadings, setSavedReadings] = useState<VitalReading[]>([]);
  // Failed attempts that a corrected value replaced. The server has one whose response was lost.
  const [replacedIds, setReplacedIds] = useState<string[]>([]);
  const [promptedReading, setPromptedReading] = useState<PromptedReading | null>(null);

  const unit = getDisplayUnit(type, unitSystem);
  const draft = drafts[type] ?? EMPTY_DRAFT;
  const evaluation = evaluateDraft(type, draft, unit);
  const contentKey = JSON.stringify(evaluation.content);
  const previousAttempt = attempts[type]?.contentKey === contentKey ? attempts[type] : undefined;

  const hasUnsavedValue = (otherType: VitalType) => hasTypedValue(drafts[otherType] ?? EMPTY_DRAFT);

  function updateDraft(update: (current: VitalDraft) => VitalDraft) {
    setDrafts((current) => ({ ...current, [type]: update(current[type] ?? EMPTY_DRAFT) }));
  }

  function setAttempt(attempt: SaveAttempt | undefined) {
    setAttempts((current) => ({ ...current, [type]: attempt }));
  }

  function saveReading() {
    updateDraft((current) => ({ ...current, finishedFields: ['value', 'value2', 'oxygenFlow'] }));
    const { content } = evaluation;
    if (!content) return playHaptic('error');

    const { id, takenAt } = previousAttempt ?? {
      id: cryptography.createUuid(),
      takenAt: new Date().toISOString(),
    };
    const measurement = convertToMeasurement(content);
    const { flag, requiresPrompt } = assessVital(measurement, thresholds);
    const lastAttempt = attempts[type];
    if (lastAttempt && lastAttempt.id !== id) setReplacedIds([...replacedIds, lastAttempt.id]);
    setAttempt({ id, takenAt, contentKey, error: null });
    Keyboard.dismiss();

    createReading.mutate(
      { ...content, id, takenAt, patientId, method: 'manual' },
      {
        onSuccess: (reading) => {
          setAttempt(undefined);
          updateDraft(() => EMPTY_DRAFT);
          setSavedReadings((current) => [reading, ...current]);
          // The server's thresholds can be newer than the cached ones.
          if (requiresPrompt || reading.flag === 'critical') {
            setPromptedReading({ measurement: reading, savedAt: reading.takenAt });
          } else playHaptic('success');
        },
        onError: (error) => {
          setAttempt({ id, takenAt, contentKey, error });
          if (requiresPrompt) {
            const { oxygenFlowLpm } = content;
            setPromptedReading({ measurement: { ...measurement, flag, oxygenFlowLpm }, savedAt: null });
          } else playHaptic('error');
        },
      },
    );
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
    savingType: createReading.isPending ? createReading.variables.type : null,
    /** Why the values on screen were not saved. */
    saveError: previousAttempt?.error ?? null,
    /** A save can fail after the user has moved on to another type. */
    otherFailedType: VITAL_TYPES.find(
      (other) => other !== type && attempts[other]?.error && hasUnsavedValue(other),
    ),
    savedReadings: mergeReadings([
      ...savedReadings,
      ...chartReadings.filter(({ id }) => replacedIds.includes(id)),
    ]),
    promptedReading,
    closePrompt: () => setPromptedReading(null),
  };
}
