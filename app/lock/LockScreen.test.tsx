import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { mockAndroidBack } from '@/test/androidBack';
import { setAppState } from '@/test/appState';
import { buildAdmin, buildClinician, buildUser } from '@/test/builders';
import { buildCallRequest } from '@/test/callBuilders';
import {
  openScreen,
  pressControl,
  renderApp,
  renderSignedOutApp,
  signIn,
  submitSignInForm,
} from '@/test/renderApp';
import {
  advanceClock,
  enterPin,
  lockApp,
  renderLockedAppWithBiometrics,
  renderAppWithPin,
  waitForUnlock,
} from '@/test/renderLock';
import { renderVisit } from '@/test/renderVisit';

const OTHER_PIN = '583017';

describe('the idle lock', () => {
  test('covers the app in the background, and is up when the cover goes', async () => {
    await renderApp();
    await setAppState('background');
    expect(screen.getByTestId('background-cover')).toBeOnTheScreen();

    advanceClock(5);
    await setAppState('active');

    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('hides an open dialog', async () => {
    await renderApp();
    await pressControl('Settings', 'tab');
    await pressControl('Sign out');

    advanceClock(5);

    await screen.findByText('Enter your password');
    expect(screen.queryByText('Sign out of Tendline?')).toBeNull();
  });

  test('is postponed by typing', async () => {
    await renderApp();
    await openScreen('PatientForm', {});
    advanceClock(4);

    fireEvent(await screen.findByLabelText('First name'), 'change');
    advanceClock(4);
    await setAppState('active');

    expect(screen.getByLabelText('First name')).toBeOnTheScreen();
  });

  test('stays off during a visit', async () => {
    await renderVisit({ role: 'caregiver' });
    await screen.findByRole('button', { name: 'Mute' });

    advanceClock(30);
    await setAppState('active');

    expect(screen.queryByText('Enter your password')).toBeNull();
  });

  test('is up when a device that slept during a visit wakes', async () => {
    await renderVisit({ role: 'caregiver' });
    await screen.findByRole('button', { name: 'Mute' });
    await setAppState('background');

    advanceClock(30);
    await setAppState('active');

    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  });

  test("takes its time from an admin's choice", async () => {
    await renderApp({ user: buildAdmin() });
    await openScreen('LockSettings', undefined);
    await pressControl('1 minute', 'radio');
    await screen.findByRole('radio', { name: '1 minute', checked: true });

    advanceClock(1);

    expect(await screen.findByText('Enter your password')).toBeOnTheScreen();
  });
});

describe('the lock screen', () => {
  test('keeps typed input through an unlock by password', async () => {
    const { api } = await renderApp();
    await openScreen('PatientForm', {});
    fireEvent.changeText(await screen.findByLabelText('First name'), 'Rosa');
    advanceClock(5);

    fireEvent.changeText(await screen.findByLabelText('Password'), api.records.password);
    await pressControl('Unlock');

    expect(await screen.findByLabelText('First name')).toHaveDisplayValue('Rosa');
  });

  test('keeps a hardware keyboard from the inputs below', async () => {
    await renderApp();
    await openScreen('PatientForm', {});
    const input = await screen.findByLabelText('First name');

    advanceClock(5);

    await screen.findByText('Enter your password');
    expect(input).toHaveProp('readOnly', true);
  });

  test("keeps Android's back button from the screen below", async () => {
    const pressAndroidBack = mockAndroidBack();
    await renderApp();
    await openScreen('Notifications', undefined);
    advanceClock(5);
    await screen.findByText('Enter your password');

    await pressAndroidBack();

    expect(navigationRef.getCurrentRoute()?.name).toBe('Notifications');
  });

  test('asks for the password after five wrong PINs', async () => {
    await renderAppWithPin();
    await lockApp();

    for (let attempt = 0; attempt < 5; attempt += 1) await enterPin(OTHER_PIN);

    expect(await screen.findByText('Too many wrong PINs')).toBeOnTheScreen();
  });

  test('accepts a fingerprint once the user has turned that on', async () => {
    await renderLockedAppWithBiometrics();

    fireEvent.press(screen.getByRole('button', { name: 'Unlock with a fingerprint' }));

    await waitForUnlock();
  });
});

describe('a PIN', () => {
  test('is refused if its confirmation differs', async () => {
    const { api, user } = await renderSignedOutApp();
    submitSignInForm(user.email, api.records.password);

    await enterPin();
    await enterPin(OTHER_PIN);

    expect(await screen.findByText('The PINs did not match. Start again.')).toBeOnTheScreen();
  });

  test('is changed after the current one', async () => {
    await renderAppWithPin();
    await openScreen('PinSetup', undefined);
    await enterPin();
    await screen.findByText('Choose a 6-digit PIN');
    await enterPin(OTHER_PIN);
    await enterPin(OTHER_PIN);
    await pressControl('Done');
    await lockApp();

    await enterPin(OTHER_PIN);

    await waitForUnlock();
  });
});

describe('a switch of user', () => {
  test("keeps the locked user's socket until the next user is in", async () => {
    const nextUser = buildClinician();
    const { api, user } = await renderApp({ users: [nextUser] });
    const getConnectedUserIds = () =>
      [...api.sockets.sockets.sockets.values()].map(({ handshake }) =>
        api.records.userIdsByToken.get(handshake.auth.token),
      );
    await lockApp();
    await pressControl('Switch user');
    await pressControl(/Someone else/);
    expect(getConnectedUserIds()).toEqual([user.id]);

    await signIn(nextUser.email, api.records.password);

    await waitFor(() => expect(getConnectedUserIds()).toEqual([nextUser.id]));
  });

  test('warns of an open request', async () => {
    const user = buildUser();
    await renderApp({ user, callRequests: [buildCallRequest({ requester: user })] });
    await lockApp();
    await pressControl('Switch user');

    await pressControl(/Someone else/);

    expect(await screen.findByText('A request is still open')).toBeOnTheScreen();
  });
});
