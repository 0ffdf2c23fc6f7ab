import { createQueryClient } from '@/lib/api/queryClient';

import { createSession } from './createSession';

jest.mock('@/lib/realtime/socket', () => ({ createSocket: jest.fn(), maintainConnection: () => jest.fn() }));

test('drops a response that arrives after the session has closed', () => {
  jest.useFakeTimers();
  const queryClient = createQueryClient();
  const closeSession = createSession(
    'https://api.test',
    { token: 'token', queryClient },
    jest.fn(),
  ).connect();
  closeSession();

  queryClient.setQueryData(['patient'], { familyName: 'Alvarez' });
  jest.advanceTimersByTime(0);

  expect(queryClient.getQueryData(['patient'])).toBeUndefined();
});
