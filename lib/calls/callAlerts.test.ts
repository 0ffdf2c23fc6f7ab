import { buildClinician, buildUser } from '@/test/builders';
import {
  buildAcceptedState,
  buildCallRequest,
  buildMissedState,
  buildOffer,
  buildTelephoneState,
} from '@/test/callBuilders';

import { getCallAlerts } from './callAlerts';

const requester = buildUser();

test.each([
  ['join', buildAcceptedState()],
  ['telephone', buildTelephoneState()],
  ['missed', buildMissedState()],
])('only the requester gets a %s alert', (kind, state) => {
  const callRequests = [buildCallRequest({ requester, ...state })];

  expect(getCallAlerts(callRequests, requester.id)).toMatchObject([{ kind }]);
  expect(getCallAlerts(callRequests, buildUser().id)).toEqual([]);
});

test('a waiting request that a clinician may pick up does not ring', () => {
  expect(getCallAlerts([buildCallRequest({ allowedActions: ['accept'] })], buildClinician().id)).toEqual([]);
});

test('a ringing call comes before a missed request', () => {
  const callRequests = [buildCallRequest({ requester, ...buildMissedState() }), buildOffer(requester)];

  expect(getCallAlerts(callRequests, requester.id).map(({ kind }) => kind)).toEqual(['offer', 'missed']);
});

test('a second offer of the same request is a new alert', () => {
  const first = buildOffer(requester, { offerStartedAt: '2027-01-01T02:00:00.000Z' });
  const second = { ...first, offerStartedAt: '2027-01-01T02:00:30.000Z' };

  expect(new Set(getCallAlerts([first, second], requester.id).map(({ key }) => key)).size).toBe(2);
});
