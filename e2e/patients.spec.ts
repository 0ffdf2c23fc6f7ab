import { addPatient, getPatientRow, openChart, openPatientsTab, savePatientForm } from './steps/patients';
import { expect, test } from './support/fixtures';
import { TABLET_VIEWPORT } from './support/viewports';

test(
  'shows "No patients yet" and Add to the admin of a new organization',
  { tag: '@acceptance-01' },
  async ({ organization, openApp }) => {
    const page = await openApp(organization.admin);

    await openPatientsTab(page);

    await expect(page.getByRole('heading', { name: 'No patients yet' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Add', exact: true })).toBeVisible();
  },
);

test(
  'opens the empty chart of an added patient, and lists the patient',
  { tag: '@acceptance-02' },
  async ({ organization, openApp }) => {
    const page = await openApp(organization.caregivers[0]);

    await addPatient(page, {
      givenName: 'Rosa',
      familyName: 'Alvarez',
      birthDate: '1941-03-04',
      mrn: '00418',
    });

    await expect(page.getByText('Born Mar 4, 1941 · MRN 00418')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'No vitals yet' })).toBeVisible();
    await page.getByRole('tab', { name: 'Notes' }).click();
    await expect(page.getByRole('heading', { name: 'No notes yet' })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(getPatientRow(page, 'Alvarez, Rosa')).toBeVisible();
  },
);

test('opens an added patient beside the list on a tablet', async ({ organization, openApp }) => {
  const page = await openApp(organization.caregivers[0], { viewport: TABLET_VIEWPORT });

  await addPatient(page, { givenName: 'Rosa', familyName: 'Alvarez' });

  await expect(getPatientRow(page, 'Alvarez, Rosa')).toBeVisible();
});

test('keeps both edits when two people change one patient', async ({ organization, openApp }) => {
  const firstPage = await openApp(organization.caregivers[0]);
  await addPatient(firstPage, { givenName: 'Rosa', familyName: 'Alvarez' });
  const secondPage = await openApp(organization.caregivers[1]);
  await openChart(secondPage, 'Alvarez, Rosa');
  for (const page of [firstPage, secondPage])
    await page.getByRole('button', { name: 'Edit patient' }).click();

  await secondPage.getByRole('textbox', { name: 'Room' }).fill('214');
  await firstPage.getByRole('radio', { name: 'Has allergies' }).click();
  await firstPage.getByLabel('Allergy 1', { exact: true }).fill('Penicillin');
  await savePatientForm(firstPage);
  await expect(firstPage.getByText('Allergy: Penicillin')).toBeVisible();
  await savePatientForm(secondPage);
  const conflictSheet = secondPage.getByRole('dialog', { name: 'Someone else changed this patient' });
  await expect(conflictSheet.getByText('Penicillin')).toBeVisible();
  await conflictSheet.getByRole('button', { name: 'Save again' }).click();

  await secondPage.getByRole('tab', { name: 'Profile' }).click();
  await expect(secondPage.getByText('214', { exact: true })).toBeVisible();
  await expect(secondPage.getByText('Allergy: Penicillin')).toBeVisible();
});

test('saves an edit that is undone after its response was lost', async ({ organization, openApp }) => {
  const page = await openApp(organization.caregivers[0]);
  await addPatient(page, { mrn: '20418' });
  await page.getByRole('button', { name: 'Edit patient' }).click();
  await page.route(
    /\/patients\/[\da-f-]{36}$/,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const mrnField = page.getByLabel('Record number', { exact: true });
  await mrnField.fill('99999');
  await savePatientForm(page);
  await expect(page.getByText(/cannot be reached/)).toBeVisible();

  await mrnField.fill('20418');
  await savePatientForm(page);

  await expect(mrnField).toBeHidden();
  await expect(page.getByText('MRN 20418').filter({ visible: true })).toBeVisible();
});

for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test(`keeps the entered birth date in ${timezoneId}`, async ({ organization, openApp }) => {
    const page = await openApp(organization.caregivers[0], { timezoneId });

    await addPatient(page, { birthDate: '1941-01-01' });

    await expect(page.getByText('Born Jan 1, 1941')).toBeVisible();
  });
}
