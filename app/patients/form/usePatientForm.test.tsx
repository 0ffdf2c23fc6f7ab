import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeApi } from '@/dev/fake-api/server';
import { pressControl } from '@/test/renderApp';
import {
  fillRequiredFields,
  findChart,
  renderAddForm,
  renderEditForm,
  typeText,
} from '@/test/renderPatientForm';

async function saveWithLostResponse(api: FakeApi, requestPrefix: string) {
  api.setFault({ type: 'drop_response', requestPrefix });
  await pressControl('Save patient');
  await screen.findByText(/cannot be reached/);
  api.setFault(null);
}

describe('after a save whose response was lost', () => {
  test('applies an edit to the patient that was created', async () => {
    const { api } = await renderAddForm();
    await fillRequiredFields();
    await saveWithLostResponse(api, 'POST /patients');

    await typeText('Room', '12');
    await pressControl('Save patient');

    await findChart();
    expect(api.records.patients).toMatchObject([{ familyName: 'Chen', room: '12' }]);
  });

  test('saves a field that was changed back', async () => {
    const { api, patient } = await renderEditForm({ room: '214' });
    await typeText('Room', '220');
    await saveWithLostResponse(api, 'PATCH /patients');

    await typeText('Room', '214');
    await pressControl('Save patient');

    await findChart();
    expect(patient).toMatchObject({ room: '214', revision: 3 });
  });

  test('replaces a corrected row instead of keeping both', async () => {
    const { api, patient } = await renderEditForm();
    await pressControl('Has allergies', 'radio');
    await typeText('Allergy 1', 'Penicillamine');
    await saveWithLostResponse(api, 'PATCH /patients');

    await typeText('Allergy 1', 'Penicillin');
    await pressControl('Save patient');

    await findChart();
    expect(patient.allergies).toEqual(['Penicillin']);
  });
});

test('saves text that was typed during a save with the next save', async () => {
  const { patient } = await renderEditForm();
  await pressControl('Has allergies', 'radio');
  await typeText('Allergy 1', 'Latex');
  await pressControl('Save patient');
  fireEvent.changeText(screen.getByLabelText('Allergy 1'), 'Latex, hives');
  await screen.findByText(/Your latest changes are not saved yet/);

  await pressControl('Save patient');

  await findChart();
  expect(patient.allergies).toEqual(['Latex, hives']);
});
