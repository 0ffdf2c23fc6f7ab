import { useQueryClient } from '@tanstack/react-query';
import uniq from 'lodash/uniq';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useQueueDirectory } from '@/app/calls/queries';
import { useFacilities, useOrganization } from '@/app/organization/queries';
import { usePatientFilter } from '@/app/patients/usePatientFilter';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { startDownloadScheduler, type DownloadPass } from '@/lib/cache/downloadScheduler';
import { restoreClockOffset } from '@/lib/cache/savedClockOffset';
import type { ServerEvents } from '@/lib/realtime/socket';

import { runDownloadPass } from './runDownloadPass';
import { waitUntilIdle } from './waitUntilIdle';

/** Keeps on the device what the user would need if the connection failed. Call it once for each session. */
export function useBackgroundDownload(): void {
  const { connectivity } = useServices();
  const { api, cache, outbox, socket } = useSession();
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const { facilities, filter } = usePatientFilter();
  const hasFacilities = useFacilities().data !== undefined;
  // Observed for the whole session, so that the fallback numbers are in memory before a screen needs them.
  useOrganization();
  useQueueDirectory();
  useEffect(() => void restoreClockOffset(cache), [cache]);

  // The facility of the list's filter, then the user's own, then the others that an admin can see.
  const facilityIds = uniq([
    filter.facilityId,
    ...user.facilityIds,
    ...facilities.map(({ id }) => id),
  ]).filter((id) => id !== null);
  const runPass = useEffectEvent((pass: DownloadPass) =>
    runDownloadPass(
      {
        api,
        cache,
        queryClient,
        facilityIds,
        location: filter,
        waitUntilIdle: () => waitUntilIdle({ queryClient, outbox, signal: pass.signal }),
      },
      pass,
    ),
  );
  // A change of facilities or unit changes what is needed, so the download starts over.
  const scopeKey = JSON.stringify([facilityIds, filter.unit]);

  useEffect(() => {
    // A pass that knew no facility would remove every saved list.
    if (!hasFacilities) return;
    const scheduler = startDownloadScheduler((pass) => runPass(pass));
    const handlePatient: ServerEvents['patient:changed'] = ({ patientId }) =>
      scheduler.requestPatientPass(patientId);

    socket.on('connect', scheduler.requestFullPass).on('patient:changed', handlePatient);
    const unsubscribe = connectivity.subscribe((isConnected) => {
      if (isConnected) scheduler.requestFullPass();
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') scheduler.requestFullPass();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      socket.off('connect', scheduler.requestFullPass).off('patient:changed', handlePatient);
      scheduler.stop();
    };
  }, [connectivity, socket, hasFacilities, scopeKey]);
}
