import { useMemo, type ReactNode } from 'react';

import { NoteReadingsContext } from '@/app/forms/NoteReadingsContext';

import type { DraftEditor, DraftTarget } from './draftEditor';

interface DraftReadingsProviderProps extends Pick<DraftTarget, 'patient' | 'encounter'> {
  editor: DraftEditor;
  children: ReactNode;
}

/** Connects the vitals fields below it to the draft. */
export function DraftReadingsProvider({ editor, patient, encounter, children }: DraftReadingsProviderProps) {
  const draftId = encounter?.id ?? editor.encounterId;
  const readings = encounter?.vitals;
  const value = useMemo(
    () => ({ draftId, patient, readings, onBeforeSave: editor.beginDraft }),
    [draftId, patient, readings, editor],
  );
  return <NoteReadingsContext value={value}>{children}</NoteReadingsContext>;
}
