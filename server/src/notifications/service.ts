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
    .innerJoin('callRequests', 'callRequests.id', 'notifications.callRequestId')
    .innerJoin('facilities', 'facilities.id', 'callRequests.facilityId')
    .leftJoin('patients', (join) =>
      join.onRef('patients.id', '=', 'callRequests.patientId').on(isPatientAccessible(context)),
    )
    .select(['notifications.id', 'notifications.type', 'notifications.createdAt', 'readAt', 'callRequestId'])
    .select(['urgency', 'facilities.name as facilityName'])
    .select(sql<string | null>`patients.given_name || ' ' || patients.family_name`.as('patientName'));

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
