import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { setAppState } from '@/test/appState';
import { buildClinician } from '@/test/builders';
import { pressControl, pressDialogButton, renderApp, restartApp, signIn } from '@/test/renderApp';
import { renderCapture, submitValue } from '@/test/renderVitals';

async function signOut() {
  await pressControl('Settings', 'tab');
  await pressControl('Sign out');
  await pressDialogButton('Sign out of Tendline?', 'Sign out');
  await screen.findByText('Welcome back');
}

test('stays signed in after a restart without a network', async () => {
  const { api, services } = await renderApp();
  api.setFault({ type: 'disconnect' });

  await restartApp(services);

  expect(await screen.findByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
});

test('asks for sign-in when the keychain has outlived the app data', async () => {
  const { services } = await renderApp();
  await AsyncStorage.clear();

  await restartApp(services);

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
});

test('restores the session in the foreground after the keychain refused it at launch', async () => {
  const { services } = await renderApp();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest
    .spyOn(services.secureStorage, 'getItem')
    .mockRejectedValueOnce(new Error('errSecInteractionNotAllowed'));
  await restartApp(services);
  await screen.findByText('Welcome back');

  await setAppState('active');

  expect(await screen.findByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
});

test('returns to sign-in after a 401', async () => {
  const { api } = await renderApp();
  api.records.userIdsByToken.clear();

  api.sockets.emit('user:changed');

  expect(await screen.findByText('Your session ended. Sign in again to continue.')).toBeOnTheScreen();
});

test('returns to sign-in when the socket is refused', async () => {
  const { api } = await renderApp();
  api.setFault({ type: 'disconnect' });
  api.records.userIdsByToken.clear();

  api.sockets.disconnectSockets();

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
});

test('reconnects after the server closes the socket', async () => {
  const { api } = await renderApp();
  const handleConnection = jest.fn();
  api.sockets.on('connection', handleConnection);

  api.sockets.disconnectSockets();

  await waitFor(() => expect(handleConnection).toHaveBeenCalled());
});

test('revokes the session on sign-out', async () => {
  const { api } = await renderApp();

  await signOut();

  await waitFor(() => expect(api.records.userIdsByToken.size).toBe(0));
});

test('stays signed out after signing out without a network', async () => {
  const { api, services } = await renderApp();
  api.setFault({ type: 'disconnect' });
  await signOut();

  await restartApp(services);

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
});

test('shows the next user nothing of the previous one', async () => {
  const nextUser = buildClinician();
  const { api } = await renderApp({ users: [nextUser] });
  await signOut();

  await signIn(nextUser.email, api.records.password);
  await pressControl('Settings', 'tab');

  expect(await screen.findByText('Priya Nair, NP')).toBeOnTheScreen();
  expect(screen.queryByText(/Dana/, { includeHiddenElements: true })).toBeNull();
});

test('becomes read-only when an upload is refused for a suspension', async () => {
  const { api } = await renderCapture({ type: 'hr' });
  api.records.organization.status = 'suspended';
  api.setFault({ type: 'error', status: 403, code: 'organization_suspended', requestPrefix: 'POST /vitals' });

  await submitValue('Pulse', '72');

  expect(await screen.findByText('Subscription inactive, contact your administrator')).toBeOnTheScreen();
});

describe('a sign-out with an unsent reading', () => {
  async function openSignOutDialog() {
    const { api } = await renderCapture({ type: 'hr' });
    api.setFault({ type: 'disconnect', requestPrefix: 'POST /vitals' });
    await submitValue('Pulse', '72');
    await screen.findByText(/Saved 72/);
    await act(async () => navigationRef.goBack());
    await pressControl('Settings', 'tab');
    await pressControl('Sign out');
  }

  test('offers to switch user instead', async () => {
    await openSignOutDialog();

    await pressDialogButton('Sign out of Tendline?', 'Switch user');

    expect(await screen.findByRole('button', { name: /1 unsent item/ })).toBeOnTheScreen();
  });

  test('names its author on the sign-in screen', async () => {
    await openSignOutDialog();

    await pressDialogButton('Sign out of Tendline?', 'Sign out');

    expect(await screen.findByText('1 waiting for Dana Ruiz to sign in')).toBeOnTheScreen();
  });
});
