import { isAnswered, isVitalAnswer } from './answerValues';
import type { Answer, Answers, BranchingRule, FormDefinition, FormField, FormSection } from './formTypes';

type Operand = BranchingRule['value'];

// Free text is compared without case or outer spaces. Options are compared exactly.
function normalizeOperand(field: FormField, operand: Operand): Operand {
  return field.type === 'text' && typeof operand === 'string' ? operand.trim().toLowerCase() : operand;
}

function isRuleMet({ op, value }: BranchingRule, sourceField: FormField, answer: Answer): boolean {
  if (Array.isArray(answer)) return op === 'includes' && answer.some((option) => option === value);

  const actual = normalizeOperand(sourceField, isVitalAnswer(answer) ? answer.value : answer);
  const expected = normalizeOperand(sourceField, value);
  if (typeof actual !== typeof expected) return false;

  switch (op) {
    case 'eq':
      return actual === expected;
    case 'neq':
      return actual !== expected;
    case 'gt':
      return actual > expected;
    case 'lt':
      return actual < expected;
    case 'includes':
      return String(actual).includes(String(expected));
  }
}

/** A rule on a field that is hidden, unanswered or not earlier is false, whatever its operator. */
export function getVisibleFields(fields: FormField[], answers: Partial<Answers>): FormField[] {
  const visibleFieldsByKey = new Map<string, FormField>();

  function isVisible({ showIf }: FormField): boolean {
    if (!showIf) return true;
    const sourceField = visibleFieldsByKey.get(showIf.fieldKey);
    const answer = answers[showIf.fieldKey];
    return sourceField !== undefined && isAnswered(answer) && isRuleMet(showIf, sourceField, answer);
  }

  for (const field of fields) {
    if (isVisible(field)) visibleFieldsByKey.set(field.key, field);
  }
  return [...visibleFieldsByKey.values()];
}

/** Returns the sections that have a visible field. */
export function getVisibleSections(form: FormDefinition, answers: Partial<Answers>): FormSection[] {
  const sectionKeys = new Set(getVisibleFields(form.fields, answers).map(({ sectionKey }) => sectionKey));
  return form.sections.filter(({ key }) => sectionKeys.has(key));
}

/** Returns what a submitted encounter stores: the answers of visible fields, without blank ones. */
export function removeHiddenAnswers(fields: FormField[], answers: Partial<Answers>): Answers {
  const visibleAnswers: Answers = {};
  for (const { key } of getVisibleFields(fields, answers)) {
    const answer = answers[key];
    if (isAnswered(answer)) visibleAnswers[key] = answer;
  }
  return visibleAnswers;
}
