import { createQueryClient } from '@/lib/api/queryClient';

import { createConnection } from './createConnection';

jest.mock('@/lib/realtime/socket', () => ({ createSocket: jest.fn(), maintainConnection: () => jest.fn() }));

test('drops a response that arrives after the session has closed', () => {
  jest.useFakeTimers();
  const queryClient = createQueryClient();
  const closeSession = createConnection(
    'https://api.test',
    { token: 'token', queryClient },
    { expireToken: jest.fn() },
  ).connect();
  closeSession();

  queryClient.setQueryData(['patient'], { familyName: 'Alvarez' });
  jest.advanceTimersByTime(0);

  expect(queryClient.getQueryData(['patient'])).toBeUndefined();
});
