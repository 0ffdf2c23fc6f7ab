import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

const REPOSITORY_ROOT = path.join(__dirname, '../..');

// The API, its control server and the app take three consecutive ports, apart from those of `npm run dev`.
const BASE_PORT = Number(process.env.E2E_PORT ?? 4100);
const APP_PORT = BASE_PORT + 2;

function getApiUrl(controlUrl: string): string {
  const url = new URL(controlUrl);
  url.port = String(Number(url.port) - 1);
  return url.origin;
}

export const CONTROL_URL = process.env.E2E_CONTROL_URL ?? `http://127.0.0.1:${BASE_PORT + 1}`;
export const API_URL = getApiUrl(CONTROL_URL);
export const APP_URL = process.env.E2E_APP_URL ?? `http://127.0.0.1:${APP_PORT}`;

const exportDirectory = `build/web-${APP_PORT}`;

const apiServer = {
  name: 'API',
  command: 'npm run start:test --silent --prefix server',
  cwd: REPOSITORY_ROOT,
  env: { PORT: String(BASE_PORT) },
  // The control server starts after the API.
  port: BASE_PORT + 1,
  timeout: 120_000,
  // The server drops its database on SIGTERM. Playwright's default is SIGKILL.
  gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
} satisfies PlaywrightTestConfig['webServer'];

const appServer = {
  name: 'App',
  // Expo resolves the output directory from the project root, dev/.
  command: [
    `npx expo export --platform web --output-dir ../${exportDirectory} dev`,
    `npx tsx e2e/support/serveDirectory.ts ${exportDirectory} ${APP_PORT}`,
  ].join(' && '),
  cwd: REPOSITORY_ROOT,
  env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  url: APP_URL,
  timeout: 600_000,
} satisfies PlaywrightTestConfig['webServer'];

/** The servers that Playwright starts: those that no environment variable reports as already running. */
export const WEB_SERVERS = [
  ...(process.env.E2E_CONTROL_URL ? [] : [apiServer]),
  ...(process.env.E2E_APP_URL ? [] : [appServer]),
];
