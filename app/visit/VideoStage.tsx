import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Tag } from '@/components/Tag';
import { useColors } from '@/hooks/useColors';
import type { CallRequest } from '@/lib/api/types';
import { isCallActive, type ActiveCallState, type CallState } from '@/lib/calls/callSession';
import { translate } from '@/lib/i18n';

import { CallStateNotice } from './CallStateNotice';
import { FlaggedVitals } from './FlaggedVitals';
import { RemoteVideo, SelfVideo } from './VideoViews';

export function StageBackground({ children }: { children: ReactNode }) {
  const colors = useColors();
  return (
    <LinearGradient colors={[colors.callControl, colors.tones.inverse.container]} style={styles.stage}>
      {children}
    </LinearGradient>
  );
}

interface VideoStageProps {
  callRequest: CallRequest;
  state: CallState;
  onRetry: () => void;
}

export function VideoStage({ callRequest, state, onRetry }: VideoStageProps) {
  const remoteMedia = isCallActive(state) ? state.remoteMedia : null;
  const isRemoteVideoShown = state.status === 'connected' && remoteMedia?.hasVideo;
  const { width, height } = useWindowDimensions();
  // In portrait, a notice has no room beside the overlay and goes below it.
  const isOverlayFloating = isRemoteVideoShown || width > height;
  return (
    <StageBackground>
      {/* It stays mounted for an audio-only peer and during a brief drop, so that its state and sound persist. */}
      {remoteMedia && (
        <View aria-hidden={!isRemoteVideoShown} style={isRemoteVideoShown ? styles.stage : styles.hidden}>
          <RemoteVideo stream={remoteMedia.stream} />
        </View>
      )}
      {isCallActive(state) && (
        <View style={isOverlayFloating && styles.floating}>
          <StageOverlay patientId={callRequest.patient?.id} state={state} />
        </View>
      )}
      {!isRemoteVideoShown && <CallStateNotice callRequest={callRequest} state={state} onRetry={onRetry} />}
    </StageBackground>
  );
}

function StageOverlay({ patientId, state }: { patientId: string | undefined; state: ActiveCallState }) {
  const { localMedia, cameraFacing, isMuted } = state;
  return (
    <View style={styles.overlay}>
      <View style={styles.tags}>
        {patientId && <FlaggedVitals patientId={patientId} />}
        {isMuted && <Tag tone="inverse" icon="mic-off" label={translate('visit.muted')} />}
      </View>
      {localMedia.cameraStatus === 'on' && (
        <SelfVideo stream={localMedia.stream} isMirrored={cameraFacing === 'user'} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  hidden: { display: 'none' },
  floating: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
  overlay: { flexDirection: 'row', gap: 8, paddingHorizontal: 12, paddingTop: 12 },
  tags: { flex: 1, alignItems: 'flex-start', gap: 6 },
});
