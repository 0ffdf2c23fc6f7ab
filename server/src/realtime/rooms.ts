import { randomUUID } from 'node:crypto';
import { verifyRoomToken } from '../calls/roomTokens';
import { applyCallAction } from '../calls/service';
import type { OrganizationContext, RequestContext } from '../context';
import { lockRouting, routeCalls } from '../routing/service';
import { listRoomPeers, removeRoomPeers } from './roomPeers';
import type { RoomPeer } from './schemas';

export interface RoomMembership {
  callRequestId: string;
  patientId: string | null;
  self: RoomPeer;
  peers: RoomPeer[];
}

/** Takes the connection out of its room, if it is in one, which starts the call's rejoin window. */
export async function leaveRoom(context: OrganizationContext, connectionId: string): Promise<void> {
  const ownPeers = context.db.selectFrom('roomPeers').select('id').where('connectionId', '=', connectionId);
  // Most sockets that close were in no room, and need not wait for the routing lock.
  if (!(await ownPeers.executeTakeFirst())) return;

  await lockRouting(context);
  for (const { callRequestId, userId } of await removeRoomPeers(context, { connectionId })) {
    await routeCalls(context, { type: 'leave', callId: callRequestId, userId });
  }
}

export async function joinRoom(
  context: RequestContext,
  connectionId: string,
  roomToken: string,
): Promise<RoomMembership> {
  const userId = context.user.id;
  const callRequestId = await verifyRoomToken(context, roomToken);
  await leaveRoom(context, connectionId);
  const { patientId } = await applyCallAction(context, callRequestId, { type: 'join' });

  const self = { peerId: randomUUID(), userId };
  const earlierPeers = await listRoomPeers(context, callRequestId);
  const ownPeers = earlierPeers.filter((peer) => peer.userId === userId);
  const peers = earlierPeers.filter((peer) => peer.userId !== userId);
  const announceJoin = (recipients: RoomPeer[]) =>
    context.afterCommit(() =>
      context.events.emit('roomPeerJoined', { callRequestId, peer: self, recipients }),
    );

  // In this order, the user's older socket hears of its replacement before it is removed from the room, and
  // the other participant sees the old peer leave before the new one joins.
  announceJoin(ownPeers);
  await removeRoomPeers(context, { callRequestId, userId });
  await context.db
    .insertInto('roomPeers')
    .values({ id: self.peerId, callRequestId, userId, connectionId })
    .execute();
  announceJoin(peers);
  return { callRequestId, patientId, self, peers };
}
