import { screen } from '@testing-library/react-native';

import type { CallRequest } from '@/lib/api/types';
import { buildCallRequest } from '@/test/callBuilders';
import { pressControl, renderApp } from '@/test/renderApp';

function buildPastRequest(overrides?: Partial<CallRequest>) {
  const endedAt = new Date().toISOString();
  return buildCallRequest({ status: 'cancelled', endedAt, allowedActions: [], ...overrides });
}

test('explains an empty history', async () => {
  await renderApp();

  await pressControl('Visits', 'tab');

  expect(await screen.findByText('No visits yet')).toBeOnTheScreen();
});

test('lists a past request with its patient and outcome', async () => {
  await renderApp({ callRequests: [buildPastRequest()] });

  await pressControl('Visits', 'tab');

  expect(await screen.findByRole('button', { name: /Alvarez, Rosa/ })).toHaveTextContent(/Cancelled/);
});

test('names the facility of a call without a patient', async () => {
  await renderApp({ callRequests: [buildPastRequest({ direction: 'clinician_to_site', patient: null })] });

  await pressControl('Visits', 'tab');

  expect(await screen.findByRole('button', { name: /Maple Grove/ })).toBeOnTheScreen();
});
