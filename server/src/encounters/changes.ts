import type { AuditAction } from '../audit/actions';
import { insertAuditEvent } from '../audit/service';
import type { RequestContext } from '../context';
import { emitPatientChanged } from '../patients/events';

/** Audits a change to an encounter, and tells the devices that show its patient. */
export async function recordEncounterChange(
  context: RequestContext,
  { id, patientId, facilityId }: { id: string; patientId: string; facilityId: string },
  action: AuditAction,
): Promise<void> {
  await insertAuditEvent(context, { action, entityId: id, patientId });
  emitPatientChanged(context, { id: patientId, facilityId });
}
