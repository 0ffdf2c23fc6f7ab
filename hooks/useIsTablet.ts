import { useWindowDimensions } from 'react-native';

import { MIN_TABLET_WIDTH } from '@/constants/layout';

// A phone in landscape is wide enough, but too short for a rail and two panes.
const MIN_TABLET_HEIGHT = 500;

export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_TABLET_WIDTH && height >= MIN_TABLET_HEIGHT;
}
