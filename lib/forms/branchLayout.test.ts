import { buildField } from '@/test/templateBuilders';

import { getBranchPositions } from './branchLayout';

const buildFollowUp = (key: string, fieldKey: string) =>
  buildField(key, { showIf: { fieldKey, op: 'eq', value: true } });

test('indents the follow-ups of a question as one run', () => {
  const fields = [
    buildField('fall'),
    buildFollowUp('hurt', 'fall'),
    buildFollowUp('site', 'hurt'),
    buildField('other'),
  ];

  expect(getBranchPositions(fields)).toEqual(['none', 'first', 'following', 'none']);
});

test('does not indent a conditional field below an unrelated question', () => {
  const fields = [buildField('fall'), buildField('other'), buildFollowUp('hurt', 'fall')];

  expect(getBranchPositions(fields)).toEqual(['none', 'none', 'none']);
});
