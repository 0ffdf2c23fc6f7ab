import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressControl, renderSignedOutApp, submitSignInForm } from './renderApp';

export const PIN = '274906';

export async function enterPin(pin = PIN): Promise<void> {
  await screen.findByLabelText('0 of 6 digits entered');
  for (const digit of pin) fireEvent.press(screen.getByLabelText(digit));
  await waitFor(() => expect(screen.queryByLabelText('6 of 6 digits entered')).not.toBeOnTheScreen());
}

/** Renders the whole app, signed in with `PIN` and connected to the socket. */
export async function renderAppWithPin(options?: Parameters<typeof renderSignedOutApp>[0]) {
  const environment = await renderSignedOutApp(options);
  const { api, user } = environment;
  submitSignInForm(user.email, api.records.password);
  await enterPin();
  await enterPin();
  await waitForUnlock();
  await waitFor(() => expect(api.sockets.sockets.sockets.size).toBe(1));
  await waitFor(() => expect(api.getRequests('GET /call-requests')).not.toEqual([]));
  return environment;
}

/** Like `renderAppWithPin`, then turns on a fingerprint that matches, and locks. */
export async function renderLockedAppWithBiometrics(options?: Parameters<typeof renderSignedOutApp>[0]) {
  const environment = await renderAppWithPin({
    ...options,
    prepare: ({ services }) => (services.biometrics.biometricType = 'fingerprint'),
  });
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressControl(/Unlock with a fingerprint/, 'switch');
  await screen.findByRole('switch', { checked: true });
  fireEvent.press(screen.getByRole('button', { name: /Lock now/ }));
  await screen.findByRole('button', { name: 'Unlock with a fingerprint' });
  return environment;
}

/** From Home. */
export async function lockApp(): Promise<void> {
  fireEvent.press(await screen.findByLabelText('Lock now'));
}

export async function waitForUnlock(): Promise<void> {
  await screen.findByRole('tab', { name: 'Settings' });
}

/** Moves the wall clock forward without running timers, as time in the background does. */
export function advanceClock(minutes: number): void {
  const offsetMs = Date.now() - new Date().getTime() + minutes * 60_000;
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + offsetMs);
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());
