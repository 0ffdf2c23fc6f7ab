import { closeHttpServer, listen } from '../src/server';
import { waitForShutdownSignal } from '../src/shutdownSignal';
import { createControlServer } from './controlServer';
import { createTemporaryDatabase, requirePostgres } from './databases';
import { startDemoServer } from './developmentServer';

const HOST = '127.0.0.1';

await requirePostgres();
// Registered first, so that a signal during start-up still drops the database.
const shutdownSignal = waitForShutdownSignal();
const database = await createTemporaryDatabase();
try {
  const server = await startDemoServer({ DATABASE_URL: database.url, HOST });
  try {
    const controlServer = createControlServer(server.context);
    const controlPort = await listen(controlServer, server.port + 1, HOST);
    console.log(`Test API: http://${HOST}:${server.port}, control server: http://${HOST}:${controlPort}`);
    await shutdownSignal;
    await closeHttpServer(controlServer);
  } finally {
    await server.stop();
  }
} finally {
  await database.drop();
}
