import { fireEvent, screen } from '@testing-library/react-native';

import type { Patient } from '@/lib/api/types';

import { buildPatient } from './builders';
import { openScreen, pressControl, renderApp } from './renderApp';

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function fillRequiredFields() {
  await typeText('First name', 'Mei');
  await typeText('Last name', 'Chen');
  await pressControl(/^Date of birth/);
  await typeText('Picker value', '1948-07-19');
  await pressControl('Confirm picker');
  await pressControl('Female', 'radio');
  await typeText('Record number', '00731');
}

export async function renderAddForm(options?: Parameters<typeof renderApp>[0]) {
  const environment = await renderApp(options);
  await openScreen('PatientForm', {});
  return environment;
}

export async function renderEditForm(overrides?: Partial<Patient>) {
  const patient = buildPatient(overrides);
  const { api } = await renderApp({ patients: [patient] });
  await openScreen('PatientChart', { patientId: patient.id });
  await pressControl('Edit patient');
  await screen.findByLabelText('Room');
  const saveRemoteEdit = (changes: Partial<Patient>) =>
    Object.assign(patient, changes, { revision: patient.revision + 1 });
  return { api, patient, saveRemoteEdit };
}

export function findChart() {
  return screen.findByRole('tab', { name: 'Profile' });
}
