import { cp, rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const serverDirectory = new URL('../', import.meta.url);
const outputDirectory = new URL('dist/', serverDirectory);

await rm(outputDirectory, { recursive: true, force: true });
const { metafile } = await build({
  absWorkingDir: fileURLToPath(serverDirectory),
  entryPoints: ['src/main.ts'],
  outdir: 'dist/bin',
  // A dynamic import becomes a file of its own, which is not parsed until it is used.
  splitting: true,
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
  // Bundled CommonJS packages call require() for Node's own modules. The alias avoids a clash with pdfkit's import.
  banner: {
    js: "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);",
  },
});

const developmentFiles = Object.keys(metafile.inputs).filter((path) =>
  /^(\.\.\/)?(dev|test|bench)\//.test(path),
);
if (developmentFiles.length > 0) {
  await rm(outputDirectory, { recursive: true });
  throw new Error(`The production bundle imports development code: ${developmentFiles.join(', ')}`);
}

for (const directory of ['migrations/', 'assets/']) {
  await cp(new URL(directory, serverDirectory), new URL(directory, outputDirectory), { recursive: true });
}
