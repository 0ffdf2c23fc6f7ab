import { formatPhoneNumber, getInitials } from './text';

test.each([
  ['Rosa Alvarez', 'RA'],
  ['Mary Ann de la Cruz', 'MC'],
  ['élodie', 'É'],
])('abbreviates %s as %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test.each([
  ['+12165550142', '(216) 555-0142'],
  ['+442079460000', '+442079460000'],
  ['911', '911'],
])('formats the phone number %s as %s', (phoneNumber, expectedText) => {
  expect(formatPhoneNumber(phoneNumber)).toBe(expectedText);
});
