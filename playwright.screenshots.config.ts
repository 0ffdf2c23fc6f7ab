import { defineConfig } from '@playwright/test';

import { PHONE_VIEWPORT, TABLET_VIEWPORT } from './e2e/support/viewports';
import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: 'e2e/screenshots',
  testMatch: '**/*.capture.ts',
  projects: [
    { name: 'phone', use: { viewport: PHONE_VIEWPORT, deviceScaleFactor: 2 } },
    { name: 'tablet', use: { viewport: TABLET_VIEWPORT } },
  ],
});
