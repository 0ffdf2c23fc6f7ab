import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import {
  buildAdmin,
  buildClinician,
  buildFacility,
  buildOrganization,
  buildPatient,
  buildReading,
} from '@/test/builders';
import { pressControl, renderApp, restartApp } from '@/test/renderApp';

const alvarez = buildPatient();
const bennett = buildPatient({ givenName: 'Walter', familyName: 'Bennett', mrn: '19877', unit: 'West' });

async function renderList(options: Parameters<typeof renderApp>[0] = {}) {
  const environment = await renderApp({ patients: [alvarez, bennett], ...options });
  await pressControl('Patients', 'tab');
  return environment;
}

async function typeSearch(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Search patients'), text);
}

async function expectOnlyBennett() {
  await waitFor(() => expect(screen.queryByRole('button', { name: /Alvarez/ })).not.toBeOnTheScreen());
  expect(await screen.findByRole('button', { name: /Bennett/ })).toBeOnTheScreen();
}

test('describes a flagged reading in the row', async () => {
  await renderList({ vitals: [buildReading({ patientId: alvarez.id, value: 82, flag: 'critical' })] });

  expect(await screen.findByRole('button', { name: /Alvarez.*Critical SpO₂ 82 %/ })).toBeOnTheScreen();
});

test('searches as the user types', async () => {
  await renderList();

  await typeSearch('ben');

  await expectOnlyBennett();
});

test('keeps the previous rows while a search loads', async () => {
  const { api } = await renderList();
  await screen.findByRole('button', { name: /Alvarez/ });
  api.setFault({ type: 'delay', delayMs: 60_000, requestPrefix: 'GET /patients' });

  await typeSearch('ben');

  await waitFor(() => expect(api.getRequests('GET /patients').at(-1)?.query).toEqual({ search: 'ben' }));
  expect(screen.getByRole('button', { name: /Alvarez/ })).toBeOnTheScreen();
});

test('shows that a search is loading', async () => {
  const { api } = await renderList();
  await screen.findByRole('button', { name: /Alvarez/ });
  api.setFault({ type: 'delay', delayMs: 60_000, requestPrefix: 'GET /patients' });

  await typeSearch('ben');

  expect(await screen.findByLabelText('Searching')).toBeOnTheScreen();
});

test('tells a search without a match from an empty list', async () => {
  await renderList();

  await typeSearch('zimmerman');

  expect(await screen.findByText('No matching patients')).toBeOnTheScreen();
  expect(screen.queryByText('No patients yet')).toBeNull();
});

test('filters by unit', async () => {
  await renderList();

  await pressControl('West', 'checkbox');

  await expectOnlyBennett();
});

test('filters by facility', async () => {
  const otherFacility = buildFacility({ id: randomUUID(), name: 'Oak Terrace' });
  await renderList({
    user: buildAdmin(),
    facilities: [buildFacility(), otherFacility],
    patients: [alvarez, { ...bennett, facilityId: otherFacility.id }],
  });

  await pressControl('Facility, All facilities');
  await pressControl('Oak Terrace', 'radio');

  await expectOnlyBennett();
});

test('finds a patient outside the filter with one press', async () => {
  await renderList();
  await pressControl('West', 'checkbox');
  await typeSearch('alv');

  await pressControl('Look everywhere');

  expect(await screen.findByRole('button', { name: /Alvarez/ })).toBeOnTheScreen();
});

test('remembers the filter after a restart', async () => {
  const { services } = await renderList();
  await pressControl('West', 'checkbox');
  await expectOnlyBennett();

  await restartApp(services);
  await pressControl('Patients', 'tab');

  expect(await screen.findByRole('checkbox', { name: 'West' })).toBeChecked();
});

test('ignores a remembered unit that the facility no longer has', async () => {
  const { api, services } = await renderList();
  await pressControl('West', 'checkbox');
  await expectOnlyBennett();
  api.records.facilities = [buildFacility({ units: ['East'] })];

  await restartApp(services);
  await pressControl('Patients', 'tab');

  expect(await screen.findByRole('button', { name: /Alvarez/ })).toBeOnTheScreen();
});

test.each([
  ['a clinician', { user: buildClinician() }],
  ['a suspended organization', { organization: buildOrganization({ status: 'suspended' }) }],
])('offers no Add to %s', async (_description, options) => {
  await renderList({ patients: [], ...options });

  expect(await screen.findByText('No patients yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add' })).toBeNull();
});

test('says that the subscription of a suspended organization is inactive', async () => {
  await renderList({ organization: buildOrganization({ status: 'suspended' }) });

  expect(await screen.findByText('Subscription inactive, contact your administrator')).toBeOnTheScreen();
});

test('retries a failed load', async () => {
  const { api } = await renderList({
    prepare: ({ api }) => api.setFault({ type: 'disconnect', requestPrefix: 'GET /patients' }),
  });
  await screen.findByText('No connection');
  api.setFault(null);

  await pressControl('Retry');

  expect(await screen.findByRole('button', { name: /Alvarez/ })).toBeOnTheScreen();
});

test('removes the previous chart at once when a tablet selects another patient', async () => {
  await renderList({ device: 'tablet' });
  await pressControl(/Alvarez/);
  await screen.findByRole('heading', { name: 'Alvarez, Rosa' });

  fireEvent.press(screen.getByRole('button', { name: /Bennett/ }));

  expect(screen.queryByRole('heading', { name: 'Alvarez, Rosa' })).toBeNull();
  expect(await screen.findByRole('heading', { name: 'Bennett, Walter' })).toBeOnTheScreen();
});
