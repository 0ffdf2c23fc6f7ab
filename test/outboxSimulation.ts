import differenceBy from 'lodash/differenceBy';
import { randomUUID } from 'node:crypto';

import { openOutbox } from '@/lib/outbox/outbox';
import { loadEntries, loadEntrySequences, type KeyValueStorage } from '@/lib/outbox/outboxStorage';
import type { Outbox } from '@/lib/outbox/types';
import { startUploader } from '@/lib/outbox/uploader';
import { openUserStorage } from '@/lib/storage/userStorage';

import { createFakeServices } from './fakeServices';
import { ManualNetwork, type HeldRequest } from './ManualNetwork';
import { buildNoteEntry, buildReadingEntry } from './outboxBuilders';

export const NETWORK_OUTCOMES = ['delivered', 'request_lost', 'response_lost', 401, 503] as const;
export const WRITE_FAULTS = ['disk_full', 'killed_before_write', 'killed_after_write'] as const;

type NetworkOutcome = (typeof NETWORK_OUTCOMES)[number];
type WriteFault = (typeof WRITE_FAULTS)[number];

interface Capture {
  readingId: string;
  /** The server rejects it until `isRejecting` is cleared. */
  isRejected: boolean;
  /** `unknown` if the process was killed before the app could say either. */
  result: 'saved' | 'failed' | 'unknown';
}

/** One run of the app for one user. Its token identifies it to the simulated server. */
interface AppRun {
  token: string;
  isKilled: boolean;
  /** How many requests had been sent when a later run replaced it. */
  endIndex: number;
  /** For each acknowledged reading ID, how many requests had been sent by then. */
  acknowledgementIndexes: Map<string, number>;
}

export interface SimulatedUser {
  id: string;
  runs: AppRun[];
  outbox: Outbox;
  /** Applied to the next device writes, in order. Null lets one succeed. */
  writeFaults: (WriteFault | null)[];
  captures: Capture[];
  lastDraftSequence: number;
  savedDraftSequence: number;
  /** What the server has stored under this user's tokens. */
  storedReadingIds: string[];
  storedDraftSequence: number;
}

/** Real outboxes, uploaders, encrypted storage and API clients on one device, against a simulated server. */
export class OutboxSimulation {
  readonly network = new ManualNetwork();
  readonly services = createFakeServices('');
  readonly users: SimulatedUser[] = [];
  isRejecting = true;

  async addUser(): Promise<void> {
    const state = { id: randomUUID(), runs: [], writeFaults: [] };
    const outbox = await this.startRun(state);
    const counters = { lastDraftSequence: 0, savedDraftSequence: 0, storedDraftSequence: 0 };
    this.users.push({ ...state, ...counters, outbox, captures: [], storedReadingIds: [] });
  }

  /** Without `isKilled` the earlier outbox is still running, as after a second sign-in. */
  async restart(user: SimulatedUser, isKilled: boolean): Promise<void> {
    const earlierRun = getCurrentRun(user);
    earlierRun.isKilled ||= isKilled;
    user.outbox = await this.startRun(user);
    earlierRun.endIndex = this.network.sentRequests.length;
  }

  saveReading(user: SimulatedUser, isRejected: boolean): void {
    const entry = buildReadingEntry();
    const run = getCurrentRun(user);
    const capture: Capture = { readingId: entry.write.body.id, isRejected, result: 'unknown' };
    user.captures.push(capture);
    user.outbox.addEntry(entry).then(
      () => (capture.result = 'saved'),
      () => (capture.result = run.isKilled ? 'unknown' : 'failed'),
    );
  }

  saveDraft(user: SimulatedUser): void {
    const editSequence = (user.lastDraftSequence += 1);
    void Promise.allSettled([user.outbox.addEntry(buildNoteEntry('encounter_draft', editSequence))]).then(
      ([{ status }]) => {
        if (status === 'fulfilled') user.savedDraftSequence = editSequence;
      },
    );
  }

