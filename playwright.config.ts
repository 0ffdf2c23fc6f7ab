import { defineConfig } from '@playwright/test';

import { APP_URL, WEB_SERVERS } from './e2e/support/servers';
import { PHONE_VIEWPORT } from './e2e/support/viewports';
import { findChromium } from './scripts/findChromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  // Each test has its own organization.
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Longer than an offer's 30 s, so that a test can wait for one to expire.
  timeout: 120_000,
  expect: { timeout: 15_000 },
  webServer: WEB_SERVERS,
  use: {
    baseURL: APP_URL,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    permissions: ['camera', 'microphone'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--allow-loopback-in-peer-connection',
      ],
    },
  },
});
