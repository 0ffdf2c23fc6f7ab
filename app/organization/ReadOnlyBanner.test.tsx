import { act, screen } from '@testing-library/react-native';

import { buildOrganization } from '@/test/builders';
import { renderApp } from '@/test/renderApp';

const READ_ONLY_MESSAGE = 'Subscription inactive, contact your administrator';

test('appears when SubscriptionStatus returns suspended', async () => {
  const { services } = await renderApp();

  act(() => services.subscriptionStatus.forceState('suspended'));

  expect(await screen.findByText(READ_ONLY_MESSAGE)).toBeOnTheScreen();
});

test('disappears when SubscriptionStatus returns active again', async () => {
  const { services } = await renderApp({ organization: buildOrganization({ status: 'suspended' }) });
  await screen.findByText(READ_ONLY_MESSAGE);

  act(() => services.subscriptionStatus.forceState('active'));

  expect(screen.queryByText(READ_ONLY_MESSAGE)).toBeNull();
});
