import findLast from 'lodash/findLast';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import throttle from 'lodash/throttle';
import without from 'lodash/without';

import type { VitalReading } from '@/lib/api/types';
import { reportError } from '@/lib/reportError';
import { StorageError } from '@/lib/storage/StorageError';
import { createTaskQueue } from '@/lib/storage/taskQueue';

import {
  deleteEntry,
  deleteUploadedReading,
  isExpired,
  loadEntries,
  loadEntrySequences,
  loadUploadedReadings,
  saveEntry,
  saveUploadedReading,
  type KeyValueStorage,
} from './outboxStorage';
import type {
  Acknowledgement,
  NewOutboxEntry,
  Outbox,
  OutboxEntry,
  OutboxSnapshot,
  Rejection,
  Uploader,
} from './types';

interface OutboxOptions {
  authorId: string;
  createUuid: () => string;
}

// Rendering every screen after each acknowledgement would take longer than the uploads of a backlog.
const MIN_BACKLOG_ENTRY_COUNT = 10;
const BACKLOG_NOTIFICATION_INTERVAL_MS = 1_000;

const outboxesByAuthorId = new Map<string, Promise<Outbox>>();

/** Closes the author's earlier outbox first: two would assign the same sequences and send each entry twice. */
export function openOutbox(storage: KeyValueStorage, options: OutboxOptions): Promise<Outbox> {
  const earlierClosure = outboxesByAuthorId.get(options.authorId)?.then((earlier) => earlier.close());
  const outbox = Promise.allSettled([earlierClosure]).then(() => loadOutbox(storage, options));
  outboxesByAuthorId.set(options.authorId, outbox);
  return outbox;
}

