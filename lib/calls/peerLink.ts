import type { RoomSignal } from '@/lib/api/types';
import { reportError } from '@/lib/reportError';
import type {
  CallStream,
  IceCandidate,
  PeerConnection,
  PeerConnectionState,
  SessionDescription,
} from '@/services/callTransport';

interface PeerLinkOptions {
  peerConnection: PeerConnection;
  localStream: CallStream;
  isOfferer: boolean;
  sendSignal: (signal: RoomSignal) => void;
  onRemoteStream: (stream: CallStream) => void;
  onStateChange: (state: PeerConnectionState) => void;
  onError: (error: unknown) => void;
}

/** One offer and answer exchange with one peer. It never renegotiates, and calls nothing after `close`. */
export class PeerLink {
  private isClosed = false;
  private hasReceivedDescription = false;
  /** Null once the remote description is applied. A candidate cannot be added before that. */
  private queuedCandidates: IceCandidate[] | null = [];

  constructor(private readonly options: PeerLinkOptions) {}

  open(): void {
    const { peerConnection, sendSignal, onRemoteStream, onStateChange } = this.options;
    peerConnection.addEventListener('icecandidate', ({ candidate }) => {
      if (this.isClosed || !candidate?.candidate) return;
      const { sdpMid = null, sdpMLineIndex = null } = candidate;
      sendSignal({ kind: 'candidate', candidate: candidate.candidate, sdpMid, sdpMLineIndex });
    });
    peerConnection.addEventListener('track', ({ streams: [stream] }) => {
      if (!this.isClosed && stream) onRemoteStream(stream);
    });
    peerConnection.addEventListener('connectionstatechange', () => {
      if (!this.isClosed) onStateChange(peerConnection.connectionState);
    });
    this.startNegotiation().catch(this.handleError);
  }

  receiveSignal(signal: RoomSignal): void {
    if (signal.kind === 'description') {
      this.receiveDescription({ type: signal.type, sdp: signal.sdp }).catch(this.handleError);
    } else {
      const { candidate, sdpMid, sdpMLineIndex } = signal;
      this.receiveCandidate({ candidate, sdpMid, sdpMLineIndex });
    }
  }

  close(): void {
    this.isClosed = true;
    this.options.peerConnection.close();
  }

  private async startNegotiation() {
    const { peerConnection, localStream, isOfferer } = this.options;
    localStream.getTracks().forEach((track) => peerConnection.addTrack(track, localStream));
    if (!isOfferer) return;
    // An answer cannot add media, so an offer without a camera still has to ask for the peer's video.
    if (localStream.getVideoTracks().length === 0) {
      peerConnection.addTransceiver('video', { direction: 'recvonly' });
    }
    await this.sendDescription('offer');
  }

  private async sendDescription(type: SessionDescription['type']) {
    const { peerConnection, sendSignal } = this.options;
    await peerConnection.setLocalDescription();
    if (this.isClosed) return;
    if (!peerConnection.localDescription) throw new Error(`localDescription is null for type=${type}`);
    sendSignal({ kind: 'description', type, sdp: peerConnection.localDescription.sdp });
  }

  private async receiveDescription(description: SessionDescription) {
    const expectedType = this.options.isOfferer ? 'answer' : 'offer';
    if (description.type !== expectedType || this.hasReceivedDescription) return;
    this.hasReceivedDescription = true;

    await this.options.peerConnection.setRemoteDescription(description);
    if (this.isClosed) return;
    const candidates = this.queuedCandidates ?? [];
    this.queuedCandidates = null;
    candidates.forEach((candidate) => this.receiveCandidate(candidate));
    if (description.type === 'offer') await this.sendDescription('answer');
  }

  private receiveCandidate(candidate: IceCandidate) {
    if (this.queuedCandidates) {
      this.queuedCandidates.push(candidate);
      return;
    }
    // One unusable candidate does not fail the link: another can still connect.
    this.options.peerConnection
      .addIceCandidate(candidate)
      .catch((error: unknown) => reportError('addIceCandidate', error));
  }

  private readonly handleError = (error: unknown) => {
    if (!this.isClosed) this.options.onError(error);
  };
}
