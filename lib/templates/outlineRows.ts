import {
  getTemplateProblems,
  type FormDefinition,
  type FormField,
  type FormSection,
  type TemplateProblem,
} from '@tendline/clinical-rules';
import groupBy from 'lodash/groupBy';

import { translate } from '@/lib/i18n';

import { getSectionFields } from './editFields';

interface ItemRow {
  id: string;
  /** What prevents publishing this item, in the admin's words. */
  problems: string[];
  canMoveUp: boolean;
  canMoveDown: boolean;
}

export interface SectionRow extends ItemRow {
  type: 'section';
  section: FormSection;
  number: number;
  fieldCount: number;
}

export interface FieldRow extends ItemRow {
  type: 'field';
  field: FormField;
  /** The field that the rule refers to, if there is a rule and that field exists. */
  sourceField: FormField | undefined;
  isFirstInSection: boolean;
  isLastInSection: boolean;
}

export interface SectionEndRow {
  type: 'section_end';
  id: string;
  section: FormSection;
  isEmpty: boolean;
}

export type OutlineRow = SectionRow | FieldRow | SectionEndRow;

function getRowId(problem: TemplateProblem): string {
  if (problem.scope === 'form') return 'form';
  return problem.scope === 'section' ? `section:${problem.sectionKey}` : `field:${problem.fieldKey}`;
}

/** Flattens `form` for a virtualized list: each section, its fields, then the row that closes it. */
export function getOutlineRows(form: FormDefinition): OutlineRow[] {
  const problemsByRowId = groupBy(getTemplateProblems(form), getRowId);
  const fieldsByKey = new Map(form.fields.map((field) => [field.key, field]));
  const getItemProps = (id: string) => ({
    id,
    problems: (problemsByRowId[id] ?? []).map(({ code }) => translate(`templates.problems.${code}`)),
  });

  return form.sections.flatMap((section, sectionIndex): OutlineRow[] => {
    const fields = getSectionFields(form, section.key);
    const hasPreviousSection = sectionIndex > 0;
    const hasNextSection = sectionIndex < form.sections.length - 1;
    const sectionRow: SectionRow = {
      ...getItemProps(`section:${section.key}`),
      type: 'section',
      section,
      number: sectionIndex + 1,
      fieldCount: fields.length,
      canMoveUp: hasPreviousSection,
      canMoveDown: hasNextSection,
    };
    const fieldRows = fields.map((field, index): FieldRow => ({
      ...getItemProps(`field:${field.key}`),
      type: 'field',
      field,
      sourceField: field.showIf && fieldsByKey.get(field.showIf.fieldKey),
      isFirstInSection: index === 0,
      isLastInSection: index === fields.length - 1,
      canMoveUp: hasPreviousSection || index > 0,
      canMoveDown: hasNextSection || index < fields.length - 1,
    }));
    const isEmpty = fields.length === 0;
    return [sectionRow, ...fieldRows, { type: 'section_end', id: `end:${section.key}`, section, isEmpty }];
  });
}

export function getProblemRows(rows: OutlineRow[]): (SectionRow | FieldRow)[] {
  return rows.filter((row) => row.type !== 'section_end').filter(({ problems }) => problems.length > 0);
}

export function getRowTitle(row: SectionRow | FieldRow): string {
  const title = row.type === 'section' ? row.section.title : row.field.label;
  return title.trim() || translate('templates.untitled');
}

export function getRowKey(row: SectionRow | FieldRow): string {
  return row.type === 'section' ? row.section.key : row.field.key;
}
