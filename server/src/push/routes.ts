import { z } from 'zod';
import { ALL_ROLES, defineRoute } from '../http/route';
import { PUSH_PLATFORMS } from './provider';
import { removeSessionPushToken, savePushToken } from './tokens';

const pushTokenSchema = z
  .object({
    platform: z.enum(PUSH_PLATFORMS),
    // An APNs token becomes part of a URL path.
    token: z
      .string()
      .max(4096)
      .regex(/^[\w:-]+$/, 'Must be a device token from APNs or FCM'),
  })
  .meta({ id: 'PushTokenRequest' });

export const pushRoutes = [
  defineRoute({
    operationId: 'savePushToken',
    summary: "Bind the device's push token to this session",
    method: 'put',
    path: '/push-token',
    roles: ALL_ROLES,
    allowWhenSuspended: true,
    body: pushTokenSchema,
    handler: (context, { body }) => savePushToken(context, body),
  }),
  defineRoute({
    operationId: 'removePushToken',
    summary: "Stop this session's push notifications",
    method: 'delete',
    path: '/push-token',
    roles: ALL_ROLES,
    allowWhenSuspended: true,
    handler: removeSessionPushToken,
  }),
];
