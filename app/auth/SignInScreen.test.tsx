import { screen } from '@testing-library/react-native';

import { pressControl, renderSignedOutApp, submitSignInForm } from '@/test/renderApp';

test('goes on to the PIN step with a correct email and password', async () => {
  const { api, user } = await renderSignedOutApp();

  submitSignInForm(user.email, api.records.password);

  expect(await screen.findByText('Unlock with a PIN')).toBeOnTheScreen();
});

test('ignores the space that a keyboard adds after the email', async () => {
  const { api, user } = await renderSignedOutApp();

  submitSignInForm(`${user.email} `, api.records.password);

  expect(await screen.findByText('Unlock with a PIN')).toBeOnTheScreen();
});

test('names each empty field', async () => {
  await renderSignedOutApp();

  await pressControl('Sign in');

  expect(await screen.findByText('Enter your work email address')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
});

test('says that a wrong password does not match', async () => {
  const { user } = await renderSignedOutApp();

  submitSignInForm(user.email, 'incorrect');

  expect(await screen.findByText('That email and password do not match.')).toBeOnTheScreen();
});

test('says when the server cannot be reached', async () => {
  const { api, user } = await renderSignedOutApp();
  api.setFault({ type: 'disconnect' });

  submitSignInForm(user.email, api.records.password);

  expect(await screen.findByText(/Tendline cannot be reached/)).toBeOnTheScreen();
});

test('reveals the password on request', async () => {
  await renderSignedOutApp();

  await pressControl('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
