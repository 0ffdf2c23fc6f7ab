import type { OrganizationContext, RequestContext } from '../context';
import { loadPage, type Page } from '../database/pagination';
import { precompileQuery, type GetParameter } from '../database/precompiledQuery';
import { getAccessiblePatient } from '../patients/access';
import { ENTITY_BY_ACTION, type AuditAction } from './actions';
import type { AuditEvent, AuditQuery } from './schemas';

type AuditRow = {
  userId: string;
  action: AuditAction;
  entity: string;
  entityId: string;
  patientId: string | null;
  at: Date;
};

const insertAuditRow = precompileQuery((db, getParameter: GetParameter<AuditRow>) =>
  db.insertInto('auditEvents').values({
    userId: getParameter('userId'),
    action: getParameter('action'),
    entity: getParameter('entity'),
    entityId: getParameter('entityId'),
    patientId: getParameter('patientId'),
    at: getParameter('at'),
  }),
);

/** Writes in the caller's transaction, so an action and its audit event commit together or not at all. */
export async function insertAuditEvent(
  context: OrganizationContext & { user: { id: string } },
  { action, entityId, patientId }: { action: AuditAction; entityId: string; patientId?: string },
): Promise<void> {
  const entity = ENTITY_BY_ACTION[action];
  await insertAuditRow(context.db, {
    userId: context.user.id,
    action,
    entity,
    entityId,
    patientId: entity === 'patient' ? entityId : (patientId ?? null),
    at: context.clock.now(),
  });
}

export async function listAuditEvents(context: RequestContext, query: AuditQuery): Promise<Page<AuditEvent>> {
  let events = context.db
    .selectFrom('auditEvents')
    .innerJoin('users', 'users.id', 'auditEvents.userId')
    .select(['auditEvents.id', 'auditEvents.orgId', 'userId', 'users.name as userName'])
    .select(['action', 'entity', 'entityId', 'patientId', 'at', 'reportedAt']);
  if (query.patientId) {
    const patient = await getAccessiblePatient(context, query.patientId);
    events = events.where('patientId', '=', patient.id);
  }
  return loadPage(events, { table: 'auditEvents', column: 'at', direction: 'desc' }, query);
}
