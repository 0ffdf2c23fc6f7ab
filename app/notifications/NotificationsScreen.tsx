import type { ScreenProps } from '@/app/navigation/routes';
import { ErrorBanner } from '@/components/ErrorBanner';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateCard } from '@/components/StateCard';
import { TextButton } from '@/components/TextButton';
import type { Notification } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

import { NotificationPermissionBanner } from './NotificationPermissionBanner';
import { NotificationRow } from './NotificationRow';
import { useMarkNotificationsRead, useNotifications, useUnreadCount } from './queries';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const notificationsQuery = useNotifications();
  const unreadCount = useUnreadCount();
  const markRead = useMarkNotificationsRead();
  const hasUnread = unreadCount > 0;

  function openNotification({ id, callRequestId, readAt }: Notification) {
    if (readAt === null) markRead.mutate({ ids: [id] });
    navigation.navigate('CallStatus', { callRequestId });
  }

  return (
    <ScreenFrame
      header={
        <>
          <ScreenHeader
            title={translate('notifications.title')}
            subtitle={hasUnread ? translate('notifications.unreadCount', { count: unreadCount }) : undefined}
            trailing={
              hasUnread && (
                <TextButton
                  label={translate('notifications.markAllRead')}
                  onPress={() => markRead.mutate({})}
                />
              )
            }
          />
          <ErrorBanner error={markRead.error} />
        </>
      }
    >
      <PagedList
        query={notificationsQuery}
        header={<NotificationPermissionBanner />}
        renderRow={(notification) => (
          <NotificationRow notification={notification} onPress={() => openNotification(notification)} />
        )}
        emptyState={
          <StateCard
            icon="bell"
            title={translate('notifications.emptyTitle')}
            message={translate('notifications.emptyMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}
