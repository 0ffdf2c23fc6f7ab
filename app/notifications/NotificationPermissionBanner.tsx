import { PermissionDenied } from '@/components/PermissionDenied';

import { useNotificationPermission } from './useNotificationPermission';

/** Renders nothing unless notifications are denied. */
export function NotificationPermissionBanner() {
  if (useNotificationPermission() !== false) return null;
  return <PermissionDenied permission="notifications" isCompact />;
}
