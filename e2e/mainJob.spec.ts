import { answerIncomingCall, getIncomingCall, setAvailability } from './steps/calls';
import { pressButton } from './steps/controls';
import { addPatient } from './steps/patients';
import { getCriticalPrompt, saveReading } from './steps/vitals';
import { expect, test } from './support/fixtures';
import { expectDecodedFrames } from './support/video';

test('a critical reading leads to a video visit and a signed note', async ({ openApp, organization }) => {
  const [caregiver, clinician, unlicensedClinician] = await Promise.all([
    openApp(organization.caregivers[0]),
    openApp(organization.clinicians[0]),
    openApp(organization.unlicensedClinician),
  ]);

  await test.step('two clinicians become available, the unlicensed one first', async () => {
    await setAvailability(unlicensedClinician, 'Available');
    await setAvailability(clinician, 'Available');
  });

  await test.step('the caregiver adds a patient and saves SpO2 82', async () => {
    await addPatient(caregiver);
    await pressButton(caregiver, 'Take vitals');
    await saveReading(caregiver, { type: 'spo2', value: '82' });
  });

  await test.step('two taps ring the licensed clinician', async () => {
    await getCriticalPrompt(caregiver).getByRole('button', { name: 'Request clinician' }).click();
    await pressButton(caregiver, 'Send request');

    await expect(getIncomingCall(clinician)).toContainText('Rosa Alvarez');
    await expect(getIncomingCall(clinician)).toContainText('SpO₂ 82');
    await expect(getIncomingCall(unlicensedClinician)).toBeHidden();
  });

  await test.step("each side decodes the other's video", async () => {
    await answerIncomingCall(clinician, 'Accept');

    await Promise.all([expectDecodedFrames(caregiver), expectDecodedFrames(clinician)]);
  });

  await test.step("the clinician ends the visit, and the caregiver opens the chart's notes", async () => {
    await pressButton(clinician, 'End');
    await pressButton(clinician, 'End visit');

    await pressButton(caregiver, /^Open chart/);
    await caregiver.getByRole('tab', { name: 'Notes' }).click();
  });

  await test.step('the clinician signs the note', async () => {
    await clinician.getByRole('textbox', { name: 'Assessment' }).fill('Hypoxia, likely fluid overload.');
    await clinician.getByRole('textbox', { name: 'Plan' }).fill('Oxygen at 2 L. Recheck in 30 minutes.');
    await pressButton(clinician, 'Sign note');
    await pressButton(clinician, 'Sign');

    await expect(clinician.getByText('Signed by Priya Nair, NP')).toBeVisible();
  });

  await test.step('the signed note appears on the open chart', async () => {
    await pressButton(caregiver, /Signed/);

    await expect(caregiver.getByText('Oxygen at 2 L. Recheck in 30 minutes.')).toBeVisible();
  });
});
