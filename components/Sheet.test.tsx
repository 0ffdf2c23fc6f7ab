import BottomSheet from '@gorhom/bottom-sheet';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { PaperProvider, Portal } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { lightTheme } from '@/constants/theme';

import { Sheet } from './Sheet';
import { Text } from './Text';

type Routes = { Form: undefined; Room: undefined };

const Stack = createNativeStackNavigator<Routes>();
const WINDOW_INSETS = { top: 59, right: 0, bottom: 34, left: 0 };

function FormScreen() {
  return (
    <SafeAreaInsetsContext value={{ ...WINDOW_INSETS, top: 0 }}>
      <Sheet title="Facility" onClose={jest.fn()}>
        <Text>Maple Grove</Text>
      </Sheet>
    </SafeAreaInsetsContext>
  );
}

async function renderSheet() {
  const navigation = createNavigationContainerRef<Routes>();
  render(
    <PaperProvider theme={lightTheme}>
      <SafeAreaInsetsContext value={WINDOW_INSETS}>
        <NavigationContainer ref={navigation}>
          <Portal.Host>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Form" component={FormScreen} />
              <Stack.Screen name="Room">{() => null}</Stack.Screen>
            </Stack.Navigator>
          </Portal.Host>
        </NavigationContainer>
      </SafeAreaInsetsContext>
    </PaperProvider>,
  );
  await screen.findByLabelText('Facility');
  return navigation;
}

test('stays below the status bar when its screen has no top inset', async () => {
  await renderSheet();

  expect(screen.UNSAFE_getByType(BottomSheet).props.topInset).toBeGreaterThan(WINDOW_INSETS.top);
});

test('does not cover a screen that opens above its own', async () => {
  const navigation = await renderSheet();

  await act(async () => navigation.navigate('Room'));

  expect(screen.queryByLabelText('Facility')).not.toBeOnTheScreen();
});

test('returns with its screen', async () => {
  const navigation = await renderSheet();
  await act(async () => navigation.navigate('Room'));

  await act(async () => navigation.goBack());

  expect(screen.getByLabelText('Facility')).toBeOnTheScreen();
});
