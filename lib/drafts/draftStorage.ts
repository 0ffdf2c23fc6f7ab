import type { FormTemplate } from '@/lib/api/types';
import { reportError } from '@/lib/reportError';
import { StorageError } from '@/lib/storage/StorageError';
import type { UserStorage } from '@/lib/storage/userStorage';

import type { NoteDraft } from './noteDraft';

const DRAFT_KEY_PREFIX = 'note-draft/';
const TEMPLATE_KEY_PREFIX = 'note-draft-template/';

export type DraftStorage = ReturnType<typeof createDraftStorage>;

/** One key for each draft, and one for its template, which is large and is written only once. */
export function createDraftStorage(storage: UserStorage) {
  const idsWithStoredTemplate = new Set<string>();

  async function readJson<Value>(key: string): Promise<Value> {
    const text = await storage.getItem(key);
    if (text === null) throw new Error(`Storage has no value for key=${key}`);
    return JSON.parse(text) as Value;
  }

  async function loadDraft(key: string): Promise<NoteDraft[]> {
    try {
      const draft = await readJson<Omit<NoteDraft, 'template'>>(key);
      const template = await readJson<FormTemplate>(TEMPLATE_KEY_PREFIX + draft.encounterId);
      idsWithStoredTemplate.add(draft.encounterId);
      return [{ ...draft, template }];
    } catch (error) {
      // One unreadable draft must not keep the user from signing in.
      reportError('loadNoteDraft', error);
      return [];
    }
  }

  return {
    async loadDrafts(): Promise<NoteDraft[]> {
      const keys = await storage.getKeys(DRAFT_KEY_PREFIX);
      return (await Promise.all(keys.map(loadDraft))).flat();
    },

    async saveDraft({ template, ...draft }: NoteDraft): Promise<void> {
      const { encounterId } = draft;
      try {
        if (!idsWithStoredTemplate.has(encounterId)) {
          await storage.setItem(TEMPLATE_KEY_PREFIX + encounterId, JSON.stringify(template));
          idsWithStoredTemplate.add(encounterId);
        }
        await storage.setItem(DRAFT_KEY_PREFIX + encounterId, JSON.stringify(draft));
      } catch (cause) {
        throw new StorageError(`Could not store the draft of encounterId=${encounterId}`, { cause });
      }
    },

    async deleteDraft(encounterId: string): Promise<void> {
      idsWithStoredTemplate.delete(encounterId);
      try {
        await Promise.all(
          [DRAFT_KEY_PREFIX, TEMPLATE_KEY_PREFIX].map((prefix) => storage.removeItem(prefix + encounterId)),
        );
      } catch (cause) {
        throw new StorageError(`Could not delete the draft of encounterId=${encounterId}`, { cause });
      }
    },
  };
}
