import { getFlagSeverity } from '@tendline/clinical-rules';

import { usePatientChart } from '@/app/patients/queries';
import { Tag } from '@/components/Tag';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useNow } from '@/hooks/useNow';
import { joinDetails } from '@/lib/format/text';
import { formatElapsedTime } from '@/lib/format/time';
import { translate } from '@/lib/i18n';
import { describeUploadStatus } from '@/lib/vitals/describeReading';
import { FLAG_TONES, formatLabelledVital } from '@/lib/vitals/formatVital';
import type { DisplayedReading } from '@/lib/vitals/localReadings';

const MAX_READING_COUNT = 3;
const REFRESH_INTERVAL_MS = 30_000;

/** The worst of the latest readings, over the video. */
export function FlaggedVitals({ patientId }: { patientId: string }) {
  const { unitSystem } = useCurrentUser();
  const nowMs = useNow(REFRESH_INTERVAL_MS);
  const readings = (usePatientChart(patientId).data?.latestVitals ?? [])
    .filter(({ flag }) => flag !== 'normal')
    .sort((first, second) => getFlagSeverity(second.flag) - getFlagSeverity(first.flag))
    .slice(0, MAX_READING_COUNT);

  function formatLabel(reading: DisplayedReading) {
    const flag = translate(`clinical.flags.${reading.flag}`);
    return joinDetails(
      formatLabelledVital(reading, unitSystem),
      flag,
      formatElapsedTime(reading.takenAt, nowMs),
      describeUploadStatus(reading),
    );
  }

  return readings.map((reading) => (
    <Tag key={reading.id} tone={FLAG_TONES[reading.flag]} label={formatLabel(reading)} />
  ));
}
