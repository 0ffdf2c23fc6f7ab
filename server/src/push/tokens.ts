import { sql } from 'kysely';
import type { RequestContext, ServerContext } from '../context';
import { runInOrganization } from '../database/transaction';
import { lockRouting, routeCalls } from '../routing/service';
import type { PushPlatform } from './provider';

export interface Device {
  platform: PushPlatform;
  token: string;
}

export async function savePushToken(context: RequestContext, device: Device): Promise<void> {
  await lockRouting(context);
  // On a shared tablet the token passes to whoever signed in last, or the previous user would seem reachable.
  await context.db
    .deleteFrom('pushTokens')
    .where((builder) =>
      builder.or([builder('token', '=', device.token), builder('sessionId', '=', context.session.id)]),
    )
    .execute();
  await context.db
    .insertInto('pushTokens')
    .values({ sessionId: context.session.id, userId: context.user.id, ...device })
    .execute();
  await routeCalls(context, { type: 'reevaluate' });
}

/** For a session that stays signed in, to upload, while another user has the device. */
export async function removeSessionPushToken(context: RequestContext): Promise<void> {
  await context.db.deleteFrom('pushTokens').where('sessionId', '=', context.session.id).execute();
}

export function loadDevices(server: ServerContext, orgId: string, userIds: string[]) {
  return runInOrganization(server, orgId, ({ db, clock }) =>
    db
      .selectFrom('pushTokens')
      .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
      .innerJoin('users', 'users.id', 'pushTokens.userId')
      .select(['pushTokens.userId', 'platform', 'token'])
      .where('pushTokens.userId', '=', sql<string>`any(${userIds})`)
      .where('sessions.expiresAt', '>', clock.now().toISOString())
      .where('users.active', '=', true)
      .execute(),
  );
}

export async function deletePushToken(server: ServerContext, orgId: string, token: string): Promise<void> {
  await runInOrganization(server, orgId, ({ db }) =>
    db.deleteFrom('pushTokens').where('token', '=', token).execute(),
  );
}
