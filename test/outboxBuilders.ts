import { randomUUID } from 'node:crypto';

import type { KeyValueStorage } from '@/lib/outbox/outboxStorage';
import type { NewOutboxEntry, OutboxEntry, OutboxSnapshot, ReadingWrite } from '@/lib/outbox/types';

const PATIENT = { id: randomUUID(), displayName: 'Rosa Alvarez' };

export function buildReadingEntry(
  overrides: Partial<ReadingWrite['body']> = {},
): NewOutboxEntry & { write: ReadingWrite } {
  const body: ReadingWrite['body'] = {
    id: randomUUID(),
    patientId: PATIENT.id,
    type: 'spo2',
    value: 96,
    unit: '%',
    takenAt: new Date().toISOString(),
    ...overrides,
  };
  return { patient: { ...PATIENT, id: body.patientId }, write: { type: 'reading', body } };
}

/** Every call returns a change to the same encounter. */
export function buildNoteEntry(
  type: 'encounter_draft' | 'encounter_submit',
  editSequence = 1,
): NewOutboxEntry {
  const createdAt = '2026-03-04T08:00:00Z';
  const target = {
    encounterId: 'encounter-1',
    patientId: PATIENT.id,
    templateId: 'template-1',
    templateName: 'Fall assessment',
    createdAt,
  };
  const body = { revision: 1, edit: { id: 'edit-1', sequence: editSequence }, answers: {} };
  return {
    patient: PATIENT,
    replacementKey: target.encounterId,
    write:
      type === 'encounter_draft'
        ? { ...target, type, body }
        : { ...target, type, body: { ...body, submittedAt: createdAt } },
  };
}

export function buildStoredEntry(content: NewOutboxEntry, overrides: Partial<OutboxEntry> = {}): OutboxEntry {
  return {
    ...content,
    id: randomUUID(),
    sequence: 1,
    authorId: randomUUID(),
    capturedAt: new Date().toISOString(),
    state: { status: 'pending' },
    ...overrides,
  };
}

export function buildSnapshot(overrides: Partial<OutboxSnapshot> = {}): OutboxSnapshot {
  return {
    entries: [],
    unreadableSequences: [],
    uploadedReadings: [],
    failureCode: null,
    isDelayed: false,
    ...overrides,
  };
}

export class MemoryStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  isFailing = false;

  getItem = async (key: string) => this.items.get(key) ?? null;

  getKeys = async (prefix: string) => [...this.items.keys()].filter((key) => key.startsWith(prefix)).sort();

  setItem = async (key: string, value: string) => {
    if (this.isFailing) throw new Error('SQLITE_FULL');
    this.items.set(key, value);
  };

  removeItem = async (key: string) => {
    if (this.isFailing) throw new Error('SQLITE_FULL');
    this.items.delete(key);
  };
}
