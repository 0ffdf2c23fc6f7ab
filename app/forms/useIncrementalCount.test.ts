import { renderHook, waitFor } from '@testing-library/react-native';

import { useIncrementalCount } from './useIncrementalCount';

test('starts with a small part of 300 rows', () => {
  const { result } = renderHook(() => useIncrementalCount(300));

  expect(result.current).toBe(12);
});

test('reaches every row', async () => {
  const { result } = renderHook(() => useIncrementalCount(300));

  await waitFor(() => expect(result.current).toBeGreaterThanOrEqual(300));
});
