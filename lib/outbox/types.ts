import type { VitalUnit } from '@tendline/clinical-rules';

import type { ApiErrorCode } from '@/lib/api/ApiError';
import type { ApiBody } from '@/lib/api/operations';
import type { Schemas, VitalReading } from '@/lib/api/types';
import type { EncounterWrite } from '@/lib/encounters/encounterWrites';

export interface ReadingWrite {
  type: 'reading';
  /** `takenAt` is on the device's clock. */
  body: Schemas['CreateVitalRequest'] & { id: string; takenAt: string; unit: VitalUnit };
}

export interface AuditEventWrite {
  type: 'audit_event';
  body: ApiBody<'post', '/audit-events'>;
}

export type OutboxWrite = ReadingWrite | EncounterWrite | AuditEventWrite;

export interface Rejection {
  code: ApiErrorCode;
  fieldErrors: Record<string, string>;
}

export interface NewOutboxEntry {
  patient: { id: string; displayName: string };
  write: OutboxWrite;
  /** Replaces the content of the entry with this key, which keeps its position and becomes pending. */
  replacementKey?: string;
}

/** Immutable: a change creates a new object with the same `id`. */
export interface OutboxEntry extends NewOutboxEntry {
  id: string;
  /** The position in capture order, which does not depend on the device's clock. */
  sequence: number;
  authorId: string;
  capturedAt: string;
  state: { status: 'pending' } | ({ status: 'rejected' } & Rejection);
}

export interface Acknowledgement {
  entry: OutboxEntry;
  /** The server's copy, if the entry is a reading. */
  reading: VitalReading | null;
}

export interface UploadedReading {
  reading: VitalReading;
  uploadedAt: string;
}

/** Immutable. A list keeps its identity until it changes. */
export interface OutboxSnapshot {
  /** In capture order. */
  entries: OutboxEntry[];
  /** The sequences of the stored entries that could not be decrypted or parsed. */
  unreadableSequences: number[];
  /** Recently acknowledged readings, which a cached chart may not include yet. */
  uploadedReadings: UploadedReading[];
  /** Why the last upload attempt stopped, or null if it did not. */
  failureCode: ApiErrorCode | null;
  /** False while uploads succeed so quickly that marking an entry as pending would only flicker. */
  isDelayed: boolean;
}

/** One user's writes that the server has not acknowledged. A failed device write rejects with `StorageError`. */
export interface Outbox {
  /** Resolves once the entry is stored on the device. */
  addEntry: (entry: NewOutboxEntry) => Promise<OutboxEntry>;
  retryEntry: (id: string) => Promise<void>;
  removeEntry: (id: string) => Promise<void>;
  retryUnreadableEntries: () => Promise<void>;
  removeUnreadableEntries: () => Promise<void>;
  /** Drops the copies of acknowledged readings, as a sign-out drops the cached charts. */
  removeUploadedReadings: () => Promise<void>;
  getEntries: () => OutboxEntry[];
  getSnapshot: () => OutboxSnapshot;
  subscribe: (listener: () => void) => () => void;
  /** `listener` runs before the entry leaves the snapshot. It also runs for content that has been replaced since. */
  subscribeToAcknowledgements: (listener: (acknowledgement: Acknowledgement) => void) => () => void;
  /** Uploads now and resets the backoff. Resolves when nothing is pending or an attempt has failed, and never rejects. */
  flush: () => Promise<void>;
  /** Stops the uploader and refuses further changes. Resolves once earlier changes are stored. */
  close: () => Promise<void>;
  /** Only for `startUploader`. It stops the uploader that was attached before. */
  attachUploader: (uploader: Uploader) => UploadRecorder;
}

export interface Uploader {
  /** Starts a pass over the pending entries, unless one is running. */
  requestUpload: () => void;
  flush: () => Promise<void>;
  stop: () => void;
}

/** How an uploader reports its outcomes. None of these rejects. */
export interface UploadRecorder {
  recordAcknowledgement: (acknowledgement: Acknowledgement) => Promise<void>;
  recordRejection: (entry: OutboxEntry, rejection: Rejection) => Promise<void>;
  recordProgress: (progress: Partial<Pick<OutboxSnapshot, 'failureCode' | 'isDelayed'>>) => void;
}
