import uniqBy from 'lodash/uniqBy';

import { Row } from '@/components/Row';
import { Tag } from '@/components/Tag';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { VitalReading } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';
import { FLAG_TONES, formatLabelledVital } from '@/lib/vitals/formatVital';
import { sortByType } from '@/lib/vitals/readingLists';

/** The newest reading of each type, in view while the clinician writes. `readings` is newest first. */
export function LatestReadingTags({ readings }: { readings: VitalReading[] }) {
  const { unitSystem } = useCurrentUser();
  if (readings.length === 0) return null;
  return (
    <Row isWrapping gap={6}>
      {sortByType(uniqBy(readings, 'type')).map((reading) => {
        const { id, flag } = reading;
        const isFlagged = flag !== 'normal';
        return (
          <Tag
            key={id}
            tone={isFlagged ? FLAG_TONES[flag] : 'neutral'}
            label={joinDetails(
              formatLabelledVital(reading, unitSystem),
              isFlagged && translate(`clinical.flags.${flag}`),
            )}
          />
        );
      })}
    </Row>
  );
}
