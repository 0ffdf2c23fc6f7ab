import { useWindowDimensions } from 'react-native';

import { useIsTablet } from '@/hooks/useIsTablet';

const MIN_WIDE_PHONE_WIDTH = 360;
const MIN_WIDE_TABLET_WIDTH = 1000;

/** True on a small phone, and on a tablet in portrait, where the list and the chart are each that narrow. */
export function useIsNarrowPane(): boolean {
  const { width } = useWindowDimensions();
  return width < (useIsTablet() ? MIN_WIDE_TABLET_WIDTH : MIN_WIDE_PHONE_WIDTH);
}
