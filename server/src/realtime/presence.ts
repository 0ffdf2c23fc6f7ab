import { sql } from 'kysely';
import type { RequestContext, ServerContext } from '../context';
import { runInOrganization } from '../database/transaction';
import { leaveRoom } from './rooms';

export const PRESENCE_REFRESH_INTERVAL_MS = 5000;

// By the database's clock, which all processes share.
const PRESENCE_EXPIRY = sql<string>`now() + interval '15 seconds'`;

export interface Connection {
  id: string;
  orgId: string;
}

export function insertConnection({ db, user, session }: RequestContext): Promise<Connection> {
  return db
    .insertInto('socketConnections')
    .values({ userId: user.id, sessionId: session.id, expiresAt: PRESENCE_EXPIRY })
    .returning(['id', 'orgId'])
    .executeTakeFirstOrThrow();
}

export function removeConnection(server: ServerContext, connection: Connection): Promise<void> {
  return runInOrganization(server, connection.orgId, async (context) => {
    await leaveRoom(context, connection.id);
    await context.db.deleteFrom('socketConnections').where('id', '=', connection.id).execute();
  });
}

/** Extends each of `connectionIds` that still exists and whose session is still valid, and returns those. */
export async function refreshConnections(
  server: ServerContext,
  connectionIds: string[],
): Promise<Set<string>> {
  const rows = await server.systemDb
    .updateTable('socketConnections')
    .set({ expiresAt: PRESENCE_EXPIRY })
    .where('id', '=', sql<string>`any(${connectionIds})`)
    .where(
      sql<boolean>`exists (
        select from sessions join users on users.id = sessions.user_id
        where sessions.id = session_id and sessions.expires_at > ${server.clock.now()} and users.active
      )`,
    )
    .returning('id')
    .execute();
  return new Set(rows.map(({ id }) => id));
}

/** Cleans up after a process that died, and after a disconnect that could not be written. */
export async function removeExpiredConnections(server: ServerContext): Promise<void> {
  // Calls first, because their rejoin windows wait for it.
  const connections = await server.systemDb
    .selectFrom('socketConnections')
    .select(['id', 'orgId'])
    .where('expiresAt', '<=', sql<string>`now()`)
    .orderBy(sql`id in (select connection_id from room_peers)`, 'desc')
    .limit(200)
    .execute();
  for (const connection of connections) {
    try {
      await removeConnection(server, connection);
    } catch (error) {
      // The row stays expired, so the next run tries again.
      server.logger.error({ error, orgId: connection.orgId }, 'Removing an expired connection failed');
    }
  }
}
