import { buildDraft } from '@/test/draftBuilders';
import { buildEncounter } from '@/test/encounterBuilders';
import { buildStoredEntry } from '@/test/outboxBuilders';

import { buildDiscardEntry, buildSubmissionEntry } from './draftEntries';
import { getDraftListItems, summarizeDraft } from './draftList';

const DRAFT = buildDraft();
const SERVER_COPY = buildEncounter(DRAFT.patient, { id: DRAFT.encounterId });
const SUBMITTED_DRAFT = summarizeDraft({ ...DRAFT, status: 'submitted' });
const SUBMISSION = buildSubmissionEntry(DRAFT, DRAFT.createdAt);

test('lists a draft that is on the device and on the server once', () => {
  expect(getDraftListItems([summarizeDraft(DRAFT)], [SERVER_COPY], [])).toMatchObject([{ status: 'draft' }]);
});

test('lists the last edited draft first', () => {
  const newerDraft = buildEncounter(DRAFT.patient, { updatedAt: '2999-01-01T00:00:00Z' });

  const items = getDraftListItems([summarizeDraft(DRAFT)], [newerDraft], []);

  expect(items.map(({ encounterId }) => encounterId)).toEqual([newerDraft.id, DRAFT.encounterId]);
});

test('marks a submission that waits in the outbox', () => {
  expect(getDraftListItems([SUBMITTED_DRAFT], [], [buildStoredEntry(SUBMISSION)])).toMatchObject([
    { status: 'pending' },
  ]);
});

test('marks a rejected submission', () => {
  const entry = buildStoredEntry(SUBMISSION, {
    state: { status: 'rejected', code: 'validation_failed', fieldErrors: {} },
  });

  expect(getDraftListItems([SUBMITTED_DRAFT], [], [entry])).toMatchObject([{ status: 'rejected' }]);
});

test('omits an uploaded submission that a stale server list still has', () => {
  expect(getDraftListItems([SUBMITTED_DRAFT], [SERVER_COPY], [])).toEqual([]);
});

test('omits a draft whose discard waits in the outbox', () => {
  expect(getDraftListItems([], [SERVER_COPY], [buildStoredEntry(buildDiscardEntry(DRAFT))])).toEqual([]);
});
