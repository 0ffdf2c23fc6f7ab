import { getTimezoneOptions } from './timezones';

test("offers a facility's uncommon time zone by its city", () => {
  const options = getTimezoneOptions(['America/Indiana/Tell_City', 'America/Chicago']);

  expect(options.at(-1)).toEqual({ value: 'America/Indiana/Tell_City', label: 'Tell City Time' });
});
