import AsyncStorage from '@react-native-async-storage/async-storage';
import { CommonActions } from '@react-navigation/native';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
  waitForElementToBeRemoved,
  within,
} from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '@/app/App';
import { navigationRef } from '@/app/navigation/navigationRef';
import type { StackRoutes } from '@/app/navigation/routes';
import type { FakeRecords } from '@/dev/fake-api/records';
import { startFakeApi, type FakeApi } from '@/dev/fake-api/server';
import type { User } from '@/lib/api/types';

import { buildRecords, buildUser } from './builders';
import { createFakeServices, type FakeServices } from './fakeServices';

const SKIP_PIN_LABEL = 'Not now, continue without a PIN';
const WINDOW_SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };

interface RenderOptions extends Partial<FakeRecords> {
  /** Added to `users`. The default is a caregiver. */
  user?: User;
  device?: keyof typeof WINDOW_SIZES;
  /** Runs before the app is rendered. */
  prepare?: (environment: { api: FakeApi; services: FakeServices }) => void;
}

const runningApis: FakeApi[] = [];

afterEach(async () => {
  await Promise.all(runningApis.splice(0).map((api) => api.stop()));
  await AsyncStorage.clear();
});

/** Renders the whole app, on fake services and the fake API, and waits for the sign-in screen. */
export async function renderSignedOutApp(options: RenderOptions = {}) {
  const { user = buildUser(), device = 'phone', prepare, users = [], ...records } = options;
  const api = await startFakeApi(buildRecords({ ...records, users: [user, ...users] }));
  runningApis.push(api);
  const services = createFakeServices(api.url);
  prepare?.({ api, services });

  Dimensions.set({ window: { ...WINDOW_SIZES[device], scale: 2, fontScale: 1 } });
  render(<App services={services} />);
  await screen.findByRole('button', { name: 'Sign in' });
  return { api, services, user };
}

/** Renders the whole app, signed in and connected to the socket. */
export async function renderApp(options?: RenderOptions) {
  const environment = await renderSignedOutApp(options);
  await signIn(environment.user.email, environment.api.records.password);
  await waitFor(() => expect(environment.api.sockets.sockets.sockets.size).toBe(1));
  return environment;
}

export function submitSignInForm(email: string, password: string): void {
  fireEvent.changeText(screen.getByLabelText('Work email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

/** Signs in and skips the PIN step. */
export async function signIn(email: string, password: string): Promise<void> {
  submitSignInForm(email, password);
  await waitForElementToBeRemoved(() => screen.queryByLabelText('Work email'));
  // The step is missing for a user with a PIN or in a visit, and hidden below an incoming call.
  const skipButton = screen.queryByLabelText(SKIP_PIN_LABEL, { includeHiddenElements: true });
  if (skipButton) fireEvent.press(skipButton);
}

/** Unmounts the app and starts it again on the same device storage. */
export async function restartApp(services: FakeServices): Promise<void> {
  await screen.unmountAsync();
  render(<App services={services} />);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
}

export async function openScreen<Name extends keyof StackRoutes>(name: Name, params: StackRoutes[Name]) {
  await act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));
}

/** Waits for the control with this role and accessible name, and presses it. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Presses a button of the dialog or sheet with this title, when the screen below has one of the same name. */
export async function pressDialogButton(dialogTitle: string | RegExp, name: string): Promise<void> {
  const dialog = await screen.findByLabelText(dialogTitle);
  fireEvent.press(within(dialog).getByRole('button', { name }));
}
