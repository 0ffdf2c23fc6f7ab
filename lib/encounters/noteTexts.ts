import { INPUT_LIMITS } from '@tendline/clinical-rules';

import type { NoteContent } from '@/lib/drafts/noteDraft';
import { translate } from '@/lib/i18n';

/** The free text that a clinician writes beside the answers. All of it is required. */
export type ClinicianTextName = Exclude<keyof NoteContent, 'answers'>;

export function getTextError(name: ClinicianTextName, text: string): string | undefined {
  const { length } = text.trim();
  const maxLength = INPUT_LIMITS.freeTextLength;
  if (length === 0) return translate(`encounters.${name}Required`);
  return length > maxLength ? translate('forms.problems.tooLong', { maxLength }) : undefined;
}
