import { reportError } from '@/lib/reportError';
import type { CallStream, CallTransport } from '@/services/callTransport';
import type { Permissions } from '@/services/permissions';

export type CameraStatus = 'on' | 'denied' | 'unavailable';

export interface LocalMedia {
  stream: CallStream;
  cameraStatus: CameraStatus;
}

/**
 * Resolves to null when the microphone is denied, or when `signal` aborts during a permission prompt.
 * A denied or broken camera leaves an audio-only stream.
 */
export async function openLocalMedia(
  callTransport: CallTransport,
  permissions: Permissions,
  signal: AbortSignal,
): Promise<LocalMedia | null> {
  const isMicrophoneGranted = await permissions.requestPermission('microphone');
  if (!isMicrophoneGranted || signal.aborted) return null;
  const isCameraGranted = await permissions.requestPermission('camera');
  if (signal.aborted) return null;
  if (isCameraGranted) return openCameraWithFallback(callTransport);
  return { stream: await callTransport.openLocalStream(null), cameraStatus: 'denied' };
}

async function openCameraWithFallback(callTransport: CallTransport): Promise<LocalMedia> {
  try {
    const stream = await callTransport.openLocalStream('user');
    return { stream, cameraStatus: stream.getVideoTracks().length > 0 ? 'on' : 'unavailable' };
  } catch (error) {
    reportError('Opening the camera', error);
    return { stream: await callTransport.openLocalStream(null), cameraStatus: 'unavailable' };
  }
}
