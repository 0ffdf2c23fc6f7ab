import { assessVital, convertToMeasurement, type VitalAssessment } from '@tendline/clinical-rules';
import { useEffect } from 'react';
import { useDebounce } from 'use-debounce';

import { useVitalThresholds } from '@/app/organization/queries';
import type { DraftEvaluation } from '@/lib/vitals/vitalDraft';

const TYPING_PAUSE_MS = 1_500;

/** The flag of the typed value. An alert that the next digit can change waits for a pause in typing. */
export function useLiveAssessment({ entry, isProvisional }: DraftEvaluation): VitalAssessment | null {
  const thresholds = useVitalThresholds();
  const entryKey = JSON.stringify(entry);
  const [pausedEntryKey, { cancel: cancelTimer }] = useDebounce(entryKey, TYPING_PAUSE_MS);
  useEffect(() => cancelTimer, [cancelTimer]);

  if (!entry) return null;
  const assessment = assessVital(convertToMeasurement(entry), thresholds);
  const isDeferred = isProvisional && assessment.flag !== 'normal' && pausedEntryKey !== entryKey;
  return isDeferred ? null : assessment;
}
