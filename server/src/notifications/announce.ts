import { sql } from 'kysely';
import type { OrganizationContext } from '../context';
import { getOfferHolderId } from '../routing/callState';
import { selectSiteCaregivers } from '../routing/loadState';
import type { RoutingState } from '../routing/routingPass';
import type { CallChange } from '../routing/saveDecision';
import {
  getNotifications,
  getPushDeliveries,
  hasEvent,
  type CallAudience,
  type NewNotification,
} from './alerts';

async function loadAudience(
  context: OrganizationContext,
  change: CallChange,
  { siteCaregiverIds }: RoutingState,
): Promise<CallAudience> {
  const { facilityId } = change.after;
  const ringableCaregiverIds = siteCaregiverIds.get(facilityId) ?? [];
  if (!hasEvent(change, 'missed')) return { adminIds: [], caregiverIds: [], ringableCaregiverIds };

  const admins = await context.db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'admin')
    .where('active', '=', true)
    .execute();
  const caregivers = await selectSiteCaregivers(context, [facilityId]).execute();
  return {
    adminIds: admins.map(({ id }) => id),
    caregiverIds: caregivers.map(({ id }) => id),
    ringableCaregiverIds,
  };
}

async function insertNotifications(
  context: OrganizationContext,
  notifications: NewNotification[],
): Promise<void> {
  if (notifications.length === 0) return;
  await sql`
    insert into notifications (user_id, type, call_request_id, created_at)
    select *, ${context.clock.now()}::timestamptz from json_to_recordset(${JSON.stringify(notifications)})
      as notification ("userId" uuid, type notification_type, "callRequestId" uuid)
    on conflict (call_request_id, user_id, type) do update set created_at = excluded.created_at, read_at = null
  `.execute(context.db);
  const userIds = notifications.map(({ userId }) => userId);
  context.afterCommit(() => context.events.emit('notificationsCreated', { userIds }));
}

function emitCallChanged(context: OrganizationContext, { before, after }: CallChange): void {
  const versions = before ? [before, after] : [after];
  const userIds = versions.flatMap((call) => [call.requesterId, call.acceptedById, getOfferHolderId(call)]);
  // A queue's other members see a request only while it waits.
  const queueIds = versions.map((call) => (call.phase.name === 'waiting' ? call.route.queueId : null));
  const event = {
    orgId: context.orgId,
    callRequestId: after.id,
    facilityId: after.facilityId,
    userIds: userIds.filter((id) => id !== null),
    queueIds: queueIds.filter((id) => id !== null),
  };
  context.afterCommit(() => context.events.emit('callRequestChanged', event));
}

/** Stores notifications in the decision's transaction. Socket events and pushes follow its commit. */
export async function announceCallChanges(
  context: OrganizationContext,
  changes: CallChange[],
  state: RoutingState,
): Promise<void> {
  for (const change of changes) {
    const audience = await loadAudience(context, change, state);
    emitCallChanged(context, change);
    await insertNotifications(context, getNotifications(change, audience));
    const deliveries = getPushDeliveries(change, audience, context.clock.now().getTime());
    context.afterCommit(() => context.events.emit('pushRequested', { orgId: context.orgId, deliveries }));
  }
}
