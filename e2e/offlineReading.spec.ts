import { pressButton } from './steps/controls';
import { getOfflineBanner, getPhoneSheet, waitForDownload } from './steps/offline';
import { findPatientId, openChart } from './steps/patients';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline, restartApp } from './support/network';

const PATIENT_NAME = 'Alvarez, Rosa';

test.use({ organizationOptions: { demo: true } });

test('starts offline, opens a chart for the first time, offers the telephone, and audits the view later', async ({
  organization,
  openApp,
  createApi,
}) => {
  const [, caregiver] = organization.caregivers;
  const adminApi = await createApi(organization.admin);
  const patientId = await findPatientId(adminApi, PATIENT_NAME);
  const page = await openApp(caregiver);
  await waitForDownload(page);
  await goOffline(page);
  await restartApp(page);

  await openChart(page, PATIENT_NAME);
  await expect(getOfflineBanner(page)).toHaveCount(1);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Furosemide')).toBeVisible();

  await pressButton(page, 'Request clinician');
  await expect(getPhoneSheet(page)).toContainText('Nobody was alerted');
  await expect(getPhoneSheet(page)).toContainText(/answers on\s\(\d{3}\) 555-/);
  await pressButton(page, 'Call by phone');

  await restartApp(page);
  const reconnectedAt = new Date().toISOString();
  await goOnline(page);

  async function listReportedViews() {
    const { items } = await adminApi.get('/audit-events', { query: { patientId } });
    return items.filter(({ reportedAt }) => reportedAt !== null);
  }
  await expect.poll(listReportedViews).toMatchObject([{ action: 'chart.view', userId: caregiver.id }]);
  expect((await listReportedViews()).every(({ at }) => at < reconnectedAt)).toBe(true);
});
