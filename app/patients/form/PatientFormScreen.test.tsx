import { act, screen, waitFor, within } from '@testing-library/react-native';

import { buildOrganization, buildPatient } from '@/test/builders';
import { pressControl, renderApp } from '@/test/renderApp';
import {
  fillRequiredFields,
  findChart,
  renderAddForm,
  renderEditForm,
  typeText,
} from '@/test/renderPatientForm';

const CONFLICT_TITLE = 'Someone else changed this patient';

describe('adding', () => {
  test('saves the required fields and opens the chart', async () => {
    const { api } = await renderAddForm();
    await fillRequiredFields();

    await pressControl('Save patient');

    expect(await screen.findByRole('heading', { name: 'Chen, Mei' })).toBeOnTheScreen();
    expect(api.records.patients).toMatchObject([{ birthDate: '1948-07-19', sex: 'female', mrn: '00731' }]);
  });

  test('names the missing fields beside Save', async () => {
    await renderAddForm();
    await typeText('First name', 'Mei');

    await pressControl('Save patient');

    expect(await screen.findByText(/last name, date of birth, sex, record number/)).toBeOnTheScreen();
  });

  test('shows a duplicate record number as the error of its field', async () => {
    await renderAddForm({ patients: [buildPatient({ mrn: '00731' })] });
    await fillRequiredFields();

    await pressControl('Save patient');

    expect(
      await screen.findByText(/Another patient at this facility has this record number/),
    ).toBeOnTheScreen();
    expect(screen.getByText('Not saved. Check the record number.')).toBeOnTheScreen();
  });

  test('retries a failed save with the same ID and input', async () => {
    const { api } = await renderAddForm();
    await fillRequiredFields();
    api.setFault({ type: 'disconnect', requestPrefix: 'POST /patients' });
    await pressControl('Save patient');
    await screen.findByText('Saving a patient needs a connection');
    api.setFault(null);

    await pressControl('Save patient');

    await findChart();
    const [firstRequest, secondRequest] = api.getRequests('POST /patients');
    expect(firstRequest?.body).toMatchObject({ id: api.records.patients[0]?.id });
    expect(secondRequest?.body).toEqual(firstRequest?.body);
  });

  test('lists a patient who was added outside the unit filter', async () => {
    await renderApp({ patients: [buildPatient()] });
    await pressControl('Patients', 'tab');
    await pressControl('East', 'checkbox');
    await pressControl('Add');
    await fillRequiredFields();
    await pressControl('Unit, East');
    await pressControl('West', 'radio');
    await pressControl('Save patient');
    await findChart();

    await pressControl('Back');

    expect(await screen.findByRole('button', { name: /Chen, Mei/ })).toBeOnTheScreen();
  });

  test('asks before discarding input', async () => {
    await renderAddForm();
    await typeText('First name', 'Mei');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('disables Save for a suspended organization', async () => {
    await renderAddForm({ organization: buildOrganization({ status: 'suspended' }) });

    await screen.findByLabelText('First name');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Save patient' })).toBeDisabled());
  });
});

describe('editing', () => {
  test('saves the text that was just typed in rows', async () => {
    const { patient } = await renderEditForm();
    await pressControl('Has allergies', 'radio');
    await typeText('Allergy 1', 'Sulfa, hives');
    await pressControl('Add medication');
    await typeText('Medication 1', 'Apixaban');
    await typeText('Dose of medication 1', '5 mg');

    await pressControl('Save patient');

    await findChart();
    expect(patient).toMatchObject({
      allergies: ['Sulfa, hives'],
      medications: [{ name: 'Apixaban', dose: '5 mg' }],
    });
  });

  test('removes the chosen row', async () => {
    const { patient } = await renderEditForm({ problems: ['Asthma', 'Gout'] });

    await pressControl('Remove Problem 1');
    await pressControl('Save patient');

    await findChart();
    expect(patient.problems).toEqual(['Gout']);
  });

  test('refuses "None known" while an allergy is listed', async () => {
    await renderEditForm({ allergyStatus: 'recorded', allergies: ['Latex'] });

    await pressControl('None known', 'radio');
    await pressControl('Save patient');

    expect(await screen.findByText(/Remove the allergies below/)).toBeOnTheScreen();
  });

  test('clears the missing-allergy error once one is typed', async () => {
    await renderEditForm();
    await pressControl('Has allergies', 'radio');
    await pressControl('Save patient');
    await screen.findByText(/Enter an allergy/);

    await typeText('Allergy 1', 'Latex');

    await waitFor(() => expect(screen.queryByText(/Enter an allergy/)).not.toBeOnTheScreen());
  });

  test('shows what the other user changed', async () => {
    const { saveRemoteEdit } = await renderEditForm();
    await typeText('Room', '220');
    saveRemoteEdit({ codeStatus: 'dnr' });

    await pressControl('Save patient');

    const sheet = within(await screen.findByLabelText(CONFLICT_TITLE));
    expect(sheet.getByText('Code status')).toBeOnTheScreen();
    expect(sheet.getByText('DNR')).toBeOnTheScreen();
  });

  test("keeps both users' changes when saving again", async () => {
    const { patient, saveRemoteEdit } = await renderEditForm();
    await typeText('Room', '220');
    saveRemoteEdit({ codeStatus: 'dnr', problems: ['Gout'] });
    await pressControl('Save patient');

    await pressControl('Save again');

    await findChart();
    expect(patient).toMatchObject({ room: '220', codeStatus: 'dnr', problems: ['Gout'] });
  });

  test("shows the other user's row beside this user's after a conflict", async () => {
    const { saveRemoteEdit } = await renderEditForm();
    await pressControl('Add problem');
    await typeText('Problem 1', 'Asthma');
    saveRemoteEdit({ problems: ['Gout'] });
    await pressControl('Save patient');

    await pressControl('Keep editing');

    expect(screen.getByLabelText('Problem 1')).toHaveDisplayValue('Gout');
    expect(screen.getByLabelText('Problem 2')).toHaveDisplayValue('Asthma');
  });

  test('detects a conflict that the chart has already refetched', async () => {
    const { api, patient, saveRemoteEdit } = await renderEditForm();
    await typeText('Room', '220');
    saveRemoteEdit({ room: '216', givenName: 'Rosalind' });
    act(() => void api.sockets.emit('patient:changed', { patientId: patient.id }));
    await screen.findByText(/Alvarez, Rosalind · Born/);

    await pressControl('Save patient');

    expect(await screen.findByLabelText(CONFLICT_TITLE)).toBeOnTheScreen();
  });

  test('still asks before discarding input after a conflict', async () => {
    const { saveRemoteEdit } = await renderEditForm();
    await typeText('Room', '220');
    saveRemoteEdit({ codeStatus: 'dnr' });
    await pressControl('Save patient');
    await pressControl('Keep editing');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('finishes when the conflicting edit equals the input', async () => {
    const { saveRemoteEdit } = await renderEditForm();
    await typeText('Room', '220');
    saveRemoteEdit({ room: '220' });

    await pressControl('Save patient');

    expect(await findChart()).toBeOnTheScreen();
  });
});
