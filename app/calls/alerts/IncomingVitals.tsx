import {
  getDisplayUnit,
  getFlagSeverity,
  VITAL_TYPES,
  type UnitSystem,
  type VitalFlag,
} from '@tendline/clinical-rules';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import type { ColorName } from '@/constants/colors';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { VitalReading } from '@/lib/api/types';
import { getServerNow } from '@/lib/calls/serverClock';
import { joinDetails } from '@/lib/format/text';
import { formatElapsedTime } from '@/lib/format/time';
import { translate } from '@/lib/i18n';
import { formatVitalValue } from '@/lib/vitals/formatVital';

const MAX_READING_COUNT = 6;

const FLAG_COLORS: Record<VitalFlag, ColorName> = {
  normal: 'onCall',
  low: 'onCallWarning',
  high: 'onCallWarning',
  critical: 'onCallCritical',
};

function compareReadings(first: VitalReading, second: VitalReading): number {
  const severityOrder = getFlagSeverity(second.flag) - getFlagSeverity(first.flag);
  return severityOrder || VITAL_TYPES.indexOf(first.type) - VITAL_TYPES.indexOf(second.type);
}

/** The flag, and the unit where it depends on the user's preference. */
function formatSuffix({ type, flag }: VitalReading, unitSystem: UnitSystem): string {
  const unit = type === 'temp' || type === 'weight' ? ` ${getDisplayUnit(type, unitSystem)}` : '';
  return flag === 'normal' ? unit : `${unit} ${translate(`clinical.flags.${flag}`)}`;
}

/** Worst first. Each reading shows its age, because the latest of a type can be days old. */
export function IncomingVitals({ readings }: { readings: VitalReading[] }) {
  const { unitSystem } = useCurrentUser();
  if (readings.length === 0) {
    return <Text color="onCallSecondary">{translate('calls.incoming.noVitals')}</Text>;
  }

  return (
    <View style={styles.grid}>
      {[...readings]
        .sort(compareReadings)
        .slice(0, MAX_READING_COUNT)
        .map((reading) => (
          <View key={reading.id} accessible style={styles.cell}>
            <Text variant="caption" color="onCallSecondary">
              {joinDetails(
                translate(`clinical.vitalAbbreviations.${reading.type}`),
                formatElapsedTime(reading.takenAt, getServerNow()),
              )}
            </Text>
            <Text variant="heading" color={FLAG_COLORS[reading.flag]} isTabular>
              {formatVitalValue(reading, unitSystem)}
              <Text variant="tag" color={FLAG_COLORS[reading.flag]}>
                {formatSuffix(reading, unitSystem)}
              </Text>
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  cell: { minWidth: '33%', paddingRight: 8 },
});
