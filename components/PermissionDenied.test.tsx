import { fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { lightTheme } from '@/constants/theme';
import { ServicesContext } from '@/context/ServicesContext';
import { createFakeServices } from '@/test/fakeServices';

import { PermissionDenied } from './PermissionDenied';

describe.each([false, true])('with isCompact=%s', (isCompact) => {
  test.each([
    ['bluetooth', /You can still type readings/],
    ['camera', /You can still be heard/],
    ['microphone', /Nobody can hear you/],
    ['notifications', /Calls will not ring/],
  ] as const)('explains a denial of %s, with a link to Settings', async (permission, expectedText) => {
    const services = createFakeServices('https://api.example.test');
    render(
      <ServicesContext value={services}>
        <PaperProvider theme={lightTheme}>
          <PermissionDenied permission={permission} isCompact={isCompact} />
        </PaperProvider>
      </ServicesContext>,
    );

    fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(services.permissions.openSettingsCount).toBe(1);
  });
});
