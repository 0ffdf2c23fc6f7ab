import { getPatientRow, expectChart, openChart, openPatientsTab, savePatientForm } from '../steps/patients';
import { captureScreen, expect, test } from '../support/screenshots';

const PATIENT_NAME = 'Alvarez, Rosa';

test('patient list and chart', async ({ organization, openApp }) => {
  const page = await openApp(organization.caregivers[0]);
  await openPatientsTab(page);
  await page.getByRole('button', { name: 'Facility, All facilities' }).click();
  await page.getByRole('radio', { name: organization.facility.name }).click();
  await expect(getPatientRow(page, PATIENT_NAME)).toBeVisible();
  await captureScreen(page, 'patients-list');

  await page.getByRole('searchbox').fill('Xavier');
  await expect(page.getByRole('heading', { name: 'No matching patients' })).toBeVisible();
  await captureScreen(page, 'patients-no-match');

  await page.getByRole('button', { name: 'Clear search' }).click();
  await getPatientRow(page, PATIENT_NAME).click();
  await expectChart(page, PATIENT_NAME);
  await captureScreen(page, 'chart-vitals');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureScreen(page, 'chart-profile');
  await page.getByRole('tab', { name: 'Notes' }).click();
  await captureScreen(page, 'chart-notes');
});

test('patient form', async ({ organization, openApp }) => {
  const page = await openApp(organization.caregivers[0]);
  await openPatientsTab(page);
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByLabel('First name').fill('Edith');
  await captureScreen(page, 'patient-form-new');

  await savePatientForm(page);
  await expect(page.getByText('Enter a last name.')).toBeVisible();
  await captureScreen(page, 'patient-form-errors');
});

test('patient edit and conflict', async ({ organization, openApp, createApi }) => {
  const page = await openApp(organization.caregivers[0]);
  await openChart(page, PATIENT_NAME);
  await page.getByRole('button', { name: 'Edit patient' }).click();
  await page.getByRole('textbox', { name: 'Room' }).fill('220');
  await page.getByRole('button', { name: 'Add precaution' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'patient-form-alerts');
  await page.getByRole('button', { name: 'Add medication' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'patient-form-medications');

  const api = await createApi(organization.admin);
  const [listItem] = (await api.get('/patients', { query: { search: PATIENT_NAME } })).items;
  if (!listItem) throw new Error(`The demo organization has no patient named ${PATIENT_NAME}`);
  const path = { id: listItem.id };
  const { revision, allergies } = await api.get('/patients/{id}', { path });
  await api.patch('/patients/{id}', {
    path,
    body: { revision, room: '216', allergies: [...allergies, 'Latex'] },
  });
  await savePatientForm(page);
  await expect(page.getByRole('button', { name: 'Save again' })).toBeVisible();
  await captureScreen(page, 'patient-form-conflict');
});

test('patient picker', async ({ organization, openApp }) => {
  const page = await openApp(organization.caregivers[0]);
  await page.getByRole('button', { name: 'Request clinician' }).click();
  await expect(page.getByRole('heading', { name: 'All patients' })).toBeVisible();
  await captureScreen(page, 'patient-picker');
});

test.describe('new organization', () => {
  test.use({ organizationOptions: {} });

  test('empty patient list', async ({ organization, openApp }) => {
    const page = await openApp(organization.admin);
    await openPatientsTab(page);
    await expect(page.getByRole('heading', { name: 'No patients yet' })).toBeVisible();
    await captureScreen(page, 'patients-empty');
  });
});
