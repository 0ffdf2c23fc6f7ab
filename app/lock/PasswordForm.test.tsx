import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { lightTheme } from '@/constants/theme';

import { PasswordForm } from './PasswordForm';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [59_999, 'secret'],
  [60_000, ''],
])('%i ms after the last keystroke, the password is "%s"', async (idleMs, expectedValue) => {
  render(
    <PaperProvider theme={lightTheme}>
      <PasswordForm submitLabel="Unlock" onSubmit={jest.fn()} />
    </PaperProvider>,
  );
  await act(async () => fireEvent.changeText(screen.getByLabelText('Password'), 'secret'));

  await act(() => jest.advanceTimersByTimeAsync(idleMs));

  expect(screen.getByLabelText('Password')).toHaveDisplayValue(expectedValue);
});
