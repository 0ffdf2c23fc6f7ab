import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { buildClinician, buildFacility, buildPatient, FACILITY_ID } from '@/test/builders';
import { openScreen, pressControl, renderApp } from '@/test/renderApp';

const oakTerrace = buildFacility({ id: randomUUID(), name: 'Oak Terrace' });
const riverbend = buildFacility({ id: randomUUID(), name: 'Riverbend', state: 'IN' });
const patient = buildPatient();

function renderClinicianApp() {
  return renderApp({
    user: buildClinician(),
    facilities: [buildFacility(), oakTerrace, riverbend],
    patients: [patient],
  });
}

test('calls the chosen facility', async () => {
  const { api } = await renderClinicianApp();
  await openScreen('CallFacility', {});

  await pressControl(/Oak Terrace/, 'radio');
  await pressControl('Lab results', 'checkbox');
  await pressControl('Start video call');

  await screen.findByRole('button', { name: 'Cancel call' });
  expect(api.getRequests('POST /call-requests')).toMatchObject([
    { body: { facilityId: oakTerrace.id, reason: 'Lab results' } },
  ]);
});

test('asks for a facility', async () => {
  await renderClinicianApp();
  await openScreen('CallFacility', { reason: 'Follow-up' });

  await pressControl('Start video call');

  expect(await screen.findByText('Choose a facility.')).toBeOnTheScreen();
});

test("a call about a patient goes to the patient's facility", async () => {
  const { api } = await renderClinicianApp();
  await openScreen('CallFacility', { patientId: patient.id, reason: 'Follow-up' });

  await pressControl('Start video call');

  await screen.findByRole('button', { name: 'Cancel call' });
  expect(api.getRequests('POST /call-requests')).toMatchObject([
    { body: { facilityId: FACILITY_ID, patientId: patient.id } },
  ]);
});

test('says why a facility in another state cannot be called', async () => {
  await renderClinicianApp();

  await openScreen('CallFacility', { facilityId: riverbend.id });

  expect(await screen.findByText('You have no current license in Indiana')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start video call' })).toBeDisabled();
});

test("offers the facility's number when the server cannot be reached", async () => {
  const { api } = await renderClinicianApp();
  await openScreen('CallFacility', { facilityId: FACILITY_ID, reason: 'Follow-up' });
  api.setFault({ type: 'disconnect', requestPrefix: 'POST' });

  await pressControl('Start video call');

  expect(await screen.findByText('Maple Grove answers on (216) 555-0110')).toBeOnTheScreen();
});
