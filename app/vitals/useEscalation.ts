import { useNavigation } from '@react-navigation/native';

import { useActiveCallRequests } from '@/app/calls/queries';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { describeRequestReason, type FlaggedMeasurement } from '@/lib/vitals/describeReading';

/** What the user can do about an abnormal reading. */
export type Escalation =
  | { status: 'available'; requestClinician: (measurement: FlaggedMeasurement, isUrgent: boolean) => void }
  | { status: 'requested'; openRequest: () => void }
  | { status: 'in_visit'; returnToVisit: (() => void) | null }
  | { status: 'not_needed' };

export function useEscalation(patientId: string): Escalation {
  const navigation = useNavigation();
  const { role, unitSystem } = useCurrentUser();
  const callRequest = useActiveCallRequests().data?.find(
    (request) => request.patientId === patientId && request.endedAt === null,
  );

  if (callRequest?.status === 'accepted' || callRequest?.status === 'in_call') {
    // The visit room stays mounted below this screen. It is absent when a colleague runs the visit.
    const isAboveVisitRoom = navigation.getState()?.routes.at(-2)?.name === 'VisitRoom';
    return { status: 'in_visit', returnToVisit: isAboveVisitRoom ? () => navigation.goBack() : null };
  }
  if (role === 'clinician') return { status: 'not_needed' };
  if (callRequest) {
    return {
      status: 'requested',
      openRequest: () => navigation.navigate('CallStatus', { callRequestId: callRequest.id }),
    };
  }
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
