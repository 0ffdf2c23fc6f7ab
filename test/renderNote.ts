import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Encounter, FormTemplate } from '@/lib/api/types';

import { buildClinician, buildPatient } from './builders';
import { buildEncounter, buildTemplate } from './encounterBuilders';
import { openScreen, renderApp } from './renderApp';

type RenderNoteOptions = Parameters<typeof renderApp>[0] & { template?: FormTemplate };

/** Opens a submitted note, as a clinician, unless the arguments say otherwise. */
export async function renderNote(overrides: Partial<Encounter> = {}, options: RenderNoteOptions = {}) {
  const { template = buildTemplate(), user = buildClinician(), ...records } = options;
  const patient = buildPatient();
  const encounter = buildEncounter(patient, { status: 'submitted', ...overrides });
  const environment = await renderApp({
    ...records,
    user,
    patients: [patient],
    encounters: [encounter],
    templates: [template],
  });
  await openScreen('Encounter', { encounterId: encounter.id });
  await screen.findByText('Alvarez, Rosa · Born Mar 4, 1941');

  /** Changes the note on the server, and tells the app. */
  async function changeNote(changes: Partial<Encounter>) {
    Object.assign(encounter, changes);
    await act(async () => void environment.api.sockets.emit('patient:changed', { patientId: patient.id }));
  }

  return { ...environment, encounter, changeNote };
}

export async function typeNoteText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
