import { removeHiddenAnswers } from '@tendline/clinical-rules';
import debounce from 'lodash/debounce';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';

import type { Encounter, FormTemplate, PatientSummary, User } from '@/lib/api/types';
import {
  buildAutosaveEntry,
  buildDiscardEntry,
  buildSubmissionEntry,
  isDraftUploaded,
} from '@/lib/drafts/draftEntries';
import { mergeDraft, resolveConflict } from '@/lib/drafts/mergeDraft';
import {
  applyChanges,
  getDraftBase,
  getNoteContent,
  type NoteConflict,
  type NoteContent,
  type NoteDraft,
} from '@/lib/drafts/noteDraft';
import type { Outbox } from '@/lib/outbox/types';
import { reportError } from '@/lib/reportError';
import { createTaskQueue } from '@/lib/storage/taskQueue';
import type { UserStore } from '@/store';
import { selectNoteDraft, setNoteDraft, storeNoteDraft } from '@/store/noteDraftsSlice';

import { removeDraft, removeEntries } from './draftRemoval';

const SAVE_DELAY_MS = 600;
/** The most typing without a pause that a killed app can lose. */
const MAX_SAVE_DELAY_MS = 4000;

export interface DraftTarget {
  encounterId: string;
  patient: PatientSummary;
  template: FormTemplate;
  /** Undefined while the server does not have the encounter, or cannot be reached. */
  encounter: Encounter | undefined;
  isAmendment?: boolean;
}

interface EditorDependencies {
  store: UserStore;
  outbox: Outbox;
  user: Pick<User, 'id' | 'role'>;
  createUuid: () => string;
}

/** `empty` until there is something to save. */
export type SaveStatus = 'empty' | 'saving' | 'saved' | 'failed';

export type DraftEditor = ReturnType<typeof createDraftEditor>;

