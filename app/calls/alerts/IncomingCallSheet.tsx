import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CallButton } from '@/components/CallButton';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Row } from '@/components/Row';
import { getColumnStyle } from '@/components/ScreenFrame';
import { Text } from '@/components/Text';
import { useIsLocked } from '@/context/LockContext';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import type { CallAlert } from '@/lib/calls/callAlerts';
import { getRemainingSeconds } from '@/lib/calls/callStage';
import { translate } from '@/lib/i18n';

import { useOpenVisitId } from '../callNavigation';
import { useServerNow } from '../useServerNow';
import { IncomingCallDetails } from './IncomingCallDetails';
import { LockedCallDetails } from './LockedCallDetails';
import { useDismissCallNotifications } from './useDismissCallNotifications';
import { useRinger } from './useRinger';

const SNAP_POINTS = ['100%'];

interface IncomingCallSheetProps {
  /** An offer, or the user's own request that was accepted. */
  alert: CallAlert;
  error: Error | null;
  isAccepting: boolean;
  onAccept: () => void;
  onDecline: () => void;
}

/** Covers the app and rings while it is mounted. */
export function IncomingCallSheet({
  alert,
  error,
  isAccepting,
  onAccept,
  onDecline,
}: IncomingCallSheetProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const dismissNotifications = useDismissCallNotifications();
  const isInForeground = useIsInForeground();
  const isLocked = useIsLocked();
  const { id, urgency } = alert.callRequest;
  const isOffer = alert.kind === 'offer';
  const isInOtherVisit = useOpenVisitId() !== null && !isOffer;
  const title = translate(isOffer ? 'calls.incoming.title' : 'calls.incoming.joinTitle');

  useRinger();
  useAnnouncement(title);
  // Back must neither answer the call nor leave the screen underneath.
  useAndroidBack(() => undefined);
  useEffect(() => Keyboard.dismiss(), []);
  // The notification's ringtone would play on top of the app's own.
  useEffect(() => {
    if (isInForeground) dismissNotifications(id);
  }, [isInForeground, dismissNotifications, id]);
  useEffect(() => () => dismissNotifications(id), [dismissNotifications, id]);

  return (
    <View role="alertdialog" aria-modal aria-label={title} style={styles.overlay}>
      <StatusBar style="light" />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={SNAP_POINTS}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        handleComponent={null}
        backgroundComponent={GradientBackground}
      >
        <View
          style={[
            styles.content,
            { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
          ]}
        >
          <ScrollView contentContainerStyle={[getColumnStyle(), styles.details]}>
            {isLocked ? (
              <LockedCallDetails title={title} urgency={urgency} />
            ) : (
              <IncomingCallDetails alert={alert} />
            )}
          </ScrollView>
          <View style={[getColumnStyle(), styles.footer]}>
            <ErrorBanner error={error} />
            {isInOtherVisit && (
              <Text variant="label" color="onCallWarning" isCentered>
                {translate('calls.incoming.endsCurrentVisit')}
              </Text>
            )}
            <Countdown alert={alert} />
            <Row gap={0} style={styles.buttons}>
              <CallButton
                size="large"
                icon="x"
                fill={isOffer ? 'callEnd' : 'callControl'}
                label={translate(isOffer ? 'calls.actions.decline' : 'common.notNow')}
                isDisabled={isAccepting}
                onPress={onDecline}
              />
              <CallButton
                size="large"
                icon="video"
                fill="callAccept"
                label={translate(isOffer ? 'calls.actions.accept' : 'calls.incoming.join')}
                isDisabled={isInOtherVisit}
                isLoading={isAccepting}
                onPress={onAccept}
              />
            </Row>
          </View>
        </View>
      </BottomSheet>
    </View>
  );
}

function GradientBackground({ style }: BottomSheetBackgroundProps) {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.callGradientStart, colors.callBackground]}
      locations={[0, 0.6]}
      style={style}
    />
  );
}

function Countdown({ alert: { kind, expiresAt, callRequest } }: { alert: CallAlert }) {
  const nowMs = useServerNow();
  if (!expiresAt) return null;
  const phrase = kind === 'join' ? 'join' : callRequest.direction;
  return (
    <Text role="timer" variant="caption" color="onCallSecondary" isCentered isTabular>
      {translate(`calls.incoming.countdowns.${phrase}`, { seconds: getRemainingSeconds(expiresAt, nowMs) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  content: { flex: 1 },
  details: { flexGrow: 1, justifyContent: 'center', gap: 12, paddingVertical: 16 },
  footer: { gap: 16, paddingTop: 8, paddingBottom: 28 },
  buttons: { justifyContent: 'center', alignItems: 'flex-start' },
});
