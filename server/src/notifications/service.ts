import { sql } from 'kysely';
import type { RequestContext } from '../context';
import { loadPage, type PageQuery } from '../database/pagination';
import { isPatientAccessible } from '../patients/access';
import type { NotificationPage } from './schemas';

export async function listNotifications(
  context: RequestContext,
  query: PageQuery,
): Promise<NotificationPage> {
  const ownNotifications = context.db
    .selectFrom('notifications')
    .where('notifications.userId', '=', context.user.id);
  const items = ownNotifications
    .leftJoin('callRequests', 'callRequests.id', 'notifications.callRequestId')
    .leftJoin('encounters', 'encounters.id', 'notifications.encounterId')
    .leftJoin('patients', (join) =>
      join.on('patients.id', '=', sql<string>`coalesce(call_requests.patient_id, encounters.patient_id)`),
    )
    .innerJoin('facilities', (join) =>
      join.on('facilities.id', '=', sql<string>`coalesce(call_requests.facility_id, patients.facility_id)`),
    )
    .select(['notifications.id', 'notifications.type', 'notifications.createdAt', 'readAt'])
    .select(['notifications.callRequestId', 'encounterId', 'urgency', 'facilities.name as facilityName'])
    .select(
      sql<string | null>`
        case when ${isPatientAccessible(context)} then patients.given_name || ' ' || patients.family_name end
      `.as('patientName'),
    );

  const page = await loadPage(
    items,
    { table: 'notifications', column: 'createdAt', direction: 'desc' },
    query,
  );
  const { unreadCount } = await ownNotifications
    .select(sql<number>`count(*)::int`.as('unreadCount'))
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  return { ...page, unreadCount };
}

/** Marks all of the user's notifications when `ids` is undefined. */
export async function markNotificationsRead(
  context: RequestContext,
  ids: string[] | undefined,
): Promise<void> {
  let update = context.db
    .updateTable('notifications')
    .set({ readAt: context.clock.now() })
    .where('userId', '=', context.user.id)
    .where('readAt', 'is', null);
  if (ids) update = update.where('id', '=', sql<string>`any(${ids})`);
  await update.execute();
}
