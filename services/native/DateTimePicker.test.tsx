import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { lightTheme } from '@/constants/theme';
import { IsCoveredContext } from '@/context/LockContext';

import type { DateTimePickerProps } from '../dateTimePicker';
import { NativeDateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date(1941, 2, 4);
const CHANGE_EVENT = { nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 0 } };
const openDialog = jest.mocked(DateTimePickerAndroid.open);

function Providers({ children }: PropsWithChildren) {
  return (
    <NavigationContainer>
      <PaperProvider theme={lightTheme}>{children}</PaperProvider>
    </NavigationContainer>
  );
}

function renderPicker() {
  const props: DateTimePickerProps = {
    mode: 'date',
    title: 'Date of birth',
    value: new Date(1950, 0, 1),
    maximumDate: new Date(2020, 0, 1),
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  render(<NativeDateTimePicker {...props} />, { wrapper: Providers });
  return props;
}

describe('on Android', () => {
  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  afterEach(() => jest.restoreAllMocks());

  test('opens the dialog with the value and its limit', () => {
    const { value, maximumDate } = renderPicker();

    expect(openDialog).toHaveBeenCalledWith(expect.objectContaining({ mode: 'date', value, maximumDate }));
  });

  test('cancels when the lock covers its screen, because the dialog is above the lock', () => {
    const props = renderPicker();

    screen.rerender(
      <IsCoveredContext value>
        <NativeDateTimePicker {...props} />
      </IsCoveredContext>,
    );

    expect(props.onCancel).toHaveBeenCalled();
  });

  test('confirms through the latest callback without reopening the dialog', () => {
    const props = renderPicker();
    const onConfirm = jest.fn();
    screen.rerender(<NativeDateTimePicker {...props} onConfirm={onConfirm} />);

    openDialog.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, SELECTED_DATE);

    expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test('cancels when the dialog is dismissed', () => {
    const { onCancel } = renderPicker();

    openDialog.mock.lastCall?.[0].onDismiss?.();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    renderPicker();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  afterEach(() => jest.restoreAllMocks());

  function selectDate() {
    fireEvent(screen.UNSAFE_getByProps({ display: 'spinner' }), 'valueChange', CHANGE_EVENT, SELECTED_DATE);
  }

  test('does not confirm while the spinner turns', () => {
    const { onConfirm } = renderPicker();

    selectDate();

    expect(onConfirm).not.toHaveBeenCalled();
  });

  test("Done confirms the spinner's value", () => {
    const { onConfirm } = renderPicker();
    selectDate();

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });
});
