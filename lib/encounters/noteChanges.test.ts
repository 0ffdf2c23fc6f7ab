import type { FormDefinition } from '@tendline/clinical-rules';

import type { VitalReading } from '@/lib/api/types';
import { buildReading } from '@/test/builders';

import { getNoteChanges, type ComparedContent } from './noteChanges';

const FORM: FormDefinition = {
  sections: [{ key: 'fall', title: 'Fall' }],
  fields: [
    { key: 'isInjured', sectionKey: 'fall', label: 'Injured?', type: 'yesno', required: false },
    {
      key: 'site',
      sectionKey: 'fall',
      label: 'Injury site',
      type: 'text',
      required: false,
      showIf: { fieldKey: 'isInjured', op: 'eq', value: true },
    },
    { key: 'spo2', sectionKey: 'fall', label: 'Oxygen', type: 'vitals', vitalType: 'spo2', required: false },
  ],
};

const CONTENT: ComparedContent = { answers: {}, assessment: 'Bruised hip.', plan: 'Observe.' };

function getChanges(
  before: Partial<ComparedContent>,
  after: Partial<ComparedContent>,
  readings: VitalReading[] = [],
) {
  const format = { unitSystem: 'us', readings } as const;
  return getNoteChanges(FORM, { ...CONTENT, ...before }, { ...CONTENT, ...after }, format);
}

test('lists only the fields that differ', () => {
  expect(getChanges({}, { plan: 'X-ray today.' })).toMatchObject([
    { label: 'Plan', before: 'Observe.', after: 'X-ray today.' },
  ]);
});

test('ignores whitespace around a text', () => {
  expect(getChanges({}, { plan: 'Observe.\n' })).toEqual([]);
});

test('lists "No" as an added answer', () => {
  expect(getChanges({}, { answers: { isInjured: false } })).toMatchObject([{ before: null, after: 'No' }]);
});

test('lists an answer that became hidden as removed', () => {
  const before = { answers: { isInjured: true, site: 'Hip' } };

  expect(getChanges(before, { answers: { isInjured: false, site: 'Hip' } })).toMatchObject([
    { label: 'Injured?', before: 'Yes', after: 'No' },
    { label: 'Injury site', before: 'Hip', after: null },
  ]);
});

test('lists another reading of the same value', () => {
  const firstReading = buildReading({ value: 90, takenAt: '2026-03-04T08:00:00Z' });
  const secondReading = buildReading({ value: 90, takenAt: '2026-03-04T09:00:00Z' });
  const buildContent = ({ id, value }: VitalReading) => ({ answers: { spo2: { readingId: id, value } } });

  const changes = getChanges(buildContent(firstReading), buildContent(secondReading), [
    firstReading,
    secondReading,
  ]);

  expect(changes).toMatchObject([{ label: 'Oxygen' }]);
});
