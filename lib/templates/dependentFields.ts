import { getTemplateProblems, type FormDefinition, type FormField } from '@tendline/clinical-rules';

import { translate } from '@/lib/i18n';

import { listLabels } from './describeForm';

/** Returns the fields whose rule refers to `fieldKey`. */
export function getDependentFields({ fields }: FormDefinition, fieldKey: string): FormField[] {
  return fields.filter(({ showIf }) => showIf?.fieldKey === fieldKey);
}

/** Follows the rules from the field with `fieldKey` back to the one that must be answered first. */
export function getRootField(fields: FormField[], fieldKey: string | undefined): FormField | undefined {
  const index = fields.findIndex(({ key }) => key === fieldKey);
  const field = fields[index];
  return field && (getRootField(fields.slice(0, index), field.showIf?.fieldKey) ?? field);
}

function getInvalidRuleKeys(form: FormDefinition): Set<string> {
  const fieldKeys = getTemplateProblems(form).flatMap((problem) =>
    problem.scope === 'field' && problem.code.startsWith('rule_') ? [problem.fieldKey] : [],
  );
  return new Set(fieldKeys);
}

/** Returns the fields whose rule is valid in `previousForm` and invalid in `nextForm`. */
export function getInvalidatedFields(previousForm: FormDefinition, nextForm: FormDefinition): FormField[] {
  const previousKeys = getInvalidRuleKeys(previousForm);
  const nextKeys = getInvalidRuleKeys(nextForm);
  return previousForm.fields.filter(({ key }) => nextKeys.has(key) && !previousKeys.has(key));
}

/** Says what becomes of the rules of `invalidatedFields`. */
export function describeInvalidatedRules(invalidatedFields: FormField[]): string {
  return translate('templates.rule.invalidatedMessage', {
    count: invalidatedFields.length,
    labels: listLabels(invalidatedFields.map(({ label }) => label)),
  });
}
