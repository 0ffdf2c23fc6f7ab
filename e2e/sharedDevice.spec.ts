import {
  answerIncomingCall,
  createPatient,
  getIncomingCall,
  getJoinPrompt,
  setAvailability,
} from './steps/calls';
import { getButton, pressButton } from './steps/controls';
import { enterPin, lockApp, selectAccount, signInWithNewPin } from './steps/lock';
import { waitForDownload } from './steps/offline';
import { openChart } from './steps/patients';
import { enterReading, openVitalsCapture, saveReading } from './steps/vitals';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline, restartApp } from './support/network';
import { expectDecodedFrames } from './support/video';

const SECOND_PIN = '583017';

test("uploads a switched-out nurse's reading under her name, unseen by the next nurse", async ({
  page,
  organization,
  createApi,
}) => {
  const { caregivers, password } = organization;
  const [firstNurse, secondNurse] = caregivers;
  const api = await createApi(organization.admin);
  const patientId = await createPatient(api, organization);
  await signInWithNewPin(page, secondNurse, password, SECOND_PIN);
  await waitForDownload(page);
  await restartApp(page);
  await lockApp(page);
  await selectAccount(page, 'Someone else');
  await signInWithNewPin(page, firstNurse, password);
  await openChart(page, 'Alvarez, Rosa');
  await openVitalsCapture(page);
  await goOffline(page);
  await saveReading(page, { type: 'glucose', value: '137' });
  await restartApp(page);
  await lockApp(page);
  await expect(page.getByText('1 unsent item on this device')).toBeVisible();

  await selectAccount(page, secondNurse.name);
  await enterPin(page, SECOND_PIN);
  await openChart(page, 'Alvarez, Rosa');
  await expect(getButton(page, 'Take vitals').first()).toBeVisible();
  await expect(page.locator('body')).not.toContainText(new RegExp(`137|${firstNurse.name}`));

  await goOnline(page);
  await expect
    .poll(async () => (await api.get('/patients/{id}/chart', { path: { id: patientId } })).vitals)
    .toMatchObject([
      { value: 137, takenBy: firstNurse.id, takenByName: expect.stringContaining(firstNurse.name) },
    ]);
});

test('locks after five idle minutes, and a PIN brings the typed value back offline', async ({
  page,
  organization,
  createApi,
}) => {
  await createPatient(await createApi(organization.admin), organization);
  await page.clock.install();
  await restartApp(page);
  await signInWithNewPin(page, organization.caregivers[0], organization.password);
  await openChart(page, 'Alvarez, Rosa');
  await openVitalsCapture(page);
  await enterReading(page, { type: 'glucose', value: '137' });
  await goOffline(page);

  await page.clock.fastForward('05:00');
  await expect(page.getByText('Enter your PIN')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);

  await enterPin(page);
  await expect(page.getByRole('textbox')).toHaveValue('137');
});

test('rings two locked devices without the patient, and connects them after their PINs', async ({
  page,
  openSignedOutApp,
  organization,
  createApi,
}) => {
  const { caregivers, clinicians, password } = organization;
  const caregiverApi = await createApi(caregivers[0]);
  const patientId = await createPatient(caregiverApi, organization);
  const clinicianPage = await openSignedOutApp();
  await signInWithNewPin(clinicianPage, clinicians[0], password);
  await setAvailability(clinicianPage, 'Available');
  await lockApp(clinicianPage);
  await signInWithNewPin(page, caregivers[0], password);
  await lockApp(page);

  await caregiverApi.post('/call-requests', {
    body: { patientId, urgency: 'urgent', reason: 'Short of breath' },
  });
  await expect(getIncomingCall(clinicianPage)).toBeVisible();
  await expect(getIncomingCall(clinicianPage)).not.toContainText(/Alvarez|Short of breath|Penicillin/);
  await answerIncomingCall(clinicianPage, 'Accept');
  await enterPin(clinicianPage);

  await expect(getJoinPrompt(page)).toBeVisible();
  await expect(getJoinPrompt(page)).not.toContainText(/Alvarez|Short of breath|Penicillin/);
  await pressButton(page, 'Join');
  await enterPin(page);

  await expectDecodedFrames(page);
});

test("a nurse answers a call to the facility on a colleague's locked tablet", async ({
  page,
  organization,
  createApi,
}) => {
  const { caregivers, clinicians, facility, password } = organization;
  const [lockedNurse, answeringNurse] = caregivers;
  await signInWithNewPin(page, answeringNurse, password, SECOND_PIN);
  await lockApp(page);
  await selectAccount(page, 'Someone else');
  await signInWithNewPin(page, lockedNurse, password);
  await lockApp(page);
  const clinicianApi = await createApi(clinicians[0]);
  await clinicianApi.post('/call-requests', {
    body: { facilityId: facility.id, urgency: 'routine', reason: 'Lab results' },
  });

  await answerIncomingCall(page, 'Accept');
  await selectAccount(page, answeringNurse.name);
  await enterPin(page, SECOND_PIN);
  await answerIncomingCall(page, 'Accept');

  await expect(getButton(page, 'Mute')).toBeVisible();
});
