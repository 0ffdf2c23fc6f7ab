export const history = {
  emptyTitle: 'No visits yet',
  emptyMessage: 'Every request and call is listed here, with how it ended.',
};
