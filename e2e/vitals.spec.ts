import { addPatient } from './steps/patients';
import { enterReading, getCriticalPrompt, openVitalsCapture, saveReading } from './steps/vitals';
import { expect, test } from './support/fixtures';

test(
  'saves SpO2 82 as critical and prompts for a clinician',
  { tag: '@acceptance-03' },
  async ({ organization, openApp }) => {
    const page = await openApp(organization.caregivers[0]);
    await addPatient(page);
    await openVitalsCapture(page);

    await saveReading(page, { type: 'spo2', value: '82' });

    const prompt = getCriticalPrompt(page);
    await expect(prompt.getByRole('button', { name: 'Request clinician' })).toBeVisible();
    await prompt.getByRole('button', { name: 'Not now' }).click();
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByRole('radio', { name: 'Oxygen saturation · 82 % · Critical' })).toBeVisible();
  },
);

test(
  'blocks 50 °C with a range message',
  { tag: '@acceptance-04' },
  async ({ organization, openApp, createApi }) => {
    const [caregiver] = organization.caregivers;
    const api = await createApi(caregiver);
    await api.patch('/users/me', { body: { unitSystem: 'metric' } });
    const page = await openApp(caregiver);
    await addPatient(page);
    await openVitalsCapture(page);

    await enterReading(page, { type: 'temp', value: '50' });

    await expect(page.getByText('Temperature must be between 30 and 45 °C.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Save reading' })).toBeDisabled();
  },
);

test('takes both pressures without a tap between them', async ({ organization, openApp }) => {
  const page = await openApp(organization.caregivers[0]);
  await addPatient(page);
  await openVitalsCapture(page);
  await page.getByRole('radio', { name: 'BP' }).click();

  await page.keyboard.type('13884');

  await expect(page.getByRole('textbox', { name: 'Systolic' })).toHaveValue('138');
  await expect(page.getByRole('textbox', { name: 'Diastolic' })).toHaveValue('84');
});

test('stores a reading once when the response to its first upload is lost', async ({
  organization,
  openApp,
}) => {
  const page = await openApp(organization.caregivers[0]);
  await addPatient(page);
  await openVitalsCapture(page);
  await page.route(
    '**/vitals',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await saveReading(page, { type: 'spo2', value: '96' });

  await expect(page.getByText('On the chart')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('img', { name: 'Oxygen saturation, last 7 days: 1 reading' })).toBeVisible();
});

test('reads a tapped point of the trend', async ({ organization, openApp, createApi }) => {
  const [caregiver] = organization.caregivers;
  const page = await openApp(caregiver);
  await addPatient(page);
  const api = await createApi(caregiver);
  const [patient] = (await api.get('/patients')).items;
  if (!patient) throw new Error('GET /patients did not return the added patient');
  const sixDaysAgo = new Date(Date.now() - 6 * 86_400_000).toISOString();
  await api.post('/vitals', {
    body: { patientId: patient.id, type: 'spo2', value: 88, takenAt: sixDaysAgo },
  });
  await api.post('/vitals', { body: { patientId: patient.id, type: 'spo2', value: 97 } });

  await page.getByRole('img', { name: '2 readings' }).click({ position: { x: 70, y: 90 } });

  await expect(page.getByRole('status', { name: '88 % · Low' })).toContainText(caregiver.name);
});
