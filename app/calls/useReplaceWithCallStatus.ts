import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Replaces the calling screen with a request's status, even if a visit room has opened above it. */
export function useReplaceWithCallStatus(): (callRequestId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    (callRequestId) =>
      // Without a `target`, the action replaces the top screen.
      navigation.dispatch(({ key }) => ({
        ...StackActions.replace('CallStatus', { callRequestId }),
        target: key,
      })),
    [navigation],
  );
}
