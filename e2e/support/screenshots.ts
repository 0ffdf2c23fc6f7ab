import path from 'node:path';

import type { Page } from '@playwright/test';

import { test as baseTest } from './fixtures';

export { expect } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const SETTLE_INTERVAL_MS = 250;
const MAX_SETTLE_ATTEMPT_COUNT = 6;

/** The end-to-end fixtures, with a private copy of the demo organization. */
export const test = baseTest.extend({ organizationOptions: { demo: true } });

/** Writes screenshots/<project>/<name>.png. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const filePath = path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`);
  // A touch screen has no hover state.
  await page.mouse.move(0, 0);

  // Playwright cannot fast-forward the JavaScript animations of React Native, so this waits for two equal
  // frames. A screen with video or a timer never settles, and keeps its last frame.
  let previousImage = await page.screenshot();
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPT_COUNT; attempt += 1) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const image = await page.screenshot({ path: filePath });
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}
