import {
  convertToMeasurement,
  convertToUnit,
  getDisplayUnit,
  getEntryLimits,
  getPrimaryMeasure,
  hasOptions,
  OPERATORS_BY_FIELD_TYPE,
  parseDecimal,
  RULE_OPERATORS,
  type BranchingRule,
  type FormField,
  type UnitSystem,
  type VitalType,
} from '@tendline/clinical-rules';
import { z } from 'zod';

import { translate } from '@/lib/i18n';

import { isValueOfType } from './describeRule';

/** `value` is text for every type: "true" or "false", a date, an option, or a number in the admin's unit. */
export const ruleValuesSchema = z.object({
  isEnabled: z.boolean(),
  fieldKey: z.string().nullable(),
  op: z.enum(RULE_OPERATORS).nullable(),
  value: z.string(),
});

export type RuleValues = z.infer<typeof ruleValuesSchema>;

export interface RuleContext {
  earlierFields: FormField[];
  unitSystem: UnitSystem;
}

export type RuleResult =
  | { status: 'valid'; rule: BranchingRule | undefined }
  | { status: 'invalid'; path: 'fieldKey' | 'op' | 'value'; message: string };

type ValueResult = { value: BranchingRule['value'] } | { message: string };

/** The most common rule on `sourceField`, for the admin to adjust. */
export function getDefaultRuleValues(sourceField: FormField): RuleValues {
  const { key, type } = sourceField;
  const op = OPERATORS_BY_FIELD_TYPE[type][0] ?? null;
  return { isEnabled: true, fieldKey: key, op, value: type === 'yesno' ? 'true' : '' };
}

export function getRuleValues(rule: BranchingRule | undefined, context: RuleContext): RuleValues {
  const sourceField = context.earlierFields.find(({ key }) => key === rule?.fieldKey);
  if (!rule || !sourceField) return { isEnabled: rule !== undefined, fieldKey: null, op: null, value: '' };

  const { type, vitalType } = sourceField;
  const value =
    type === 'vitals' && vitalType && typeof rule.value === 'number'
      ? convertToUnit(vitalType, rule.value, getDisplayUnit(vitalType, context.unitSystem))
      : rule.value;
  const op = OPERATORS_BY_FIELD_TYPE[type].includes(rule.op) ? rule.op : null;
  const text = isValueOfType(sourceField, value) ? String(value) : '';
  return { isEnabled: true, fieldKey: sourceField.key, op, value: text };
}

function parseVitalValue(type: VitalType, value: number, unitSystem: UnitSystem): ValueResult {
  const unit = getDisplayUnit(type, unitSystem);
  const { min, max } = getEntryLimits(getPrimaryMeasure(type), unit);
  if (value < min || value > max) {
    return { message: translate('templates.errors.vitalRange', { min, max, unit }) };
  }
  return { value: convertToMeasurement({ type, value, unit }).value };
}

function parseValue(sourceField: FormField, text: string, unitSystem: UnitSystem): ValueResult {
  const { type, options = [], vitalType } = sourceField;
  const missingChoice = { message: translate('templates.errors.ruleChoice') };
  if (hasOptions(type)) return options.includes(text) ? { value: text } : missingChoice;
  if (type === 'yesno')
    return text === 'true' || text === 'false' ? { value: text === 'true' } : missingChoice;
  if (type === 'date') return isValueOfType(sourceField, text) ? { value: text } : missingChoice;
  if (type === 'text') {
    return text.trim() ? { value: text.trim() } : { message: translate('templates.errors.ruleText') };
  }
  const value = parseDecimal(text);
  if (value === null) return { message: translate('templates.errors.number') };
  return type === 'vitals' && vitalType ? parseVitalValue(vitalType, value, unitSystem) : { value };
}

export function parseRule({ isEnabled, fieldKey, op, value }: RuleValues, context: RuleContext): RuleResult {
  if (!isEnabled) return { status: 'valid', rule: undefined };
  const sourceField = context.earlierFields.find(({ key }) => key === fieldKey);
  if (!sourceField) {
    return { status: 'invalid', path: 'fieldKey', message: translate('templates.errors.ruleField') };
  }
  if (!op) return { status: 'invalid', path: 'op', message: translate('templates.errors.ruleOperator') };

  const result = parseValue(sourceField, value, context.unitSystem);
  if ('message' in result) return { status: 'invalid', path: 'value', message: result.message };
  return { status: 'valid', rule: { fieldKey: sourceField.key, op, value: result.value } };
}
