import type { VitalType } from '../vitalTypes';

export const FIELD_TYPES = ['text', 'number', 'choice', 'multi', 'date', 'yesno', 'vitals'] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

export const RULE_OPERATORS = ['eq', 'neq', 'gt', 'lt', 'includes'] as const;
export type RuleOperator = (typeof RULE_OPERATORS)[number];

/** The operators that a rule may apply to a field of each type. */
export const OPERATORS_BY_FIELD_TYPE: Record<FieldType, readonly RuleOperator[]> = {
  text: ['includes', 'eq', 'neq'],
  number: ['gt', 'lt', 'eq', 'neq'],
  choice: ['eq', 'neq'],
  multi: ['includes'],
  date: ['gt', 'lt', 'eq', 'neq'],
  yesno: ['eq', 'neq'],
  vitals: ['gt', 'lt'],
};

export interface BranchingRule {
  fieldKey: string;
  op: RuleOperator;
  /** For a vitals field, in the reading's stored (metric) unit. */
  value: string | number | boolean;
}

export interface FormField {
  key: string;
  sectionKey: string;
  label: string;
  type: FieldType;
  required: boolean;
  helpText?: string;
  /** For `choice` and `multi`. */
  options?: string[];
  /** For `text`. */
  isMultiline?: boolean;
  /** For `number`. The limits are inclusive. */
  min?: number;
  max?: number;
  unit?: string;
  /** For `vitals`. */
  vitalType?: VitalType;
  showIf?: BranchingRule;
}

export interface FormSection {
  key: string;
  title: string;
}

export interface FormDefinition {
  sections: FormSection[];
  /** In display order, which follows the order of `sections`. */
  fields: FormField[];
}

/** `value` repeats the reading's stored value (systolic, for blood pressure), so that a rule can compare it. */
export interface VitalAnswer {
  readingId: string;
  value: number;
}

/** A date is a YYYY-MM-DD string. */
export type Answer = string | number | boolean | string[] | VitalAnswer;

/** By field key. */
export type Answers = Record<string, Answer>;

const FORM_KEY_PATTERN = /^[A-Za-z]\w{0,63}$/;

/** A key is used as a property name, so it must not be one that objects inherit or form libraries skip. */
export function isValidFormKey(key: string): boolean {
  return FORM_KEY_PATTERN.test(key) && !(key in Object.prototype) && key !== 'prototype';
}

export function hasOptions(type: FieldType): boolean {
  return type === 'choice' || type === 'multi';
}
