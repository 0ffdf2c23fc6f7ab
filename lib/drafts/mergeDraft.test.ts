import type { Answers } from '@tendline/clinical-rules';

import type { Encounter } from '@/lib/api/types';
import { buildPatient } from '@/test/builders';
import { buildDraft } from '@/test/draftBuilders';
import { buildEncounter } from '@/test/encounterBuilders';

import { getUnsentContent } from './compareContent';
import { mergeDraft } from './mergeDraft';
import { getDraftBase, updateBaseContent, type NoteDraft } from './noteDraft';
import { resolveConflict } from './resolveConflict';

function buildRemote(answers: Answers, overrides: Partial<Encounter> = {}): Encounter {
  return buildEncounter(buildPatient(), { answers, revision: 2, lastEditId: 'other-edit', ...overrides });
}

function getMergedDraft(draft: NoteDraft, encounter: Encounter): NoteDraft {
  return mergeDraft(draft, encounter, () => 'edit-2');
}

test('combines changes to different fields', () => {
  const merged = getMergedDraft(buildDraft({ first: 'mine' }), buildRemote({ second: 'theirs' }));

  expect(merged).toMatchObject({ content: { answers: { first: 'mine', second: 'theirs' } }, conflicts: [] });
});

test('continues from the merged revision with a new edit token', () => {
  const merged = getMergedDraft(buildDraft({ first: 'mine' }), buildRemote({ second: 'theirs' }));

  expect(merged).toMatchObject({ base: { revision: 2 }, edit: { id: 'edit-2' }, status: 'changed' });
});

test('keeps both values of a field that both users changed', () => {
  const merged = getMergedDraft(buildDraft({ first: 'mine' }), buildRemote({ first: 'theirs' }));

  expect(merged.content.answers).toEqual({ first: 'mine' });
  expect(merged.conflicts).toEqual([{ type: 'answer', key: 'first', remoteValue: 'theirs' }]);
});

test('lists a conflict in the plan', () => {
  const draft = buildDraft();

  const merged = getMergedDraft(
    { ...draft, content: { ...draft.content, plan: 'mine' } },
    buildRemote({}, { plan: 'theirs' }),
  );

  expect(merged.conflicts).toEqual([{ type: 'text', key: 'plan', remoteValue: 'theirs' }]);
});

test('keeps an undecided conflict through a later merge', () => {
  const conflicted = getMergedDraft(buildDraft({ first: 'mine' }), buildRemote({ first: 'theirs' }));

  const merged = getMergedDraft(
    conflicted,
    buildRemote({ first: 'theirs', second: 'more' }, { revision: 3 }),
  );

  expect(merged.conflicts).toEqual(conflicted.conflicts);
});

test('removes an answer that only the other user cleared', () => {
  const base = getDraftBase(buildRemote({ first: 'old' }, { revision: 1 }));

  expect(getMergedDraft(buildDraft({ first: 'old' }, { base }), buildRemote({})).content.answers).toEqual({});
});

test('does not treat its own earlier autosave as a change', () => {
  const draft = buildDraft({ first: 'longer text' });

  const merged = getMergedDraft(draft, buildRemote({ first: 'long' }, { lastEditId: draft.edit.id }));

  expect(merged).toMatchObject({
    content: draft.content,
    edit: draft.edit,
    base: { revision: 1 },
    conflicts: [],
  });
});

test("takes the other user's correction of an uploaded answer, and uploads nothing", () => {
  const draft = buildDraft({ first: 'mine' });

  const merged = getMergedDraft(updateBaseContent(draft, draft.content), buildRemote({ first: 'theirs' }));

  expect(merged).toMatchObject({
    content: { answers: { first: 'theirs' } },
    conflicts: [],
    status: 'queued',
  });
});

test('ignores a cached copy that is not newer than the base', () => {
  const draft = buildDraft({ first: 'mine' });

  expect(getMergedDraft(draft, buildRemote({}, { revision: 1 }))).toBe(draft);
});

test('merges a later version whatever its revision', () => {
  const merged = getMergedDraft(
    buildDraft(),
    buildRemote({ second: 'amended' }, { version: 2, revision: 1 }),
  );

  expect(merged.content.answers).toEqual({ second: 'amended' });
});

test.each([
  ['local', 'mine'],
  ['remote', 'theirs'],
  ['both', 'theirs\n\nmine'],
] as const)('resolves a conflict with %s', (resolution, expectedText) => {
  const conflict = { type: 'answer', key: 'first', remoteValue: 'theirs' } as const;

  const resolved = resolveConflict(
    buildDraft({ first: 'mine' }, { conflicts: [conflict] }),
    conflict,
    resolution,
  );

  expect(resolved).toMatchObject({ content: { answers: { first: expectedText } }, conflicts: [] });
});

test('reports as unsent only what the note lacks', () => {
  const draft = buildDraft({ first: 'sent ', second: 'unsent' });

  expect(getUnsentContent(draft, buildRemote({ first: 'sent' })).answers).toEqual({ second: 'unsent' });
});
