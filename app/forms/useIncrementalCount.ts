import { startTransition, useEffect, useState } from 'react';

/** About one screen of a tablet. */
const BATCH_SIZE = 12;

/**
 * How many of `totalCount` rows to render. It starts at one batch and adds the others in the background,
 * because mounting hundreds of rows at once blocks the screen.
 */
export function useIncrementalCount(totalCount: number): number {
  const [count, setCount] = useState(BATCH_SIZE);
  const isComplete = count >= totalCount;
  useEffect(() => {
    if (isComplete) return;
    const frameId = requestAnimationFrame(() => startTransition(() => setCount(count + BATCH_SIZE)));
    return () => cancelAnimationFrame(frameId);
  }, [count, isComplete]);
  return count;
}
