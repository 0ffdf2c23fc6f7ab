import { createHmac } from 'node:crypto';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import {
  actOnCall,
  advanceTime,
  createAcceptedCall,
  createConnectedCall,
  getCall,
} from '../../test/callBuilders';
import { connectSocket, createRoomToken, joinRoom, waitUntil, type TestSocket } from '../../test/sockets';
import { startTestServer } from '../../test/testServer';
import type { RoomToken } from '../calls/schemas';

const server = await startTestServer();
afterAll(() => server.stop());

const OFFER = { kind: 'description', type: 'offer', sdp: 'v=0' };

/** Sends a signal, and returns every signal that `receiver` has once the server has handled it. */
async function sendSignal(sender: TestSocket, receiver: TestSocket, event: unknown): Promise<unknown[]> {
  sender.socket.emit('room:signal', event);
  await sender.flush();
  await receiver.flush();
  return receiver.getEvents('room:signal');
}

describe('a room token', () => {
  test('is refused to a colleague who is not a participant', async () => {
    const { call, addCaregiver } = await createAcceptedCall(server);

    expect((await (await addCaregiver()).send('POST', `/call-requests/${call.id}/room-token`)).status).toBe(
      403,
    );
  });

  test('does not admit another user', async () => {
    const { call, caregiver, clinicianSocket } = await createAcceptedCall(server);

    const result = await clinicianSocket.join(await createRoomToken(caregiver, call.id));

    expect(result).toEqual({ status: 'refused', code: 'invalid_room_token' });
  });

  test('expires after two minutes', async () => {
    const { call, clinician, clinicianSocket } = await createConnectedCall(server);
    const roomToken = await createRoomToken(clinician, call.id);

    server.clock.advance(120_000);

    expect(await clinicianSocket.join(roomToken)).toEqual({ status: 'refused', code: 'invalid_room_token' });
  });

  test('admits nobody after the call has ended', async () => {
    const { call, caregiver, clinician, clinicianSocket } = await createAcceptedCall(server);
    const roomToken = await createRoomToken(clinician, call.id);

    await actOnCall(caregiver, call.id, 'end');

    expect(await clinicianSocket.join(roomToken)).toEqual({ status: 'refused', code: 'request_ended' });
  });

  test.each([
    ['not.a.token', 'invalid_room_token'],
    [42, 'validation_failed'],
  ])('of %j is refused as %s', async (roomToken, code) => {
    const { clinicianSocket } = await createAcceptedCall(server);

    expect(await clinicianSocket.join(roomToken)).toEqual({ status: 'refused', code });
  });

  test('names no ICE server unless TURN is configured', async () => {
    const { call, caregiver } = await createAcceptedCall(server);

    expect(await caregiver.post(`/call-requests/${call.id}/room-token`)).toMatchObject({ iceServers: [] });
  });

  test("carries credentials in coturn's shared-secret form when TURN is configured", async () => {
    const turnServer = await startTestServer({
      environment: { TURN_URLS: 'turn:127.0.0.1:3478', TURN_SECRET: 'secret' },
    });
    onTestFinished(() => turnServer.stop());
    const { call, caregiver } = await createAcceptedCall(turnServer);

    const { iceServers } = await caregiver.post<RoomToken>(`/call-requests/${call.id}/room-token`);

    const username = iceServers[0]?.username ?? '';
    const credential = createHmac('sha1', 'secret').update(username).digest('base64');
    expect(username).toMatch(new RegExp(`^\\d{10}:${caregiver.id}$`));
    expect(iceServers).toEqual([{ urls: ['turn:127.0.0.1:3478'], username, credential }]);
  });
});

