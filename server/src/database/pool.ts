import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;

// Rows are returned in the API's formats. pg's default would also move a date to the local time zone.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, (text) => text);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());

// JIT compilation can take a second for a query that runs in milliseconds. A pooler would refuse the setting as a
// start-up option. The pool awaits onConnect, although its declared return type is void.
const SESSION_SETUP = { onConnect: (client: pg.ClientBase) => client.query('set jit = off') };

export function createPool(databaseUrl: string, size: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Without it, an idle LISTEN connection that the network dropped is never noticed.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types,
    ...SESSION_SETUP,
  });
  // An `error` event without a listener ends the process. The pool emits it for idle clients only.
  pool.on('error', (error) => logger.warn({ error }, 'Idle database connection was removed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'Database connection failed'));
  });
  return pool;
}
