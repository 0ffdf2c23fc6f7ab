import { EventEmitter } from 'node:events';
import { createElement } from 'react';
import { View } from 'react-native';

import type {
  CallStream,
  CallTransport,
  CameraFacing,
  IceCandidate,
  IceServer,
  MediaTrack,
  PeerConnection,
  PeerConnectionState,
  SessionDescription,
  VideoViewProps,
} from '@/services/callTransport';

export class FakeStream implements CallStream {
  readonly audioTrack: MediaTrack = { enabled: true };
  readonly videoTrack: MediaTrack = { enabled: true };

  /** A null `cameraFacing` makes an audio-only stream. */
  constructor(public cameraFacing: CameraFacing | null = 'user') {}

  getTracks = () => [...this.getAudioTracks(), ...this.getVideoTracks()];
  getAudioTracks = () => [this.audioTrack];
  getVideoTracks = () => (this.cameraFacing ? [this.videoTrack] : []);
}

/** Records what the call code does to it. A test plays the network through the `emit` methods. */
export class FakePeerConnection implements PeerConnection {
  connectionState: PeerConnectionState = 'new';
  localDescription: SessionDescription | null = null;
  remoteDescription: SessionDescription | null = null;
  readonly sentTracks: MediaTrack[] = [];
  readonly receiveOnlyKinds: string[] = [];
  readonly remoteCandidates: IceCandidate[] = [];
  private readonly emitter = new EventEmitter();

  constructor(readonly iceServers: IceServer[]) {}

  addTrack(track: MediaTrack) {
    this.sentTracks.push(track);
  }

  addTransceiver(kind: 'video') {
    this.receiveOnlyKinds.push(kind);
  }

  async setLocalDescription() {
    const type = this.remoteDescription?.type === 'offer' ? 'answer' : 'offer';
    this.localDescription = { type, sdp: `local-${type}` };
  }

  async setRemoteDescription(description: SessionDescription) {
    if (
      description.type === 'answer' &&
      (this.localDescription?.type !== 'offer' || this.remoteDescription)
    ) {
      throw new Error('setRemoteDescription received an answer without a pending offer');
    }
    this.remoteDescription = description;
  }

  async addIceCandidate(candidate: IceCandidate) {
    if (!this.remoteDescription) throw new Error('addIceCandidate was called before setRemoteDescription');
    this.remoteCandidates.push(candidate);
  }

  addEventListener(type: string, listener: Parameters<EventEmitter['on']>[1]) {
    this.emitter.on(type, listener);
  }

  close() {
    this.connectionState = 'closed';
  }

  emitConnectionState(connectionState: PeerConnectionState) {
    this.connectionState = connectionState;
    this.emitter.emit('connectionstatechange');
  }

  emitCandidate(candidate: IceCandidate | null) {
    this.emitter.emit('icecandidate', { candidate });
  }

  emitRemoteStream(stream: CallStream = new FakeStream()) {
    this.emitter.emit('track', { streams: [stream] });
  }
}

function FakeVideoView({ accessibilityLabel, style }: VideoViewProps) {
  return createElement(View, { accessible: true, accessibilityLabel, style });
}

export class FakeCallTransport implements CallTransport {
  /** The local streams that still hold the camera or the microphone. */
  openStreams: FakeStream[] = [];
  readonly peerConnections: FakePeerConnection[] = [];
  isAudioSessionActive = false;
  readonly VideoView = FakeVideoView;

  async openLocalStream(cameraFacing: CameraFacing | null): Promise<CallStream> {
    const stream = new FakeStream(cameraFacing);
    this.openStreams.push(stream);
    return stream;
  }

  closeLocalStream(stream: CallStream) {
    this.openStreams = this.openStreams.filter((openStream) => openStream !== stream);
  }

  async switchCamera(stream: CallStream, cameraFacing: CameraFacing) {
    if (!(stream instanceof FakeStream)) throw new TypeError('stream is not a FakeStream');
    stream.cameraFacing = cameraFacing;
  }

  createPeerConnection(iceServers: IceServer[]) {
    const peerConnection = new FakePeerConnection(iceServers);
    this.peerConnections.push(peerConnection);
    return peerConnection;
  }

  startAudioSession() {
    this.isAudioSessionActive = true;
  }

  stopAudioSession() {
    this.isAudioSessionActive = false;
  }

  getLatestPeerConnection(): FakePeerConnection {
    const peerConnection = this.peerConnections.at(-1);
    if (!peerConnection) throw new Error('createPeerConnection has not been called');
    return peerConnection;
  }
}
