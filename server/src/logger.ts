import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config';

// An allowlist: errors carry request bodies, query parameters and row values in their other properties.
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const stack = error.stack?.replace(error.message, '').split('\n').slice(1);
  if (error instanceof pg.DatabaseError) {
    // Even the message can quote a value, as in `invalid input syntax for type date: "..."`.
    const { code, routine, table, column, constraint } = error;
    return { type: 'DatabaseError', code, routine, table, column, constraint, stack };
  }
  const cause = error.cause === undefined ? undefined : serializeError(error.cause);
  return { type: error.constructor.name, message: error.message, stack, cause };
}

/** Log an error as `logger.error({ error }, 'fixed message')`: only that key is filtered. */
export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
