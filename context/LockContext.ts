import { createContext, use } from 'react';

export const IsLockedContext = createContext(false);

export function useIsLocked(): boolean {
  return use(IsLockedContext);
}

/** True below the lock screen or the PIN step, where content stays mounted but must not react or speak. */
export const IsCoveredContext = createContext(false);

export function useIsCovered(): boolean {
  return use(IsCoveredContext);
}

export const RecordActivityContext = createContext<() => void>(() => undefined);

/** Postpones the idle lock, for input that sends no touch event: the keyboard and screen readers. */
export function useRecordActivity(): () => void {
  return use(RecordActivityContext);
}
