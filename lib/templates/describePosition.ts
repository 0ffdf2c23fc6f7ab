import type { FormDefinition } from '@tendline/clinical-rules';

import { translate } from '@/lib/i18n';

import { getSectionFields } from './editFields';

/** Tells a screen-reader user where the field or section with `key` is after a move. */
export function describePosition(form: FormDefinition, key: string): string {
  const field = form.fields.find((candidate) => candidate.key === key);
  if (!field) {
    const number = form.sections.findIndex((section) => section.key === key) + 1;
    return translate('templates.reorder.sectionMoved', { number, count: form.sections.length });
  }
  const sectionFields = getSectionFields(form, field.sectionKey);
  return translate('templates.reorder.fieldMoved', {
    number: sectionFields.indexOf(field) + 1,
    count: sectionFields.length,
    section: form.sections.find((section) => section.key === field.sectionKey)?.title,
  });
}
