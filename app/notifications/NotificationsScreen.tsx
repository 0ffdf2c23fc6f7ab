import type { ScreenProps } from '@/app/navigation/routes';
import { ErrorBanner } from '@/components/ErrorBanner';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Row';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateCard } from '@/components/StateCard';
import { Text } from '@/components/Text';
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

  function openNotification({ id, callRequestId, encounterId, readAt }: Notification) {
    if (readAt === null) markRead.mutate({ ids: [id] });
    if (encounterId) navigation.navigate('Encounter', { encounterId });
    else if (callRequestId) navigation.navigate('CallStatus', { callRequestId });
  }

  return (
    <ScreenFrame
      header={
        <>
          <ScreenHeader title={translate('notifications.title')} />
          {unreadCount > 0 && (
            <Row isSpread isWrapping>
              <Text variant="overline">{translate('notifications.unreadCount', { count: unreadCount })}</Text>
              <TextButton
                label={translate('notifications.markAllRead')}
                onPress={() => markRead.mutate({})}
              />
            </Row>
          )}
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