  /** Any held request can be answered, so one from an earlier run can arrive late. */
  answerRequest(index: number, outcome: NetworkOutcome): void {
    const { heldRequests } = this.network;
    if (heldRequests.length === 0) return;
    const request = this.network.takeRequest(index % heldRequests.length);
    if (outcome === 401) return request.fail(401, 'unauthenticated');
    if (outcome === 503) return request.fail(503, 'service_unavailable');
    if (outcome === 'request_lost') return request.disconnect();

    const isAccepted = this.storeOnServer(request);
    if (outcome === 'response_lost') request.disconnect();
    else if (isAccepted) request.succeed();
    else request.fail(404, 'not_found');
  }

  /** Delivers every request, and lets only the uploaders' own timers start new ones. */
  async drain(): Promise<void> {
    do {
      this.answerRequest(0, 'delivered');
      await jest.advanceTimersByTimeAsync(60_000);
    } while (this.network.heldRequests.length > 0);
  }

  /** The IDs of the entries that a user sees in the outbox, but that a restart would not restore. */
  async findUnstoredEntryIds({ id, outbox }: SimulatedUser): Promise<string[]> {
    const storage = await openUserStorage(this.services, id);
    const { entries } = await loadEntries(storage, await loadEntrySequences(storage));
    return differenceBy(outbox.getEntries(), entries, 'id').map((entry) => entry.id);
  }

  /** The requests that a run sent beside another, after it was replaced, or for an acknowledged reading. */
  findSurplusRequests(): HeldRequest[] {
    const runs = this.users.flatMap((user) => user.runs);
    return this.network.sentRequests.filter(({ token, body, isConcurrent }, index) => {
      const run = runs.find((other) => other.token === token);
      const acknowledgementIndex = run?.acknowledgementIndexes.get(body.id ?? '') ?? Infinity;
      return !run || isConcurrent || index >= Math.min(run.endIndex, acknowledgementIndex);
    });
  }

  /** Idempotent, as the real server is. */
  private storeOnServer({ token, body: { id = '', edit } }: HeldRequest): boolean {
    const user = this.users.find((other) => token.startsWith(other.id));
    if (!user) throw new Error(`No user has token=${token}`);
    if (edit) {
      user.storedDraftSequence = Math.max(user.storedDraftSequence, edit.sequence);
      return true;
    }
    const isRejected = user.captures.some((capture) => capture.readingId === id && capture.isRejected);
    if (isRejected && this.isRejecting) return false;
    if (!user.storedReadingIds.includes(id)) user.storedReadingIds.push(id);
    return true;
  }

  private async startRun({ id, runs, writeFaults }: Pick<SimulatedUser, 'id' | 'runs' | 'writeFaults'>) {
    const token = `${id}/${runs.length}`;
    const run: AppRun = { token, isKilled: false, endIndex: Infinity, acknowledgementIndexes: new Map() };
    runs.push(run);
    const storage = injectWriteFaults(await openUserStorage(this.services, id), run, writeFaults);
    const outbox = await openOutbox(storage, { authorId: id, createUuid: randomUUID });
    outbox.subscribeToAcknowledgements(({ reading }) => {
      if (reading) run.acknowledgementIndexes.set(reading.id, this.network.sentRequests.length);
    });
    startUploader(outbox, this.network.createApi(token), this.services.connectivity);
    return outbox;
  }
}

export function getCurrentRun({ runs }: SimulatedUser): AppRun {
  const run = runs.at(-1);
  if (!run) throw new Error('The user has no run');
  return run;
}

function injectWriteFaults(
  storage: KeyValueStorage,
  run: AppRun,
  faults: (WriteFault | null)[],
): KeyValueStorage {
  async function runWrite(write: () => Promise<void>) {
    const fault = run.isKilled ? 'killed_before_write' : (faults.shift() ?? null);
    if (fault === null || fault === 'killed_after_write') await write();
    run.isKilled ||= fault !== null && fault !== 'disk_full';
    if (fault !== null) throw new Error(`Injected fault=${fault}`);
  }
  return {
    ...storage,
    setItem: (key, value) => runWrite(() => storage.setItem(key, value)),
    removeItem: (key) => runWrite(() => storage.removeItem(key)),
  };
}
