import { useNavigation } from '@react-navigation/native';

import { openCallStatus } from '@/app/calls/callNavigation';
import { useActiveCallRequests } from '@/app/calls/queries';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { isOpenRequestFor } from '@/lib/calls/callStage';
import { describeRequestReason, type FlaggedMeasurement } from '@/lib/vitals/describeReading';

/** What the user can do about an abnormal reading. */
export type Escalation =
  | { status: 'available'; requestClinician: (measurement: FlaggedMeasurement, isUrgent: boolean) => void }
  | { status: 'requested'; viewRequest: () => void }
  | { status: 'in_visit'; returnToVisit: (() => void) | null }
  | { status: 'not_needed' };

export function useEscalation(patientId: string): Escalation {
  const navigation = useNavigation();
  const { role, unitSystem } = useCurrentUser();
  const { data: activeRequests = [] } = useActiveCallRequests();
  const openRequest = activeRequests.find((request) => isOpenRequestFor(request, patientId));
  const isInVisit = activeRequests.some(
    (request) => request.patientId === patientId && ['accepted', 'in_call'].includes(request.status),
  );

  if (isInVisit) {
    // The visit room stays mounted below this screen. It is absent when a colleague runs the visit.
    const isAboveVisitRoom = navigation.getState()?.routes.at(-2)?.name === 'VisitRoom';
    return { status: 'in_visit', returnToVisit: isAboveVisitRoom ? () => navigation.goBack() : null };
  }
  if (role === 'clinician') return { status: 'not_needed' };
  if (openRequest) return { status: 'requested', viewRequest: () => openCallStatus(openRequest.id) };
  return {
    status: 'available',
    requestClinician: (measurement, isUrgent) =>
      navigation.navigate('RequestClinician', {
        patientId,
        reason: describeRequestReason(measurement, unitSystem),
        urgency: isUrgent ? 'urgent' : undefined,
      }),
  };
}
