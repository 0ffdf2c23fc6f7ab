import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { Server as NetServer } from 'node:net';
import { promisify } from 'node:util';
import type { Logger } from 'pino';
import { createLoginLimiter } from './auth/loginLimiter';
import { BackgroundTasks } from './backgroundTasks';
import type { Clock } from './clock';
import type { Config } from './config';
import type { ServerContext } from './context';
import { createDatabase } from './database/database';
import { createPool } from './database/pool';
import { createDomainEvents } from './events';
import { createApp } from './http/app';
import { migrateDatabase } from './migrate';
import { startPushDispatcher } from './push/dispatcher';
import type { PushProviders } from './push/provider';
import { PRESENCE_REFRESH_INTERVAL_MS, removeExpiredConnections } from './realtime/presence';
import { startRealtime, type Realtime } from './realtime/realtime';
import { routes } from './routes';
import { startDeadlinePoller } from './routing/deadlinePoller';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** What an entry point chooses: the real implementations in production, stand-ins elsewhere. */
export interface ServerDependencies {
  logger: Logger;
  clock: Clock;
  pushProviders: PushProviders;
}

export interface RunningServer {
  context: ServerContext;
  port: number;
  realtime: Realtime;
  /** Stops accepting connections, lets requests in progress finish, then closes the database. */
  stop(): Promise<void>;
}

export async function listen(httpServer: NetServer, port: number, host: string): Promise<number> {
  await once(httpServer.listen(port, host), 'listening');
  const address = httpServer.address();
  if (address === null || typeof address === 'string') throw new Error(`port=${port} is not a TCP port`);
  return address.port;
}

export async function closeHttpServer(httpServer: Server): Promise<void> {
  // close() ends only the connections that are idle now; the others would stay open for keep-alive.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  try {
    await promisify(httpServer.close.bind(httpServer))();
  } finally {
    clearInterval(idleTimer);
    clearTimeout(timeoutTimer);
  }
}

/** Opens the database pool, which `systemDb.destroy()` closes. */
export function createServerContext(config: Config, dependencies: ServerDependencies): ServerContext {
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, dependencies.logger);
  return {
    ...dependencies,
    config,
    events: createDomainEvents(dependencies.logger),
    systemDb: createDatabase(pool),
    loginLimiter: createLoginLimiter(pool),
  };
}

/** Migrates the database and starts listening. */
export async function startServer(config: Config, dependencies: ServerDependencies): Promise<RunningServer> {
  const context = createServerContext(config, dependencies);
  const { logger, systemDb } = context;

  // Run in reverse, so that each part stops before the parts that it uses.
  const stopFunctions = [() => systemDb.destroy()];
  async function stop(): Promise<void> {
    for (const stopPart of stopFunctions.splice(0).reverse()) await stopPart();
  }

  try {
    await migrateDatabase(systemDb);
    const httpServer = createServer(createApp(context, routes));
    const tasks = new BackgroundTasks(logger);
    const realtime = await startRealtime(context, httpServer, tasks);
    const closePushProviders = startPushDispatcher(context, tasks);
    stopFunctions.push(async () => {
      await tasks.stop();
      closePushProviders();
      await realtime.stop();
    });

    const port = await listen(httpServer, config.PORT, config.HOST);
    stopFunctions.push(async () => {
      // The HTTP server is not closed until its WebSockets are.
      const closed = closeHttpServer(httpServer);
      realtime.closeConnections();
      await closed;
    });
    startDeadlinePoller(context, tasks);
    tasks.repeat(PRESENCE_REFRESH_INTERVAL_MS, () => realtime.refreshPresence());
    // Apart from the refresh, which must not wait for an organization's routing lock.
    tasks.repeat(PRESENCE_REFRESH_INTERVAL_MS, () => removeExpiredConnections(context));
    logger.info({ port }, 'Server is listening');
    return { context, port, realtime, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
