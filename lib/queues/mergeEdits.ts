import type { QueueFormValues } from './queueForm';

const SECTIONS = ['name', 'memberIds', 'hours', 'escalation', 'fallbackPhone'] as const;

export type QueueSection = (typeof SECTIONS)[number];
type Sections = Partial<Record<QueueSection, unknown>>;

export function getChangedSections(before: Sections, after: Sections): QueueSection[] {
  return SECTIONS.filter((section) => JSON.stringify(before[section]) !== JSON.stringify(after[section]));
}

/** Applies the sections that the user changed, from `original` to `edited`, on top of `latest`. */
export function mergeEdits(
  original: Sections,
  edited: QueueFormValues,
  latest: QueueFormValues,
): QueueFormValues {
  return getChangedSections(original, edited).reduce(
    (merged, section) => ({ ...merged, [section]: edited[section] }),
    latest,
  );
}
