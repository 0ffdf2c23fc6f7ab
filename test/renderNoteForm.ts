import { fireEvent, fireEventAsync, screen, within } from '@testing-library/react-native';
import type { FormField } from '@tendline/clinical-rules';

import { buildPatient } from './builders';
import { buildTemplate } from './encounterBuilders';
import { openScreen, pressControl, renderApp } from './renderApp';
import { buildContent } from './templateBuilders';

export const PATIENT = buildPatient();
export const ENCOUNTER_ID = 'encounter-1';

/** Opens a new note on the template "Fall", whose sections are "What happened" and "Injury". */
export async function renderNoteForm(fields: FormField[], options: Parameters<typeof renderApp>[0] = {}) {
  const template = buildTemplate(buildContent(fields));
  const environment = await renderApp({ patients: [PATIENT], templates: [template], ...options });
  const params = { encounterId: ENCOUNTER_ID, patientId: PATIENT.id, templateId: template.id, isNew: true };
  await openScreen('EncounterForm', params);
  await screen.findByText(/^Section 1 of/);
  return { ...environment, template };
}

export function typeAnswer(question: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(question), text);
}

export function pickAnswer(question: string, option: string): void {
  fireEvent.press(within(screen.getByLabelText(question)).getByRole('radio', { name: option }));
}

/** Presses a button that saves the draft, inside act(): the save renders the lists below the form. */
export async function pressSavingButton(name: string): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
}

/** From the last section. */
export async function finishNote(buttonName = 'Submit for signing'): Promise<void> {
  await pressControl('Review');
  await pressSavingButton(buttonName);
}
