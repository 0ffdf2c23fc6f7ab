import { startTransition, useEffect, useState } from 'react';

/** More rows than the tallest tablet shows at once. */
const BATCH_SIZE = 16;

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
