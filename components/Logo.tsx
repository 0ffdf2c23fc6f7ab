import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';

export function Logo({ size }: { size: number }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Path
        d="M26 2h30a6 6 0 0 1 6 6v30a24 24 0 0 1-24 24H8a6 6 0 0 1-6-6V26A24 24 0 0 1 26 2z"
        fill={colors.accent}
      />
      <Path
        d="M12 34h10l5-13 9 24 5-11h11"
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
