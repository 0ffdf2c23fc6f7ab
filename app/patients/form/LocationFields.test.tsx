import { screen } from '@testing-library/react-native';

import { buildClinician, buildPatient } from '@/test/builders';
import { openScreen, renderApp } from '@/test/renderApp';

test('locks the facility for a clinician who does not work there', async () => {
  const patient = buildPatient();
  await renderApp({ user: buildClinician({ facilityIds: [] }), patients: [patient] });

  await openScreen('PatientForm', { patientId: patient.id });

  expect(await screen.findByRole('button', { name: 'Facility, Maple Grove' })).toBeDisabled();
});
