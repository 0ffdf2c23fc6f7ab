import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/Text';
import { useColors } from '@/hooks/useColors';
import type { CallRequest } from '@/lib/api/types';
import { getOfferProgress } from '@/lib/calls/callStage';
import { getInitials } from '@/lib/format/text';

import { useServerNow } from '../useServerNow';

const SIZE = 120;
const STROKE_WIDTH = 9;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** The initials of whoever is rung, inside the time that their offer has left. */
export function CountdownRing({ callRequest }: { callRequest: CallRequest }) {
  const colors = useColors();
  const progress = getOfferProgress(callRequest, useServerNow());
  const circle = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circle} stroke={colors.tones.primary.container} />
          <Circle
            {...circle}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeDashoffset={CIRCUMFERENCE * progress}
          />
        </Svg>
      </View>
      <Text variant="title" maxFontSizeMultiplier={1}>
        {getInitials((callRequest.offeredToUser ?? callRequest.facility).name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  ring: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
});
