import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Tells the listeners that are still subscribed to React Native's AppState mock. */
export async function setAppState(appState: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter((_call, index) => results[index]?.value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  AppState.currentState = appState;
  await act(async () => listeners.forEach((listener) => listener(appState)));
}
