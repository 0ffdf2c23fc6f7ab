import { screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import type { StackRoutes } from '@/app/navigation/routes';
import type { FakeApi } from '@/dev/fake-api/server';
import type { CallRequest } from '@/lib/api/types';

import { buildClinician } from './builders';
import { buildOffer } from './callBuilders';
import { renderApp } from './renderApp';

/** Renders the app and waits for its first list of requests, so that a later change counts as news. */
export async function renderIdleApp(options: Parameters<typeof renderApp>[0]) {
  const environment = await renderApp(options);
  await waitFor(() => expect(environment.api.getRequests('GET /call-requests')).not.toEqual([]));
  await waitFor(() => expect(screen.queryAllByRole('progressbar').length).toBe(0));
  return environment;
}

/** Stores `callRequest` with `changes`, and announces it on the socket as the server does. */
export function publishCallRequest(
  api: FakeApi,
  callRequest: CallRequest,
  changes: Partial<CallRequest> = {},
): void {
  Object.assign(callRequest, changes);
  if (!api.records.callRequests.includes(callRequest)) api.records.callRequests.push(callRequest);
  api.sockets.emit('call-request:changed', { callRequestId: callRequest.id });
}

/** Renders the app and rings `user`. */
export async function renderOffer(overrides: Partial<CallRequest> = {}, user = buildClinician()) {
  const environment = await renderIdleApp({ user });
  const offer = buildOffer(user, overrides);
  publishCallRequest(environment.api, offer);
  return { ...environment, offer, sheet: await screen.findByLabelText('Incoming call') };
}

export async function waitForRoute<Name extends keyof StackRoutes>(name: Name, params: StackRoutes[Name]) {
  await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params }));
}
