import { Banner } from '@/components/Banner';
import { TextButton } from '@/components/TextButton';
import { useServices } from '@/context/ServicesContext';
import { translate } from '@/lib/i18n';
import { reportError } from '@/lib/reportError';

import { useNotificationPermission } from './useNotificationPermission';

/** Renders nothing unless notifications are denied. */
export function NotificationPermissionBanner() {
  const { permissions } = useServices();
  if (useNotificationPermission() !== false) return null;
  return (
    <Banner
      tone="warning"
      icon="bell-off"
      title={translate('notifications.deniedTitle')}
      detail={translate('notifications.deniedMessage')}
      trailing={
        <TextButton
          label={translate('common.openSettings')}
          color="warning"
          onPress={() => {
            permissions.openSettings().catch((error: unknown) => reportError('openSettings', error));
          }}
        />
      }
    />
  );
}
