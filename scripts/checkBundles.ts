// Usage: checkBundles.ts <bundleDirectory>...
// Fails if a production bundle contains development code or a demo login.
import accounts from '@/dev/accounts.json';

import { findDevelopmentCode } from './findDevelopmentCode';

const bundleDirectories = process.argv.slice(2);
if (bundleDirectories.length === 0) throw new Error('Expected at least one bundleDirectory argument');

const credentials = [...new Set(accounts.flatMap(({ email, password }) => [email, password]))];
const findings = bundleDirectories.flatMap((directory) => findDevelopmentCode(directory, credentials));

if (findings.length > 0) {
  console.error(findings.join('\n'));
  process.exitCode = 1;
} else {
  console.log(`No development code in ${bundleDirectories.join(', ')}`);
}
