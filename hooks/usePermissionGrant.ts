import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { reportError } from '@/lib/reportError';
import type { PermissionName } from '@/services/permissions';

/** Calls `onGrant` when the app returns to the foreground, as from Settings, with `name` allowed. Never prompts. */
export function usePermissionGrant(name: PermissionName, onGrant: () => void): void {
  const { permissions } = useServices();
  const handleGrant = useEffectEvent(onGrant);

  useEffect(() => {
    let isMounted = true;

    async function checkPermission() {
      if ((await permissions.hasPermission(name)) && isMounted) handleGrant();
    }

    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      checkPermission().catch((error: unknown) => reportError('Checking a permission', error));
    });
    return () => {
      isMounted = false;
      subscription.remove();
    };
  }, [permissions, name]);
}
