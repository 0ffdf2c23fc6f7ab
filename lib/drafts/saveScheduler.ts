import debounce from 'lodash/debounce';

import { reportError } from '@/lib/reportError';
import { createTaskQueue } from '@/lib/storage/taskQueue';

const SAVE_DELAY_MS = 600;
/** The most typing without a pause that a killed app can lose. */
const MAX_SAVE_DELAY_MS = 4000;

export type SaveStatus = 'saving' | 'saved' | 'failed';

/** Runs `save` after a pause in the changes, one run at a time. `onSettled` follows each run. */
export function createSaveScheduler(save: () => Promise<void>, onSettled: () => void) {
  const enqueueTask = createTaskQueue();
  const flushAfterDelay = debounce(() => void flush(), SAVE_DELAY_MS, { maxWait: MAX_SAVE_DELAY_MS });
  let hasUnsavedChanges = false;
  let hasFailed = false;
  let isSaving = false;

  function cancelSave() {
    flushAfterDelay.cancel();
    hasUnsavedChanges = false;
  }

  async function saveChanges() {
    if (!hasUnsavedChanges) return;
    cancelSave();
    isSaving = true;
    try {
      await save();
      hasFailed = false;
    } catch (error) {
      hasUnsavedChanges = true;
      hasFailed = true;
      throw error;
    } finally {
      isSaving = false;
      onSettled();
    }
  }

  /** Saves now. It never rejects: a failure becomes the status. */
  function flush(): Promise<void> {
    return enqueueTask(saveChanges).catch((error: unknown) => reportError('saveNoteDraft', error));
  }

  return {
    flush,

    scheduleSave() {
      hasUnsavedChanges = true;
      flushAfterDelay();
    },

    getStatus(): SaveStatus {
      if (hasFailed) return 'failed';
      return hasUnsavedChanges || isSaving ? 'saving' : 'saved';
    },

    /** Saves now and then runs `task`. Rejects if either fails. */
    runAfterSave: (task?: () => Promise<void>) => enqueueTask(() => saveChanges().then(task)),

    /** Runs `task` once a running save has ended, and drops the changes that are not saved. */
    runInsteadOfSave: (task: () => Promise<void>) =>
      enqueueTask(async () => {
        await task();
        cancelSave();
        hasFailed = false;
        onSettled();
      }),
  };
}
