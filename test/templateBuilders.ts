import type { FormField } from '@tendline/clinical-rules';

import type { TemplateContent } from '@/lib/templates/templateContent';

/** An optional yes/no field in the first section of `buildContent`, labelled with its key. */
export function buildField(key: string, overrides: Partial<FormField> = {}): FormField {
  return { key, sectionKey: 'first', label: key, type: 'yesno', required: false, ...overrides };
}

/** A form with the sections `first` and `second`. */
export function buildContent(fields: FormField[], overrides: Partial<TemplateContent> = {}): TemplateContent {
  const sections = [
    { key: 'first', title: 'What happened' },
    { key: 'second', title: 'Injury' },
  ];
  return { name: 'Fall', description: '', sections, fields, ...overrides };
}

/** "Fall?" in the first section, and in the second "Where?", which is shown after a fall. */
export function buildBranchingContent(): TemplateContent {
  return buildContent([
    buildField('fall', { label: 'Fall?' }),
    buildField('site', {
      label: 'Where?',
      sectionKey: 'second',
      type: 'choice',
      options: ['Head', 'Hip'],
      showIf: { fieldKey: 'fall', op: 'eq', value: true },
    }),
  ]);
}

/** Yes/no fields in sections of 30. Every second field depends on the one before it. */
export function buildLargeContent(fieldCount: number): TemplateContent {
  const fields = Array.from({ length: fieldCount }, (_, index) =>
    buildField(`field${index}`, {
      label: `Survey item ${index + 1}`,
      sectionKey: `section${Math.floor(index / 30)}`,
      ...(index % 2 === 1 && { showIf: { fieldKey: `field${index - 1}`, op: 'eq', value: true } }),
    }),
  );
  const sectionKeys = [...new Set(fields.map(({ sectionKey }) => sectionKey))];
  const sections = sectionKeys.map((key, index) => ({ key, title: `Part ${index + 1}` }));
  return buildContent(fields, { name: 'Yearly survey', sections });
}
