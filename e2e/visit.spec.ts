import { pressButton } from './steps/controls';
import { test } from './steps/visit';
import { expect } from './support/fixtures';
import { expectDecodedFrames } from './support/video';

test("each side decodes the other's frames", async ({ joinVisit }) => {
  const [caregiverPage, clinicianPage] = await Promise.all([joinVisit('caregiver'), joinVisit('clinician')]);

  await expectDecodedFrames(caregiverPage);
  await expectDecodedFrames(clinicianPage);
});

test('video resumes after one side restarts the app', async ({ joinVisit }) => {
  const [caregiverPage, clinicianPage] = await Promise.all([joinVisit('caregiver'), joinVisit('clinician')]);
  await expectDecodedFrames(caregiverPage);

  await caregiverPage.reload();

  await expectDecodedFrames(caregiverPage);
  await expectDecodedFrames(clinicianPage);
});

test('a clinician whose camera is denied still sees the bedside', async ({ joinVisit }) => {
  const [caregiverPage, clinicianPage] = await Promise.all([
    joinVisit('caregiver'),
    joinVisit('clinician', 'camera'),
  ]);

  await expectDecodedFrames(clinicianPage);
  await expect(caregiverPage.getByText('Their camera is off.')).toBeVisible();
});

test('video continues while the clinician writes the note', async ({ joinVisit }) => {
  const [caregiverPage, clinicianPage] = await Promise.all([joinVisit('caregiver'), joinVisit('clinician')]);
  await expectDecodedFrames(clinicianPage);

  await pressButton(clinicianPage, 'Chart');
  await pressButton(clinicianPage, 'Write assessment and plan');

  await expect(clinicianPage.getByRole('textbox', { name: 'Assessment' })).toBeVisible();
  await expectDecodedFrames(caregiverPage);
});

test('a second device of the same user takes over the call', async ({ joinVisit }) => {
  const [firstPage, clinicianPage] = await Promise.all([joinVisit('caregiver'), joinVisit('clinician')]);
  await expectDecodedFrames(firstPage);

  const secondPage = await joinVisit('caregiver');

  await expect(firstPage.getByText('You joined on another device')).toBeVisible();
  await expectDecodedFrames(secondPage);
  await expectDecodedFrames(clinicianPage);
});

test('the clinician lands on the note when the caregiver ends the call', async ({ joinVisit }) => {
  const [caregiverPage, clinicianPage] = await Promise.all([joinVisit('caregiver'), joinVisit('clinician')]);
  await expectDecodedFrames(caregiverPage);

  await pressButton(caregiverPage, 'End');
  await pressButton(caregiverPage, 'End visit');

  await expect(clinicianPage.getByRole('textbox', { name: 'Assessment' })).toBeVisible();
});
