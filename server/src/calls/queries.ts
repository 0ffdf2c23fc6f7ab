import { sql } from 'kysely';
import { insertAuditEvent } from '../audit/service';
import type { RequestContext } from '../context';
import { createCursorError, loadPage, type Page } from '../database/pagination';
import { getAccessiblePatient } from '../patients/access';
import { selectCallRows } from '../routing/callRows';
import { loadCallActor } from '../routing/loadState';
import type { CallActor } from '../routing/permissions';
import { getVisibleCallRow, isEngagingActor, isInHistory, needsAttention } from './access';
import type { CallRequest, CallRequestQuery } from './schemas';
import { loadCallRequest, loadCallRequests } from './view';

// The app refetches a live request on every change, which would bury the audit log in identical events.
const VIEW_AUDIT_INTERVAL_MS = 15 * 60_000;

async function auditPatientViews(context: RequestContext, callRequests: CallRequest[]): Promise<void> {
  const callIds = callRequests.filter(({ patient }) => patient !== null).map(({ id }) => id);
  if (callIds.length === 0) return;
  const now = context.clock.now();
  await sql`
    insert into audit_events (user_id, action, entity, entity_id, patient_id, at)
    select ${context.user.id}, 'call_request.view', 'call_request', id, patient_id, ${now} from call_requests
    where id = any(${callIds}) and not exists (
      select from audit_events
      where patient_id = call_requests.patient_id and at > ${new Date(now.getTime() - VIEW_AUDIT_INTERVAL_MS)}
        and user_id = ${context.user.id} and entity_id = call_requests.id and action = 'call_request.view'
    )
  `.execute(context.db);
}

export async function getCallRequest(context: RequestContext, callId: string): Promise<CallRequest> {
  const actor = await loadCallActor(context);
  await getVisibleCallRow(context, actor, callId);
  const callRequest = await loadCallRequest(context, actor, callId);
  await auditPatientViews(context, [callRequest]);
  return callRequest;
}

function selectCallIds(context: RequestContext, { patientId }: CallRequestQuery) {
  const callIds = selectCallRows(context).clearSelect().select('callRequests.id');
  return patientId ? callIds.where('callRequests.patientId', '=', patientId) : callIds;
}

async function listActiveCalls(context: RequestContext, actor: CallActor, query: CallRequestQuery) {
  // The viewer's own offer or call must be on the first page, so the order is not one that keyset paging suits.
  const rows = await selectCallIds(context, query)
    .where(needsAttention(actor))
    .orderBy(isEngagingActor(actor), 'desc')
    .orderBy(sql`ended_at is null`, 'desc')
    .orderBy('urgency', 'desc')
    .orderBy('callRequests.createdAt')
    .execute();
  const cursorIndex = rows.findIndex(({ id }) => id === query.cursor);
  if (query.cursor !== undefined && cursorIndex === -1) throw createCursorError();
  const remainingIds = rows.slice(cursorIndex + 1).map(({ id }) => id);
  const items = await loadCallRequests(context, actor, remainingIds.slice(0, query.limit), 'full');
  await auditPatientViews(context, items);
  return { items, nextCursor: remainingIds.length > query.limit ? (items.at(-1)?.id ?? null) : null };
}

async function listCallHistory(context: RequestContext, actor: CallActor, query: CallRequestQuery) {
  let callIds = selectCallIds(context, query);
  if (query.patientId) {
    await insertAuditEvent(context, { action: 'call_request.list', entityId: query.patientId });
  } else {
    callIds = callIds.where(isInHistory(actor));
  }
  const page = await loadPage(
    callIds,
    { table: 'callRequests', column: 'createdAt', direction: 'desc' },
    query,
  );
  const pageIds = page.items.map(({ id }) => id);
  return { ...page, items: await loadCallRequests(context, actor, pageIds, 'summary') };
}

export async function listCallRequests(
  context: RequestContext,
  query: CallRequestQuery,
): Promise<Page<CallRequest>> {
  if (query.patientId) await getAccessiblePatient(context, query.patientId);
  const actor = await loadCallActor(context);
  return query.view === 'active'
    ? listActiveCalls(context, actor, query)
    : listCallHistory(context, actor, query);
}
