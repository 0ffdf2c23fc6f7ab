import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { pressControl } from '@/test/renderApp';
import { getRouteNames, renderConnectedVisit, renderVisit } from '@/test/renderVisit';

const RELEASED_DEVICES = { openStreams: [], isAudioSessionActive: false };

async function endVisit() {
  await pressControl('End');
  await pressControl('End visit');
}

function waitForRoutes(routeNames: string[]) {
  return waitFor(() => expect(getRouteNames()).toEqual(routeNames));
}

test('Stay in visit keeps the call', async () => {
  const { api, callRequest } = await renderConnectedVisit();
  await pressControl('End');

  await pressControl('Stay in visit');

  expect(screen.getByLabelText('Remote video')).toBeOnTheScreen();
  expect(api.getRequests(`POST /call-requests/${callRequest.id}/end`)).toEqual([]);
});

test('going back asks before ending', async () => {
  await renderConnectedVisit();

  act(() => navigationRef.goBack());

  expect(await screen.findByText('End the visit?')).toBeOnTheScreen();
  expect(getRouteNames()).toEqual(['Tabs', 'VisitRoom']);
});

test.each([
  ['clinician', 'Encounter'],
  ['caregiver', 'CallStatus'],
] as const)('after ending, the %s lands on %s', async (role, routeName) => {
  await renderConnectedVisit({ role });

  await endVisit();

  await waitForRoutes(['Tabs', routeName]);
});

test('releases the devices and the room when the other side ends the call', async () => {
  const { services, room, endRemotely } = await renderConnectedVisit();

  endRemotely();

  await waitFor(() => expect(room.isJoined).toBe(false));
  expect(services.callTransport).toMatchObject(RELEASED_DEVICES);
});

test('says when the call ended because the connection was lost', async () => {
  const { updateCallRequest, endRemotely } = await renderConnectedVisit();

  updateCallRequest({ endReason: 'connection_lost' });
  endRemotely();

  expect(await screen.findByText('The connection did not come back.')).toBeOnTheScreen();
});

test('an open note stays open when the call ends', async () => {
  const { endRemotely } = await renderConnectedVisit({ device: 'tablet' });
  await pressControl('Write assessment and plan');
  const noteRouteKey = navigationRef.getCurrentRoute()?.key;

  endRemotely();

  await waitForRoutes(['Tabs', 'Encounter']);
  expect(navigationRef.getCurrentRoute()?.key).toBe(noteRouteKey);
});

test('vitals capture stays on top when the call ends', async () => {
  const { endRemotely } = await renderConnectedVisit({ role: 'caregiver', device: 'tablet' });
  await pressControl('Take vitals');

  endRemotely();

  await waitForRoutes(['Tabs', 'CallStatus', 'VitalsCapture']);
});

test('shows the status of a request that returned to its queue', async () => {
  const { updateCallRequest } = await renderConnectedVisit({ role: 'caregiver' });

  updateCallRequest({ status: 'queued', startedAt: null, acceptedByUser: null, allowedActions: ['cancel'] });

  await waitForRoutes(['Tabs', 'CallStatus']);
});

test('releases the devices when the request is no longer accessible', async () => {
  const { api, services, updateCallRequest } = await renderConnectedVisit();

  api.setFault({ type: 'error', status: 404, code: 'not_found', requestPrefix: 'GET /call-requests/' });
  updateCallRequest({});

  await waitFor(() => expect(services.callTransport).toMatchObject(RELEASED_DEVICES));
});

test('tells a clinician that ending before the start returns the request to its queue', async () => {
  await renderVisit({ callRequest: { status: 'accepted', startedAt: null } });

  await pressControl('End');

  expect(screen.getByText(/goes back to the queue/)).toBeOnTheScreen();
});

describe('when the server cannot be told', () => {
  async function failToEndVisit() {
    const visit = await renderConnectedVisit();
    visit.api.setFault({ type: 'disconnect' });
    await endVisit();
    await screen.findByText('Could not end the visit');
    return visit;
  }

  test('the devices are released', async () => {
    const { services } = await failToEndVisit();

    await waitFor(() => expect(services.callTransport).toMatchObject(RELEASED_DEVICES));
  });

  test('Retry ends the call without joining it again', async () => {
    const { api, room } = await failToEndVisit();
    api.setFault(null);

    await pressControl('Retry');

    await waitForRoutes(['Tabs', 'Encounter']);
    expect(room.joinCount).toBe(1);
  });

  test('Leave closes the room', async () => {
    await failToEndVisit();

    await pressControl('Leave');

    await waitForRoutes(['Tabs']);
  });
});
