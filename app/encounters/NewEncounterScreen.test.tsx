import { fireEvent, screen } from '@testing-library/react-native';

import type { FormTemplate } from '@/lib/api/types';
import { buildPatient, buildUser } from '@/test/builders';
import { buildEncounter, buildTemplate } from '@/test/encounterBuilders';
import { openScreen, pressControl, renderApp } from '@/test/renderApp';

const PATIENT = buildPatient();
const OTHER_PATIENT = buildPatient({ givenName: 'Walter', familyName: 'Bennett' });
const USER = buildUser();
const SERVER_DRAFT = buildEncounter(PATIENT, { createdBy: USER.id, answers: { concern: 'New cough' } });

async function renderPicker(patientId: string, templates: FormTemplate[] = [buildTemplate()]) {
  await renderApp({ user: USER, patients: [PATIENT, OTHER_PATIENT], templates, encounters: [SERVER_DRAFT] });
  await openScreen('NewEncounter', { patientId });
}

test('resumes a draft that was started on another device', async () => {
  await renderPicker(PATIENT.id);

  await pressControl(/^General visit.*Edited/);

  expect(await screen.findByLabelText('What has changed?')).toHaveDisplayValue('New cough');
});

test("starts another patient's form empty, under their name", async () => {
  await renderPicker(OTHER_PATIENT.id);

  await pressControl(/^General visit/);

  expect(await screen.findByLabelText('What has changed?')).toHaveDisplayValue('');
  expect(screen.getByText('Bennett, Walter · Born Mar 4, 1941')).toBeOnTheScreen();
});

test('searches a long list of forms', async () => {
  const templates = Array.from({ length: 9 }, (_, index) =>
    buildTemplate({ id: `template-${index}`, name: `Form ${index}` }),
  );
  await renderPicker(OTHER_PATIENT.id, templates);

  fireEvent.changeText(await screen.findByLabelText('Search forms'), 'form 7');

  expect(screen.getAllByRole('button', { name: /^Form/ })).toHaveLength(1);
});
