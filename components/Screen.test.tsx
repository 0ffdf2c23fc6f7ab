import { render, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { lightTheme } from '@/constants/theme';

import { Screen } from './Screen';
import { Text } from './Text';

test.each([
  { title: 'rides above the keyboard in portrait', height: 667, fontScale: 1, isSticky: true },
  { title: 'stays behind the keyboard in landscape', height: 390, fontScale: 1, isSticky: false },
  { title: 'stays behind the keyboard at 200% font size', height: 844, fontScale: 2, isSticky: false },
])('the footer $title', async ({ height, fontScale, isSticky }) => {
  Dimensions.set({ window: { width: 667, height, scale: 2, fontScale } });

  render(
    <PaperProvider theme={lightTheme}>
      <Screen footer={<Text>Save</Text>}>{null}</Screen>
    </PaperProvider>,
  );
  await screen.findByText('Save');

  const stickyView = screen.UNSAFE_getByProps({ enabled: isSticky });
  expect(within(stickyView).getByText('Save')).toBeOnTheScreen();
});
