import { useEffect, useMemo, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { FormTemplate } from '@/lib/api/types';
import { mergeEdits, type MergeResult } from '@/lib/templates/mergeEdits';
import type { TemplateContent } from '@/lib/templates/templateContent';
import {
  createEdits,
  createStoredEdits,
  findEdits,
  hasUnsavedEdits,
  type DraftSource,
} from '@/lib/templates/templateEdits';
import { useAppStore } from '@/store';
import { removeTemplateEdits, selectTemplateEdits, setTemplateEdits } from '@/store/templateEditsSlice';

import { usePublishDraft, useSaveDraft, type SaveDraftResult } from '../queries';
import { useKeyGenerator } from '../useKeyGenerator';

export type SaveState =
  | { status: 'idle' | 'restored' | 'saving' | 'publishing' | 'saved' }
  | { status: 'merged'; merge: MergeResult }
  | { status: 'failed'; error: Error };

export type TemplateDraft = ReturnType<typeof useTemplateDraft>;

/** The content being edited, and its way to the server. The caller allows no edit while `isSubmitting`. */
export function useTemplateDraft(
  source: DraftSource | undefined,
  onPublished: (template: FormTemplate) => void,
) {
  const { cryptography } = useServices();
  const store = useAppStore();
  const createKey = useKeyGenerator();
  const { mutate: saveDraft } = useSaveDraft();
  const { mutate: publishDraft } = usePublishDraft();
  const [restoredEdits] = useState(() => findEdits(selectTemplateEdits(store.getState()), source));
  const [edits, setEdits] = useState(
    () => restoredEdits ?? createEdits(source, () => cryptography.createUuid()),
  );
  const [saveState, setSaveState] = useState<SaveState>({ status: restoredEdits ? 'restored' : 'idle' });
  const { familyId, base, baseContent, content, unconfirmedContents } = edits;
  const hasUnsavedChanges = useMemo(() => hasUnsavedEdits(edits), [edits]);

  useEffect(() => {
    store.dispatch(hasUnsavedChanges ? setTemplateEdits(edits) : removeTemplateEdits(edits.familyId));
  }, [store, edits, hasUnsavedChanges]);

  function changeContent(nextContent: TemplateContent) {
    setEdits({ ...edits, content: nextContent });
    // The notice of a merge lists what to check, so it stays until the next save.
    if (saveState.status !== 'merged') setSaveState({ status: 'idle' });
  }

  function applyResult({ status, template }: SaveDraftResult, shouldPublish: boolean) {
    const storedEdits = createStoredEdits(template);
    if (status === 'conflict') {
      const merge = mergeEdits({ base: baseContent, local: content, remote: storedEdits.content }, createKey);
      setEdits({ ...storedEdits, content: merge.content });
      setSaveState({ status: 'merged', merge });
      return;
    }
    setEdits(storedEdits);
    if (!shouldPublish) return setSaveState({ status: 'saved' });
    publishDraft(template, {
      onSuccess: (publishedTemplate) => onPublished(publishedTemplate),
      onError: (error) => setSaveState({ status: 'failed', error }),
    });
  }

  function submitEdits(shouldPublish: boolean) {
    setSaveState({ status: shouldPublish ? 'publishing' : 'saving' });
    saveDraft(edits, {
      onSuccess: (result) => applyResult(result, shouldPublish),
      onError(error) {
        setEdits({ ...edits, unconfirmedContents: [...unconfirmedContents, content] });
        setSaveState({ status: 'failed', error });
      },
    });
  }

  return {
    content,
    version: base?.status === 'draft' ? base.version : (base?.version ?? 0) + 1,
    hasUnsavedChanges,
    saveState,
    isSubmitting: saveState.status === 'saving' || saveState.status === 'publishing',
    changeContent,
    saveDraft: () => submitEdits(false),
    publishDraft: () => submitEdits(true),
    discardEdits: () => void store.dispatch(removeTemplateEdits(familyId)),
  };
}
