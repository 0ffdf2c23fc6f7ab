import { getDisplayUnit } from '@tendline/clinical-rules';
import { View } from 'react-native';

import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { BORDER_WIDTH, radii } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { VitalReading } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/text';
import { formatElapsedTime } from '@/lib/format/time';
import { translate } from '@/lib/i18n';
import { describeReading, describeWeightChange } from '@/lib/vitals/describeReading';
import { formatVitalValue } from '@/lib/vitals/formatVital';
import type { DisplayedReading } from '@/lib/vitals/localReadings';

import { FLAG_TEXT_COLORS } from './flagColors';
import { FlagLabel } from './FlagLabel';
import { UploadLabel } from './UploadLabel';

interface VitalTileProps {
  reading: DisplayedReading;
  history: VitalReading[];
  nowMs: number;
  isCompact: boolean;
  isSelected: boolean;
  onPress?: () => void;
}

export function VitalTile({ reading, history, nowMs, isCompact, isSelected, onPress }: VitalTileProps) {
  const styles = useStyles();
  const { unitSystem } = useCurrentUser();
  const { type, flag } = reading;
  const name = translate(`clinical.vitalAbbreviations.${type}`);
  const age = formatElapsedTime(reading.takenAt, nowMs);
  const isCritical = flag === 'critical';
  const weightChange =
    type === 'weight' && flag === 'normal' ? describeWeightChange(reading, history, unitSystem) : null;
  const label = joinDetails(
    translate(`clinical.vitalNames.${type}`),
    describeReading(reading, unitSystem),
    weightChange,
  );
  const style = [
    styles.tile,
    isCompact && styles.compactTile,
    isSelected && styles.selected,
    isCritical && styles.critical,
    isCritical && isSelected && styles.selectedCritical,
  ];

  const content = (
    <>
      <Text variant="tag" style={styles.name}>
        {isCompact ? `${name}\n${age}` : joinDetails(name, age)}
      </Text>
      <Row gap={3} isWrapping style={styles.valueRow}>
        <Text
          variant="heading"
          color={FLAG_TEXT_COLORS[flag]}
          isTabular
          style={isCompact && styles.compactValue}
        >
          {formatVitalValue(reading, unitSystem)}
        </Text>
        {type !== 'bp' && (
          <Text variant="caption" style={styles.unit}>
            {getDisplayUnit(type, unitSystem)}
          </Text>
        )}
      </Row>
      {weightChange ? <Text variant="tag">{weightChange}</Text> : <FlagLabel reading={reading} />}
      <UploadLabel reading={reading} />
    </>
  );

  return onPress ? (
    <Touchable role="radio" aria-label={label} aria-checked={isSelected} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={style}>
      {content}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    paddingLeft: 10,
    paddingRight: 2,
    paddingVertical: 9,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.card,
  },
  compactTile: { paddingLeft: 8 },
  selected: { backgroundColor: colors.selectedSurface, borderColor: colors.primary },
  critical: { backgroundColor: colors.criticalSurface, borderColor: colors.tones.critical.border },
  selectedCritical: { borderColor: colors.critical },
  name: { fontSize: 12, letterSpacing: -0.2 },
  valueRow: { alignItems: 'baseline' },
  compactValue: { fontSize: 17, lineHeight: 24 },
  unit: { fontSize: 11.5 },
}));
