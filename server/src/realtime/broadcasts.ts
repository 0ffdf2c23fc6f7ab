import type { DomainEvents } from '../events';
import { channels } from './channels';
import type { RoomPeer } from './schemas';
import type { SocketServer } from './socketTypes';

/** Turns this process's domain events into socket events, on whichever process holds each socket. */
export function broadcastDomainEvents(io: SocketServer, events: DomainEvents): void {
  // socket.io reads an empty list of rooms as "everybody".
  const selectChannels = (names: string[]) => (names.length > 0 ? io.to(names) : null);
  const selectPeers = (callRequestId: string, peers: RoomPeer[]) =>
    selectChannels(peers.map(({ peerId }) => channels.peer(callRequestId, peerId)));

  events.on('callRequestChanged', ({ orgId, callRequestId, facilityId, userIds, queueIds }) => {
    io.to([channels.admins(orgId), channels.caregivers(facilityId)])
      .to([...userIds.map(channels.user), ...queueIds.map(channels.queue)])
      .emit('call-request:changed', { callRequestId });
  });
  events.on('notificationsCreated', ({ userIds }) => {
    selectChannels(userIds.map(channels.user))?.emit('notification:created');
  });
  events.on('userChanged', ({ userId }) => {
    io.to(channels.user(userId)).emit('user:changed');
  });
  events.on('queueMembersChanged', ({ queueId, addedIds, removedIds }) => {
    selectChannels(addedIds.map(channels.user))?.socketsJoin(channels.queue(queueId));
    selectChannels(removedIds.map(channels.user))?.socketsLeave(channels.queue(queueId));
  });
  events.on('sessionEnded', ({ sessionId }) => {
    io.to(channels.session(sessionId)).disconnectSockets(true);
  });
  events.on('roomPeerJoined', ({ callRequestId, peer, recipients }) => {
    selectPeers(callRequestId, recipients)?.emit('room:peer-joined', peer);
  });
  events.on('roomPeerLeft', ({ callRequestId, peer, recipients }) => {
    const peerChannel = channels.peer(callRequestId, peer.peerId);
    io.to(peerChannel).socketsLeave(peerChannel);
    selectPeers(callRequestId, recipients)?.emit('room:peer-left', peer);
  });
}
