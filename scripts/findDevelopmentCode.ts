import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const DEVELOPMENT_PATH_PATTERN = /(^|\/)(dev|test|e2e)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()).min(1) });

function isDevelopmentSource(sourcePath: string): boolean {
  return !sourcePath.includes('node_modules/') && DEVELOPMENT_PATH_PATTERN.test(sourcePath);
}

/**
 * Returns one finding for each development source file and each of `forbiddenStrings` in the bundles under
 * `bundleDirectory`. The strings detect JSON imports, which a source map may omit.
 */
export function findDevelopmentCode(bundleDirectory: string, forbiddenStrings: string[]): string[] {
  const sourceMapNames = readdirSync(bundleDirectory, { recursive: true, encoding: 'utf8' }).filter((name) =>
    name.endsWith('.map'),
  );
  if (sourceMapNames.length === 0) throw new Error(`bundleDirectory=${bundleDirectory} has no source map`);

  return sourceMapNames.flatMap((sourceMapName) => {
    const bundleName = sourceMapName.replace(/\.map$/, '');
    const bundle = readFileSync(path.join(bundleDirectory, bundleName));
    const sourceMapText = readFileSync(path.join(bundleDirectory, sourceMapName), 'utf8');
    const { sources } = sourceMapSchema.parse(JSON.parse(sourceMapText));
    return [
      ...sources.filter(isDevelopmentSource),
      ...forbiddenStrings.filter((forbiddenString) => bundle.includes(forbiddenString)),
    ].map((finding) => `${bundleName} contains ${finding}`);
  });
}
