export const notifications = {
  title: 'Notifications',
  bellUnread: 'Notifications, %{count} unread',
  unread: 'Unread',
  unreadCount: '%{count} unread',
  markAllRead: 'Mark all read',
  emptyTitle: 'No notifications',
  emptyMessage: 'When a call is missed, a request is escalated or your note is signed, you will see it here.',
  types: {
    request_missed: 'No one answered',
    request_escalated: 'Request escalated',
    offer_missed: 'You missed a call',
    site_call_missed: 'Missed call from a clinician',
    encounter_signed: 'Note signed',
    encounter_amended: 'Note amended',
  },
  deniedTitle: 'Notifications are off',
  deniedMessage: 'Calls will not ring while Tendline is closed.',
};