/** Writes one note's draft: to the store at once, then to the device, then to the outbox. */
export function createDraftEditor(
  { store, outbox, user, createUuid }: EditorDependencies,
  target: DraftTarget,
) {
  const { encounterId, patient, template } = target;
  const isClinician = user.role === 'clinician';
  const enqueueTask = createTaskQueue();
  const listeners = new Set<() => void>();
  const scheduleSave = debounce(() => void flush(), SAVE_DELAY_MS, { maxWait: MAX_SAVE_DELAY_MS });
  let encounter = target.encounter;
  let serverContent = getNoteContent(encounter);
  let sectionKey: NoteDraft['sectionKey'];
  let submittedContent: NoteContent | undefined;
  let hasUnsavedChanges = false;
  let hasSaveFailed = false;
  let runningSaveCount = 0;

  const getDraft = () => selectNoteDraft(store.getState(), encounterId);
  const notifyListeners = () => listeners.forEach((listener) => listener());
  const isOwnDraft = () =>
    !encounter ||
    (encounter.status === 'draft' && encounter.createdBy === user.id && !encounter.callRequestId);

  // A clinician's autosave to a shared note would conflict with the bedside's, so it waits for the signature.
  function getKind(): NoteDraft['kind'] {
    if (target.isAmendment) return 'amendment';
    if (!encounter) return getDraft()?.kind ?? 'autosave';
    return !isClinician || isOwnDraft() ? 'autosave' : 'signature';
  }

  function getOrCreateDraft(): NoteDraft {
    const now = new Date().toISOString();
    return (
      getDraft() ?? {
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
        kind: getKind(),
        status: 'changed',
      }
    );
  }

  function updateDraft(draft: NoteDraft) {
    hasUnsavedChanges = true;
    store.dispatch(setNoteDraft({ ...draft, kind: getKind() }));
    scheduleSave();
  }

  async function storeStatus({ edit }: NoteDraft, status: NoteDraft['status']) {
    const draft = getDraft();
    // The user can have typed on while the outbox was written.
    if (draft?.edit === edit) await store.dispatch(storeNoteDraft({ ...draft, status }));
  }

  async function writeDraft() {
    const draft = getDraft();
    if (!draft) return;
    const isUnchanged = isEqual(draft.content, draft.base.content) && isEmpty(draft.unparsedTexts);
    if (isUnchanged && draft.kind !== 'autosave') return deleteDraft();

    const updatedAt = draft.status === 'changed' ? new Date().toISOString() : draft.updatedAt;
    await store.dispatch(storeNoteDraft({ ...draft, updatedAt }));
    // An upload would overwrite the other user's side of a conflict.
    if (draft.status === 'submitted' || draft.conflicts.length > 0) return;
    if (draft.kind === 'autosave' && draft.status === 'changed') {
      await outbox.addEntry(buildAutosaveEntry(draft, isClinician));
      await storeStatus(draft, 'queued');
    }
    // The draft has been changed or merged since, so a Retry of these would send outdated content.
    await removeEntries(
      outbox,
      encounterId,
      ({ write, state }) =>
        state.status === 'rejected' && 'body' in write && !isEqual(write.body.edit, draft.edit),
    );
  }

  async function saveChanges() {
    scheduleSave.cancel();
    // A stored draft can still lack its outbox entry, if the app was killed between the two writes.
    if (!hasUnsavedChanges && getDraft()?.status !== 'changed') return;
    hasUnsavedChanges = false;
    runningSaveCount += 1;
    try {
      await writeDraft();
      hasSaveFailed = false;
    } catch (error) {
      hasUnsavedChanges = true;
      hasSaveFailed = true;
      throw error;
    } finally {
      runningSaveCount -= 1;
      notifyListeners();
    }
  }

  /** Saves now. It never rejects: a failure becomes the save status. */
  function flush(): Promise<void> {
    return enqueueTask(saveChanges).catch((error: unknown) => reportError('saveNoteDraft', error));
  }

  function deleteDraft() {
    scheduleSave.cancel();
    hasUnsavedChanges = false;
    hasSaveFailed = false;
    return removeDraft(store, outbox, encounterId);
  }

  function getSaveStatus(): SaveStatus {
    if (hasSaveFailed) return 'failed';
    if (hasUnsavedChanges || runningSaveCount > 0) return 'saving';
    return getDraft() ? 'saved' : 'empty';
  }

  // The last result outlives the draft, which is removed before the submitted encounter may have been fetched.
  function getSubmittedContent(): NoteContent | undefined {
    const draft = getDraft();
    if (draft) submittedContent = draft.status === 'submitted' ? draft.content : undefined;
    return submittedContent;
  }

  // A note that documents a call cannot be discarded, but a clinician can drop what they have not signed.
  function canDiscard(): boolean {
    if (getKind() !== 'autosave' || !encounter) return getDraft() !== undefined;
    return isOwnDraft();
  }

  return {
    encounterId,
    getDraft,
    getSaveStatus,
    flush,
    /** The user's text over the server's. */
    getContent: () => getDraft()?.content ?? serverContent,
    hasConflicts: () => Boolean(getDraft()?.conflicts.length),
    canDiscard,
    getSubmittedContent,

    subscribe(this: void, listener: () => void): () => void {
      listeners.add(listener);
      const unsubscribeFromStore = store.subscribe(listener);
      return () => {
        listeners.delete(listener);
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

    resolveConflict(conflict: NoteConflict, side: 'local' | 'remote') {
      updateDraft(resolveConflict(getOrCreateDraft(), conflict, side));
    },

    /** Merges the server's copy into the draft. */
    receiveEncounter(nextEncounter: Encounter) {
      encounter = nextEncounter;
      serverContent = getNoteContent(encounter);
      const draft = getDraft();
      // Once someone else has signed, the draft stays as it is, to show what the note lacks.
      if (draft && (target.isAmendment || !encounter.signedAt)) {
        const isUploaded = isDraftUploaded(draft, outbox.getEntries());
        const mergedDraft = mergeDraft(draft, encounter, { isUploaded, createUuid });
        if (mergedDraft.edit === draft.edit) store.dispatch(setNoteDraft(mergedDraft));
        else updateDraft(mergedDraft);
      }
      notifyListeners();
    },

    /** Stores the draft, even without an answer, so that what follows in the outbox finds it on the server. */
    beginDraft(this: void): Promise<void> {
      if (!getDraft() && !encounter) updateDraft(getOrCreateDraft());
      return enqueueTask(saveChanges);
    },

    /** Resolves once the submission is in the outbox. */
    submitDraft: () =>
      enqueueTask(async () => {
        await saveChanges();
        const draft = applyChanges(getOrCreateDraft(), {});
        await store.dispatch(storeNoteDraft(draft));
        await removeEntries(outbox, encounterId, ({ state }) => state.status === 'rejected');
        await outbox.addEntry(buildSubmissionEntry(draft, new Date().toISOString()));
        // The submission is stored, so a failure here must not make the user submit it again.
        await storeStatus(draft, 'submitted').catch((error: unknown) => reportError('saveNoteDraft', error));
      }),

    /** The body of a signature. It names the revision that the draft was last merged with. */
    getSignRequest() {
      const { base, edit, content } = applyChanges(getOrCreateDraft(), {});
      const answers = removeHiddenAnswers(template.fields, content.answers);
      return { revision: base.revision, edit, answers, assessment: content.assessment, plan: content.plan };
    },

    /** Forgets the draft on this device, after the note was signed. */
    removeDraft: () => enqueueTask(deleteDraft),

    /** Also removes the encounter from the server, if it is the user's own draft. */
    discardDraft: () =>
      enqueueTask(async () => {
        if (getKind() === 'autosave') await outbox.addEntry(buildDiscardEntry(getOrCreateDraft()));
        await deleteDraft();
      }),
  };
}
