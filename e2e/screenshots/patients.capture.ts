import {
  findPatientId,
  getPatientRow,
  expectChart,
  openChart,
  openPatientsTab,
  savePatientForm,
} from '../steps/patients';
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
  const path = { id: await findPatientId(api, PATIENT_NAME) };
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

test('loading and failed', async ({ organization, openApp }) => {
  const page = await openApp(organization.caregivers[0]);
  await openPatientsTab(page);
  await expect(getPatientRow(page, PATIENT_NAME)).toBeVisible();
  // A routed request stays pending until its handler answers it.
  await page.route('**/patients?search=*', () => undefined);
  await page.getByRole('searchbox').fill('Dubois');
  await expect(page.getByLabel('Searching')).toBeVisible();
  await captureScreen(page, 'patients-searching');

  await page.getByRole('button', { name: 'Clear search' }).click();
  await page.route('**/chart', () => undefined);
  await getPatientRow(page, PATIENT_NAME).click();
  await captureScreen(page, 'chart-loading');

  await page.route('**/chart', (route) => route.abort());
  await page.reload();
  await openPatientsTab(page);
  await getPatientRow(page, PATIENT_NAME).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'chart-failed');
});

test.describe('suspended organization', () => {
  test.use({ organizationOptions: { demo: true, status: 'suspended' } });

  test('read-only chart', async ({ organization, openApp }) => {
    const page = await openApp(organization.caregivers[0]);
    await openChart(page, PATIENT_NAME);
    await captureScreen(page, 'chart-read-only');
  });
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
