import type { FormField, FormSection } from '@tendline/clinical-rules';

import { getSectionFields, sortFields, swapItems, type MoveOffset } from './editFields';
import { getCopyName, type KeyGenerator, type TemplateContent } from './templateContent';

/** Replaces the section with the same key, or adds it at the end. */
export function putSection(content: TemplateContent, section: FormSection): TemplateContent {
  const sections = content.sections.some(({ key }) => key === section.key)
    ? content.sections.map((otherSection) => (otherSection.key === section.key ? section : otherSection))
    : [...content.sections, section];
  return { ...content, sections };
}

/** Also removes its fields. Rules on them stay, and `getTemplateProblems` reports them. */
export function removeSection(content: TemplateContent, sectionKey: string): TemplateContent {
  return {
    ...content,
    sections: content.sections.filter(({ key }) => key !== sectionKey),
    fields: content.fields.filter((field) => field.sectionKey !== sectionKey),
  };
}

export function moveSection(content: TemplateContent, sectionKey: string, offset: MoveOffset) {
  const index = content.sections.findIndex(({ key }) => key === sectionKey);
  return sortFields({ ...content, sections: swapItems(content.sections, index, index + offset) });
}

/** A rule between two fields of the section links their copies. A rule on any other field is copied as it is. */
export function duplicateSection(content: TemplateContent, section: FormSection, createKey: KeyGenerator) {
  const sectionCopy = { key: createKey(), title: getCopyName(section.title) };
  const sectionFields = getSectionFields(content, section.key);
  const copyKeys = new Map(sectionFields.map(({ key }) => [key, createKey()]));
  const getCopyKey = (key: string) => copyKeys.get(key) ?? key;

  const fieldCopies = sectionFields.map(({ showIf, ...field }): FormField => ({
    ...field,
    key: getCopyKey(field.key),
    sectionKey: sectionCopy.key,
    ...(showIf && { showIf: { ...showIf, fieldKey: getCopyKey(showIf.fieldKey) } }),
  }));
  const sections = content.sections.flatMap((otherSection) =>
    otherSection.key === section.key ? [otherSection, sectionCopy] : [otherSection],
  );
  return sortFields({ ...content, sections, fields: [...content.fields, ...fieldCopies] });
}
