import { cp, rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const serverDirectory = new URL('../', import.meta.url);
const outputDirectory = new URL('dist/', serverDirectory);

await rm(outputDirectory, { recursive: true, force: true });
const { metafile } = await build({
  absWorkingDir: fileURLToPath(serverDirectory),
  entryPoints: { main: 'src/main.ts', renderMain: 'src/encounters/pdf/renderMain.ts' },
  outdir: 'dist/bin',
  // Named, or the rules package would take the app's, which needs the app's packages.
  tsconfig: 'tsconfig.json',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  sourcesContent: false,
  metafile: true,
  // These stay in node_modules: argon2 is a native addon, and the others read data files beside their code.
  external: ['@node-rs/argon2', 'fontkit', 'pdfkit'],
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

for (const directory of ['migrations/', 'assets/']) {
  await cp(new URL(directory, serverDirectory), new URL(directory, outputDirectory), { recursive: true });
}
