import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createQueryClient, invalidateByKey } from './queryClient';

test('fetches again when the data changes during the first fetch', async () => {
  const queryClient = createQueryClient();
  const queryFn = jest.fn().mockResolvedValueOnce('before').mockResolvedValue('after');
  const observer = new QueryObserver(queryClient, { queryKey: ['offers'], queryFn, gcTime: 0 });
  const unsubscribe = observer.subscribe(jest.fn());

  invalidateByKey(queryClient, ['offers']);

  await waitFor(() => expect(observer.getCurrentResult().data).toBe('after'));
  unsubscribe();
});
