import { useQueryClient } from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useSession } from '@/context/SessionContext';
import { useOutboxSelector } from '@/hooks/useOutboxEntries';
import { invalidateByKey, invalidateCallRequest, invalidatePatient } from '@/lib/api/queryClient';
import { queryKeys } from '@/lib/api/queryKeys';
import type { ServerEvents } from '@/lib/realtime/socket';

// A device that uploads a backlog causes an event for each reading, on every device of the facility.
const PATIENT_REFETCH_INTERVAL_MS = 1_000;

/** Socket events are hints to refetch. Any can be lost while disconnected, so a reconnect refetches everything. */
export function useCacheInvalidation(): void {
  const { socket } = useSession();
  const queryClient = useQueryClient();

  // The uploader has an API client of its own, so the session's client never sees this refusal.
  const isUploadSuspended = useOutboxSelector(({ failureCode }) => failureCode === 'organization_suspended');
  useEffect(() => {
    if (isUploadSuspended) invalidateByKey(queryClient, queryKeys.organization);
  }, [isUploadSuspended, queryClient]);

  useEffect(() => {
    const invalidateAll = () => invalidateByKey(queryClient);
    const handleCallRequest: ServerEvents['call-request:changed'] = ({ callRequestId }) =>
      invalidateCallRequest(queryClient, callRequestId);
    const changedPatientIds = new Set<string>();
    const invalidateChangedPatients = throttle(() => {
      changedPatientIds.forEach((patientId) => invalidatePatient(queryClient, patientId));
      changedPatientIds.clear();
    }, PATIENT_REFETCH_INTERVAL_MS);
    const handlePatient: ServerEvents['patient:changed'] = ({ patientId }) => {
      changedPatientIds.add(patientId);
      invalidateChangedPatients();
    };
    const handleNotification = () => invalidateByKey(queryClient, queryKeys.notifications);
    const handleUser = () => invalidateByKey(queryClient, queryKeys.currentUser);

    socket
      .on('connect', invalidateAll)
      .on('call-request:changed', handleCallRequest)
      .on('patient:changed', handlePatient)
      .on('notification:created', handleNotification)
      .on('user:changed', handleUser);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') invalidateAll();
    });

    return () => {
      invalidateChangedPatients.cancel();
      appStateSubscription.remove();
      socket
        .off('connect', invalidateAll)
        .off('call-request:changed', handleCallRequest)
        .off('patient:changed', handlePatient)
        .off('notification:created', handleNotification)
        .off('user:changed', handleUser);
    };
  }, [socket, queryClient]);
}
