import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState, Keyboard } from 'react-native';

import { useIsLocked } from '@/context/LockContext';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { NoteContent, NoteDraft } from '@/lib/drafts/noteDraft';
import { useAppSelector, useAppStore } from '@/store';
import { selectNoteDraft } from '@/store/noteDraftsSlice';

import { createDraftEditor, type DraftEditor, type DraftTarget } from './draftEditor';

/** The editor of one note. It keeps its identity, and neither typing nor saving renders the caller again. */
export function useNoteDraft(target: DraftTarget): DraftEditor {
  const store = useAppStore();
  const user = useCurrentUser();
  const { outbox } = useSession();
  const { cryptography } = useServices();
  const [editor] = useState(() =>
    createDraftEditor({ store, outbox, user, createUuid: () => cryptography.createUuid() }, target),
  );
  const { encounter } = target;
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();

  useEffect(() => {
    if (encounter) editor.receiveEncounter(encounter);
  }, [editor, encounter]);

  useEffect(() => outbox.subscribeToAcknowledgements(editor.receiveAcknowledgement), [outbox, editor]);

  // Saves without the delay whenever the user stops typing for good: the app may be killed next.
  useEffect(() => {
    const flush = () => void editor.flush();
    const subscriptions = [
      AppState.addEventListener('change', flush),
      Keyboard.addListener('keyboardDidHide', flush),
    ];
    flush();
    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      flush();
    };
  }, [editor, isFocused, isLocked]);

  return editor;
}

/** Renders again when the selected value changes. `select` must not create an object. */
export function useDraftSelector<Value>(editor: DraftEditor, select: (editor: DraftEditor) => Value): Value {
  return useSyncExternalStore(editor.subscribe, () => select(editor));
}

/** Renders the caller again on each keystroke. */
export function useDraftContent(editor: DraftEditor): NoteContent {
  return useDraftSelector(editor, ({ getContent }) => getContent());
}

/** Renders the caller again on each keystroke. */
export function useStoredDraft(encounterId: string): NoteDraft | undefined {
  return useAppSelector((state) => selectNoteDraft(state, encounterId));
}
