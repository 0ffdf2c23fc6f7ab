import type { OrganizationContext } from '../context';
import type { RoomPeer } from './schemas';

export interface RemovedPeer extends RoomPeer {
  callRequestId: string;
}

const PEER_COLUMNS = ['id as peerId', 'userId'] as const;

export function listRoomPeers({ db }: OrganizationContext, callRequestId: string): Promise<RoomPeer[]> {
  return db.selectFrom('roomPeers').select(PEER_COLUMNS).where('callRequestId', '=', callRequestId).execute();
}

/** Deletes the matching peers and, after commit, tells whoever is left in their room. */
export async function removeRoomPeers(
  context: OrganizationContext,
  filter: { callRequestId: string; userId?: string } | { connectionId: string },
): Promise<RemovedPeer[]> {
  const removedPeers = await context.db
    .deleteFrom('roomPeers')
    .where((builder) => builder.and(filter))
    .returning([...PEER_COLUMNS, 'callRequestId'])
    .execute();
  for (const { callRequestId, ...peer } of removedPeers) {
    const recipients = await listRoomPeers(context, callRequestId);
    context.afterCommit(() => context.events.emit('roomPeerLeft', { callRequestId, peer, recipients }));
  }
  return removedPeers;
}
