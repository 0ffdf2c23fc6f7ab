import '@testing-library/react-native/dont-cleanup-after-each';

import { notifyManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';

// Screens wait for real HTTP responses from the fake API.
configure({ asyncUtilTimeout: 10_000 });
// Those responses arrive between a test's steps, where React expects updates inside act().
notifyManager.setNotifyFunction((notify) => act(notify));
// The library's own cleanup first yields to the event loop, where timers and responses would render outside act().
afterEach(cleanupAsync);

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);
