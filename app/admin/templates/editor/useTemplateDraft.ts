import isEqual from 'lodash/isEqual';
import { useMemo, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { FormTemplate } from '@/lib/api/types';
import { mergeEdits, type MergeResult } from '@/lib/templates/mergeEdits';
import {
  createEmptyContent,
  getCopyName,
  getTemplateContent,
  type TemplateContent,
} from '@/lib/templates/templateContent';

import { usePublishDraft, useSaveDraft, type SaveDraftResult } from '../queries';
import { useKeyGenerator } from '../useKeyGenerator';

export interface DraftSource {
  template: FormTemplate;
  /** Starts a new form with the content of `template`, which is otherwise the draft to edit. */
  isDuplicate: boolean;
}

export type SaveState =
  | { status: 'idle' | 'saving' | 'publishing' | 'saved' }
  | { status: 'merged'; merge: MergeResult }
  | { status: 'failed'; error: Error };

export type TemplateDraft = ReturnType<typeof useTemplateDraft>;

function getSourceContent({ template, isDuplicate }: DraftSource): TemplateContent {
  return { ...getTemplateContent(template), ...(isDuplicate && { name: getCopyName(template.name) }) };
}

/** The content being edited, and its way to the server. The caller allows no edit while `isSubmitting`. */
export function useTemplateDraft(
  source: DraftSource | undefined,
  onPublished: (template: FormTemplate) => void,
) {
  const { cryptography } = useServices();
  const createKey = useKeyGenerator();
  const { mutate: saveDraft } = useSaveDraft();
  const { mutate: publishDraft } = usePublishDraft();
  const [base, setBase] = useState(source && !source.isDuplicate ? source.template : null);
  const [familyId] = useState(() => base?.familyId ?? cryptography.createUuid());
  const [initialContent] = useState(() =>
    source ? getSourceContent(source) : createEmptyContent(createKey()),
  );
  const [content, setContent] = useState(initialContent);
  const [unconfirmedContents, setUnconfirmedContents] = useState<TemplateContent[]>([]);
  const [saveState, setSaveState] = useState<SaveState>({ status: 'idle' });

  const isEdited = useMemo(
    () => (base ? !isEqual(content, getTemplateContent(base)) : content.name !== ''),
    [base, content],
  );

  function changeContent(nextContent: TemplateContent) {
    setContent(nextContent);
    // The notice of a merge lists what to check, so it stays until the next save.
    if (saveState.status !== 'merged') setSaveState({ status: 'idle' });
  }

  function applyResult({ status, template }: SaveDraftResult, shouldPublish: boolean) {
    const remote = getTemplateContent(template);
    setBase(template);
    setUnconfirmedContents([]);
    if (status === 'conflict') {
      const baseContent = base ? getTemplateContent(base) : initialContent;
      const merge = mergeEdits({ base: baseContent, local: content, remote }, createKey);
      setContent(merge.content);
      setSaveState({ status: 'merged', merge });
      return;
    }
    setContent(remote);
    if (!shouldPublish) return setSaveState({ status: 'saved' });
    publishDraft(template, {
      onSuccess: (publishedTemplate) => onPublished(publishedTemplate),
      onError: (error) => setSaveState({ status: 'failed', error }),
    });
  }

  function submit(shouldPublish: boolean) {
    setSaveState({ status: shouldPublish ? 'publishing' : 'saving' });
    saveDraft(
      { familyId, base, content, unconfirmedContents },
      {
        onSuccess: (result) => applyResult(result, shouldPublish),
        onError(error) {
          setUnconfirmedContents([...unconfirmedContents, content]);
          setSaveState({ status: 'failed', error });
        },
      },
    );
  }

  return {
    content,
    version: base?.status === 'draft' ? base.version : (base?.version ?? 0) + 1,
    hasUnsavedChanges: isEdited || unconfirmedContents.length > 0,
    saveState,
    isSubmitting: saveState.status === 'saving' || saveState.status === 'publishing',
    changeContent,
    save: () => submit(false),
    publish: () => submit(true),
  };
}
