import { randomUUID } from 'node:crypto';

import type { Encounter, User } from '@/lib/api/types';
import { openOutbox } from '@/lib/outbox/outbox';
import { StorageError } from '@/lib/storage/StorageError';
import { openUserStore } from '@/store';
import { buildPatient, buildUser } from '@/test/builders';
import { TWO_FIELD_TEMPLATE } from '@/test/draftBuilders';
import { buildEncounter } from '@/test/encounterBuilders';
import { buildReadingEntry, MemoryStorage } from '@/test/outboxBuilders';

import { createDraftEditor } from './draftEditor';

jest.mock('@/lib/reportError');

const PATIENT = buildPatient();
const CAREGIVER = buildUser();
const CLINICIAN = buildUser({ role: 'clinician' });
const ENCOUNTER_ID = 'encounter-1';

interface EditorOptions {
  user?: User;
  encounter?: Encounter;
  storage?: MemoryStorage;
}

/** Passing an earlier editor's `storage` restarts the app. */
async function openEditor({
  user = CAREGIVER,
  encounter,
  storage = new MemoryStorage(),
}: EditorOptions = {}) {
  const { store, persistor } = await openUserStore(storage);
  await persistor.flush();
  const outbox = await openOutbox(storage, { authorId: user.id, createUuid: randomUUID });
  const editor = createDraftEditor(
    { store, outbox, user, createUuid: randomUUID },
    { encounterId: ENCOUNTER_ID, patient: PATIENT, template: TWO_FIELD_TEMPLATE, encounter },
  );
  const getWrites = () => outbox.getEntries().map(({ write }) => write);
  async function saveAnswer(text: string) {
    editor.changeContent({ answers: { first: text } });
    await editor.flush();
  }
  return { editor, outbox, storage, getWrites, saveAnswer };
}

function buildStoredNote(overrides: Partial<Encounter>): Encounter {
  return buildEncounter(PATIENT, { id: ENCOUNTER_ID, createdBy: CAREGIVER.id, ...overrides });
}

test('stores nothing for a form that was only opened', async () => {
  const { editor, getWrites } = await openEditor();

  editor.setSectionKey('first');
  await editor.flush();

  expect(editor.getDraft()).toBeUndefined();
  expect(getWrites()).toEqual([]);
});

test('reports saved only after the device write', async () => {
  const { editor } = await openEditor();

  editor.changeContent({ answers: { first: 'text' } });
  expect(editor.getSaveStatus()).toBe('saving');
  await editor.flush();

  expect(editor.getSaveStatus()).toBe('saved');
});

test('restores the answers, the section and the template after a restart', async () => {
  const { editor, storage, saveAnswer } = await openEditor();
  editor.setSectionKey('first');
  await saveAnswer('text');

  const restarted = await openEditor({ storage });

  expect(restarted.editor.getDraft()).toMatchObject({
    content: { answers: { first: 'text' } },
    sectionKey: 'first',
    template: TWO_FIELD_TEMPLATE,
  });
});

describe('with a full disk', () => {
  async function openFailedEditor() {
    const environment = await openEditor();
    await environment.saveAnswer('saved');
    environment.storage.isFailing = true;
    await environment.saveAnswer('unsaved');
    return environment;
  }

  test('reports the failure and keeps the text', async () => {
    const { editor } = await openFailedEditor();

    expect(editor.getSaveStatus()).toBe('failed');
    expect(editor.getContent().answers).toEqual({ first: 'unsaved' });
  });

  test('saves on the next try once there is space', async () => {
    const { editor, storage } = await openFailedEditor();
    storage.isFailing = false;

    await editor.flush();

    expect(editor.getSaveStatus()).toBe('saved');
  });

  test('refuses to submit', async () => {
    const { editor } = await openFailedEditor();

    await expect(editor.submitDraft()).rejects.toThrow(StorageError);
  });
});

