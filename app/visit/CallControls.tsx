import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { CallButton } from '@/components/CallButton';
import { IconButton } from '@/components/IconButton';
import { isCallActive, type CallSession, type CallState } from '@/lib/calls/callSession';
import { translate } from '@/lib/i18n';

import { CameraBanner } from './CameraBanner';

interface CallControlsProps {
  session: CallSession;
  state: CallState;
  isChartOpen: boolean;
  /** Absent when the call is not about a patient. */
  onToggleChart: (() => void) | undefined;
  onEnd: () => void;
}

export function CallControls({ session, state, isChartOpen, onToggleChart, onEnd }: CallControlsProps) {
  const cameraSwitch = useMutation({ mutationFn: session.switchCamera });
  const cameraStatus = isCallActive(state) ? state.localMedia.cameraStatus : null;
  const isMuted = isCallActive(state) && state.isMuted;

  return (
    <View style={styles.footer}>
      {cameraStatus && cameraStatus !== 'on' && (
        <CameraBanner cameraStatus={cameraStatus} onRetry={session.start} />
      )}
      {cameraSwitch.isError && (
        <Banner
          tone="warning"
          icon="camera-off"
          title={translate('visit.flipFailed')}
          trailing={
            <IconButton isPlain icon="x" label={translate('common.close')} onPress={cameraSwitch.reset} />
          }
        />
      )}
      <View style={styles.controls}>
        <CallButton
          icon={isMuted ? 'mic-off' : 'mic'}
          label={translate(isMuted ? 'visit.unmute' : 'visit.mute')}
          isActive={isMuted}
          isDisabled={!isCallActive(state)}
          onPress={() => session.setMuted(!isMuted)}
        />
        <CallButton
          icon="refresh-cw"
          label={translate('visit.flip')}
          isDisabled={cameraStatus !== 'on' || cameraSwitch.isPending}
          onPress={() => cameraSwitch.mutate()}
        />
        {onToggleChart && (
          <CallButton
            icon="clipboard"
            label={translate('visit.chart')}
            isActive={isChartOpen}
            onPress={onToggleChart}
          />
        )}
        <CallButton icon="phone-off" label={translate('visit.end')} fill="callEnd" onPress={onEnd} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 12, paddingHorizontal: 12, paddingVertical: 16 },
  controls: { flexDirection: 'row', justifyContent: 'center' },
});
