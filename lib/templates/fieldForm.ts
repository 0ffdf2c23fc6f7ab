import {
  FIELD_TYPES,
  hasOptions,
  parseDecimal,
  VITAL_TYPES,
  type BranchingRule,
  type FormField,
} from '@tendline/clinical-rules';
import isEqual from 'lodash/isEqual';
import { z } from 'zod';

import { translate } from '@/lib/i18n';

import { putField } from './editFields';
import { getRuleValues, parseRule, ruleValuesSchema, type RuleContext } from './ruleForm';
import type { TemplateContent } from './templateContent';

const INITIAL_OPTION_COUNT = 2;

/** Holds the settings of every type, so that trying another type loses nothing. */
const fieldValuesSchema = z.object({
  label: z.string(),
  type: z.enum(FIELD_TYPES),
  required: z.boolean(),
  helpText: z.string(),
  isMultiline: z.boolean(),
  /** `originalText` is the text by which rules know the option, or null for a new option. */
  options: z.array(z.object({ text: z.string(), originalText: z.string().nullable() })),
  min: z.string(),
  max: z.string(),
  unit: z.string(),
  vitalType: z.enum(VITAL_TYPES).nullable(),
  rule: ruleValuesSchema,
});

export type FieldFormValues = z.infer<typeof fieldValuesSchema>;

interface Issue {
  path: (string | number)[];
  message: string;
}

export const BLANK_OPTION = { text: '', originalText: null };

export function getFieldValues(field: FormField, context: RuleContext): FieldFormValues {
  const options = field.options?.map((text) => ({ text, originalText: text })) ?? [];
  return {
    label: field.label,
    type: field.type,
    required: field.required,
    helpText: field.helpText ?? '',
    isMultiline: field.isMultiline ?? false,
    options: options.length > 0 ? options : Array.from({ length: INITIAL_OPTION_COUNT }, () => BLANK_OPTION),
    min: String(field.min ?? ''),
    max: String(field.max ?? ''),
    unit: field.unit ?? '',
    vitalType: field.vitalType ?? null,
    rule: getRuleValues(field.showIf, context),
  };
}

function getOptionIssues({ options }: FieldFormValues): Issue[] {
  const texts = options.map(({ text }) => text.trim().toLowerCase());
  if (texts.every((text) => text === '')) {
    return [{ path: ['options', 0, 'text'], message: translate('templates.errors.options') }];
  }
  return texts.flatMap((text, index) =>
    text !== '' && texts.indexOf(text) < index
      ? [{ path: ['options', index, 'text'], message: translate('templates.errors.optionDuplicate') }]
      : [],
  );
}

function getRangeIssues(values: FieldFormValues): Issue[] {
  if ((parseDecimal(values.min) ?? -Infinity) > (parseDecimal(values.max) ?? Infinity)) {
    return [{ path: ['max'], message: translate('templates.errors.range') }];
  }
  return (['min', 'max'] as const)
    .filter((name) => values[name].trim() !== '' && parseDecimal(values[name]) === null)
    .map((name) => ({ path: [name], message: translate('templates.errors.number') }));
}

function getIssues(values: FieldFormValues, context: RuleContext): Issue[] {
  const issues: Issue[] = [];
  if (!values.label.trim()) issues.push({ path: ['label'], message: translate('templates.errors.label') });
  if (hasOptions(values.type)) issues.push(...getOptionIssues(values));
  if (values.type === 'number') issues.push(...getRangeIssues(values));
  if (values.type === 'vitals' && !values.vitalType) {
    issues.push({ path: ['vitalType'], message: translate('templates.errors.vitalType') });
  }
  const result = parseRule(values.rule, context);
  if (result.status === 'invalid') issues.push({ path: ['rule', result.path], message: result.message });
  return issues;
}

export function createFieldSchema(context: RuleContext) {
  return fieldValuesSchema.superRefine((values, refinement) => {
    for (const issue of getIssues(values, context)) refinement.addIssue({ code: 'custom', ...issue });
  });
}

function getTypeSettings(values: FieldFormValues): Partial<FormField> {
  switch (values.type) {
    case 'text':
      return values.isMultiline ? { isMultiline: true } : {};
    case 'number': {
      const min = parseDecimal(values.min);
      const max = parseDecimal(values.max);
      const unit = values.unit.trim();
      return { ...(min !== null && { min }), ...(max !== null && { max }), ...(unit && { unit }) };
    }
    case 'choice':
    case 'multi':
      return { options: [...new Set(values.options.map(({ text }) => text.trim()).filter(Boolean))] };
    case 'vitals':
      return values.vitalType ? { vitalType: values.vitalType } : {};
    default:
      return {};
  }
}

function getRule(field: FormField, values: FieldFormValues, context: RuleContext): BranchingRule | undefined {
  // Converting an untouched vitals value to the admin's unit and back would round it.
  if (isEqual(values.rule, getRuleValues(field.showIf, context))) return field.showIf;
  const result = parseRule(values.rule, context);
  return result.status === 'valid' ? result.rule : undefined;
}

/** Returns `content` with `field` edited or added. Invalid settings are left out, for the live preview. */
export function applyFieldValues(
  content: TemplateContent,
  field: FormField,
  values: FieldFormValues,
  context: RuleContext,
): TemplateContent {
  const helpText = values.helpText.trim();
  const showIf = getRule(field, values, context);
  const editedField = {
    key: field.key,
    sectionKey: field.sectionKey,
    label: values.label.trim(),
    type: values.type,
    required: values.required,
    ...(helpText && { helpText }),
    ...getTypeSettings(values),
    ...(showIf && { showIf }),
  };
  const renamedOptions = values.options.flatMap(({ text, originalText }) =>
    originalText !== null && text.trim() ? [[originalText, text.trim()] as const] : [],
  );
  return putField(content, editedField, new Map(renamedOptions));
}
