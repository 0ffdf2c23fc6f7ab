import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { CallStream, CallTransport, VideoViewProps } from '@/services/callTransport';

function getBrowserStream(stream: CallStream): MediaStream {
  if (stream instanceof MediaStream) return stream;
  throw new TypeError('stream is not a browser MediaStream');
}

function BrowserVideoView({
  stream,
  accessibilityLabel,
  isSelfView,
  isMirrored,
  objectFit,
  style,
}: VideoViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = getBrowserStream(stream);
  }, [stream]);

  const transform = isMirrored ? 'scaleX(-1)' : undefined;
  return (
    <View style={style}>
      <video
        ref={videoRef}
        aria-label={accessibilityLabel}
        autoPlay
        playsInline
        muted={isSelfView}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit, transform }}
      />
    </View>
  );
}

export const browserCallTransport: CallTransport = {
  openLocalStream: (cameraFacing) =>
    navigator.mediaDevices.getUserMedia({
      audio: true,
      video: cameraFacing ? { facingMode: cameraFacing } : false,
    }),

  closeLocalStream(stream) {
    for (const track of getBrowserStream(stream).getTracks()) track.stop();
  },

  async switchCamera(stream, cameraFacing) {
    const [videoTrack] = getBrowserStream(stream).getVideoTracks();
    await videoTrack?.applyConstraints({ facingMode: cameraFacing });
  },

  createPeerConnection: (iceServers) => new RTCPeerConnection({ iceServers }),

  // A browser routes audio itself.
  startAudioSession() {},
  stopAudioSession() {},

  VideoView: BrowserVideoView,
};
