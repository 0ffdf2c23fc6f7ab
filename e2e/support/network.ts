import type { Page } from '@playwright/test';

import { APP_URL } from './servers';

const APP_FILES = `${APP_URL}/**`;

/** Airplane mode. The app's own files still load, as they do from a phone's storage, but the API does not answer. */
export async function goOffline(page: Page): Promise<void> {
  // Playwright fetches these outside the browser, where offline mode does not apply.
  await page.context().route(APP_FILES, async (route) => route.fulfill({ response: await route.fetch() }));
  // A page served that way has no address, so Chromium would ask before it lets it reach the API on 127.0.0.1.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await page.context().unroute(APP_FILES);
}

/** Drops everything in memory and keeps the device's storage. It works after `goOffline` too. */
export async function restartApp(page: Page): Promise<void> {
  await page.goto('/');
}
