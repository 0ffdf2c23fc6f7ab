import {
  OPERATORS_BY_FIELD_TYPE,
  type BranchingRule,
  type FormField,
  type RuleOperator,
  type UnitSystem,
} from '@tendline/clinical-rules';
import { z } from 'zod';

import { formatDate, parseDateOnly } from '@/lib/format/time';
import { translate } from '@/lib/i18n';
import { formatVitalWithUnit } from '@/lib/vitals/formatVital';

/** "is above", or for a date "is after" */
export function describeOperator({ type }: FormField, operator: RuleOperator): string {
  if (type === 'date' && operator === 'gt') return translate('templates.rule.operators.after');
  if (type === 'date' && operator === 'lt') return translate('templates.rule.operators.before');
  if (type === 'text' && operator === 'includes') return translate('templates.rule.operators.contains');
  return translate(`templates.rule.operators.${operator}`);
}

function describeValue(sourceField: FormField, value: BranchingRule['value'], unitSystem: UnitSystem) {
  const { type, vitalType, unit } = sourceField;
  if (typeof value === 'boolean') return translate(value ? 'templates.rule.yes' : 'templates.rule.no');
  if (typeof value === 'string') {
    if (type === 'date') return formatDate(parseDateOnly(value));
    return type === 'text' ? translate('templates.quoted', { text: value }) : value;
  }
  if (type !== 'vitals' || !vitalType) return unit ? `${value} ${unit}` : String(value);
  const text = formatVitalWithUnit({ type: vitalType, value }, unitSystem);
  return vitalType === 'bp' ? translate('templates.rule.systolic', { value: text }) : text;
}

export function isValueOfType({ type }: FormField, value: BranchingRule['value']): boolean {
  if (type === 'yesno') return typeof value === 'boolean';
  if (type === 'number' || type === 'vitals') return typeof value === 'number';
  return typeof value === 'string' && (type !== 'date' || z.iso.date().safeParse(value).success);
}

/** "Show when Fall? is Yes". `sourceField` is the field that `rule` refers to. */
export function describeRule(rule: BranchingRule, sourceField: FormField, unitSystem: UnitSystem): string {
  const question = sourceField.label;
  // The source field has changed its type since the rule was made.
  if (
    !OPERATORS_BY_FIELD_TYPE[sourceField.type].includes(rule.op) ||
    !isValueOfType(sourceField, rule.value)
  ) {
    return translate('templates.rule.sentenceWithoutValue', { question });
  }
  return translate('templates.rule.sentence', {
    question,
    operator: describeOperator(sourceField, rule.op),
    value: describeValue(sourceField, rule.value, unitSystem),
  });
}
