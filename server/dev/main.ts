import { waitForShutdownSignal } from '../src/shutdownSignal';
import { createDevelopmentDatabaseIfMissing, developmentDatabaseUrl, requirePostgres } from './databases';
import { startDemoServer } from './developmentServer';

await requirePostgres();
await createDevelopmentDatabaseIfMissing();

const server = await startDemoServer({ DATABASE_URL: developmentDatabaseUrl });
console.log(`The server is listening on port ${server.port}. Logins are in dev/accounts.json.`);
await waitForShutdownSignal();
await server.stop();
