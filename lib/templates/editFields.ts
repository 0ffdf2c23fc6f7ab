import { INPUT_LIMITS, type FormDefinition, type FormField } from '@tendline/clinical-rules';
import sortBy from 'lodash/sortBy';

import { getCopyName, type TemplateContent } from './templateContent';

/** -1 is towards the start of the form. */
export type MoveOffset = -1 | 1;

export function getSectionFields({ fields }: FormDefinition, sectionKey: string): FormField[] {
  return fields.filter((field) => field.sectionKey === sectionKey);
}

/** Restores the display order: by section, and within a section as listed. */
export function sortFields(content: TemplateContent): TemplateContent {
  const sectionKeys = content.sections.map(({ key }) => key);
  return { ...content, fields: sortBy(content.fields, (field) => sectionKeys.indexOf(field.sectionKey)) };
}

export function swapItems<Item>(items: Item[], index: number, otherIndex: number): Item[] {
  const item = items[index];
  const otherItem = items[otherIndex];
  if (item === undefined || otherItem === undefined) return items;
  return Object.assign([...items], { [index]: otherItem, [otherIndex]: item });
}

/**
 * Replaces the field with the same key, or adds it at the end of its section.
 * `renamedOptions` maps an option's previous text to its new one, for the rules that name it.
 */
export function putField(
  content: TemplateContent,
  field: FormField,
  renamedOptions = new Map<string, string>(),
): TemplateContent {
  if (!content.fields.some(({ key }) => key === field.key)) {
    return sortFields({ ...content, fields: [...content.fields, field] });
  }
  const fields = content.fields.map((otherField) => {
    if (otherField.key === field.key) return field;
    const { showIf } = otherField;
    if (showIf?.fieldKey !== field.key || typeof showIf.value !== 'string') return otherField;
    return { ...otherField, showIf: { ...showIf, value: renamedOptions.get(showIf.value) ?? showIf.value } };
  });
  return { ...content, fields };
}

/** Rules on the removed field stay, and `getTemplateProblems` reports them. */
export function removeField(content: TemplateContent, fieldKey: string): TemplateContent {
  return { ...content, fields: content.fields.filter(({ key }) => key !== fieldKey) };
}

export function copyField(field: FormField, copyKey: string): FormField {
  return { ...field, key: copyKey, label: getCopyName(field.label, INPUT_LIMITS.fieldLabelLength) };
}

export function duplicateField(content: TemplateContent, fieldKey: string, copyKey: string): TemplateContent {
  const fields = content.fields.flatMap((field) =>
    field.key === fieldKey ? [field, copyField(field, copyKey)] : [field],
  );
  return { ...content, fields };
}

/** Past either end of its section, the field enters the adjacent one. Returns `content` where it cannot move. */
export function moveField(content: TemplateContent, field: FormField, offset: MoveOffset): TemplateContent {
  const { sections, fields } = content;
  const index = fields.findIndex(({ key }) => key === field.key);
  if (fields[index + offset]?.sectionKey === field.sectionKey) {
    return { ...content, fields: swapItems(fields, index, index + offset) };
  }
  const adjacentSection = sections[sections.findIndex(({ key }) => key === field.sectionKey) + offset];
  return adjacentSection ? putField(content, { ...field, sectionKey: adjacentSection.key }) : content;
}

/** The field becomes the last of that section. */
export function moveFieldToSection(content: TemplateContent, field: FormField, sectionKey: string) {
  return putField(removeField(content, field.key), { ...field, sectionKey });
}

/** Returns the fields that a rule of `field` may refer to. `field` need not be in `content` yet. */
export function getEarlierFields(content: TemplateContent, field: FormField): FormField[] {
  const { fields } = putField(content, field);
  return fields.slice(0, fields.indexOf(field));
}
