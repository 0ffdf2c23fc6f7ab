import { act } from '@testing-library/react-native';
import pull from 'lodash/pull';
import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Call it before rendering. Returns a function that presses Android's back button. */
export function mockAndroidBack(): () => Promise<void> {
  const listeners: BackListener[] = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.unshift(listener);
    return { remove: () => void pull(listeners, listener) };
  });

  // React Native calls the newest listener first, and stops at one that returns true.
  return async () => {
    await act(async () =>
      listeners.some((listener) => listener({ type: 'hardwareBackPress', timeStamp: 0 })),
    );
  };
}
