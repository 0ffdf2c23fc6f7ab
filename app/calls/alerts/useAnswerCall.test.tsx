import { screen, waitFor, within } from '@testing-library/react-native';

import { buildAcceptedState } from '@/test/callBuilders';
import { publishCallRequest, renderOffer, waitForRoute } from '@/test/callEvents';
import { pressControl } from '@/test/renderApp';

const UNREACHABLE_MESSAGE = /Tendline cannot be reached/;

describe('an accept', () => {
  test('explains a lost race', async () => {
    const { api, offer } = await renderOffer();
    offer.allowedActions = [];
    api.setFault({ type: 'error', status: 409, code: 'request_cancelled', requestPrefix: 'POST' });

    await pressControl('Accept');

    expect(await screen.findByText('The caller cancelled this call.')).toBeOnTheScreen();
  });

  test('that cannot be sent leaves the offer open for another try', async () => {
    const { api, sheet } = await renderOffer();
    api.setFault({ type: 'disconnect', requestPrefix: 'POST' });

    await pressControl('Accept');

    expect(await within(sheet).findByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
  });

  test('that failed leaves no error on the next offer of the same request', async () => {
    const { api, offer } = await renderOffer();
    api.setFault({ type: 'disconnect', requestPrefix: 'POST' });
    await pressControl('Accept');
    await screen.findByText(UNREACHABLE_MESSAGE);

    publishCallRequest(api, offer, { offerStartedAt: new Date().toISOString() });

    await waitFor(() => expect(screen.queryByText(UNREACHABLE_MESSAGE)).not.toBeOnTheScreen());
    expect(screen.getByLabelText('Incoming call')).toBeOnTheScreen();
  });

  test('opens the visit room when only its response was lost', async () => {
    const { api, offer } = await renderOffer();
    api.setFault({ type: 'disconnect', requestPrefix: 'POST' });
    Object.assign(offer, buildAcceptedState());

    await pressControl('Accept');

    await waitForRoute('VisitRoom', { callRequestId: offer.id });
  });

  test('opens the visit room when the socket announces it before the response arrives', async () => {
    const { api, offer } = await renderOffer();
    api.setFault({ type: 'delay', delayMs: 60_000, requestPrefix: `POST /call-requests/${offer.id}/accept` });
    await pressControl('Accept');

    publishCallRequest(api, offer, buildAcceptedState());

    await waitForRoute('VisitRoom', { callRequestId: offer.id });
  });
});

test('a decline that never arrived can be sent again', async () => {
  const { api, offer } = await renderOffer();
  api.setFault({ type: 'disconnect', requestPrefix: 'POST' });
  await pressControl('Decline');
  await screen.findByText('Could not decline the call');
  api.setFault(null);

  await pressControl('Retry');

  await waitFor(() => expect(offer.offeredTo).toBeNull());
});
