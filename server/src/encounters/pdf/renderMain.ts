import { json } from 'node:stream/consumers';
import type { EncounterDocument } from './encounterDocument';
import { renderEncounterPdf } from './renderEncounterPdf';

// The entry point of the process that renderInChildProcess starts.
const document = (await json(process.stdin)) as EncounterDocument;
process.stdout.write(await renderEncounterPdf(document));
