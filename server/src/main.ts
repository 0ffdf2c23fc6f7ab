import { systemClock } from './clock';
import { loadConfig } from './config';
import { createLogger } from './logger';
import { createPushProviders } from './push/createProviders';
import { startServer } from './server';
import { waitForShutdownSignal } from './shutdownSignal';

const config = loadConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);

// Node's own report would print every property of the error, row values included.
process.on('uncaughtException', (error) => {
  logger.fatal({ error }, 'Server is exiting');
  process.exit(1);
});

const pushProviders = createPushProviders({ config, logger, clock: systemClock });
const server = await startServer(config, { logger, clock: systemClock, pushProviders });
const signal = await waitForShutdownSignal();
logger.info({ signal }, 'Server is stopping');
await server.stop();
