import { runInSession } from '../auth/sessions';
import type { BackgroundTasks } from '../backgroundTasks';
import type { ServerContext } from '../context';
import { runInOrganization } from '../database/transaction';
import { ApiError } from '../errors';
import { parseInput } from '../http/validation';
import { reevaluateRouting } from '../routing/service';
import { channels } from './channels';
import { removeConnection } from './presence';
import { joinRoom, leaveRoom, type RoomMembership } from './rooms';
import { outgoingRoomSignalSchema, roomJoinRequestSchema, type RoomJoinResult } from './schemas';
import type { SocketData, UserSocket } from './socketTypes';

function getUserChannels({ actor, sessionId, connection }: SocketData): string[] {
  return [
    channels.user(actor.id),
    channels.session(sessionId),
    ...actor.facilityIds.map(channels.facility),
    ...actor.queueIds.map(channels.queue),
    ...(actor.role === 'caregiver' ? actor.facilityIds.map(channels.caregivers) : []),
    ...(actor.role === 'admin' ? [channels.admins(connection.orgId)] : []),
  ];
}

function getRoomChannels({ callRequestId, patientId, self }: RoomMembership): string[] {
  return [channels.peer(callRequestId, self.peerId), ...(patientId ? [channels.patient(patientId)] : [])];
}

function isAcknowledgement(value: unknown): value is (result: RoomJoinResult) => void {
  return typeof value === 'function';
}

export function handleSocket(server: ServerContext, socket: UserSocket, tasks: BackgroundTasks): void {
  const { token, connection, actor } = socket.data;
  const runInOrder = tasks.createSequence();
  let membership: RoomMembership | null = null;

  async function setMembership(newMembership: RoomMembership | null): Promise<void> {
    const oldChannels = membership ? getRoomChannels(membership) : [];
    membership = newMembership;
    for (const channel of oldChannels) await socket.leave(channel);
    if (newMembership) await socket.join(getRoomChannels(newMembership));
  }

  async function join(request: unknown): Promise<RoomJoinResult> {
    try {
      const { roomToken } = parseInput(roomJoinRequestSchema, request, 'request');
      const joined = await runInSession(server, token, (context) =>
        joinRoom(context, connection.id, roomToken),
      );
      await setMembership(joined);
      return { status: 'joined', peerId: joined.self.peerId, peers: joined.peers };
    } catch (error) {
      if (error instanceof ApiError) return { status: 'refused', code: error.code };
      server.logger.error({ error }, 'Joining a room failed');
      return { status: 'refused', code: 'internal_error' };
    }
  }

  function relaySignal(event: unknown): void {
    const { data } = outgoingRoomSignalSchema.safeParse(event);
    // A peer that was replaced, or whose call ended, has been taken out of its channel.
    if (
      !data ||
      !membership ||
      !socket.rooms.has(channels.peer(membership.callRequestId, membership.self.peerId))
    )
      return;
    const channel = channels.peer(membership.callRequestId, data.toPeerId);
    // An SDP need not pass through PostgreSQL when this process holds both sockets.
    const target = socket.nsp.adapter.rooms.has(channel) ? socket.local : socket;
    target.to(channel).emit('room:signal', { from: membership.self, signal: data.signal });
  }

  socket.on('room:signal', relaySignal);
  socket.on('room:join', (request, acknowledge) => {
    runInOrder(async () => {
      const result = await join(request);
      if (isAcknowledgement(acknowledge)) acknowledge(result);
    });
  });
  socket.on('room:leave', () => {
    runInOrder(async () => {
      if (!membership) return;
      await setMembership(null);
      await runInOrganization(server, connection.orgId, (context) => leaveRoom(context, connection.id));
    });
  });
  socket.on('disconnect', () => runInOrder(() => removeConnection(server, connection)));

  void socket.join(getUserChannels(socket.data));
  if (actor.queueIds.length > 0)
    runInOrder(() => runInOrganization(server, connection.orgId, reevaluateRouting));
}
