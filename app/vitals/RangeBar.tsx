import type { ThresholdBand, VitalFlag } from '@tendline/clinical-rules';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { radii } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useColors } from '@/hooks/useColors';
import { findBand } from '@/lib/vitals/bands';
import { FLAG_TONES } from '@/lib/vitals/formatVital';

import { FLAG_MARKER_COLORS } from './flagColors';

const BAR_HEIGHT = 8;
const BAND_GAP = 3;
const MARKER_SIZE = 18;
const LABEL_WIDTH = 52;

interface RangeBarProps {
  bands: ThresholdBand[];
  /** In the unit of `bands`. */
  value: number | null;
  label?: string;
}

/**
 * Decorative: the flag beside it states the range. Bands have equal widths, because to scale the
 * thresholds of glucose or temperature would overlap.
 */
export function RangeBar({ bands, value, label }: RangeBarProps) {
  const colors = useColors();
  const styles = useStyles();
  if (bands.length < 2) return null;

  const markedBand = value === null ? undefined : findBand(bands, value);
  const getBandColor = (flag: VitalFlag) =>
    flag === 'normal' ? colors.normalBand : colors.tones[FLAG_TONES[flag]].border;
  return (
    <View aria-hidden style={styles.row}>
      {label ? (
        <Text variant="caption" maxFontSizeMultiplier={1} style={styles.name}>
          {label}
        </Text>
      ) : null}
      {bands.map((band, index) => (
        <View key={band.from} style={[styles.band, band === markedBand && styles.markedBand]}>
          <View style={[styles.fill, { backgroundColor: getBandColor(band.flag) }]} />
          {index > 0 && (
            <Text variant="caption" isCentered maxFontSizeMultiplier={1.2} style={styles.bound}>
              {band.from}
            </Text>
          )}
          {band === markedBand && value !== null && (
            <View
              style={[
                styles.marker,
                {
                  left: `${((value - band.from) / (band.to - band.from)) * 100}%`,
                  backgroundColor: colors[FLAG_MARKER_COLORS[band.flag]],
                },
              ]}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: BAND_GAP, paddingHorizontal: 6 },
  name: { width: 64 },
  band: { flex: 1, height: MARKER_SIZE + 18 },
  markedBand: { zIndex: 1 },
  fill: { height: BAR_HEIGHT, marginTop: (MARKER_SIZE - BAR_HEIGHT) / 2, borderRadius: radii.round },
  bound: {
    position: 'absolute',
    top: MARKER_SIZE,
    left: -(LABEL_WIDTH + BAND_GAP) / 2,
    width: LABEL_WIDTH,
    fontSize: 12,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.round,
  },
}));
