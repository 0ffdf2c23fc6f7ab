import { isAnswered, isAnswerOfField } from './answerValues';
import { hasOptions, OPERATORS_BY_FIELD_TYPE } from './formTypes';
import type { BranchingRule, FormDefinition, FormField } from './formTypes';

export type FieldProblemCode =
  | 'label_missing'
  | 'options_missing'
  | 'option_blank'
  | 'option_duplicate'
  | 'range_reversed'
  | 'vital_type_missing'
  | 'rule_field_missing'
  | 'rule_field_not_earlier'
  | 'rule_operator_invalid'
  | 'rule_value_invalid';

export type SectionProblemCode = 'title_missing' | 'section_empty';

export type TemplateProblem =
  | { scope: 'form'; code: 'form_empty' }
  | { scope: 'section'; sectionKey: string; code: SectionProblemCode }
  | { scope: 'field'; fieldKey: string; code: FieldProblemCode };

function getOptionsProblem(options: string[]): FieldProblemCode | null {
  if (options.length === 0) return 'options_missing';
  if (!options.every(isAnswered)) return 'option_blank';
  const distinctOptions = new Set(options.map((option) => option.trim().toLowerCase()));
  return distinctOptions.size < options.length ? 'option_duplicate' : null;
}

function getSettingsProblem(field: FormField): FieldProblemCode | null {
  if (hasOptions(field.type)) return getOptionsProblem(field.options ?? []);
  if (field.type === 'number' && (field.min ?? -Infinity) > (field.max ?? Infinity)) return 'range_reversed';
  if (field.type === 'vitals' && !field.vitalType) return 'vital_type_missing';
  return null;
}

function isRuleValueValid(sourceField: FormField, value: BranchingRule['value']): boolean {
  if (!isAnswered(value)) return false;
  if (sourceField.type === 'vitals') return Number.isFinite(value);
  if (sourceField.type === 'multi') return typeof value === 'string' && isAnswerOfField(sourceField, [value]);
  return isAnswerOfField(sourceField, value);
}

function getRuleProblem(
  fields: FormField[],
  fieldIndex: number,
  rule: BranchingRule,
): FieldProblemCode | null {
  const sourceIndex = fields.findIndex(({ key }) => key === rule.fieldKey);
  const sourceField = fields[sourceIndex];
  if (!sourceField) return 'rule_field_missing';
  if (sourceIndex >= fieldIndex) return 'rule_field_not_earlier';
  if (!OPERATORS_BY_FIELD_TYPE[sourceField.type].includes(rule.op)) return 'rule_operator_invalid';
  return isRuleValueValid(sourceField, rule.value) ? null : 'rule_value_invalid';
}

function getFieldProblems(field: FormField, fieldIndex: number, fields: FormField[]): TemplateProblem[] {
  const codes = [
    isAnswered(field.label) ? null : ('label_missing' as const),
    getSettingsProblem(field),
    field.showIf ? getRuleProblem(fields, fieldIndex, field.showIf) : null,
  ];
  return codes.filter((code) => code !== null).map((code) => ({ scope: 'field', fieldKey: field.key, code }));
}

/** Returns what prevents publishing `form`. A draft may have any of these problems. */
export function getTemplateProblems({ sections, fields }: FormDefinition): TemplateProblem[] {
  if (fields.length === 0) return [{ scope: 'form', code: 'form_empty' }];

  const sectionProblems = sections.flatMap(({ key: sectionKey, title }): TemplateProblem[] => {
    if (!isAnswered(title)) return [{ scope: 'section', sectionKey, code: 'title_missing' }];
    const hasField = fields.some((field) => field.sectionKey === sectionKey);
    return hasField ? [] : [{ scope: 'section', sectionKey, code: 'section_empty' }];
  });
  return [...sectionProblems, ...fields.flatMap(getFieldProblems)];
}
