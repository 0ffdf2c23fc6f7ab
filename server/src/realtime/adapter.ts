import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { BaseContext } from '../context';
import { createPool } from '../database/pool';

// One connection listens. The other publishes, and being the only one keeps messages in order.
const POOL_SIZE = 2;
// Below NOTIFY's limit of 8000 bytes.
const PAYLOAD_THRESHOLD = 7900;

/**
 * Carries socket events between the server processes that share the database. `onListening` is called
 * whenever this process starts to receive them, also after a lost connection.
 */
export function createSocketAdapter({ config, logger }: BaseContext, onListening: () => void) {
  const pool = createPool(config.DATABASE_URL, POOL_SIZE, logger);
  const acquiredClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  // The adapter never releases a LISTEN connection that it lost, which would use up the pool.
  pool.on('connect', (client) => {
    client.on('end', () => acquiredClients.has(client) && client.release(true));
  });

  // The adapter reports neither its start nor a reconnection, and either of its clients may connect first.
  const listening = new Promise<void>((resolve) => {
    pool.on('connect', (client) => {
      client.on('drain', () => {
        // LISTEN is the only query of the client that receives notifications.
        if (client.listenerCount('notification') === 0) return;
        onListening();
        // The adapter stores its client, and so can release it, only after the LISTEN query has resolved.
        setImmediate(resolve);
      });
    });
  });
  const adapter = createAdapter(pool, {
    payloadThreshold: PAYLOAD_THRESHOLD,
    errorHandler: (error) => logger.warn({ error }, 'Socket adapter failed'),
  });

  async function close(): Promise<void> {
    // The pool serves waiters in order and abandons them at its end, so this lets pending messages go first.
    await pool
      .query('select')
      .catch((error: unknown) => logger.warn({ error }, 'Socket events were not flushed'));
    await pool.end();
  }
  return { adapter, listening, close };
}
