import { mediaDevices, MediaStream, RTCPeerConnection, RTCView } from 'react-native-webrtc';

import type { CallStream, CallTransport, CameraFacing, VideoViewProps } from '../callTransport';
import { startCallAudioSession, stopCallAudioSession } from './callAudioSession';

function getVideoConstraints(facingMode: CameraFacing) {
  return { facingMode, width: 1280, height: 720, frameRate: 30 };
}

function getNativeStream(stream: CallStream): MediaStream {
  if (stream instanceof MediaStream) return stream;
  throw new TypeError('stream is not a react-native-webrtc MediaStream');
}

function NativeVideoView({ stream, isSelfView, isMirrored, ...viewProps }: VideoViewProps) {
  return (
    <RTCView
      {...viewProps}
      accessible
      streamURL={getNativeStream(stream).toURL()}
      mirror={isMirrored}
      zOrder={isSelfView ? 1 : 0}
    />
  );
}

export const nativeCallTransport: CallTransport = {
  openLocalStream: (cameraFacing) =>
    mediaDevices.getUserMedia({
      audio: true,
      video: cameraFacing ? getVideoConstraints(cameraFacing) : false,
    }),

  closeLocalStream(stream) {
    const nativeStream = getNativeStream(stream);
    // stop() only disables a track. release() frees the capturer.
    nativeStream.getTracks().forEach((track) => track.stop());
    nativeStream.release();
  },

  async switchCamera(stream, cameraFacing) {
    const [videoTrack] = getNativeStream(stream).getVideoTracks();
    if (!videoTrack) throw new Error('stream has no video track');
    await videoTrack.applyConstraints(getVideoConstraints(cameraFacing));
  },

  createPeerConnection: (iceServers) => new RTCPeerConnection({ iceServers }),
  startAudioSession: startCallAudioSession,
  stopAudioSession: stopCallAudioSession,
  VideoView: NativeVideoView,
};
