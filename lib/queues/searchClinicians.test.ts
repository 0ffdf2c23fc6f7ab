import { searchClinicians } from './searchClinicians';

const clinicians = [
  { name: 'José Peña', credential: 'MD', licensedStates: ['MI'] },
  { name: 'Priya Nair', credential: 'NP', licensedStates: ['OH', 'PA'] },
];

test.each([
  ['', ['José Peña', 'Priya Nair']],
  ['pena', ['José Peña']],
  ['nair, pri', ['Priya Nair']],
  ['michigan', ['José Peña']],
  ['np oh', ['Priya Nair']],
  ['air', []],
])('searching for "%s" finds %j', (searchText, expectedNames) => {
  expect(searchClinicians(clinicians, searchText).map(({ name }) => name)).toEqual(expectedNames);
});
