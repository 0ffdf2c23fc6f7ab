import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { FakeApi } from '@/dev/fake-api/server';
import type { PushToken } from '@/services/pushNotifications';
import { pressControl, renderApp } from '@/test/renderApp';

const TOKEN: PushToken = { platform: 'android', token: 'first' };
const DENIED_MESSAGE = 'Calls will not ring while Tendline is closed.';

function getSentTokens(api: FakeApi) {
  return api.getRequests('PUT /push-token').map(({ body }) => body);
}

function renderWithToken() {
  return renderApp({ prepare: ({ services }) => (services.pushNotifications.pushToken = TOKEN) });
}

afterEach(() => jest.mocked(AppState.addEventListener).mockClear());

test('sends the push token after sign-in', async () => {
  const { api } = await renderWithToken();

  await waitFor(() => expect(getSentTokens(api)).toContainEqual(TOKEN));
});

test('configures notifications at sign-in', async () => {
  const { services } = await renderApp();

  expect(services.pushNotifications.isConfigured).toBe(true);
});

test('sends a changed token', async () => {
  const { api, services } = await renderWithToken();
  const changedToken = { ...TOKEN, token: 'second' };

  await act(async () => services.pushNotifications.emitToken(changedToken));

  await waitFor(() => expect(getSentTokens(api).at(-1)).toEqual(changedToken));
});

test('sends the token again when the connection returns after a failure', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const { api, services } = await renderApp();
  api.setFault({ type: 'disconnect', requestPrefix: 'PUT /push-token' });
  await act(async () => services.pushNotifications.emitToken(TOKEN));
  await waitFor(() => expect(warn).toHaveBeenCalledWith(expect.stringContaining('registerPushToken')));
  warn.mockRestore();
  const failedCount = getSentTokens(api).length;

  api.setFault(null);
  await act(async () => api.sockets.sockets.sockets.forEach((socket) => socket.conn.close()));

  await waitFor(() => expect(getSentTokens(api).slice(failedCount)).toEqual([TOKEN]));
});

describe('when permission is denied', () => {
  async function renderDeniedApp() {
    const environment = await renderApp({
      prepare({ services }) {
        services.pushNotifications.pushToken = TOKEN;
        services.permissions.deniedNames.add('notifications');
      },
    });
    await screen.findByText(DENIED_MESSAGE);
    return environment;
  }

  async function foregroundApp() {
    const { calls } = jest.mocked(AppState.addEventListener).mock;
    await act(async () => calls.forEach(([, listener]) => listener('active')));
  }

  test('opens Settings from the banner', async () => {
    const { services } = await renderDeniedApp();

    await pressControl('Open Settings');

    expect(services.permissions.openSettingsCount).toBe(1);
  });

  test('does not prompt again in the foreground', async () => {
    const { services } = await renderDeniedApp();

    await foregroundApp();

    expect(services.permissions.requestedNames).toEqual(['notifications']);
  });

  test('removes the banner once it is granted', async () => {
    const { services } = await renderDeniedApp();

    services.permissions.deniedNames.clear();
    await foregroundApp();

    await waitFor(() => expect(screen.queryByText(DENIED_MESSAGE)).not.toBeOnTheScreen());
  });

  test('withholds the token until it is granted', async () => {
    const { api, services } = await renderDeniedApp();
    expect(getSentTokens(api)).toEqual([]);

    services.permissions.deniedNames.clear();
    await foregroundApp();

    await waitFor(() => expect(getSentTokens(api)).toContainEqual(TOKEN));
  });
});
