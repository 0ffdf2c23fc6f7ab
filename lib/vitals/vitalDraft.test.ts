import { getDisplayUnit, type VitalType } from '@tendline/clinical-rules';

import { EMPTY_DRAFT, evaluateDraft, finishField, setFieldText, type VitalDraft } from './vitalDraft';

function evaluateText(type: VitalType, changes: Partial<VitalDraft>) {
  return evaluateDraft(type, { ...EMPTY_DRAFT, ...changes }, getDisplayUnit(type, 'us'));
}

test.each([
  ['spo2', '100'],
  ['hr', '120'],
  ['temp', '101.3'],
  ['glucose', '95'],
  ['weight', '1.5'],
] as const)('reports no error while %s %s is typed', (type, text) => {
  const prefixes = Array.from(text, (_, index) => text.slice(0, index + 1));

  expect(prefixes.map((value) => evaluateText(type, { value }).error)).toEqual(prefixes.map(() => null));
});

test.each([
  ['spo2', '49', 'Oxygen saturation must be between 50 and 100 %.'],
  ['spo2', '101', 'Oxygen saturation must be between 50 and 100 %.'],
  ['temp', '37', 'Temperature must be between 86 and 113 °F.'],
  ['bp', '310', 'Systolic must be between 40 and 300 mmHg.'],
  ['hr', '7..', 'Enter a number.'],
] as const)('reports %s %s at once, because no further digit can correct it', (type, value, message) => {
  expect(evaluateText(type, { value }).error).toEqual({ field: 'value', message });
});

test.each([
  ['resp', '1', true],
  ['resp', '9', false],
  ['glucose', '12', true],
  ['temp', '96', true],
  ['temp', '96.0', false],
  ['spo2', '82', false],
] as const)('%s %s is provisional: %s', (type, value, expected) => {
  expect(evaluateText(type, { value }).isProvisional).toBe(expected);
});

test('rejects a diastolic pressure that is not below the systolic', () => {
  expect(evaluateText('bp', { value: '90', value2: '90' }).error?.message).toBe(
    'Diastolic must be lower than systolic.',
  );
});

test('does not ask for the diastolic pressure when the focus merely passes it', () => {
  const draft = finishField({ ...EMPTY_DRAFT, value: '120' }, 'value2');

  expect(evaluateText('bp', draft).error).toBeNull();
});

test('hides a reported error again when the user types in its field', () => {
  const draft = setFieldText(finishField({ ...EMPTY_DRAFT, value: '7' }, 'value'), 'value', '9');

  expect(evaluateText('spo2', draft).error).toBeNull();
});

test.each([
  [null, null],
  ['room_air', 0],
  ['supplemental', 3],
] as const)('stores oxygen supply %s as flow %s', (oxygenSupply, expectedFlow) => {
  const { content } = evaluateText('spo2', { value: '95', oxygenSupply, oxygenFlow: '3' });

  expect(content?.oxygenFlowLpm).toBe(expectedFlow);
});

test.each(['', '0', '81'])('rejects the oxygen flow "%s"', (oxygenFlow) => {
  const evaluation = evaluateText('spo2', {
    value: '95',
    oxygenSupply: 'supplemental',
    oxygenFlow,
    finishedFields: ['oxygenFlow'],
  });

  expect(evaluation).toMatchObject({ content: null, error: { field: 'oxygenFlow' } });
});
