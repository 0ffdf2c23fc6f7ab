import type { QueueFormValues } from './queueForm';

const SECTIONS = ['name', 'memberIds', 'hours', 'escalation', 'fallbackPhone'] as const;

export type QueueSection = (typeof SECTIONS)[number];
type Sections = Partial<Record<QueueSection, unknown>>;

export function getChangedSections(before: Sections, after: Sections): QueueSection[] {
  return SECTIONS.filter((section) => JSON.stringify(before[section]) !== JSON.stringify(after[section]));
}

/** Applies the sections in which `edited` differs from any of `baselines` on top of `latest`. */
export function mergeEdits(
  baselines: Sections[],
  edited: QueueFormValues,
  latest: QueueFormValues,
): QueueFormValues {
  const sections = baselines.flatMap((baseline) => getChangedSections(baseline, edited));
  return sections.reduce((merged, section) => ({ ...merged, [section]: edited[section] }), latest);
}
