import type { RoomToken } from '@/lib/api/types';
import { createEmitter } from '@/lib/createEmitter';
import { reportError } from '@/lib/reportError';
import type { CallStream, CallTransport, CameraFacing } from '@/services/callTransport';
import type { Permissions } from '@/services/permissions';

import { openLocalMedia, type LocalMedia } from './localMedia';
import type { RoomChannel } from './roomChannel';
import { RoomConnection, type RoomFailureReason, type RoomStatus } from './roomConnection';

export type CallFailureReason = RoomFailureReason | 'microphone_denied' | 'microphone_unavailable';

export interface ActiveCallState {
  status: RoomStatus;
  localMedia: LocalMedia;
  cameraFacing: CameraFacing;
  isMuted: boolean;
  remoteMedia: { stream: CallStream; hasVideo: boolean } | null;
}

/** Only an active state holds the camera, the microphone and the audio session. */
export type CallState =
  | { status: 'idle' }
  | { status: 'starting' }
  | { status: 'failed'; reason: CallFailureReason }
  | ActiveCallState;

export interface CallSessionOptions {
  callTransport: CallTransport;
  permissions: Permissions;
  channel: RoomChannel;
  userId: string;
  fetchRoomToken: () => Promise<RoomToken>;
}

export function isCallActive(state: CallState): state is ActiveCallState {
  return 'localMedia' in state;
}

/** One user's side of a video call, as a store for useSyncExternalStore. */
export class CallSession {
  private state: CallState = { status: 'idle' };
  private readonly emitter = createEmitter();
  private startController: AbortController | null = null;
  private room: RoomConnection | null = null;
  /** Outlives a restart, so that a retry never unmutes the user. */
  private isMuted = false;

  constructor(private readonly options: CallSessionOptions) {}

  getState = (): CallState => this.state;

  subscribe = this.emitter.subscribe;

  /** Starts or restarts the call. It never rejects: a failure becomes the state. */
  start = async (): Promise<void> => {
    this.release({ status: 'starting' });
    this.startController = new AbortController();
    const { signal } = this.startController;
    try {
      const localMedia = await openLocalMedia(this.options.callTransport, this.options.permissions, signal);
      if (signal.aborted) {
        if (localMedia) this.options.callTransport.closeLocalStream(localMedia.stream);
      } else if (localMedia) {
        this.enterRoom(localMedia);
      } else {
        this.release({ status: 'failed', reason: 'microphone_denied' });
      }
    } catch (error) {
      reportError('Opening the microphone', error);
      if (!signal.aborted) this.release({ status: 'failed', reason: 'microphone_unavailable' });
    }
  };

  stop = (): void => this.release({ status: 'idle' });

  setMuted = (isMuted: boolean): void => {
    if (!isCallActive(this.state)) return;
    this.isMuted = isMuted;
    for (const track of this.state.localMedia.stream.getAudioTracks()) track.enabled = !isMuted;
    this.updateActiveState({ isMuted });
  };

  /** Rejects when the device has no camera on the other side. */
  switchCamera = async (): Promise<void> => {
    if (!isCallActive(this.state)) return;
    const { localMedia } = this.state;
    const cameraFacing = this.state.cameraFacing === 'user' ? 'environment' : 'user';
    await this.options.callTransport.switchCamera(localMedia.stream, cameraFacing);
    if (isCallActive(this.state) && this.state.localMedia === localMedia) {
      this.updateActiveState({ cameraFacing });
    }
  };

  private enterRoom(localMedia: LocalMedia) {
    const { callTransport, channel, userId, fetchRoomToken } = this.options;
    this.setState({
      status: 'connecting',
      localMedia,
      cameraFacing: 'user',
      isMuted: false,
      remoteMedia: null,
    });
    this.setMuted(this.isMuted);
    callTransport.startAudioSession();
    this.room = new RoomConnection({
      callTransport,
      channel,
      userId,
      fetchRoomToken,
      localStream: localMedia.stream,
      onStatusChange: (status) => this.updateActiveState({ status }),
      onRemoteStreamChange: (stream) =>
        this.updateActiveState({
          remoteMedia: stream && { stream, hasVideo: stream.getVideoTracks().length > 0 },
        }),
      onFailure: (reason) => this.release({ status: 'failed', reason }),
    });
    this.room.open();
  }

  private release(nextState: CallState) {
    this.startController?.abort();
    this.room?.close();
    this.room = null;
    if (isCallActive(this.state)) {
      this.options.callTransport.closeLocalStream(this.state.localMedia.stream);
      this.options.callTransport.stopAudioSession();
    }
    this.setState(nextState);
  }

  private updateActiveState(changes: Partial<ActiveCallState>) {
    if (isCallActive(this.state)) this.setState({ ...this.state, ...changes });
  }

  private setState(state: CallState) {
    this.state = state;
    this.emitter.emit();
  }
}