test('queues one autosave before a reading, and the submission after it', async () => {
  const { editor, outbox, getWrites, saveAnswer } = await openEditor();

  await editor.beginDraft();
  await outbox.addEntry(buildReadingEntry());
  await saveAnswer('text');
  await editor.submitDraft();

  expect(getWrites()).toMatchObject([
    { type: 'encounter_draft', body: { answers: { first: 'text' }, edit: { sequence: 2 } } },
    { type: 'reading' },
    { type: 'encounter_submit', body: { answers: { first: 'text' }, edit: { sequence: 3 } } },
  ]);
});

test('queues a stored draft whose outbox entry was never written', async () => {
  const { outbox, storage, saveAnswer } = await openEditor();
  await outbox.close();
  await saveAnswer('text');
  const { editor, getWrites } = await openEditor({ storage });

  await editor.flush();

  expect(getWrites()).toMatchObject([{ type: 'encounter_draft', body: { answers: { first: 'text' } } }]);
});

test('queues no autosave after a submission whose status was never stored', async () => {
  const { editor, storage, saveAnswer } = await openEditor();
  await saveAnswer('text');
  await editor.submitDraft();
  const storageKey = `note-draft/${ENCOUNTER_ID}`;
  await storage.setItem(storageKey, JSON.stringify({ ...editor.getDraft(), status: 'changed' }));
  const restarted = await openEditor({ storage });

  await restarted.editor.flush();

  expect(restarted.getWrites()).toMatchObject([
    { type: 'encounter_draft', body: { edit: { sequence: 2 } } },
    { type: 'encounter_submit', body: { edit: { sequence: 3 } } },
  ]);
});

test("does not take its acknowledged autosave for someone else's change", async () => {
  const { editor, outbox, saveAnswer } = await openEditor();
  await saveAnswer('long');
  editor.changeContent({ answers: { first: 'longer' } });
  outbox.getEntries().forEach((entry) => editor.receiveAcknowledgement({ entry, reading: null }));

  editor.receiveEncounter(buildStoredNote({ revision: 3, answers: { first: 'long', second: 'theirs' } }));
  await editor.flush();

  expect(editor.getDraft()).toMatchObject({
    content: { answers: { first: 'longer', second: 'theirs' } },
    conflicts: [],
  });
});

test('uploads nothing while a conflict is undecided', async () => {
  const { editor, getWrites } = await openEditor({ encounter: buildStoredNote({}) });
  editor.changeContent({ answers: { first: 'mine' } });

  editor.receiveEncounter(buildStoredNote({ revision: 2, answers: { first: 'theirs' } }));
  await editor.flush();

  expect(getWrites()).toEqual([]);
});

test("keeps a clinician's changes to a submitted note on the device", async () => {
  const encounter = buildStoredNote({ status: 'submitted' });
  const { editor, getWrites, saveAnswer } = await openEditor({ user: CLINICIAN, encounter });

  await saveAnswer('text');

  expect(editor.getSaveStatus()).toBe('saved');
  expect(getWrites()).toEqual([]);
});

test("uploads the plan of a clinician's own draft", async () => {
  const { editor, getWrites } = await openEditor({ user: CLINICIAN });

  editor.changeContent({ plan: 'Recheck in 4 hours' });
  await editor.flush();

  expect(getWrites()).toMatchObject([{ body: { plan: 'Recheck in 4 hours' } }]);
});

test('replaces the unsent autosave when the draft is discarded', async () => {
  const { editor, storage, getWrites, saveAnswer } = await openEditor();
  await saveAnswer('text');

  await editor.discardDraft();

  expect(getWrites()).toMatchObject([{ type: 'encounter_discard' }]);
  expect(await storage.getKeys('note-draft')).toEqual([]);
});

test('does not let a caregiver discard the note of a call', async () => {
  const { editor } = await openEditor({ encounter: buildStoredNote({ callRequestId: 'call-1' }) });

  expect(editor.getDiscardScope()).toBeNull();
});
