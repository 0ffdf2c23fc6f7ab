import { zodResolver } from '@hookform/resolvers/zod';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { createNoteSchema, type NoteField } from '@/lib/encounters/noteFields';
import { useAppDispatch, useAppStore } from '@/store';
import { removeNoteDraft, saveNoteDraft, selectNoteDraft } from '@/store/noteDraftsSlice';

import type { NoteTarget } from './queries';

/** A form that starts from the draft on this device, if there is one, and saves each change to it. */
export function useNoteForm({ encounterId, patientId, revision }: NoteTarget, fields: NoteField[]) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const draft = selectNoteDraft(store.getState(), encounterId);
  const form = useForm({
    resolver: zodResolver(createNoteSchema(fields)),
    defaultValues: Object.fromEntries(
      fields.map(({ name, savedValue }) => [name, draft?.values[name] ?? savedValue]),
    ),
  });

  const { reset, subscribe } = form;
  const isNew = revision === null;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const hasText = Object.values(values).some(Boolean);
          dispatch(
            hasText
              ? saveNoteDraft({ encounterId, patientId, isNew, values: { ...values } })
              : removeNoteDraft(encounterId),
          );
        },
      }),
    [subscribe, dispatch, encounterId, patientId, isNew],
  );

  // The same note can be opened again above this screen, and written to there.
  useFocusEffect(
    useCallback(() => {
      const latestDraft = selectNoteDraft(store.getState(), encounterId);
      if (latestDraft) reset(latestDraft.values);
    }, [store, encounterId, reset]),
  );

  return form;
}
