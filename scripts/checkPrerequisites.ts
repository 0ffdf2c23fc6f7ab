// Usage: checkPrerequisites.ts [--chromium]
// Exits with a one-sentence remedy if the server's packages, or with --chromium the browser, are missing.
import { existsSync } from 'node:fs';
import path from 'node:path';

import { findChromium } from './findChromium';

function assertServerPackagesInstalled(): void {
  if (!existsSync(path.join(__dirname, '../server/node_modules'))) {
    throw new Error("The server's packages are not installed: run `npm ci --prefix server`.");
  }
}

try {
  assertServerPackagesInstalled();
  if (process.argv.includes('--chromium')) findChromium();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
