import type { OrganizationContext } from '../context';
import { attachEncounterToCall } from '../encounters/callEncounter';
import type { RoutedCall } from '../routing/callState';

/** Gives the call's encounter to the clinician who accepted, or back to the requester when the accept is undone. */
export async function syncCallEncounter(context: OrganizationContext, call: RoutedCall): Promise<void> {
  const { id: callRequestId, requesterId, acceptedById } = call;
  if (acceptedById === null) {
    await context.db
      .updateTable('encounters')
      .set({ callRequestId: null, clinicianId: null, createdBy: requesterId })
      .where('callRequestId', '=', callRequestId)
      .where('signedAt', 'is', null)
      .execute();
    return;
  }

  const { patientId } = await context.db
    .selectFrom('callRequests')
    .select('patientId')
    .where('id', '=', callRequestId)
    .executeTakeFirstOrThrow();
  if (patientId === null) return;
  const clinicianId = call.direction === 'clinician_to_site' ? requesterId : acceptedById;
  await attachEncounterToCall(context, { callRequestId, patientId, requesterId, clinicianId });
}
