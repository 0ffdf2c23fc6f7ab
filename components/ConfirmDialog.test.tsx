import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { lightTheme } from '@/constants/theme';

import { DiscardDialog } from './DiscardDialog';

test.each([
  { windowWidth: 1180, expectedWidth: 400 },
  { windowWidth: 320, expectedWidth: 280 },
])(
  'is $expectedWidth dp wide in an iOS window of $windowWidth dp',
  async ({ windowWidth, expectedWidth }) => {
    Dimensions.set({ window: { width: windowWidth, height: 820, scale: 2, fontScale: 1 } });

    render(
      <PaperProvider theme={lightTheme}>
        <DiscardDialog onConfirm={jest.fn()} onCancel={jest.fn()} />
      </PaperProvider>,
    );

    expect(await screen.findByTestId('modal-surface-outer-layer')).toHaveStyle({ width: expectedWidth });
  },
);
