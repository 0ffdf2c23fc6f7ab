import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AccountStep } from '@/app/auth/AccountFlow';
import { Logo } from '@/components/Logo';
import { IsLockedContext, RecordActivityContext } from '@/context/LockContext';
import { useSession } from '@/context/SessionContext';
import { createStylesHook } from '@/hooks/createStylesHook';

import { LockControlsContext, type DeferredAction, type LockControls } from './LockControlsContext';
import { useIdleWatch } from './useIdleWatch';

// A later unlock has nothing to do with the tap, and must not answer a call.
const DEFERRED_ACTION_TIMEOUT_MS = 60_000;

/** Holds the lock's state for `children`, and counts every touch in them as activity. `LockCover` shows it. */
export function LockProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { idleLock } = useSession();
  const { isLocked, isInBackground } = useIdleWatch();
  const [accountStep, setAccountStep] = useState<AccountStep | null>(null);
  const [deferredAction, setDeferredAction] = useState<DeferredAction | null>(null);

  useEffect(() => {
    if (!deferredAction) return;
    const timer = setTimeout(() => setDeferredAction(null), DEFERRED_ACTION_TIMEOUT_MS);
    const unsubscribe = idleLock.subscribe(() => {
      if (idleLock.isLocked()) return;
      unsubscribe();
      setDeferredAction(null);
      deferredAction.run();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [deferredAction, idleLock]);

  const controls: LockControls = {
    runWhenUnlocked(action) {
      // The tap on a notification can arrive before the event that brings the app to the foreground.
      idleLock.lockIfIdle();
      if (!idleLock.isLocked()) return action.run();
      setAccountStep(null);
      setDeferredAction(action);
    },
    deferredAction,
    cancelDeferredAction: () => setDeferredAction(null),
    openAccountList() {
      setAccountStep({ name: 'list' });
      idleLock.lock();
    },
    accountStep,
    setAccountStep,
  };

  function observeTouch() {
    idleLock.recordActivity();
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={observeTouch} style={styles.root}>
      <LockControlsContext value={controls}>
        <RecordActivityContext value={idleLock.recordActivity}>
          <IsLockedContext value={isLocked}>{children}</IsLockedContext>
        </RecordActivityContext>
      </LockControlsContext>
      {/* A returning app shows its last frame before any of its code can check the time. */}
      {isInBackground && (
        <View testID="background-cover" style={styles.backgroundCover}>
          <Logo size={96} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  root: { flex: 1 },
  backgroundCover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
