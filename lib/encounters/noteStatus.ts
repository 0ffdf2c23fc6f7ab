import { getFlagSeverity } from '@tendline/clinical-rules';
import orderBy from 'lodash/orderBy';

import type { Encounter, EncounterSummary, User } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/text';
import { formatDate, formatDateTime, formatTime } from '@/lib/format/time';
import { translate } from '@/lib/i18n';

/** A draft is for the bedside and its own clinician. Once it is submitted, any clinician may complete it. */
export function canWriteNote({ status, signedAt, clinicianId }: Encounter, { id, role }: User): boolean {
  if (role !== 'clinician') return status === 'draft';
  return status === 'draft' ? clinicianId === id : signedAt === null;
}

/** "Signed by Priya Nair, NP", or what the note is waiting for. */
export function formatSignatureStatus({ status, signedByName, reviewerName }: EncounterSummary): string {
  if (signedByName) {
    return translate(status === 'amended' ? 'encounters.amendedBy' : 'encounters.signedBy', {
      name: signedByName,
    });
  }
  if (reviewerName) return translate('encounters.inReviewWith', { name: reviewerName });
  return translate('encounters.awaitingSignature');
}

/** "Mar 4, 2026 · 2:06 AM". A signature always shows its whole date. */
export function formatSignatureTime(signedAt: string): string {
  return joinDetails(formatDate(signedAt), formatTime(signedAt));
}

export function getWaitingSince({ submittedAt, createdAt }: EncounterSummary): string {
  return submittedAt ?? createdAt;
}

/** The worst flag first, then the longest wait. */
export function sortByPriority(notes: EncounterSummary[]): EncounterSummary[] {
  return orderBy(
    notes,
    [({ worstFlag }) => getFlagSeverity(worstFlag ?? 'normal'), (note) => Date.parse(getWaitingSince(note))],
    ['desc', 'asc'],
  );
}

/** Names no patient, form or date: a file name shows in other apps and in their logs. */
export function getPdfFileName({ id, version }: Encounter): string {
  return `tendline-note-${id.slice(0, 8)}-v${version}.pdf`;
}

/** "Submitted by Dana Ruiz · 2:06 AM" */
export function describeOrigin(note: EncounterSummary): string {
  const { submittedByName, createdByName } = note;
  const author = submittedByName
    ? translate('encounters.submittedBy', { name: submittedByName })
    : translate('encounters.startedBy', { name: createdByName });
  return joinDetails(author, formatDateTime(getWaitingSince(note)));
}
