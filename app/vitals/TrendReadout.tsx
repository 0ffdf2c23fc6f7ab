import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { radii } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { translate } from '@/lib/i18n';
import { describeReading, describeReadingContext } from '@/lib/vitals/describeReading';
import { formatVitalWithUnit } from '@/lib/vitals/formatVital';
import type { DisplayedReading } from '@/lib/vitals/localReadings';

import { FLAG_TEXT_COLORS } from './flagColors';
import { FlagLabel } from './FlagLabel';
import { UploadLabel } from './UploadLabel';

interface TrendReadoutProps {
  /** Newest first. */
  readings: DisplayedReading[];
  selected: DisplayedReading;
  onSelect: (readingId: string) => void;
}

/** The selected reading in words. Its arrows reach every reading, also with a screen reader. */
export function TrendReadout({ readings, selected, onSelect }: TrendReadoutProps) {
  const styles = useStyles();
  const { unitSystem } = useCurrentUser();
  const selectedIndex = readings.indexOf(selected);
  const earlier = readings[selectedIndex + 1];
  const later = readings[selectedIndex - 1];

  function selectReading(reading: DisplayedReading | undefined) {
    if (!reading) return;
    onSelect(reading.id);
    AccessibilityInfo.announceForAccessibility(describeReading(reading, unitSystem));
  }

  return (
    <Row gap={0} style={styles.readout}>
      <IconButton
        isPlain
        icon="chevron-left"
        label={translate('vitals.trend.earlier')}
        isDisabled={!earlier}
        onPress={() => selectReading(earlier)}
      />
      <View accessible role="status" aria-label={describeReading(selected, unitSystem)} style={styles.text}>
        <Row isWrapping style={styles.valueRow}>
          <Text variant="item" color={FLAG_TEXT_COLORS[selected.flag]} isTabular>
            {formatVitalWithUnit(selected, unitSystem)}
          </Text>
          <FlagLabel reading={selected} />
          <UploadLabel reading={selected} />
        </Row>
        <Text variant="caption" isCentered>
          {describeReadingContext(selected)}
        </Text>
      </View>
      <IconButton
        isPlain
        icon="chevron-right"
        label={translate('vitals.trend.later')}
        isDisabled={!later}
        onPress={() => selectReading(later)}
      />
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  readout: { backgroundColor: colors.selectedSurface, borderRadius: radii.input },
  text: { flex: 1, paddingVertical: 8 },
  valueRow: { justifyContent: 'center', rowGap: 0 },
}));
