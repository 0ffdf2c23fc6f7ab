import type { Answer, FormField } from '@tendline/clinical-rules';

import { buildReading } from '@/test/builders';
import { buildField } from '@/test/templateBuilders';

import { formatAnswer } from './formatAnswer';

const PRESSURE = buildReading({ type: 'bp', value: 138, value2: 84 });

test.each<[Partial<FormField>, Answer | undefined, string | null]>([
  [{ type: 'yesno' }, false, 'No'],
  [{ type: 'number', unit: 'cm' }, 0, '0 cm'],
  [{ type: 'date' }, '2026-03-04', 'Mar 4, 2026'],
  [{ type: 'multi' }, ['Hip', 'Wrist'], 'Hip, Wrist'],
  [{ type: 'multi' }, ['Red, warm', 'Dry'], 'Red, warm; Dry'],
  [{ type: 'vitals', vitalType: 'bp' }, { readingId: PRESSURE.id, value: 138 }, '138/84 mmHg'],
  [{ type: 'vitals', vitalType: 'bp' }, { readingId: 'unknown', value: 138 }, '138 mmHg systolic'],
  [{ type: 'vitals', vitalType: 'temp' }, { readingId: 'unknown', value: 38 }, '100.4 °F'],
  [{ type: 'text' }, ' ', null],
  [{ type: 'text' }, undefined, null],
])('formats a field %j with %j as %j', (settings, answer, expectedText) => {
  const format = { unitSystem: 'us' as const, readings: [PRESSURE] };

  expect(formatAnswer(buildField('field', settings), answer, format)).toBe(expectedText);
});
