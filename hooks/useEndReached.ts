import { useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** In heights of the scroll view. */
const END_DISTANCE = 2;

/** An `onScroll` handler that calls `onEndReached` near the end of the content, once for each content height. */
export function useEndReached(onEndReached: (() => void) | undefined) {
  const reportedHeight = useRef<number>(undefined);
  if (!onEndReached) return undefined;

  return function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const remainingHeight = contentSize.height - contentOffset.y - layoutMeasurement.height;
    const isNearEnd = remainingHeight < END_DISTANCE * layoutMeasurement.height;
    if (!isNearEnd || reportedHeight.current === contentSize.height) return;
    reportedHeight.current = contentSize.height;
    onEndReached();
  };
}
