import { removeHiddenAnswers } from '@tendline/clinical-rules';

import type { Encounter } from '@/lib/api/types';
import { isSameContent } from '@/lib/drafts/compareContent';
import { getNoteContent, type NoteDraft } from '@/lib/drafts/noteDraft';

/** The same for every version of a note, so that the draft outlives the version that it began on. */
export function getAmendmentDraftId({ firstVersionId }: Encounter): string {
  return `amendment-${firstVersionId}`;
}

/** Whether `encounter` is `draft` as `userId` signed it. The response to that request can have been lost. */
export function isAmendmentSigned(draft: NoteDraft, encounter: Encounter, userId: string): boolean {
  const { base, content, template } = draft;
  if (encounter.signedBy !== userId || encounter.version <= base.version) return false;
  return isSameContent(
    { ...content, answers: removeHiddenAnswers(template.fields, content.answers) },
    { ...getNoteContent(encounter), amendmentReason: encounter.amendmentReason ?? '' },
  );
}
