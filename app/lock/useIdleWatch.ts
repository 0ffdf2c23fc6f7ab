import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useOrganization } from '@/app/organization/queries';
import { useSession } from '@/context/SessionContext';

const CHECK_INTERVAL_MS = 1_000;

/** Locks the session once it has been idle for the organization's time. */
export function useIdleWatch() {
  const { idleLock } = useSession();
  const isLocked = useSyncExternalStore(idleLock.subscribe, idleLock.isLocked);
  const [isInBackground, setIsInBackground] = useState(false);

  const timeoutMinutes = useOrganization().data?.idleLockMinutes;
  useEffect(() => {
    if (timeoutMinutes) idleLock.setTimeoutMinutes(timeoutMinutes);
  }, [idleLock, timeoutMinutes]);

  useEffect(() => {
    const timer = setInterval(idleLock.lockIfIdle, CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      // The lock comes first, so that no render has neither it nor the background cover.
      idleLock.setIsInBackground(appState === 'background');
      setIsInBackground(appState === 'background');
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [idleLock]);

  return { isLocked, isInBackground };
}
