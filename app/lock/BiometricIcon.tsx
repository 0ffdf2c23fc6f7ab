import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';
import type { BiometricType } from '@/services/biometrics';

// Feather has neither glyph, so these follow its 24-unit grid and stroke.
const PATHS: Record<BiometricType, string> = {
  face: 'M3 8V5a2 2 0 0 1 2-2h3M16 3h3a2 2 0 0 1 2 2v3M21 16v3a2 2 0 0 1-2 2h-3M8 21H5a2 2 0 0 1-2-2v-3M9 9v1.5M15 9v1.5M8.5 14.5a4.5 4.5 0 0 0 7 0',
  fingerprint:
    'M6 3.8a10.5 10.5 0 0 1 12 0M4 15v-2a8 7 0 0 1 16 0v1M6.8 19.5C7.6 17.6 8 15.5 8 13a4 3.6 0 0 1 8 0c0 3-.3 5.5-1.2 8M12 13c0 3.2-.5 6-1.5 8.5M19.7 17.5l-.4 2',
};

export function BiometricIcon({ type, size }: { type: BiometricType; size: number }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path d={PATHS[type]} fill="none" stroke={colors.heading} strokeWidth={1.8} strokeLinecap="round" />
    </Svg>
  );
}
