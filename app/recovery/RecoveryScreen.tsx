import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Logo } from '@/components/Logo';
import { getColumnStyle, ScreenFrame, useBottomInset } from '@/components/ScreenFrame';
import { StateCard } from '@/components/StateCard';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { translate } from '@/lib/i18n';

interface RecoveryScreenProps {
  title: string;
  /** The buttons that recover. */
  children: ReactNode;
}

/** Reads no session or service, because either may be what failed. */
export function RecoveryScreen({ title, children }: RecoveryScreenProps) {
  const bottomInset = useBottomInset();
  useAnnouncement(title);

  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={[styles.scroller, { paddingBottom: bottomInset }]}>
        <View style={[getColumnStyle(), styles.content]}>
          <View style={styles.logo}>
            <Logo size={44} />
          </View>
          <StateCard
            tone="warning"
            icon="alert-triangle"
            title={title}
            message={translate('device.recovery.message')}
          >
            {children}
          </StateCard>
          <Text variant="caption" isCentered>
            {translate('device.recovery.emergency')}
          </Text>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 1, justifyContent: 'center' },
  content: { maxWidth: 480, gap: 20, paddingVertical: 24 },
  logo: { alignItems: 'center' },
});
