import { createContext } from 'react';

import type { PatientSummary, VitalReading } from '@/lib/api/types';

interface NoteReadings {
  /** The note that a reading taken in a field belongs to, if the user has several drafts for the patient. */
  draftId?: string;
  /** For when neither the chart nor the patient list is cached. */
  patient?: PatientSummary;
  /** The note's readings, which can be older than those on the chart. */
  readings?: VitalReading[];
  /** Runs before a reading taken in a field enters the outbox. */
  onBeforeSave?: () => Promise<void>;
}

/** What the note around a form tells its vitals fields. */
export const NoteReadingsContext = createContext<NoteReadings>({});