async function loadOutbox(storage: KeyValueStorage, { authorId, createUuid }: OutboxOptions) {
  const storedSequences = await loadEntrySequences(storage);
  let snapshot: OutboxSnapshot = {
    ...(await loadEntries(storage, storedSequences)),
    uploadedReadings: await loadUploadedReadings(storage),
    failureCode: null,
    isDelayed: storedSequences.length > 0,
  };
  let lastSequence = storedSequences.at(-1) ?? 0;
  let uploader: Uploader | undefined;
  let isClosed = false;
  const enqueueTask = createTaskQueue();
  const listeners = new Set<() => void>();
  const acknowledgementListeners = new Set<(acknowledgement: Acknowledgement) => void>();

  const notifyNow = () => notifyListeners(listeners, undefined);
  const notifyThrottled = throttle(notifyNow, BACKLOG_NOTIFICATION_INTERVAL_MS);

  function updateSnapshot(changes: Partial<OutboxSnapshot>, notify = notifyNow) {
    snapshot = { ...snapshot, ...changes };
    notify();
  }

  function getEntriesWith(entry: OutboxEntry) {
    return sortBy([...snapshot.entries.filter(({ id }) => id !== entry.id), entry], 'sequence');
  }

  // Changes run one at a time, so that each finds the snapshot and the storage as the previous one left them.
  function enqueueChange<Result>(change: () => Promise<Result>): Promise<Result> {
    if (isClosed) return Promise.reject(new StorageError(`The outbox of authorId=${authorId} is closed`));
    return enqueueTask(change);
  }

  function waitForChanges() {
    return enqueueTask(() => Promise.resolve());
  }

  async function storePendingEntry(entry: OutboxEntry) {
    await saveEntry(storage, entry);
    updateSnapshot({ entries: getEntriesWith(entry) });
    uploader?.requestUpload();
  }

  async function addEntry(content: NewOutboxEntry) {
    const { replacementKey } = content;
    const replacedEntry =
      replacementKey === undefined ? undefined : findLast(snapshot.entries, { replacementKey });
    const entry: OutboxEntry = {
      ...content,
      id: replacedEntry?.id ?? createUuid(),
      sequence: replacedEntry?.sequence ?? lastSequence + 1,
      authorId,
      capturedAt: new Date().toISOString(),
      state: { status: 'pending' },
    };
    await storePendingEntry(entry);
    lastSequence = Math.max(lastSequence, entry.sequence);
    return entry;
  }

  async function retryEntry(id: string) {
    const entry = snapshot.entries.find((other) => other.id === id);
    if (entry?.state.status === 'rejected')
      await storePendingEntry({ ...entry, state: { status: 'pending' } });
  }

  async function removeEntry(id: string) {
    const entry = snapshot.entries.find((other) => other.id === id);
    if (!entry) return;
    await deleteEntry(storage, entry.sequence);
    updateSnapshot({ entries: without(snapshot.entries, entry) });
  }

  async function retryUnreadableEntries() {
    const { entries, unreadableSequences } = await loadEntries(storage, snapshot.unreadableSequences);
    updateSnapshot({ entries: sortBy([...snapshot.entries, ...entries], 'sequence'), unreadableSequences });
    uploader?.requestUpload();
  }

  async function removeUnreadableEntries() {
    for (const sequence of snapshot.unreadableSequences) {
      await deleteEntry(storage, sequence);
      updateSnapshot({ unreadableSequences: without(snapshot.unreadableSequences, sequence) });
    }
  }

  async function removeUploadedReadings() {
    await Promise.all(snapshot.uploadedReadings.map((record) => deleteUploadedReading(storage, record)));
    updateSnapshot({ uploadedReadings: [] });
  }

  async function keepUploadedReading(reading: VitalReading) {
    const record = { reading, uploadedAt: new Date().toISOString() };
    const [expired, current] = partition(snapshot.uploadedReadings, isExpired);
    await Promise.all([
      saveUploadedReading(storage, record),
      ...expired.map((expiredRecord) => deleteUploadedReading(storage, expiredRecord)),
    ]).catch(reportOutcomeFailure);
    return [...current.filter((other) => other.reading.id !== reading.id), record];
  }

  async function recordAcknowledgement(acknowledgement: Acknowledgement) {
    const { entry, reading } = acknowledgement;
    notifyListeners(acknowledgementListeners, acknowledgement);
    const uploadedReadings = reading ? await keepUploadedReading(reading) : snapshot.uploadedReadings;
    // Content that replaced `entry` during the request is another object, and stays.
    if (snapshot.entries.includes(entry))
      await deleteEntry(storage, entry.sequence).catch(reportOutcomeFailure);
    const entries = without(snapshot.entries, entry);
    const isBacklog =
      entries.filter(({ state }) => state.status === 'pending').length >= MIN_BACKLOG_ENTRY_COUNT;
    updateSnapshot({ entries, uploadedReadings, failureCode: null }, isBacklog ? notifyThrottled : notifyNow);
  }

  async function recordRejection(entry: OutboxEntry, rejection: Rejection) {
    if (!snapshot.entries.includes(entry)) return;
    const rejectedEntry: OutboxEntry = { ...entry, state: { status: 'rejected', ...rejection } };
    await saveEntry(storage, rejectedEntry).catch(reportOutcomeFailure);
    updateSnapshot({ entries: getEntriesWith(rejectedEntry), failureCode: null });
  }

  return {
    addEntry: (content) => enqueueChange(() => addEntry(content)),
    retryEntry: (id) => enqueueChange(() => retryEntry(id)),
    removeEntry: (id) => enqueueChange(() => removeEntry(id)),
    retryUnreadableEntries: () => enqueueChange(retryUnreadableEntries),
    removeUnreadableEntries: () => enqueueChange(removeUnreadableEntries),
    removeUploadedReadings: () => enqueueChange(removeUploadedReadings),
    getEntries: () => snapshot.entries,
    getSnapshot: () => snapshot,
    subscribe: (listener) => addListener(listeners, listener),
    subscribeToAcknowledgements: (listener) => addListener(acknowledgementListeners, listener),
    async flush() {
      await waitForChanges();
      await uploader?.flush();
    },
    async close() {
      isClosed = true;
      uploader?.stop();
      await waitForChanges();
      notifyThrottled.cancel();
    },
    attachUploader(newUploader) {
      if (isClosed) throw new Error(`The outbox of authorId=${authorId} is closed`);
      uploader?.stop();
      uploader = newUploader;
      return {
        recordAcknowledgement: (outcome) => enqueueChange(() => recordAcknowledgement(outcome)),
        recordRejection: (entry, rejection) => enqueueChange(() => recordRejection(entry, rejection)),
        recordProgress: updateSnapshot,
      };
    },
  } satisfies Outbox;
}

// A failing disk must not stop uploads. The stored entry is sent again after a restart, and the server ignores it.
function reportOutcomeFailure(error: unknown): void {
  reportError('storeUploadOutcome', error);
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** A listener's exception must not make a stored change look failed. */
function notifyListeners<Event>(listeners: Set<(event: Event) => void>, event: Event): void {
  for (const listener of listeners) {
    try {
      listener(event);
    } catch (error) {
      reportError('notifyOutboxListener', error);
    }
  }
}
