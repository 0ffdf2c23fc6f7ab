import type { OrganizationContext } from '../context';
import { attachEncounterToCall, detachEncounterFromCall } from '../encounters/callEncounter';
import { getClinicianId, type RoutedCall } from '../routing/callState';

/** Gives the call's encounter to the clinician who accepted, or back to the requester when the accept is undone. */
export async function syncCallEncounter(
  context: OrganizationContext,
  before: RoutedCall,
  after: RoutedCall,
): Promise<void> {
  const { patientId } = await context.db
    .selectFrom('callRequests')
    .select('patientId')
    .where('id', '=', after.id)
    .executeTakeFirstOrThrow();
  const clinicianId = getClinicianId(after) ?? getClinicianId(before);
  if (patientId === null || clinicianId === null) return;

  const { id: callRequestId, requesterId, createdAtMs: requestedAtMs } = after;
  const call = { callRequestId, patientId, requesterId, clinicianId, requestedAtMs };
  if (after.acceptedById === null) await detachEncounterFromCall(context, call);
  else await attachEncounterToCall(context, call);
}
