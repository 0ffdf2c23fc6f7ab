import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { translate } from '@/lib/i18n';
import { reportError } from '@/lib/reportError';

import { Banner } from './Banner';
import { Button } from './Button';
import type { IconName } from './Icon';
import { StateCard } from './StateCard';
import { TextButton } from './TextButton';

const ICONS = {
  bluetooth: 'bluetooth',
  camera: 'video-off',
  microphone: 'mic-off',
  notifications: 'bell-off',
} satisfies Record<string, IconName>;

interface PermissionDeniedProps {
  permission: keyof typeof ICONS;
  /** A banner, for a screen that still works without the permission. */
  isCompact?: boolean;
  /** The card's other buttons: ways to go on without the permission. */
  children?: ReactNode;
}

/** Explains a denial and links to Settings. `usePermissionGrant` notices when the user has allowed it there. */
export function PermissionDenied({ permission, isCompact = false, children }: PermissionDeniedProps) {
  const { permissions } = useServices();
  const icon = ICONS[permission];
  const title = translate(`device.denied.${permission}.title`);
  const message = translate(`device.denied.${permission}.message`);
  const settingsLabel = translate('common.openSettings');

  function openSettings() {
    permissions.openSettings().catch((error: unknown) => reportError('Opening Settings', error));
  }

  if (isCompact) {
    const settingsButton = (
      <View style={styles.settingsButton}>
        <TextButton color="warning" label={settingsLabel} onPress={openSettings} />
      </View>
    );
    return <Banner tone="warning" icon={icon} title={title} detail={message} trailing={settingsButton} />;
  }
  return (
    <StateCard icon={icon} title={title} message={message}>
      {children}
      <Button isCompact label={settingsLabel} onPress={openSettings} />
    </StateCard>
  );
}

const styles = StyleSheet.create({ settingsButton: { marginLeft: 12 } });
