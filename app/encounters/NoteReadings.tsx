import { GroupLabel } from '@/components/GroupLabel';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { VitalReading } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/text';
import { formatDateTime } from '@/lib/format/time';
import { translate } from '@/lib/i18n';
import { FLAG_TONES, formatLabelledVital } from '@/lib/vitals/formatVital';

export function NoteReadings({ readings }: { readings: VitalReading[] }) {
  const { unitSystem } = useCurrentUser();
  if (readings.length === 0) return null;
  return (
    <>
      <GroupLabel title={translate('encounters.readings')} />
      <ListCard>
        {readings.map((reading) => (
          <ListRow
            key={reading.id}
            title={formatLabelledVital(reading, unitSystem)}
            subtitle={joinDetails(formatDateTime(reading.takenAt), reading.takenByName)}
            trailing={
              <Tag tone={FLAG_TONES[reading.flag]} label={translate(`clinical.flags.${reading.flag}`)} />
            }
          />
        ))}
      </ListCard>
    </>
  );
}
