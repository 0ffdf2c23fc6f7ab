import type { VitalType } from '@tendline/clinical-rules';

import type { DisplayedReading } from '@/lib/vitals/localReadings';
import { getRangeStartMs } from '@/lib/vitals/trendRange';

const MAX_OPTION_COUNT = 3;

/** The readings that a vitals field offers: the newest of the last day, and the selected one however old. */
export function getReadingOptions(
  readingsNewestFirst: DisplayedReading[],
  { type, selectedId, nowMs }: { type: VitalType; selectedId: string | undefined; nowMs: number },
): DisplayedReading[] {
  const recentReadings = readingsNewestFirst
    .filter((reading) => reading.type === type && reading.uploadStatus !== 'rejected')
    .filter(({ takenAt }) => Date.parse(takenAt) >= getRangeStartMs('day', nowMs))
    .slice(0, MAX_OPTION_COUNT);
  return readingsNewestFirst.filter(
    (reading) => reading.id === selectedId || recentReadings.includes(reading),
  );
}
