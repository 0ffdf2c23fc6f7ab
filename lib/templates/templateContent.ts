import { INPUT_LIMITS, type FormDefinition } from '@tendline/clinical-rules';

import { translate } from '@/lib/i18n';

/** What an admin edits in a version of a form. */
export interface TemplateContent extends FormDefinition {
  name: string;
  description: string;
}

/** Returns a section or field key. Keys are random, so a rule on a removed field never binds to a new one. */
export type KeyGenerator = () => string;

export function convertToFormKey(uuid: string): string {
  return `k${uuid.replaceAll('-', '')}`;
}

export function getTemplateContent(template: FormDefinition & { name: string; description: string | null }) {
  const { name, description, sections, fields } = template;
  return { name, description: description ?? '', sections, fields } satisfies TemplateContent;
}

export function createEmptyContent(sectionKey: string): TemplateContent {
  const section = { key: sectionKey, title: translate('templates.section.firstTitle') };
  return { name: '', description: '', sections: [section], fields: [] };
}

/** "Fall (copy)", with `text` shortened where the result would exceed `maxLength`. */
export function getCopyName(text: string, maxLength: number = INPUT_LIMITS.nameLength): string {
  const suffix = translate('templates.copySuffix');
  return text.slice(0, maxLength - suffix.length) + suffix;
}
