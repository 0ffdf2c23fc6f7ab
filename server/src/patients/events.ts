import type { OrganizationContext } from '../context';
import type { PatientReference } from './access';

/** Announces, after commit, a change to the patient's record, readings or encounters. */
export function emitPatientChanged(context: OrganizationContext, patient: PatientReference): void {
  const event = { orgId: context.orgId, facilityId: patient.facilityId, patientId: patient.id };
  context.afterCommit(() => context.events.emit('patientChanged', event));
}
