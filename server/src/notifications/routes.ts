import { ALL_ROLES, defineRoute } from '../http/route';
import { pageQuerySchema } from '../http/schemas';
import { markReadSchema, notificationPageSchema } from './schemas';
import { listNotifications, markNotificationsRead } from './service';

export const notificationRoutes = [
  defineRoute({
    operationId: 'listNotifications',
    summary: "List the signed-in user's notifications, newest first",
    method: 'get',
    path: '/notifications',
    roles: ALL_ROLES,
    query: pageQuerySchema,
    response: notificationPageSchema,
    handler: (context, { query }) => listNotifications(context, query),
  }),
  defineRoute({
    operationId: 'markNotificationsRead',
    summary: 'Mark notifications as read',
    method: 'post',
    path: '/notifications/read',
    roles: ALL_ROLES,
    allowWhenSuspended: true,
    body: markReadSchema,
    handler: (context, { body }) => markNotificationsRead(context, body.ids),
  }),
];
