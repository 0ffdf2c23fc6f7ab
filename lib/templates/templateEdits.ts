import isEqual from 'lodash/isEqual';

import type { FormTemplate } from '@/lib/api/types';

import {
  convertToFormKey,
  createEmptyContent,
  getCopyName,
  getTemplateContent,
  type TemplateContent,
} from './templateContent';

export interface DraftSource {
  template: FormTemplate;
  /** Starts a new form with the content of `template`, which is otherwise the draft to edit. */
  isDuplicate: boolean;
}

/** One form in the builder. */
export interface TemplateEdits {
  familyId: string;
  /** The version that `content` was edited from, or null for a form that the server does not have. */
  base: FormTemplate | null;
  /** The version that a new form was copied from. */
  duplicateOfId?: string;
  /** What a merge compares `content` with: the content of `base`, or what a new form began with. */
  baseContent: TemplateContent;
  content: TemplateContent;
  /** The contents of failed saves, which the server may have stored before the response was lost. */
  unconfirmedContents: TemplateContent[];
}

/** `template` as the server has it, with no edit. */
export function createStoredEdits(template: FormTemplate): TemplateEdits {
  const content = getTemplateContent(template);
  return {
    familyId: template.familyId,
    base: template,
    baseContent: content,
    content,
    unconfirmedContents: [],
  };
}

/** Without `source`, an empty form. */
export function createEdits(source: DraftSource | undefined, createUuid: () => string): TemplateEdits {
  if (source && !source.isDuplicate) return createStoredEdits(source.template);
  const content = source
    ? { ...getTemplateContent(source.template), name: getCopyName(source.template.name) }
    : createEmptyContent(convertToFormKey(createUuid()));
  return {
    familyId: createUuid(),
    base: null,
    duplicateOfId: source?.template.id,
    baseContent: content,
    content,
    unconfirmedContents: [],
  };
}

/** The edits that began as the builder now does: on the same form, as a copy of the same version, or empty. */
export function findEdits(allEdits: TemplateEdits[], source: DraftSource | undefined) {
  if (source && !source.isDuplicate) {
    return allEdits.find(({ familyId }) => familyId === source.template.familyId);
  }
  return allEdits.find(({ base, duplicateOfId }) => !base && duplicateOfId === source?.template.id);
}

export function hasUnsavedEdits({ base, baseContent, content, unconfirmedContents }: TemplateEdits): boolean {
  if (unconfirmedContents.length > 0) return true;
  return base ? !isEqual(content, baseContent) : content.name !== '';
}
