// Usage: startDevelopment.ts [--fake]
// Starts Metro, the development server or with --fake the in-memory API, and the fault proxy in front of that.
// When one exits or a signal arrives, all stop.
// package.json runs this with `exec`: npm forwards SIGTERM only to its shell, and dash does not pass it on.
import axios from 'axios';
import { concurrently } from 'concurrently';
import getPort from 'get-port';
import { setTimeout as sleep } from 'node:timers/promises';

import accounts from '@/dev/accounts.json';
import { startFaultProxy } from '@/dev/fake-api/faultProxy';

const LOOPBACK_HOST = '127.0.0.1';
const HEALTH_POLL_INTERVAL_MS = 200;

const isFake = process.argv.includes('--fake');
const apiPort = process.env.PORT ?? '4000';
const metroPort = process.env.METRO_PORT ?? '8081';

function printInstructions() {
  const accountLines = accounts.map(
    ({ role, email, password }) => `  ${role.padEnd(11)}${email}  ${password}`,
  );
  console.log(`Tendline${isFake ? ' on the in-memory fake API' : ''}

  Phone      scan the QR code, or enter http://<this computer>:${metroPort} in the development client
  Browser    http://localhost:${metroPort}
  API        http://localhost:${apiPort}
  Faults     "Development panel" in the phone's developer menu; F2 or /?panel in a browser

Demo logins (role, email, password)

${accountLines.join('\n')}

Press Ctrl-C to stop.
`);
}

function startCommands(serverPort: number) {
  return concurrently(
    [
      {
        command: isFake ? 'tsx scripts/startFakeApi.ts' : 'npm run dev --silent --prefix server',
        env: { HOST: LOOPBACK_HOST, PORT: serverPort },
      },
      {
        command: `expo start dev --dev-client --port ${metroPort}`,
        env: {
          EXPO_PUBLIC_API_PORT: apiPort,
          // With an API URL of its own, the app bypasses the proxy.
          EXPO_PUBLIC_HAS_FAULT_PROXY: String(!process.env.EXPO_PUBLIC_API_URL),
          // Skips the Expo account and version requests, which delay start-up without internet access.
          EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
          // Skips downloading the debugger window, which only a key command can open.
          EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? process.env.EXPO_UNSTABLE_HEADLESS : '1',
        },
      },
    ],
    // `raw` hands the terminal to the commands, which Expo's QR code and key commands require.
    { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
  );
}

async function waitUntilHealthy(serverUrl: string) {
  const isHealthy = () =>
    axios.get(`${serverUrl}/health`, { proxy: false }).then(
      () => true,
      () => false,
    );
  while (!(await isHealthy())) await sleep(HEALTH_POLL_INTERVAL_MS);
}

async function startDevelopment() {
  printInstructions();
  const serverPort = await getPort({ host: LOOPBACK_HOST });
  const serverUrl = `http://${LOOPBACK_HOST}:${serverPort}`;
  const { commands, result } = startCommands(serverPort);
  // A command that failed has already printed its error.
  result.then(
    () => process.exit(),
    () => process.exit(1),
  );

  // The API's port opens only when requests to it can succeed.
  await waitUntilHealthy(serverUrl);
  try {
    await startFaultProxy({ targetUrl: serverUrl, port: Number(apiPort) });
    console.log(`The API is ready at http://localhost:${apiPort}`);
  } catch (error) {
    console.error(`The API cannot listen on PORT=${apiPort}: ${String(error)}`);
    process.exitCode = 1;
    commands.forEach((command) => command.kill());
  }
}

void startDevelopment();
