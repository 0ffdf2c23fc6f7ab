import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { lightColors } from '@/constants/colors';
import { BORDER_WIDTH, SCREEN_GUTTER } from '@/constants/layout';
import { lightTheme } from '@/constants/theme';

import { FAULT_MODES, type FaultMode } from '../faultModes';
import type { FakeSubscriptionStatus } from '../stand-ins/FakeSubscriptionStatus';
import { useFaultMode } from './useFaultMode';
import { usePanelToggle } from './usePanelToggle';

const MODE_TEXTS: Record<FaultMode, { label: string; effect: string }> = {
  none: { label: 'Normal', effect: 'Requests pass unchanged.' },
  delay: { label: 'Delay', effect: 'Every request waits 3 seconds.' },
  '401': { label: '401', effect: 'The next request ends the session.' },
  '403': { label: '403', effect: 'Writes are refused as suspended.' },
  '503': { label: '503', effect: 'The server is unavailable.' },
  airplane: { label: 'Airplane mode', effect: 'Every connection is cut.' },
};

interface PanelLayoutProps {
  apiUrl: string;
  subscriptionStatus: FakeSubscriptionStatus;
  children: ReactNode;
}

/** Docks the development panel above the app, which shrinks to fit. It stays open while anything is forced. */
export function PanelLayout({ apiUrl, subscriptionStatus, children }: PanelLayoutProps) {
  const { isOpen, closePanel } = usePanelToggle();
  const { mode, hasFailed, changeMode } = useFaultMode(apiUrl);
  const isSuspended =
    useSyncExternalStore(subscriptionStatus.subscribe, subscriptionStatus.getForcedState) === 'suspended';

  function resetAndClose() {
    subscriptionStatus.forceState(null);
    if (mode !== 'none') void changeMode('none');
    closePanel();
  }

  const panel = (
    <ThemeProvider theme={lightTheme}>
      <SafeAreaView edges={['top', 'left', 'right']} aria-label="Development panel" style={styles.panel}>
        <Row>
          <View style={styles.fill}>
            <Text variant="label">Development panel</Text>
            <Text variant="caption" color={hasFailed ? 'critical' : 'secondaryText'}>
              {hasFailed ? 'The fault proxy did not answer.' : MODE_TEXTS[mode].effect}
            </Text>
          </View>
          <IconButton icon="x" label="Reset and close the panel" onPress={resetAndClose} />
        </Row>
        <Row gap={6} isWrapping>
          {FAULT_MODES.map((option) => (
            <Chip
              key={option}
              label={MODE_TEXTS[option].label}
              isSelected={option === mode}
              onPress={() => void changeMode(option)}
            />
          ))}
          <Chip
            role="checkbox"
            icon="lock"
            label="Suspended"
            isSelected={isSuspended}
            onPress={() => subscriptionStatus.forceState(isSuspended ? null : 'suspended')}
          />
        </Row>
      </SafeAreaView>
    </ThemeProvider>
  );

  return (
    <SafeAreaProvider>
      {(isOpen || mode !== 'none') && panel}
      <View style={styles.fill}>{children}</View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: {
    gap: 6,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: 8,
    backgroundColor: lightColors.tones.neutral.container,
    borderBottomColor: lightColors.tones.neutral.border,
    borderBottomWidth: BORDER_WIDTH,
  },
});
