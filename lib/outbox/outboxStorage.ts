import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { z } from 'zod';

import { reportError } from '@/lib/reportError';
import { StorageError } from '@/lib/storage/StorageError';
import type { UserStorage } from '@/lib/storage/userStorage';

import type { OutboxEntry, UploadedReading } from './types';

// One key for each record: a write costs the same however many are pending, and a damaged one affects no other.
const ENTRY_PREFIX = 'outbox/entries/';
const UPLOADED_READING_PREFIX = 'outbox/uploaded-readings/';
const UPLOADED_READING_RETENTION_MS = 24 * 3_600_000;

// Decryption authenticates a record, so these check only the envelope. The server validates the content.
const entrySchema = z.object({
  id: z.string(),
  sequence: z.number(),
  authorId: z.string(),
  capturedAt: z.string(),
  patient: z.object({ id: z.string(), displayName: z.string() }),
  write: z.object({
    type: z.enum(['reading', 'encounter_draft', 'encounter_submit', 'encounter_discard', 'audit_event']),
  }),
  state: z.object({ status: z.enum(['pending', 'rejected']) }),
});
const uploadedReadingSchema = z.object({ reading: z.object({ id: z.string() }), uploadedAt: z.string() });

export type KeyValueStorage = Pick<UserStorage, 'getItem' | 'setItem' | 'removeItem' | 'getKeys'>;

/** Null if the record cannot be read, decrypted or parsed. */
async function loadRecord<StoredRecord>(storage: KeyValueStorage, key: string, schema: z.ZodType) {
  try {
    const record: unknown = JSON.parse((await storage.getItem(key)) ?? '');
    schema.parse(record);
    return record as StoredRecord;
  } catch (error) {
    // The message of a parse error can quote the record.
    const errorName = error instanceof Error ? error.name : typeof error;
    reportError('loadOutboxRecord', new Error(`key=${key} is unreadable with error=${errorName}`));
    return null;
  }
}

function convertFailure(write: Promise<void>, key: string): Promise<void> {
  return write.catch((cause: unknown) => {
    throw new StorageError(`Could not write key=${key}`, { cause });
  });
}

export async function loadEntrySequences(storage: KeyValueStorage): Promise<number[]> {
  const keys = await storage.getKeys(ENTRY_PREFIX);
  return sortBy(keys.map((key) => Number(key.slice(ENTRY_PREFIX.length))));
}

export async function loadEntries(storage: KeyValueStorage, sequences: number[]) {
  const records = await Promise.all(
    sequences.map((sequence) => loadRecord<OutboxEntry>(storage, ENTRY_PREFIX + sequence, entrySchema)),
  );
  return {
    entries: records.filter((record) => record !== null),
    unreadableSequences: sequences.filter((_, index) => records[index] === null),
  };
}

export function saveEntry(storage: KeyValueStorage, entry: OutboxEntry): Promise<void> {
  const key = ENTRY_PREFIX + entry.sequence;
  return convertFailure(storage.setItem(key, JSON.stringify(entry)), key);
}

export function deleteEntry(storage: KeyValueStorage, sequence: number): Promise<void> {
  const key = ENTRY_PREFIX + sequence;
  return convertFailure(storage.removeItem(key), key);
}

/** Also deletes the expired and the unreadable ones, which the server holds. */
export async function loadUploadedReadings(storage: KeyValueStorage): Promise<UploadedReading[]> {
  const records = await Promise.all(
    (await storage.getKeys(UPLOADED_READING_PREFIX)).map(async (key) => ({
      key,
      record: await loadRecord<UploadedReading>(storage, key, uploadedReadingSchema),
    })),
  );
  const [current, obsolete] = partition(records, ({ record }) => record && !isExpired(record));
  for (const { key } of obsolete) {
    await storage.removeItem(key).catch((error: unknown) => reportError('deleteUploadedReading', error));
  }
  return current.flatMap(({ record }) => record ?? []);
}

export function isExpired({ uploadedAt }: UploadedReading): boolean {
  return Date.now() - Date.parse(uploadedAt) > UPLOADED_READING_RETENTION_MS;
}

export function saveUploadedReading(storage: KeyValueStorage, record: UploadedReading): Promise<void> {
  const key = UPLOADED_READING_PREFIX + record.reading.id;
  return convertFailure(storage.setItem(key, JSON.stringify(record)), key);
}

export function deleteUploadedReading(storage: KeyValueStorage, { reading }: UploadedReading): Promise<void> {
  const key = UPLOADED_READING_PREFIX + reading.id;
  return convertFailure(storage.removeItem(key), key);
}