describe('a room', () => {
  test('starts the call when both participants have joined', async () => {
    const { call, caregiver } = await createConnectedCall(server);

    expect((await getCall(caregiver, call.id)).status).toBe('in_call');
  });

  test('tells the first participant about the second', async () => {
    const { caregiver, caregiverPeerId, clinicianSocket } = await createConnectedCall(server);

    await waitUntil(() =>
      expect(clinicianSocket.getEvents('room:peer-joined')).toEqual([
        { peerId: caregiverPeerId, userId: caregiver.id },
      ]),
    );
  });

  test('completes the call when a participant stays disconnected for 60 s', async () => {
    const { call, clinician, caregiverSocket, clinicianSocket } = await createConnectedCall(server);
    caregiverSocket.socket.close();
    await waitUntil(() => expect(clinicianSocket.getEvents('room:peer-left')).toHaveLength(1));

    await advanceTime(server, 60_000);

    expect(await getCall(clinician, call.id)).toMatchObject({
      status: 'completed',
      endReason: 'connection_lost',
    });
  });

  test('handles a leave and an immediate join in that order', async () => {
    const { call, caregiver, caregiverSocket } = await createConnectedCall(server);
    const roomToken = await createRoomToken(caregiver, call.id);

    caregiverSocket.socket.emit('room:leave');
    await caregiverSocket.join(roomToken);

    expect(await getCall(caregiver, call.id)).toMatchObject({ status: 'in_call', rejoinDeadlineAt: null });
  });

  test("tells a user's older socket that a newer one replaced it", async () => {
    const { call, caregiver, caregiverSocket } = await createConnectedCall(server);

    const peerId = await joinRoom(caregiver, await connectSocket(server.url, caregiver.token), call.id);

    await waitUntil(() =>
      expect(caregiverSocket.getEvents('room:peer-joined')).toEqual([{ peerId, userId: caregiver.id }]),
    );
  });

  test('ignores a leave from a socket that was replaced', async () => {
    const { call, caregiver, caregiverSocket } = await createConnectedCall(server);
    await joinRoom(caregiver, await connectSocket(server.url, caregiver.token), call.id);

    caregiverSocket.socket.emit('room:leave');
    await caregiverSocket.flush();

    expect((await getCall(caregiver, call.id)).rejoinDeadlineAt).toBeNull();
  });
});

describe('a signal', () => {
  test('reaches the other participant with its sender', async () => {
    const { caregiver, caregiverSocket, clinicianSocket, caregiverPeerId, clinicianPeerId } =
      await createConnectedCall(server);

    const signals = await sendSignal(caregiverSocket, clinicianSocket, {
      toPeerId: clinicianPeerId,
      signal: OFFER,
    });

    expect(signals).toEqual([{ from: { peerId: caregiverPeerId, userId: caregiver.id }, signal: OFFER }]);
  });

  test.each([[null], [{ kind: 'description', type: 'offer' }], [{ kind: 'other' }]])(
    'of %j is dropped',
    async (signal) => {
      const { caregiverSocket, clinicianSocket, clinicianPeerId } = await createConnectedCall(server);

      expect(
        await sendSignal(caregiverSocket, clinicianSocket, { toPeerId: clinicianPeerId, signal }),
      ).toEqual([]);
    },
  );

  test('from a socket outside any room is dropped', async () => {
    const { admin, clinicianSocket, clinicianPeerId } = await createConnectedCall(server);
    const adminSocket = await connectSocket(server.url, admin.token);

    expect(
      await sendSignal(adminSocket, clinicianSocket, { toPeerId: clinicianPeerId, signal: OFFER }),
    ).toEqual([]);
  });

  test('from a participant of another call is dropped', async () => {
    const { clinicianSocket, clinicianPeerId } = await createConnectedCall(server);
    const { caregiverSocket } = await createConnectedCall(server);

    expect(
      await sendSignal(caregiverSocket, clinicianSocket, { toPeerId: clinicianPeerId, signal: OFFER }),
    ).toEqual([]);
  });

  test('is dropped after the call has ended', async () => {
    const { call, caregiver, clinician, caregiverSocket, clinicianSocket, clinicianPeerId } =
      await createConnectedCall(server);
    await actOnCall(caregiver, call.id, 'end');
    // Broadcasts keep their order, so the room has been closed when this later one arrives.
    await clinician.put('/users/me/availability', { availability: 'busy' });
    await waitUntil(() => expect(clinicianSocket.getEvents('user:changed')).toHaveLength(2));

    expect(
      await sendSignal(caregiverSocket, clinicianSocket, { toPeerId: clinicianPeerId, signal: OFFER }),
    ).toEqual([]);
  });
});
