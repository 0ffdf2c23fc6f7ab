import type { Encounter } from '@/lib/api/types';
import { buildPatient } from '@/test/builders';
import { buildEncounter, buildSignature } from '@/test/encounterBuilders';

import { formatSignatureStatus, getPdfFileName, sortByPriority } from './noteStatus';

const buildNote = (overrides: Partial<Encounter>) => buildEncounter(buildPatient(), overrides);

test.each<[Partial<Encounter>, string]>([
  [{ status: 'submitted' }, 'Waiting for a clinician to sign'],
  [{ status: 'in_review', reviewerName: 'Priya Nair' }, 'In review with Priya Nair'],
  [buildSignature(), 'Signed by Marcus Hale, MD'],
  [{ ...buildSignature(), status: 'amended' }, 'Amended by Marcus Hale, MD'],
])('describes status %#', (overrides, expectedText) => {
  expect(formatSignatureStatus(buildNote(overrides))).toBe(expectedText);
});

test('sorts a critical note before an older one', () => {
  const olderNote = buildNote({ submittedAt: '2026-03-04T08:00:00Z', worstFlag: 'high' });
  const criticalNote = buildNote({ submittedAt: '2026-03-04T09:00:00Z', worstFlag: 'critical' });

  expect(sortByPriority([olderNote, criticalNote])).toEqual([criticalNote, olderNote]);
});

test('sorts notes without a flag by their wait', () => {
  const olderNote = buildNote({ submittedAt: '2026-03-04T08:00:00Z', worstFlag: null });
  const newerNote = buildNote({ submittedAt: '2026-03-04T09:00:00Z', worstFlag: 'normal' });

  expect(sortByPriority([newerNote, olderNote])).toEqual([olderNote, newerNote]);
});

test('names a PDF by ID and version only', () => {
  expect(getPdfFileName(buildNote({ id: '0a1b2c3d-0000', version: 2 }))).toBe(
    'tendline-note-0a1b2c3d-v2.pdf',
  );
});
