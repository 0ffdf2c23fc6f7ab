import { execFile } from 'node:child_process';
import { extname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import type { EncounterDocument } from './encounterDocument';

const MAX_PROCESS_COUNT = 2;
const RENDER_TIMEOUT_MS = 60_000;

// The build keeps this relative path: dist/bin/renderMain.js beside dist/bin/main.js.
const ENTRY_PATH = fileURLToPath(new URL(`renderMain${extname(import.meta.url)}`, import.meta.url));

const limitConcurrency = pLimit(MAX_PROCESS_COUNT);

async function runRenderProcess(document: EncounterDocument): Promise<Buffer> {
  const execution = promisify(execFile)(process.execPath, [...process.execArgv, ENTRY_PATH], {
    encoding: 'buffer',
    maxBuffer: Infinity,
    timeout: RENDER_TIMEOUT_MS,
  });
  const { stdin } = execution.child;
  const [{ stdout }] = await Promise.all([execution, stdin && pipeline([JSON.stringify(document)], stdin)]);
  return stdout;
}

/** Page layout is synchronous, and a long note's would hold up this process's requests and call routing. */
export function renderInChildProcess(document: EncounterDocument): Promise<Buffer> {
  return limitConcurrency(runRenderProcess, document);
}
