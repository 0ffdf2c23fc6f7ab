import { cp, rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const serverDirectory = new URL('../', import.meta.url);
const outputDirectory = new URL('dist/', serverDirectory);

await rm(outputDirectory, { recursive: true, force: true });
const { metafile } = await build({
  absWorkingDir: fileURLToPath(serverDirectory),
  entryPoints: ['src/main.ts'],
  outfile: 'dist/bin/main.js',
  // Named, or the rules package would take the app's, which needs the app's packages.
  tsconfig: 'tsconfig.json',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  sourcesContent: false,
  metafile: true,
  // A native addon, which stays in node_modules.
  external: ['@node-rs/argon2'],
  // Bundled CommonJS packages call require() for Node's own modules.
  banner: {
    js: "import { createRequire } from 'node:module'; const require = createRequire(import.meta.url);",
  },
});

const developmentFiles = Object.keys(metafile.inputs).filter((path) =>
  /^(\.\.\/)?(dev|test|bench)\//.test(path),
);
if (developmentFiles.length > 0) {
  await rm(outputDirectory, { recursive: true });
  throw new Error(`The production bundle imports development code: ${developmentFiles.join(', ')}`);
}

await cp(new URL('migrations/', serverDirectory), new URL('migrations/', outputDirectory), {
  recursive: true,
});
