import { loadDevelopmentConfig } from '../dev/config';
import { createTemporaryDatabase } from '../dev/databases';
import type { Clock } from '../src/clock';
import type { Environment } from '../src/config';
import { createLogger } from '../src/logger';
import { startServer, type RunningServer, type ServerDependencies } from '../src/server';

const PINO_ERROR_LEVEL = '"level":50';

/** Real time plus an offset, so that consecutive events still get distinct timestamps. */
export interface TestClock extends Clock {
  advance(durationMs: number): void;
}

export interface TestServer extends RunningServer {
  url: string;
  clock: TestClock;
  logLines: string[];
}

export interface TestServerOptions {
  /** With a DATABASE_URL, such as another test server's, no database is created or dropped. */
  environment?: Environment;
  dependencies?: Partial<Omit<ServerDependencies, 'clock' | 'logger'>>;
}

export function createTestClock(): TestClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}

/** Starts the real server on loopback with a database of its own. Call `stop` in `afterAll`. */
export async function startTestServer({
  environment,
  dependencies,
}: TestServerOptions = {}): Promise<TestServer> {
  const database = environment?.DATABASE_URL ? undefined : await createTemporaryDatabase();
  const config = loadDevelopmentConfig({
    DATABASE_URL: database?.url,
    DATABASE_POOL_SIZE: '6',
    HOST: '127.0.0.1',
    PORT: '0',
    ...environment,
  });
  const clock = createTestClock();
  const logLines: string[] = [];
  const logger = createLogger('debug', {
    write(line) {
      logLines.push(line);
      if (line.includes(PINO_ERROR_LEVEL)) console.error(line);
    },
  });

  const server = await startServer(config, { logger, clock, pushProviders: {}, ...dependencies });
  return {
    ...server,
    url: `http://127.0.0.1:${server.port}`,
    clock,
    logLines,
    async stop() {
      await server.stop();
      await database?.drop();
    },
  };
}
