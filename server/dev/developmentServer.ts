import { systemClock } from '../src/clock';
import type { Environment } from '../src/config';
import { createLogger } from '../src/logger';
import { createPushProviders } from '../src/push/createProviders';
import { startServer, type RunningServer } from '../src/server';
import { loadDevelopmentConfig } from './config';
import { createLoggingPushProviders } from './loggingPush';
import { seedDemoIfMissing } from './demoAccounts';

/** Starts the real server with development settings and stand-ins. */
export function startDevelopmentServer(environment: Environment): Promise<RunningServer> {
  const config = loadDevelopmentConfig({ LOG_LEVEL: 'warn', ...process.env, ...environment });
  const logger = createLogger(config.LOG_LEVEL);
  const pushProviders = {
    ...createLoggingPushProviders(logger),
    ...createPushProviders({ config, logger, clock: systemClock }),
  };
  return startServer(config, { logger, clock: systemClock, pushProviders });
}

/** Seeds through an instance on a private port first, so that no client reaches an empty database. */
export async function startDemoServer(environment: Environment): Promise<RunningServer> {
  const seedingServer = await startDevelopmentServer({ ...environment, HOST: '127.0.0.1', PORT: '0' });
  try {
    await seedDemoIfMissing(seedingServer.context);
  } finally {
    await seedingServer.stop();
  }
  return startDevelopmentServer(environment);
}
