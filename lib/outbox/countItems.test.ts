import { buildNoteEntry, buildReadingEntry, buildSnapshot, buildStoredEntry } from '@/test/outboxBuilders';

import { countUnsentItems } from './countItems';
import { describePendingUploads } from './describePendingItems';

const REJECTED = { state: { status: 'rejected', code: 'forbidden', fieldErrors: {} } } as const;
const reading = buildStoredEntry(buildReadingEntry());
const note = buildStoredEntry(buildNoteEntry('encounter_submit'));
const draft = buildStoredEntry(buildNoteEntry('encounter_draft'));
const auditEvent = buildStoredEntry({
  patient: reading.patient,
  write: {
    type: 'audit_event',
    body: { id: '1', action: 'chart.view', entityId: reading.patient.id, at: reading.capturedAt },
  },
});

test('counts readings and submitted notes, pending or rejected', () => {
  expect(countUnsentItems(buildSnapshot({ entries: [reading, { ...note, ...REJECTED }] }))).toBe(2);
});

test('does not count drafts and audit events', () => {
  expect(countUnsentItems(buildSnapshot({ entries: [draft, auditEvent, { ...draft, ...REJECTED }] }))).toBe(
    0,
  );
});

test.each([
  ['2 readings will upload when you reconnect', [reading, reading, draft]],
  ['1 note will upload when you reconnect', [note]],
  ['1 reading and 2 notes will upload when you reconnect', [reading, note, note]],
  [undefined, [{ ...reading, ...REJECTED }]],
])('describes the pending items as %s', (expectedText, entries) => {
  expect(describePendingUploads(buildSnapshot({ entries }))).toBe(expectedText);
});
