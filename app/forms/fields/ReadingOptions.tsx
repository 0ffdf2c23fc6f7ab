import type { FormField, VitalAnswer, VitalType } from '@tendline/clinical-rules';
import { View } from 'react-native';

import { FLAG_TEXT_COLORS } from '@/app/vitals/flagColors';
import { FlagLabel } from '@/app/vitals/FlagLabel';
import { UploadLabel } from '@/app/vitals/UploadLabel';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useNow } from '@/hooks/useNow';
import { getServerNow } from '@/lib/calls/serverClock';
import { joinDetails } from '@/lib/format/text';
import { formatElapsedTime } from '@/lib/format/time';
import { formatAnswer } from '@/lib/forms/formatAnswer';
import { getReadingOptions } from '@/lib/forms/readingOptions';
import { translate } from '@/lib/i18n';
import { describeOxygen, describeUploadStatus } from '@/lib/vitals/describeReading';
import { formatVitalWithUnit } from '@/lib/vitals/formatVital';
import type { DisplayedReading } from '@/lib/vitals/localReadings';

import { OptionRow } from './OptionRow';

const MINUTE_MS = 60_000;

interface ReadingOptionsProps {
  field: FormField;
  type: VitalType;
  /** Newest first. */
  readings: DisplayedReading[];
  answer: VitalAnswer | undefined;
  onSelect: (reading: DisplayedReading) => void;
}

function formatAge({ takenAt }: DisplayedReading, nowMs: number): string {
  if (nowMs - Date.parse(takenAt) < MINUTE_MS) return translate('forms.readings.justNow');
  return translate('forms.readings.age', { duration: formatElapsedTime(takenAt, nowMs) });
}

/** The patient's recent readings of one type, to pick from. Renders nothing if there is none. */
export function ReadingOptions({ field, type, readings, answer, onSelect }: ReadingOptionsProps) {
  const { unitSystem } = useCurrentUser();
  const nowMs = getServerNow(useNow(MINUTE_MS));
  const options = getReadingOptions(readings, { type, selectedId: answer?.readingId, nowMs });
  // The answer's reading can be missing from a chart that was cached before it was taken.
  const isAnswerListed = options.some(({ id }) => id === answer?.readingId);
  const unlistedValue = isAnswerListed ? null : formatAnswer(field, answer, { unitSystem, readings: [] });
  if (options.length === 0 && !unlistedValue) return null;

  return (
    <View role="radiogroup" aria-label={field.label}>
      <ListCard>
        {unlistedValue && <ListRow isSelected title={unlistedValue} />}
        {options.map((reading) => {
          const value = formatVitalWithUnit(reading, unitSystem);
          const flag = translate(`clinical.flags.${reading.flag}`);
          const details = joinDetails(
            formatAge(reading, nowMs),
            reading.takenByName,
            describeOxygen(reading.oxygenFlowLpm),
          );
          return (
            <OptionRow
              key={reading.id}
              role="radio"
              label={joinDetails(value, flag, details, describeUploadStatus(reading))}
              isSelected={reading.id === answer?.readingId}
              onPress={() => onSelect(reading)}
            >
              <Row isWrapping>
                <Text variant="item" isTabular color={FLAG_TEXT_COLORS[reading.flag]}>
                  {value}
                </Text>
                <FlagLabel reading={reading} />
                <UploadLabel reading={reading} />
              </Row>
              <Text variant="caption">{details}</Text>
            </OptionRow>
          );
        })}
      </ListCard>
    </View>
  );
}
