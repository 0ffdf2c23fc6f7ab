import { systemClock } from '../src/clock';
import type { Environment } from '../src/config';
import type { ServerContext } from '../src/context';
import { createLogger } from '../src/logger';
import { migrateDatabase } from '../src/migrate';
import { createPushProviders } from '../src/push/createProviders';
import { createServerContext, startServer, type RunningServer } from '../src/server';
import { loadDevelopmentConfig } from './config';
import { seedDemoIfMissing } from './demoAccounts';
import { createLoggingPushProviders } from './loggingPush';

function createDevelopmentSetup(environment: Environment) {
  const config = loadDevelopmentConfig({ LOG_LEVEL: 'warn', ...process.env, ...environment });
  const logger = createLogger(config.LOG_LEVEL);
  const pushProviders = {
    ...createLoggingPushProviders(logger),
    ...createPushProviders({ config, logger, clock: systemClock }),
  };
  return { config, dependencies: { logger, clock: systemClock, pushProviders } };
}

/** Migrates the database and runs `seed`, with no port open and nothing listening to events. */
export async function prepareDatabase<Result>(
  environment: Environment,
  seed: (server: ServerContext) => Promise<Result>,
): Promise<Result> {
  const { config, dependencies } = createDevelopmentSetup(environment);
  const server = createServerContext(config, dependencies);
  try {
    await migrateDatabase(server.systemDb);
    return await seed(server);
  } finally {
    await server.systemDb.destroy();
  }
}

/** Starts the real server with development settings, stand-ins and the demo organization. */
export async function startDemoServer(environment: Environment): Promise<RunningServer> {
  await prepareDatabase(environment, seedDemoIfMissing);
  const { config, dependencies } = createDevelopmentSetup(environment);
  return startServer(config, dependencies);
}
