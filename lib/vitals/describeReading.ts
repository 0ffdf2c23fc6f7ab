import { convertToUnit, getDisplayUnit, getVitalPrecision, type UnitSystem } from '@tendline/clinical-rules';
import moment from 'moment';

import type { VitalReading } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/text';
import { formatDateTime, formatElapsedTime } from '@/lib/format/time';
import { translate } from '@/lib/i18n';

import { formatLabelledVital, formatVitalWithUnit } from './formatVital';
import type { DisplayedReading } from './localReadings';

/** The part of a reading that is known before the server has stored it. */
export type FlaggedMeasurement = Pick<VitalReading, 'type' | 'value' | 'oxygenFlowLpm' | 'flag'> & {
  value2?: number | null;
};

// A second weighing within this time is a correction or a retake, not a change in weight.
const MIN_WEIGHT_INTERVAL_HOURS = 12;

/** "room air", "oxygen at 2 L/min", or null when it was not recorded. */
export function describeOxygen(oxygenFlowLpm: number | null): string | null {
  if (oxygenFlowLpm === null) return null;
  return oxygenFlowLpm === 0
    ? translate('vitals.roomAir')
    : translate('vitals.oxygenFlow', { flow: oxygenFlowLpm });
}

/** "2:06 AM · Dana Ruiz · room air" */
export function describeReadingContext({ takenAt, takenByName, oxygenFlowLpm }: VitalReading): string {
  return joinDetails(formatDateTime(takenAt), takenByName, describeOxygen(oxygenFlowLpm));
}

/** "Pending" or "Not sent", or null for a reading that needs no mark. */
export function describeUploadStatus({
  uploadStatus,
}: Pick<DisplayedReading, 'uploadStatus'>): string | null {
  return uploadStatus === 'pending' || uploadStatus === 'rejected'
    ? translate(`vitals.uploadStatuses.${uploadStatus}`)
    : null;
}

/** "82 % · Critical · 2:06 AM · Dana Ruiz · room air" */
export function describeReading(reading: DisplayedReading, unitSystem: UnitSystem): string {
  const flag = translate(`clinical.flags.${reading.flag}`);
  return joinDetails(
    formatVitalWithUnit(reading, unitSystem),
    flag,
    describeUploadStatus(reading),
    describeReadingContext(reading),
  );
}

/** "SpO₂ 82 % (critical), room air" */
export function describeRequestReason(measurement: FlaggedMeasurement, unitSystem: UnitSystem): string {
  const reason = translate('vitals.prompt.reason', {
    reading: formatLabelledVital(measurement, unitSystem),
    flag: translate(`clinical.flags.${measurement.flag}`).toLowerCase(),
  });
  const oxygen = describeOxygen(measurement.oxygenFlowLpm);
  return oxygen ? `${reason}, ${oxygen}` : reason;
}

/** "+4.0 in 3 d", or null when `history` (newest first) has no earlier weight. */
export function describeWeightChange(
  latest: VitalReading,
  history: VitalReading[],
  unitSystem: UnitSystem,
): string | null {
  const previous = history.find(
    ({ type, takenAt }) =>
      type === 'weight' && moment(latest.takenAt).diff(takenAt, 'hours') >= MIN_WEIGHT_INTERVAL_HOURS,
  );
  if (!previous) return null;
  const unit = getDisplayUnit('weight', unitSystem);
  const change = convertToUnit('weight', latest.value, unit) - convertToUnit('weight', previous.value, unit);
  return translate('vitals.weightChange', {
    change: `${change < 0 ? '−' : '+'}${Math.abs(change).toFixed(getVitalPrecision('weight'))}`,
    duration: formatElapsedTime(previous.takenAt, latest.takenAt),
  });
}
