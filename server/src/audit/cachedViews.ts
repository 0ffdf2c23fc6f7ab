import { sql, type SqlBool } from 'kysely';
import type { RequestContext } from '../context';
import { resolveDeviceTime } from '../deviceTime';
import { ConflictError, NotFoundError } from '../errors';
import { isPatientAccessible } from '../patients/access';
import { ENTITY_BY_ACTION } from './actions';
import type { CreateAuditEventRequest } from './schemas';

// The app requests a record as it shows the cached copy, and gives up after two timeouts of 12 s.
const REQUEST_WINDOW_MS = 25_000;
const CLOCK_TOLERANCE_MS = 2_000;

/** A view still counts after the user's access has ended, if the server had given them the patient's data. */
function getViewedPatient(context: RequestContext, { action, entityId }: CreateAuditEventRequest) {
  const patientId =
    action === 'chart.view'
      ? entityId
      : sql<string>`(select patient_id from encounters where id = ${entityId})`;
  return context.db
    .selectFrom('patients')
    .select('id')
    .where('id', '=', patientId)
    .where(
      sql<SqlBool>`(
        ${isPatientAccessible(context)}
        or exists (select from audit_events where patient_id = patients.id and user_id = ${context.user.id})
      )`,
    )
    .executeTakeFirstOrThrow(() => new NotFoundError(ENTITY_BY_ACTION[action], entityId));
}

function selectViews({ db, user }: RequestContext, { action, entityId }: CreateAuditEventRequest) {
  return db
    .selectFrom('auditEvents')
    .select('id')
    .where('userId', '=', user.id)
    .where('action', '=', action)
    .where('entityId', '=', entityId);
}

/** Records a view that the device served from its cache, at the time when it happened. */
export async function recordCachedView(
  context: RequestContext,
  view: CreateAuditEventRequest,
): Promise<void> {
  const { id, action, entityId } = view;
  const patient = await getViewedPatient(context, view);
  const viewedAtMs = resolveDeviceTime(context.clock, view.at, view.sentAt).getTime();

  // The device cannot tell a lost request from a lost response, after which the view is already recorded.
  const servedView = await selectViews(context, view)
    .where('patientId', '=', patient.id)
    .where('reportedAt', 'is', null)
    .where('at', '>=', new Date(viewedAtMs - CLOCK_TOLERANCE_MS).toISOString())
    .where('at', '<=', new Date(viewedAtMs + REQUEST_WINDOW_MS).toISOString())
    .executeTakeFirst();
  if (servedView) return;

  const insertedRow = await context.db
    .insertInto('auditEvents')
    .values({
      id,
      userId: context.user.id,
      action,
      entity: ENTITY_BY_ACTION[action],
      entityId,
      patientId: patient.id,
      at: new Date(viewedAtMs),
      reportedAt: context.clock.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (insertedRow) return;

  const earlierAttempt = await selectViews(context, view).where('id', '=', id).executeTakeFirst();
  if (!earlierAttempt) throw new ConflictError('id_conflict', `id=${id} belongs to another audit event`);
}
