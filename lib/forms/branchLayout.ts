import type { FormField } from '@tendline/clinical-rules';

/** Where a field sits in a run of indented follow-up questions, or `none` if it is not indented. */
export type BranchPosition = 'none' | 'first' | 'following';

/**
 * Indents a field that directly follows the question that revealed it, or that question's other follow-ups.
 * Any other conditional field would look like a follow-up of the wrong question.
 */
export function getBranchPositions(visibleFields: FormField[]): BranchPosition[] {
  let groupKeys = new Set<string>();
  return visibleFields.map(({ key, showIf }) => {
    if (!showIf || !groupKeys.has(showIf.fieldKey)) {
      groupKeys = new Set([key]);
      return 'none';
    }
    groupKeys.add(key);
    return groupKeys.size === 2 ? 'first' : 'following';
  });
}
