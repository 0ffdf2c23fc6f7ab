import { buildBranchingContent } from '@/test/templateBuilders';

import { describePosition } from './describePosition';

test('counts a field within its section', () => {
  expect(describePosition(buildBranchingContent(), 'site')).toBe('Now question 1 of 1 in Injury');
});

test('counts a section within the form', () => {
  expect(describePosition(buildBranchingContent(), 'second')).toBe('Now section 2 of 2');
});
