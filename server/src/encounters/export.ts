import { insertAuditEvent } from '../audit/service';
import type { RequestContext } from '../context';
import { getTemplate } from '../templates/service';
import type { EncounterDocument } from './pdf/encounterDocument';
import { renderInChildProcess } from './pdf/renderInChildProcess';
import { loadEncounter, loadEncounterVersions } from './queries';
import { assertSigned } from './signature';

export async function loadEncounterDocument(
  context: RequestContext,
  encounterId: string,
): Promise<EncounterDocument> {
  const encounter = await loadEncounter(context, encounterId);
  assertSigned(encounter);
  const { organizationName, ...facility } = await context.db
    .selectFrom('facilities')
    .innerJoin('organizations', 'organizations.id', 'facilities.orgId')
    .select(['organizations.name as organizationName', 'facilities.name', 'timezone', 'phone'])
    .where('facilities.id', '=', encounter.patient.facilityId)
    .executeTakeFirstOrThrow();
  return {
    encounter,
    versions: await loadEncounterVersions(context, encounterId),
    form: await getTemplate(context, encounter.templateId),
    organizationName,
    facility,
    printedByName: context.user.name,
    printedAt: context.clock.now().toISOString(),
  };
}

/** Loads and audits a signed encounter, and returns the function that renders it as a PDF. */
export async function exportEncounter(
  context: RequestContext,
  encounterId: string,
): Promise<() => Promise<Buffer>> {
  const document = await loadEncounterDocument(context, encounterId);
  const { patientId } = document.encounter;
  await insertAuditEvent(context, { action: 'encounter.export', entityId: encounterId, patientId });
  return () => renderInChildProcess(document);
}
