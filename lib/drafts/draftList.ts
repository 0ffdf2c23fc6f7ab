import orderBy from 'lodash/orderBy';

import type { EncounterSummary, PatientSummary } from '@/lib/api/types';
import type { OutboxEntry } from '@/lib/outbox/types';

import { getEncounterEntries, isEncounterEntry } from './draftEntries';
import type { NoteDraft } from './noteDraft';

/** What a list shows of a local draft. Unlike the draft, it does not change with each keystroke. */
export interface DraftSummary {
  encounterId: string;
  patient: PatientSummary;
  templateId: string;
  templateName: string;
  updatedAt: string;
  isSubmitted: boolean;
}

export interface DraftListItem extends DraftSummary {
  /** `pending` is a submission that waits in the outbox. */
  status: 'draft' | 'pending' | 'rejected';
}

export function summarizeDraft({
  encounterId,
  patient,
  template,
  updatedAt,
  status,
}: NoteDraft): DraftSummary {
  const isSubmitted = status === 'submitted';
  return {
    encounterId,
    patient,
    templateId: template.id,
    templateName: template.name,
    updatedAt,
    isSubmitted,
  };
}

function summarizeEncounter({
  id,
  patient,
  templateId,
  templateName,
  updatedAt,
}: EncounterSummary): DraftSummary {
  return { encounterId: id, patient, templateId, templateName, updatedAt, isSubmitted: false };
}

/** The encounters that the user has discarded, and that the server still lists until the outbox tells it. */
export function getDiscardedIds(entries: OutboxEntry[]): string[] {
  return entries
    .filter(isEncounterEntry)
    .filter(({ write, state }) => write.type === 'encounter_discard' && state.status === 'pending')
    .map(({ write }) => write.encounterId);
}

function getStatus({ encounterId, isSubmitted }: DraftSummary, entries: OutboxEntry[]) {
  const ownEntries = getEncounterEntries(entries, encounterId);
  if (ownEntries.some(({ state }) => state.status === 'rejected')) return 'rejected';
  if (ownEntries.some(({ write }) => write.type === 'encounter_submit')) return 'pending';
  return isSubmitted ? 'sent' : 'draft';
}

/** The user's unfinished notes, from this device and from the server, last edited first. */
export function getDraftListItems(
  localDrafts: DraftSummary[],
  serverDrafts: EncounterSummary[],
  entries: OutboxEntry[],
): DraftListItem[] {
  const omittedIds = [...localDrafts.map(({ encounterId }) => encounterId), ...getDiscardedIds(entries)];
  const drafts = [
    ...localDrafts,
    ...serverDrafts.filter(({ id }) => !omittedIds.includes(id)).map(summarizeEncounter),
  ];
  const items = drafts.flatMap((draft): DraftListItem[] => {
    const status = getStatus(draft, entries);
    return status === 'sent' ? [] : [{ ...draft, status }];
  });
  return orderBy(items, ({ updatedAt }) => Date.parse(updatedAt), 'desc');
}
