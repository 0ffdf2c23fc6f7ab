import { buildEdits } from '@/test/patientBuilders';

import { mergeEdits } from './mergeEdits';

test("keeps each user's change to a different field", () => {
  const edits = buildEdits({ local: { room: '220' }, remote: { codeStatus: 'dnr' } });

  expect(mergeEdits(edits)).toMatchObject({ room: '220', codeStatus: 'dnr' });
});

test('keeps the local value of a field that both changed', () => {
  const edits = buildEdits({ local: { room: '220' }, remote: { room: '216' } });

  expect(mergeEdits(edits).room).toBe('220');
});

test("applies both users' additions and removals to a list", () => {
  const edits = buildEdits({
    base: { problems: ['Asthma', 'Gout'] },
    local: { problems: ['Gout', 'Anemia'] },
    remote: { problems: ['Asthma', 'Dementia'] },
  });

  expect(mergeEdits(edits).problems).toEqual([{ text: 'Dementia' }, { text: 'Anemia' }]);
});

test('lists a row that both added once', () => {
  const edits = buildEdits({ local: { problems: ['Gout'] }, remote: { problems: ['Gout'] } });

  expect(mergeEdits(edits).problems).toEqual([{ text: 'Gout' }]);
});

test('never lets "none known" erase an allergy that the other user recorded', () => {
  const edits = buildEdits({
    local: { allergyStatus: 'none_known' },
    remote: { allergyStatus: 'recorded', allergies: ['Latex'] },
  });

  expect(mergeEdits(edits)).toMatchObject({ allergyStatus: 'recorded', allergies: [{ text: 'Latex' }] });
});

test('marks allergies as not recorded when the two removals empty the list', () => {
  const edits = buildEdits({
    base: { allergyStatus: 'recorded', allergies: ['Latex', 'Sulfa'] },
    local: { allergies: ['Latex'] },
    remote: { allergies: ['Sulfa'] },
  });

  expect(mergeEdits(edits)).toMatchObject({ allergyStatus: 'not_recorded', allergies: [] });
});

test("merges the representative's fields separately", () => {
  const representative = { name: 'Elena Alvarez', relationship: '', phone: '' };
  const edits = buildEdits({
    base: { representative },
    local: { representative: { ...representative, relationship: 'Daughter' } },
    remote: { representative: { ...representative, phone: '216 555 0188' } },
  });

  expect(mergeEdits(edits).representative).toMatchObject({ relationship: 'Daughter', phone: '216 555 0188' });
});

test('drops a unit of the facility that the other user moved the patient out of', () => {
  const edits = buildEdits({ local: { unit: 'West' }, remote: { facilityId: 'oak-terrace', unit: 'North' } });

  expect(mergeEdits(edits)).toMatchObject({ facilityId: 'oak-terrace', unit: 'North' });
});
