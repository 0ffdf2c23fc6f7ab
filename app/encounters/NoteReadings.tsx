import { GroupLabel } from '@/components/GroupLabel';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { VitalReading } from '@/lib/api/types';
import { translate } from '@/lib/i18n';
import { describeReadingContext } from '@/lib/vitals/describeReading';
import { FLAG_TONES, formatLabelledVital } from '@/lib/vitals/formatVital';

interface NoteReadingsProps {
  readings: VitalReading[];
  title?: string;
}

export function NoteReadings({ readings, title = translate('encounters.readings') }: NoteReadingsProps) {
  const { unitSystem } = useCurrentUser();
  if (readings.length === 0) return null;
  return (
    <>
      <GroupLabel title={title} />
      <ListCard>
        {readings.map((reading) => (
          <ListRow
            key={reading.id}
            title={formatLabelledVital(reading, unitSystem)}
            subtitle={describeReadingContext(reading)}
            trailing={
              <Tag tone={FLAG_TONES[reading.flag]} label={translate(`clinical.flags.${reading.flag}`)} />
            }
          />
        ))}
      </ListCard>
    </>
  );
}
