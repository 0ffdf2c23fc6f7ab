import { removeHiddenAnswers } from '@tendline/clinical-rules';

import type { Encounter, FormTemplate, PatientSummary, User } from '@/lib/api/types';
import { createEmitter } from '@/lib/createEmitter';
import { getSeenContent } from '@/lib/drafts/compareContent';
import { buildDiscardEntry, isDraftUploaded } from '@/lib/drafts/draftEntries';
import { mergeDraft } from '@/lib/drafts/mergeDraft';
import {
  applyChanges,
  getDraftBase,
  getNoteContent,
  updateBaseContent,
  type NoteConflict,
  type NoteContent,
  type NoteDraft,
} from '@/lib/drafts/noteDraft';
import { resolveConflict, type ConflictResolution } from '@/lib/drafts/resolveConflict';
import { createSaveScheduler } from '@/lib/drafts/saveScheduler';
import type { Acknowledgement } from '@/lib/outbox/types';
import { selectNoteDraft, setNoteDraft } from '@/store/noteDraftsSlice';

import { removeDraft, saveDraft, submitDraft, type DraftStores } from './draftWrites';

export interface DraftTarget {
  encounterId: string;
  patient: PatientSummary;
  template: FormTemplate;
  /** Undefined while the server does not have the encounter, or cannot be reached. */
  encounter: Encounter | undefined;
  isAmendment?: boolean;
}

interface EditorDependencies extends DraftStores {
  user: Pick<User, 'id' | 'role'>;
  createUuid: () => string;
}

export type DraftEditor = ReturnType<typeof createDraftEditor>;

