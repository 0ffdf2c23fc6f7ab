import { INPUT_LIMITS } from '@tendline/clinical-rules';
import { z } from 'zod';

import type { Encounter, FormTemplate, User } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

export interface NoteField {
  name: string;
  label: string;
  placeholder?: string;
  /** Set for a required field. */
  requiredMessage?: string;
  savedValue: string;
}

/** The template's questions, which the bedside answers. */
export function getBedsideFields(template: FormTemplate, encounter?: Encounter): NoteField[] {
  return template.fields.map(({ key, label, required }) => ({
    name: key,
    label,
    requiredMessage: required ? translate('encounters.answerRequired') : undefined,
    savedValue: encounter?.answers[key] ?? '',
  }));
}

export function getClinicianFields(encounter?: Encounter): NoteField[] {
  return (['assessment', 'plan'] as const).map((name) => ({
    name,
    label: translate(`encounters.${name}`),
    placeholder: translate(`encounters.${name}Placeholder`),
    requiredMessage: translate(`encounters.${name}Required`),
    savedValue: encounter?.[name] ?? '',
  }));
}

export function canWriteNote({ status, signedAt }: Encounter, { role }: User): boolean {
  return role === 'clinician' ? signedAt === null : status === 'draft';
}

export function formatSignatureStatus({ signedByName }: Encounter): string {
  return signedByName
    ? translate('encounters.signedBy', { name: signedByName })
    : translate('encounters.awaitingSignature');
}

export function createNoteSchema(fields: NoteField[]) {
  const maxLength = INPUT_LIMITS.freeTextLength;
  const textSchema = z.string().trim().max(maxLength, translate('encounters.tooLong', { maxLength }));
  const entries = fields.map(
    ({ name, requiredMessage }) =>
      [name, requiredMessage ? textSchema.min(1, requiredMessage) : textSchema] as const,
  );
  return z.object(Object.fromEntries(entries));
}
