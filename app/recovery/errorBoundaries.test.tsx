import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect, type ReactNode } from 'react';
import { Button, Text } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { ScreenPortal } from '@/components/ScreenPortal';
import { lightTheme } from '@/constants/theme';
import { setCrashReporter } from '@/lib/reportError';

import { AppErrorBoundary } from './AppErrorBoundary';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

const Stack = createNativeStackNavigator();
const captureError = jest.fn();
const onVisitUnmount = jest.fn();
let isBroken: boolean;

function Chart() {
  if (isBroken) throw new TypeError('chart is undefined');
  return <Text>Chart</Text>;
}

function Visit() {
  const navigation = useNavigation();
  useEffect(() => onVisitUnmount, []);
  return (
    <Button title="Open" accessibilityLabel="Open" onPress={() => navigation.navigate('Notifications')} />
  );
}

function openScreenAboveVisit(content: ReactNode) {
  render(
    <PaperProvider theme={lightTheme}>
      <NavigationContainer>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
        >
          <Stack.Screen name="Visit" component={Visit} />
          <Stack.Screen name="Notifications">{() => content}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </PaperProvider>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
}

beforeEach(() => {
  isBroken = true;
  jest.clearAllMocks();
  setCrashReporter({ captureError });
  // React and reportError both log the expected failure.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

describe('a screen that fails', () => {
  test.each([
    ['in its content', <Chart key="content" />],
    [
      'in a sheet',
      <ScreenPortal key="sheet">
        <Chart />
      </ScreenPortal>,
    ],
  ])('%s leaves the visit below it running', async (_description, content) => {
    openScreenAboveVisit(content);

    await screen.findByText('This screen ran into a problem');

    expect(onVisitUnmount).not.toHaveBeenCalled();
  });

  test('is reported', async () => {
    openScreenAboveVisit(<Chart />);

    await screen.findByText('This screen ran into a problem');

    expect(captureError).toHaveBeenCalledWith('Rendering a screen', expect.any(TypeError));
  });

  test('renders again after Retry', async () => {
    openScreenAboveVisit(<Chart />);
    isBroken = false;

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Chart')).toBeOnTheScreen();
  });

  test('can be left', async () => {
    openScreenAboveVisit(<Chart />);

    fireEvent.press(await screen.findByRole('button', { name: 'Go back' }));

    expect(await screen.findByRole('button', { name: 'Open' })).toBeOnTheScreen();
  });
});

test('an app that fails outside its providers can be restarted', async () => {
  render(
    <AppErrorBoundary>
      <Chart />
    </AppErrorBoundary>,
  );
  isBroken = false;

  fireEvent.press(await screen.findByRole('button', { name: 'Restart Tendline' }));

  expect(await screen.findByText('Chart')).toBeOnTheScreen();
});