/** Writes one note's draft: to the store at once, then to the device, then to the outbox. */
export function createDraftEditor(
  { store, outbox, user, createUuid }: EditorDependencies,
  target: DraftTarget,
) {
  const { encounterId, patient, template } = target;
  const isClinician = user.role === 'clinician';
  const stores = { store, outbox };
  const changeEmitter = createEmitter();
  const scheduler = createSaveScheduler(saveCurrentDraft, changeEmitter.emit);
  let encounter = target.encounter;
  let serverContent = getNoteContent(encounter);
  let sectionKey: NoteDraft['sectionKey'];
  let submittedContent: NoteContent | undefined;
  /** Stands in for the draft's `seenContent` while there is no draft. */
  let seenContent: NoteContent | undefined;

  const getDraft = () => selectNoteDraft(store.getState(), encounterId);
  const isOwnDraft = () =>
    !encounter ||
    (encounter.status === 'draft' && encounter.createdBy === user.id && !encounter.callRequestId);

  // A clinician's autosave to a shared note would conflict with the bedside's, so it waits for the signature.
  function getKind(): NoteDraft['kind'] {
    if (target.isAmendment) return 'amendment';
    if (!encounter) return getDraft()?.kind ?? 'autosave';
    return !isClinician || isOwnDraft() ? 'autosave' : 'signature';
  }

  function createDraft(): NoteDraft {
    const now = new Date().toISOString();
    return {
      encounterId,
      patient,
      template,
      createdAt: encounter?.createdAt ?? now,
      updatedAt: now,
      sectionKey,
      content: serverContent,
      unparsedTexts: {},
      base: getDraftBase(encounter),
      edit: { id: createUuid(), sequence: 1 },
      conflicts: [],
      seenContent,
      kind: getKind(),
      status: 'changed',
    };
  }

  function getOrCreateDraft(): NoteDraft {
    const draft = getDraft();
    if (!draft) return createDraft();
    // Its acknowledgement can have arrived while no editor was open.
    return isDraftUploaded(draft, outbox.getEntries()) ? updateBaseContent(draft, draft.content) : draft;
  }

  function updateDraft(draft: NoteDraft) {
    scheduler.scheduleSave();
    store.dispatch(setNoteDraft({ ...draft, kind: getKind() }));
  }

  async function saveCurrentDraft() {
    const draft = getDraft();
    if (draft) await saveDraft(stores, draft, isClinician);
  }

  /** `empty` until there is something to save. */
  function getSaveStatus() {
    return getDraft() ? scheduler.getStatus() : 'empty';
  }

  /** Saves now. It never rejects: a failure becomes the save status. */
  function flush(): Promise<void> {
    // A stored draft can still lack its outbox entry, if the app was killed between the two writes.
    const draft = getDraft();
    if (draft?.kind === 'autosave' && draft.status === 'changed') scheduler.scheduleSave();
    return scheduler.flush();
  }

  // The last result outlives the draft, which is removed before the submitted encounter may have been fetched.
  function getSubmittedContent(): NoteContent | undefined {
    const draft = getDraft();
    if (draft) submittedContent = draft.status === 'submitted' ? draft.content : undefined;
    return submittedContent;
  }

  /** A note that documents a call cannot be discarded, but a clinician can drop what they have not signed. */
  function getDiscardScope(): 'note' | 'changes' | null {
    if (getKind() !== 'autosave') return getDraft() ? 'changes' : null;
    return (encounter ?? getDraft()) && isOwnDraft() ? 'note' : null;
  }

  return {
    encounterId,
    getDraft,
    getSaveStatus,
    flush,
    /** The user's text over the server's. */
    getContent: () => getDraft()?.content ?? serverContent,
    hasConflicts: () => Boolean(getDraft()?.conflicts.length),
    getDiscardScope,
    getSubmittedContent,
    getSeenContent: () => getDraft()?.seenContent ?? seenContent,

    subscribe(this: void, listener: () => void): () => void {
      const unsubscribeFromEditor = changeEmitter.subscribe(listener);
      const unsubscribeFromStore = store.subscribe(listener);
      return () => {
        unsubscribeFromEditor();
        unsubscribeFromStore();
      };
    },

    changeContent(changes: Partial<NoteContent>, unparsedTexts?: Record<string, string>) {
      const draft = getOrCreateDraft();
      updateDraft({ ...applyChanges(draft, changes), unparsedTexts: unparsedTexts ?? draft.unparsedTexts });
    },

    /** Records where to resume. It does not begin a draft. */
    setSectionKey(nextSectionKey: string | null) {
      sectionKey = nextSectionKey;
      const draft = getDraft();
      if (draft && draft.sectionKey !== sectionKey) updateDraft({ ...draft, sectionKey });
    },

    resolveConflict(conflict: NoteConflict, resolution: ConflictResolution) {
      updateDraft(resolveConflict(getOrCreateDraft(), conflict, resolution));
    },

    markChangesSeen() {
      seenContent = undefined;
      const draft = getDraft();
      if (draft) updateDraft({ ...draft, seenContent });
      changeEmitter.emit();
    },

    /** Merges the server's copy into the draft. */
    receiveEncounter(nextEncounter: Encounter) {
      const draft = getDraft();
      const previousContent = serverContent;
      encounter = nextEncounter;
      serverContent = getNoteContent(encounter);
      if (!draft) seenContent ??= getSeenContent(previousContent, serverContent);
      // Once someone else has signed, the draft stays as it is, to show what the note lacks.
      if (draft && (target.isAmendment || !encounter.signedAt)) {
        const mergedDraft = mergeDraft(getOrCreateDraft(), encounter, createUuid);
        if (mergedDraft.edit === draft.edit) store.dispatch(setNoteDraft(mergedDraft));
        else updateDraft(mergedDraft);
      }
      changeEmitter.emit();
    },

    receiveAcknowledgement(this: void, { entry: { write } }: Acknowledgement) {
      const draft = getDraft();
      if (write.type !== 'encounter_draft' || write.body.edit.id !== draft?.edit.id) return;
      const { revision, edit, ...content } = write.body;
      store.dispatch(setNoteDraft(updateBaseContent(draft, content)));
    },

    /** Stores the draft, even without an answer, so that what follows in the outbox finds it on the server. */
    beginDraft(this: void): Promise<void> {
      if (!getDraft() && !encounter) updateDraft(getOrCreateDraft());
      return scheduler.runAfterSave();
    },

    /** Resolves once the submission is in the outbox. */
    submitDraft: () => scheduler.runAfterSave(() => submitDraft(stores, getOrCreateDraft())),

    /** The body of a signature. It names the revision that the draft was last merged with. */
    getSignRequest() {
      const { base, edit, content } = applyChanges(getOrCreateDraft(), {});
      const answers = removeHiddenAnswers(template.fields, content.answers);
      return { revision: base.revision, edit, answers, assessment: content.assessment, plan: content.plan };
    },

    /** Forgets the draft on this device, after the note was signed. */
    removeDraft: () => scheduler.runInsteadOfSave(() => removeDraft(stores, encounterId)),

    /** Also removes the encounter from the server, if it is the user's own draft. */
    discardDraft: () =>
      scheduler.runInsteadOfSave(async () => {
        if (getKind() === 'autosave') await outbox.addEntry(buildDiscardEntry(getOrCreateDraft()));
        await removeDraft(stores, encounterId);
      }),
  };
}
