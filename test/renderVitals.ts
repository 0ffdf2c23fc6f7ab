import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import type { VitalType } from '@tendline/clinical-rules';

import { buildPatient } from './builders';
import { openScreen, pressControl, renderApp } from './renderApp';

export const PATIENT = buildPatient();

type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

/** Opens "Take vitals" for `PATIENT`. */
export async function renderCapture({ type, ...options }: RenderOptions & { type?: VitalType } = {}) {
  const environment = await renderApp({ patients: [PATIENT], ...options });
  await openScreen('VitalsCapture', { patientId: PATIENT.id, type });
  await screen.findByRole('button', { name: 'Save reading' });
  return environment;
}

/** `fieldName` is the input's label without its unit. */
export function getValueInput(fieldName: string) {
  return screen.getByLabelText(new RegExp(`^${fieldName} in `));
}

export function typeValue(fieldName: string, text: string): void {
  fireEvent.changeText(getValueInput(fieldName), text);
}

export async function submitValue(fieldName: string, text: string): Promise<void> {
  typeValue(fieldName, text);
  await pressControl('Save reading');
}

export function failNextStorageWrite(): void {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
}
