import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { PermissionDenied } from '@/components/PermissionDenied';
import { SCREEN_GUTTER } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePermissionGrant } from '@/hooks/usePermissionGrant';
import { translate } from '@/lib/i18n';

interface MicrophoneDeniedProps {
  onRetry: () => void;
  /** The button that dials the other side. */
  children: ReactNode;
}

/** Fills the video area. Retry shows the system's prompt again where Android still allows that. */
export function MicrophoneDenied({ onRetry, children }: MicrophoneDeniedProps) {
  usePermissionGrant('microphone', onRetry);
  useAnnouncement(translate('device.denied.microphone.title'));

  return (
    <ScrollView contentContainerStyle={styles.scroller}>
      <View style={styles.content}>
        <PermissionDenied permission="microphone">
          <Button isCompact variant="secondary" label={translate('common.retry')} onPress={onRetry} />
        </PermissionDenied>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SCREEN_GUTTER },
  content: { width: '100%', maxWidth: 380, gap: 12 },
});
