import {
  getThresholdBands,
  roundVitalValue,
  type VitalAssessment,
  type VitalEntry,
  type VitalThresholds,
  type VitalUnit,
} from '@tendline/clinical-rules';

import { joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';

/** "Critical · below 85", "High · diastolic above 90" or "No alert". Bounds are in `unit`. */
export function describeAssessment(
  { flag, measure, direction }: VitalAssessment,
  unit: VitalUnit,
  thresholds: VitalThresholds,
): string {
  const label = translate(`clinical.flags.${flag}`);
  const flagBands = getThresholdBands(measure, unit, thresholds).filter((band) => band.flag === flag);
  const bound = direction === 'low' ? flagBands[0]?.to : flagBands.at(-1)?.from;
  if (!direction || bound === undefined) return label;

  const reason = translate(direction === 'low' ? 'vitals.capture.below' : 'vitals.capture.above', { bound });
  if (measure !== 'systolic' && measure !== 'diastolic') return joinDetails(label, reason);
  return joinDetails(label, `${translate(`vitals.measures.${measure}`).toLowerCase()} ${reason}`);
}

/** "Rounds to 85", or null when `value` is flagged and saved as it was typed. */
export function describeRounding({ type, value }: VitalEntry): string | null {
  const roundedValue = roundVitalValue(type, value);
  return roundedValue === value ? null : translate('vitals.capture.rounded', { value: roundedValue });
}
