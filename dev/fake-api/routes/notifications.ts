import { defineFakeRoute, getPage } from '../route';

export const notificationRoutes = [
  defineFakeRoute('get', '/notifications', ({ records, query }) => ({
    ...getPage(records.notifications, query),
    unreadCount: records.notifications.filter(({ readAt }) => readAt === null).length,
  })),
  defineFakeRoute('post', '/notifications/read', ({ records, body }) => {
    for (const notification of records.notifications) {
      if (!body.ids || body.ids.includes(notification.id)) notification.readAt ??= new Date().toISOString();
    }
  }),
  defineFakeRoute('put', '/push-token', () => undefined),
];
