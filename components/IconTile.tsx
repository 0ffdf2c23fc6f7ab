import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
  /** Swaps the tone's colors, to mark the current or main item. */
  isFilled?: boolean;
}

export function IconTile({ icon, tone = 'primary', size = 40, isRound, isFilled }: IconTileProps) {
  const { foreground, container } = useColors().tones[tone];
  const shape = { width: size, height: size, borderRadius: isRound ? radii.round : radii.tile };
  return (
    <View style={[styles.tile, shape, { backgroundColor: isFilled ? foreground : container }]}>
      <Icon name={icon} size={Math.round(size * 0.46)} color={isFilled ? container : foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
