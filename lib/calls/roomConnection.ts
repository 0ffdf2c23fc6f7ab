import type { RoomPeer, RoomToken } from '@/lib/api/types';
import { reportError } from '@/lib/reportError';
import type { CallStream, CallTransport, IceServer, PeerConnectionState } from '@/services/callTransport';

import { PeerLink } from './peerLink';
import type { RoomChannel, RoomEvent } from './roomChannel';

export const ATTEMPT_TIMEOUT_MS = 15_000;
export const RETRY_DELAY_MS = 1_000;
export const MAX_FAILURE_COUNT = 3;
/** The server's rejoin window. After it, the call has ended whether or not the socket reconnects. */
export const OFFLINE_TIMEOUT_MS = 60_000;

export type RoomStatus = 'connecting' | 'waiting' | 'connected' | 'reconnecting';
export type RoomFailureReason = 'offline' | 'connection_failed' | 'joined_elsewhere';

export interface RoomConnectionOptions {
  callTransport: CallTransport;
  channel: RoomChannel;
  userId: string;
  localStream: CallStream;
  fetchRoomToken: () => Promise<RoomToken>;
  onStatusChange: (status: RoomStatus) => void;
  onRemoteStreamChange: (stream: CallStream | null) => void;
  onFailure: (reason: RoomFailureReason) => void;
}

type Membership =
  | { status: 'outside' }
  // An event can arrive before the join's acknowledgement, which names the local peer.
  | { status: 'joining'; earlyEvents: RoomEvent[] }
  | { status: 'joined'; peerId: string; iceServers: IceServer[]; formerPeerIds: Set<string> };

/**
 * Keeps the local user in the room and linked to the other participant. Every recovery is a new join:
 * the new peerId makes both sides discard their peer connection and negotiate again.
 */
export class RoomConnection {
  private membership: Membership = { status: 'outside' };
  private remote: { peerId: string; link: PeerLink } | null = null;
  private hasConnected = false;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribe: (() => void) | undefined;

  constructor(private readonly options: RoomConnectionOptions) {}

  open(): void {
    this.unsubscribe = this.options.channel.subscribe((event) => this.handleEvent(event));
    this.startAttempt();
  }

  close(): void {
    this.unsubscribe?.();
    this.leaveRoom();
  }

  private startAttempt() {
    this.leaveRoom();
    this.reportProgress('connecting');
    if (!this.options.channel.isConnected()) {
      this.setTimer(OFFLINE_TIMEOUT_MS, () => this.options.onFailure('offline'));
      return;
    }
    const membership: Membership = { status: 'joining', earlyEvents: [] };
    this.membership = membership;
    this.startAttemptTimer();
    this.joinRoom(membership).catch((error: unknown) => {
      if (this.membership === membership) this.handleAttemptFailure(error);
    });
  }

  private async joinRoom(membership: Extract<Membership, { status: 'joining' }>) {
    const { roomToken, iceServers } = await this.options.fetchRoomToken();
    if (this.membership !== membership) return;
    const result = await this.options.channel.joinRoom(roomToken);
    if (this.membership !== membership) return;
    if (result.status === 'refused') throw new Error(`room:join was refused with code=${result.code}`);

    this.membership = { status: 'joined', peerId: result.peerId, iceServers, formerPeerIds: new Set() };
    this.waitForPeer();
    result.peers.forEach((peer) => this.linkPeer(peer));
    membership.earlyEvents.forEach((event) => this.handleEvent(event));
  }

  private leaveRoom() {
    clearTimeout(this.timer);
    this.unlinkPeer();
    if (this.membership.status !== 'outside') this.options.channel.leaveRoom();
    this.membership = { status: 'outside' };
  }

  private handleEvent(event: RoomEvent) {
    if (event.type === 'socket-connected' || event.type === 'socket-disconnected') {
      this.startAttempt();
    } else if (this.membership.status === 'joining') {
      this.membership.earlyEvents.push(event);
    } else if (this.membership.status === 'joined') {
      if (event.type === 'peer-left') {
        this.membership.formerPeerIds.add(event.peer.peerId);
        if (event.peer.peerId === this.remote?.peerId) this.waitForPeer();
      } else if (event.type === 'peer-joined' && event.peer.userId === this.options.userId) {
        this.options.onFailure('joined_elsewhere');
      } else {
        // A signal can overtake its sender's peer-joined event, so both introduce a peer.
        this.linkPeer(event.peer);
        if (event.type === 'signal' && event.peer.peerId === this.remote?.peerId) {
          this.remote.link.receiveSignal(event.signal);
        }
      }
    }
  }

  /** Sets no timer: the server's deadline ends a call that the other participant does not join. */
  private waitForPeer() {
    clearTimeout(this.timer);
    this.unlinkPeer();
    this.reportProgress('waiting');
  }

  private linkPeer({ peerId, userId }: RoomPeer) {
    const { membership, options } = this;
    if (membership.status !== 'joined' || userId === options.userId) return;
    if (peerId === this.remote?.peerId || membership.formerPeerIds.has(peerId)) return;
    if (this.remote) membership.formerPeerIds.add(this.remote.peerId);
    this.unlinkPeer();
    this.reportProgress('connecting');
    this.startAttemptTimer();

    const link = new PeerLink({
      peerConnection: options.callTransport.createPeerConnection(membership.iceServers),
      localStream: options.localStream,
      isOfferer: membership.peerId < peerId,
      sendSignal: (signal) => options.channel.sendSignal(peerId, signal),
      onRemoteStream: options.onRemoteStreamChange,
      onStateChange: (state) => this.handleLinkState(state),
      onError: (error) => this.handleAttemptFailure(error),
    });
    this.remote = { peerId, link };
    link.open();
  }

  private unlinkPeer() {
    if (!this.remote) return;
    this.remote.link.close();
    this.remote = null;
    this.options.onRemoteStreamChange(null);
  }

  private handleLinkState(state: PeerConnectionState) {
    if (state === 'connected') {
      clearTimeout(this.timer);
      this.hasConnected = true;
      this.failureCount = 0;
      this.options.onStatusChange('connected');
    } else if (state === 'disconnected') {
      // ICE often recovers from this state by itself.
      this.reportProgress('connecting');
      this.startAttemptTimer();
    } else if (state === 'failed' || state === 'closed') {
      this.handleAttemptFailure(new Error(`Peer connection reached connectionState=${state}`));
    }
  }

  private handleAttemptFailure(error: unknown) {
    reportError('Call connection attempt', error);
    this.failureCount += 1;
    this.leaveRoom();
    if (this.failureCount >= MAX_FAILURE_COUNT) {
      this.options.onFailure('connection_failed');
      return;
    }
    this.reportProgress('connecting');
    this.setTimer(RETRY_DELAY_MS, () => this.startAttempt());
  }

  private reportProgress(initialStatus: 'connecting' | 'waiting') {
    this.options.onStatusChange(this.hasConnected ? 'reconnecting' : initialStatus);
  }

  private startAttemptTimer() {
    this.setTimer(ATTEMPT_TIMEOUT_MS, () =>
      this.handleAttemptFailure(new Error(`No connection within timeoutMs=${ATTEMPT_TIMEOUT_MS}`)),
    );
  }

  private setTimer(delayMs: number, callback: () => void) {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
