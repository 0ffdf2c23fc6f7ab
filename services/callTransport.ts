import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

// MediaTrack, CallStream and PeerConnection are the subset of the W3C WebRTC API that a call uses.

export interface MediaTrack {
  enabled: boolean;
}

export interface CallStream {
  getTracks(): MediaTrack[];
  getAudioTracks(): MediaTrack[];
  getVideoTracks(): MediaTrack[];
}

export interface IceServer {
  urls: string | string[];
  username?: string;
  credential?: string;
}

export interface IceCandidate {
  candidate: string;
  sdpMid?: string | null;
  sdpMLineIndex?: number | null;
}

export interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export type PeerConnectionState = 'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';

export interface PeerConnection {
  readonly connectionState: PeerConnectionState;
  readonly localDescription: { readonly sdp: string } | null;
  addTrack(track: MediaTrack, stream: CallStream): unknown;
  addTransceiver(kind: 'video', init: { direction: 'recvonly' }): unknown;
  /** Creates and applies an answer after a remote offer, and an offer otherwise. */
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  addEventListener(type: 'icecandidate', listener: (event: { candidate: IceCandidate | null }) => void): void;
  addEventListener(type: 'track', listener: (event: { streams: readonly CallStream[] }) => void): void;
  close(): void;
}

export type CameraFacing = 'user' | 'environment';

export interface VideoViewProps {
  stream: CallStream;
  accessibilityLabel: string;
  /** A self view is silent, and is drawn above other video views. */
  isSelfView?: boolean;
  isMirrored?: boolean;
  objectFit: 'contain' | 'cover';
  style?: StyleProp<ViewStyle>;
}

/** The platform's WebRTC and audio routing. Signalling and call state are in lib/calls. */
export interface CallTransport {
  /** Opens the microphone, and the camera unless `cameraFacing` is null. */
  openLocalStream(cameraFacing: CameraFacing | null): Promise<CallStream>;
  /** Releases the camera and microphone that `stream` holds. */
  closeLocalStream(stream: CallStream): void;
  /** Changes the source of the video track of `stream`, without renegotiation. */
  switchCamera(stream: CallStream, cameraFacing: CameraFacing): Promise<void>;
  createPeerConnection(iceServers: IceServer[]): PeerConnection;
  /** Routes call audio to the loudspeaker, or to a headset when one is connected. */
  startAudioSession(): void;
  stopAudioSession(): void;
  VideoView: ComponentType<VideoViewProps>;
}
