import { afterAll, describe, expect, test } from 'vitest';
import { createEncounter } from '../../test/builders';
import {
  actOnCall,
  advanceTime,
  createAcceptedCall,
  createCallOrganization,
  createQueue,
  createRingingCall,
  getCall,
  suspendOrganization,
} from '../../test/callBuilders';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

describe('simultaneous answers', () => {
  test.each([['accept'], ['cancel']])(
    'of 10 accepts and 10 cancels, led by %s, exactly one wins',
    async (firstAction) => {
      const { admin, caregiver, addClinician, requestClinician } = await createCallOrganization(server);
      const clinicians = await Promise.all(Array.from({ length: 10 }, () => addClinician()));
      const queue = await createQueue(admin, { memberIds: clinicians.map(({ id }) => id) });
      const call = await requestClinician({ queueId: queue.id });
      const attempts = clinicians.flatMap((clinician) => [
        { user: clinician, action: 'accept' },
        { user: caregiver, action: 'cancel' },
      ]);

      const responses = await Promise.all(
        (firstAction === 'accept' ? attempts : attempts.reverse()).map(({ user, action }) =>
          user.send('POST', `/call-requests/${call.id}/${action}`),
        ),
      );

      expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array<number>(19).fill(409)]);
      const { timeline } = await getCall(caregiver, call.id);
      expect(timeline.filter(({ type }) => type === 'accepted' || type === 'cancelled')).toHaveLength(1);
    },
  );

  test('an accept after the deadline loses', async () => {
    const { call, clinician } = await createRingingCall(server);

    server.clock.advance(30_000);
    const response = await clinician.send('POST', `/call-requests/${call.id}/accept`);

    expect(response).toMatchObject({ status: 409, body: { code: 'request_ended' } });
  });
});

describe('an accept', () => {
  test('is refused when the license expired during the offer', async () => {
    const { call, clinician, run } = await createRingingCall(server);
    await run(({ db }) => db.updateTable('userLicenses').set({ expiresOn: '2020-01-01' }).execute());

    const response = await clinician.send('POST', `/call-requests/${call.id}/accept`);

    expect(response).toMatchObject({ status: 403, body: { code: 'not_licensed' } });
  });

  test('creates an encounter that the clinician can open', async () => {
    const { call, clinician } = await createAcceptedCall(server);

    expect(await clinician.get(`/encounters/${call.encounterId}`)).toMatchObject({ callRequestId: call.id });
  });

  test("links the requester's draft", async () => {
    const { call, caregiver, clinician, patient } = await createRingingCall(server);
    const draft = await createEncounter(caregiver, patient.id);

    expect((await actOnCall(clinician, call.id, 'accept')).encounterId).toBe(draft.id);
  });

  test('that nobody follows into the room is undone after 60 s', async () => {
    const { call, caregiver } = await createAcceptedCall(server);

    await advanceTime(server, 60_000);

    expect(await getCall(caregiver, call.id)).toMatchObject({
      status: 'ringing',
      acceptedByUser: null,
      encounterId: null,
    });
  });

  test('that follows an undone one gets the same encounter', async () => {
    const { call, clinician } = await createAcceptedCall(server);
    await advanceTime(server, 60_000);

    expect((await actOnCall(clinician, call.id, 'accept')).encounterId).toBe(call.encounterId);
  });
});

describe('a telephone step', () => {
  async function escalateToPhone() {
    const organization = await createRingingCall(server, {
      escalation: [{ afterSec: 10, toPhone: '(614) 555-0142' }],
    });
    await advanceTime(server, 10_000);
    return organization;
  }

  test('shows the caregiver the number to dial', async () => {
    const { call, caregiver } = await escalateToPhone();

    expect(await getCall(caregiver, call.id)).toMatchObject({
      channel: 'phone',
      phoneNumber: '+16145550142',
      allowedActions: ['cancel', 'dial'],
    });
  });

  test.each([
    [true, { status: 'completed', endReason: 'reached_by_phone' }],
    [false, { status: 'missed', endReason: 'phone_not_reached', fallbackPhone: '+16145550142' }],
  ])('with the outcome reached=%s ends as %o', async (reached, expectedFields) => {
    const { call, caregiver } = await escalateToPhone();
    await actOnCall(caregiver, call.id, 'dial');

    expect(await caregiver.post(`/call-requests/${call.id}/phone-outcome`, { reached })).toMatchObject(
      expectedFields,
    );
  });

  test('cannot be dialed before it is reached', async () => {
    const { call, caregiver } = await createRingingCall(server);

    const response = await caregiver.send('POST', `/call-requests/${call.id}/dial`);

    expect(response).toMatchObject({ status: 409, body: { code: 'invalid_call_state' } });
  });
});

describe('a suspended organization', () => {
  test('cannot make a request', async () => {
    const { orgId, caregiver, buildRequest } = await createCallOrganization(server);
    await suspendOrganization(server, orgId);

    const response = await caregiver.send('POST', '/call-requests', buildRequest());

    expect(response).toMatchObject({ status: 403, body: { code: 'organization_suspended' } });
  });

  test('can finish a request that is under way', async () => {
    const { orgId, call, caregiver, clinician } = await createRingingCall(server);
    await suspendOrganization(server, orgId);

    await actOnCall(clinician, call.id, 'accept');
    await clinician.post(`/call-requests/${call.id}/room-token`);

    expect((await actOnCall(caregiver, call.id, 'end')).status).toBe('completed');
  });
});
