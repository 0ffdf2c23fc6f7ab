import type { AuditAction } from '../audit/actions';
import { insertAuditEvent } from '../audit/service';
import type { RequestContext } from '../context';
import { emitPatientChanged } from '../patients/events';
import type { LockedEncounter } from './queries';

/** Audits a change to an encounter, and tells the devices that show its patient. */
export async function recordEncounterChange(
  context: RequestContext,
  { id, patientId, facilityId, status, callRequestId }: LockedEncounter,
  action: AuditAction,
): Promise<void> {
  await insertAuditEvent(context, { action, entityId: id, patientId });

  // An autosave comes every few seconds, and nobody else can see a draft that documents no call.
  const isPrivateAutosave = action === 'encounter.update' && status === 'draft' && callRequestId === null;
  if (!isPrivateAutosave) emitPatientChanged(context, { id: patientId, facilityId });
}
