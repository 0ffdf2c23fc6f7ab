import type { VitalType } from '@tendline/clinical-rules';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useNow } from '@/hooks/useNow';
import type { VitalReading } from '@/lib/api/types';
import { sortByType } from '@/lib/vitals/readingLists';

import { VitalTile } from './VitalTile';

const PHONE_COLUMN_COUNT = 3;
const PREFERRED_CELL_WIDTH = 110;
const MIN_CELL_WIDTH = 84;
const CELL_PADDING = 4;
const AGE_REFRESH_INTERVAL_MS = 30_000;

interface VitalTilesProps {
  /** The latest reading of each type. */
  readings: VitalReading[];
  /** Earlier readings, newest first, from which the weight tile shows its change. */
  history?: VitalReading[];
  selectedType?: VitalType;
  onSelect?: (type: VitalType) => void;
}

/** At least three columns, unless large text leaves no room for them. Rows are filled evenly. */
function getColumnCount(width: number, tileCount: number): number {
  const rowCount = Math.ceil(tileCount / Math.max(1, Math.floor(width / PREFERRED_CELL_WIDTH)));
  const minColumnCount = Math.min(PHONE_COLUMN_COUNT, Math.max(1, Math.floor(width / MIN_CELL_WIDTH)));
  return Math.max(minColumnCount, Math.ceil(tileCount / rowCount));
}

export function VitalTiles({ readings, history = [], selectedType, onSelect }: VitalTilesProps) {
  const nowMs = useNow(AGE_REFRESH_INTERVAL_MS);
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(PHONE_COLUMN_COUNT * PREFERRED_CELL_WIDTH);
  if (readings.length === 0) return null;

  const unscaledWidth = width / fontScale;
  const columnCount = getColumnCount(unscaledWidth, readings.length);
  // Rounded down, because a row whose cells sum to a fraction above 100% wraps early.
  const cellPercent = Math.floor(1000 / columnCount) / 10;
  return (
    <View
      role={onSelect ? 'radiogroup' : undefined}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      style={styles.grid}
    >
      {sortByType(readings).map((reading) => (
        <View key={reading.type} style={[styles.cell, { width: `${cellPercent}%` }]}>
          <VitalTile
            reading={reading}
            history={history}
            nowMs={nowMs}
            isCompact={unscaledWidth / columnCount < PREFERRED_CELL_WIDTH}
            isSelected={reading.type === selectedType}
            onPress={onSelect && (() => onSelect(reading.type))}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
