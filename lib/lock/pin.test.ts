import { isGuessablePin } from './pin';

test.each([
  '000000',
  '123456',
  '567890',
  '654321',
  '098765',
  '121212',
  '123123',
  '112233',
  '111222',
  '159753',
])('refuses %s', (pin) => expect(isGuessablePin(pin)).toBe(true));

test.each(['274906', '112234', '123457', '900417'])('accepts %s', (pin) =>
  expect(isGuessablePin(pin)).toBe(false),
);
