import { createContext, use } from 'react';

import type { AccountStep } from '@/app/auth/AccountFlow';

export interface DeferredAction {
  callRequestId: string;
  /** `answer` silences the call while its user unlocks. */
  purpose: 'answer' | 'view';
  run: () => void;
}

export interface LockControls {
  /** Runs `action` now or, while locked, after an unlock that comes within a minute. */
  runWhenUnlocked: (action: DeferredAction) => void;
  deferredAction: DeferredAction | null;
  cancelDeferredAction: () => void;
  /** Locks, and shows the device's accounts. */
  openAccountList: () => void;
  /** Null while the lock screen asks for the active user. */
  accountStep: AccountStep | null;
  setAccountStep: (step: AccountStep | null) => void;
}

export const LockControlsContext = createContext<LockControls | null>(null);

export function useLockControls(): LockControls {
  const controls = use(LockControlsContext);
  if (!controls) throw new Error('useLockControls was called outside LockProvider');
  return controls;
}
