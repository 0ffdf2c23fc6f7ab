import type { FormField } from '@tendline/clinical-rules';

import { buildContent, buildField } from '@/test/templateBuilders';

import { applyFieldValues, createFieldSchema, getFieldValues, type FieldFormValues } from './fieldForm';
import type { RuleContext } from './ruleForm';

const CONTEXT: RuleContext = { earlierFields: [], unitSystem: 'us' };
const site = buildField('site', { type: 'choice', options: ['Head', 'Hip'] });
const hipSigns = buildField('hipSigns', { showIf: { fieldKey: 'site', op: 'eq', value: 'Hip' } });

const buildOption = (text: string, originalText: string | null = null) => ({ text, originalText });

function editSite(changes: Partial<FieldFormValues>): FormField[] {
  const values = { ...getFieldValues(site, CONTEXT), ...changes };
  return applyFieldValues(buildContent([site, hipSigns]), site, values, CONTEXT).fields;
}

test('updates the rules that use a renamed option', () => {
  const [, dependent] = editSite({ options: [buildOption('Hip or pelvis', 'Hip')] });

  expect(dependent?.showIf?.value).toBe('Hip or pelvis');
});

test('follows an option that takes the previous text of another', () => {
  const [, dependent] = editSite({ options: [buildOption('Hip', 'Head'), buildOption('Head', 'Hip')] });

  expect(dependent?.showIf?.value).toBe('Head');
});

test('keeps a rule whose option is removed', () => {
  expect(editSite({ options: [buildOption('Head', 'Head')] })[1]).toEqual(hipSigns);
});

test('drops blank options', () => {
  expect(editSite({ options: [buildOption(' Knee '), buildOption(' ')] })[0]?.options).toEqual(['Knee']);
});

test('stores only the settings of the chosen type', () => {
  const [field] = editSite({ type: 'number', min: '0', unit: 'cm', isMultiline: true });

  expect(field).toStrictEqual(buildField('site', { type: 'number', min: 0, unit: 'cm' }));
});

test('does not round an untouched vitals rule', () => {
  const temperature = buildField('temp', { type: 'vitals', vitalType: 'temp' });
  const chills = buildField('chills', { showIf: { fieldKey: 'temp', op: 'gt', value: 37.9 } });
  const context = { ...CONTEXT, earlierFields: [temperature] };
  const content = buildContent([temperature, chills]);

  expect(applyFieldValues(content, chills, getFieldValues(chills, context), context)).toEqual(content);
});

test.each<[string, Partial<FieldFormValues>, string]>([
  ['a blank label', { label: ' ' }, 'label'],
  ['a choice without options', { options: [buildOption('')] }, 'options.0.text'],
  ['a repeated option', { options: [buildOption('Hip'), buildOption('hip ')] }, 'options.1.text'],
  ['a limit that is not a number', { type: 'number', min: 'low' }, 'min'],
  ['a reversed range', { type: 'number', min: '5', max: '4' }, 'max'],
  ['a vitals field without a vital type', { type: 'vitals' }, 'vitalType'],
])('rejects %s', (_, changes, expectedPath) => {
  const result = createFieldSchema(CONTEXT).safeParse({ ...getFieldValues(site, CONTEXT), ...changes });

  expect(result.error?.issues.map(({ path }) => path.join('.'))).toEqual([expectedPath]);
});
