import type { VitalFlag } from '@tendline/clinical-rules';

import type { ColorName } from '@/constants/colors';

export const FLAG_TEXT_COLORS: Record<VitalFlag, ColorName> = {
  normal: 'heading',
  low: 'warning',
  high: 'warning',
  critical: 'critical',
};

export const FLAG_MARKER_COLORS: Record<VitalFlag, ColorName> = {
  normal: 'primary',
  low: 'warningMarker',
  high: 'warningMarker',
  critical: 'critical',
};
