import { getAgeInYears, isValidBirthDate } from './index';

const TODAY = '2026-06-15';

test.each(['1900-01-01', '1944-02-29', TODAY])('accepts the birth date %s', (birthDate) => {
  expect(isValidBirthDate(birthDate, TODAY)).toBe(true);
});

test.each(['1899-12-31', '2026-06-16', '1943-02-29', '1941-13-01', '1941-3-4', '1941-03-04T00:00:00Z', ''])(
  'rejects the birth date "%s"',
  (birthDate) => {
    expect(isValidBirthDate(birthDate, TODAY)).toBe(false);
  },
);

test.each([
  ['1941-06-15', TODAY, 85],
  ['1941-06-16', TODAY, 84],
  [TODAY, TODAY, 0],
  ['1944-02-29', '2026-02-28', 81],
  ['1944-02-29', '2026-03-01', 82],
])('gives a patient born on %s, on %s, the age %i', (birthDate, today, expectedAge) => {
  expect(getAgeInYears(birthDate, today)).toBe(expectedAge);
});
