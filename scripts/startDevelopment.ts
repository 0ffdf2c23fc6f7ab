// Starts the development server and Metro. When either exits or a signal arrives, both stop.
// package.json runs this with `exec`: npm forwards SIGTERM only to its shell, and dash does not pass it on.
import { concurrently } from 'concurrently';

import accounts from '@/dev/accounts.json';

const apiPort = process.env.PORT ?? '4000';
const metroPort = process.env.METRO_PORT ?? '8081';

const accountLines = accounts.map(({ role, email, password }) => `  ${role.padEnd(11)}${email}  ${password}`);

console.log(`Tendline

  Phone      scan the QR code, or enter http://<this computer>:${metroPort} in the development client
  Browser    http://localhost:${metroPort}
  API        http://localhost:${apiPort}

Demo logins (role, email, password)

${accountLines.join('\n')}

Press Ctrl-C to stop.
`);

const { result } = concurrently(
  [
    { command: 'npm run dev --silent --prefix server', env: { PORT: apiPort } },
    {
      command: `expo start dev --dev-client --port ${metroPort}`,
      env: {
        EXPO_PUBLIC_API_PORT: apiPort,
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

// The command that failed has already printed its error.
result.catch(() => {
  process.exitCode = 1;
});
