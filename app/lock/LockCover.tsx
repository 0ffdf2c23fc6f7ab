import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useOpenVisitId } from '@/app/calls/callNavigation';
import { IsCoveredContext, useIsLocked } from '@/context/LockContext';

import { LockScreen } from './LockScreen';
import { PinOffer } from './PinOffer';

interface LockCoverProps {
  shouldOfferPin: boolean;
  children: ReactNode;
}

/** Keeps `children` mounted, with their typed input, but out of view, touch and screen readers while locked. */
export function LockCover({ shouldOfferPin, children }: LockCoverProps) {
  const isLocked = useIsLocked();
  const isInVisit = useOpenVisitId() !== null;
  const [isOfferingPin, setIsOfferingPin] = useState(shouldOfferPin);
  // After a lock, whoever picks up the device could set the PIN. A visit must not wait for it.
  if (isOfferingPin && (isLocked || isInVisit)) setIsOfferingPin(false);

  const isCovered = isLocked || isOfferingPin;
  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);

  return (
    <>
      {/* `display: none` would discard the native views, and with them each scroll position. */}
      <View collapsable={false} aria-hidden={isCovered} style={[styles.content, isCovered && styles.covered]}>
        <IsCoveredContext value={isCovered}>{children}</IsCoveredContext>
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          <StatusBar style="dark" />
          <Portal.Host>
            {isLocked ? <LockScreen /> : <PinOffer onClose={() => setIsOfferingPin(false)} />}
          </Portal.Host>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
