import { buildFacility } from '@/test/builders';
import { buildEdits } from '@/test/patientBuilders';

import { describeChanges } from './describeChanges';

test("describes only the other user's changes", () => {
  const edits = buildEdits({ local: { room: '220' }, remote: { codeStatus: 'dnr' } });

  expect(describeChanges(edits, [buildFacility()])).toEqual([
    { label: 'Code status', baseText: 'Not recorded', remoteText: 'DNR', mergedText: null },
  ]);
});

test('states the value that would replace their change', () => {
  const edits = buildEdits({ base: { room: '214' }, local: { room: '220' }, remote: { room: '216' } });

  expect(describeChanges(edits, [buildFacility()])).toEqual([
    { label: 'Room', baseText: '214', remoteText: '216', mergedText: '220' },
  ]);
});
