import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildOrganization, buildUser } from '@/test/builders';
import { buildCallRequest } from '@/test/callBuilders';
import { pressControl, renderApp } from '@/test/renderApp';

test('saves the unit preference', async () => {
  const { user } = await renderApp();
  await pressControl('Settings', 'tab');

  await pressControl('Metric (°C, kg)', 'radio');

  await waitFor(() => expect(user.unitSystem).toBe('metric'));
});

test('keeps the previous units when saving fails', async () => {
  const { api } = await renderApp();
  await pressControl('Settings', 'tab');
  api.setFault({ type: 'error', status: 503, code: 'service_unavailable', requestPrefix: 'PATCH' });

  await pressControl('Metric (°C, kg)', 'radio');

  expect(await screen.findByText(/not answering right now/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'US (°F, lb)' })).toBeChecked();
});

test('shows a suspended organization as read-only', async () => {
  await renderApp({ organization: buildOrganization({ status: 'suspended' }) });

  await pressControl('Settings', 'tab');

  expect(await screen.findByText('Subscription inactive, contact your administrator')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Metric (°C, kg)' })).toBeDisabled();
});

test('dials support', async () => {
  const { services } = await renderApp();
  await pressControl('Settings', 'tab');

  await pressControl(/Call support/);

  await waitFor(() => expect(services.dialer.dialedNumbers).toEqual(['+12165550100']));
});

test('shows the number to dial on a device without a telephone', async () => {
  const { services } = await renderApp();
  services.dialer.hasTelephone = false;
  await pressControl('Settings', 'tab');

  await pressControl(/Call support/);

  expect(await screen.findByText(/Dial \(216\) 555-0100 from a phone/)).toBeOnTheScreen();
});

test('shows the address to write to on a device without a mail app', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No handler for mailto'));
  await renderApp();
  await pressControl('Settings', 'tab');

  await pressControl(/Email support/);

  expect(await screen.findByText(/Write to support@example.org from another/)).toBeOnTheScreen();
});

test('warns before signing out with an open request', async () => {
  const user = buildUser();
  await renderApp({ user, callRequests: [buildCallRequest({ requester: user })] });
  await pressControl('Settings', 'tab');

  await pressControl('Sign out');

  expect(await screen.findByText(/Your request is still open/)).toBeOnTheScreen();
});
