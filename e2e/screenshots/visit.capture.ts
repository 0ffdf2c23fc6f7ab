import { getButton, pressButton } from '../steps/controls';
import { test } from '../steps/visit';
import { captureScreen, expect } from '../support/screenshots';
import { expectDecodedFrames } from '../support/video';

test('captures a visit from joining to ending', async ({ joinVisit }, { project }) => {
  const page = await joinVisit('clinician');
  await expect(page.getByText('Waiting for Dana Ruiz')).toBeVisible();
  await captureScreen(page, 'visit-waiting');

  const caregiverPage = await joinVisit('caregiver');
  await expectDecodedFrames(page);
  await captureScreen(page, 'visit-clinician');

  await pressButton(caregiverPage, 'Mute');
  await captureScreen(caregiverPage, 'visit-caregiver-muted');

  if (project.name === 'phone') await pressButton(caregiverPage, 'Chart');
  await captureScreen(caregiverPage, 'visit-caregiver-chart');
  await pressButton(caregiverPage, 'Note');
  await expect(getButton(caregiverPage, 'Add what you saw')).toBeVisible();
  await captureScreen(caregiverPage, 'visit-caregiver-note');

  if (project.name === 'phone') {
    await pressButton(page, 'Chart');
    await captureScreen(page, 'visit-chart');
  }
  await pressButton(page, 'Write assessment and plan');
  await expect(page.getByRole('textbox', { name: 'Assessment' })).toBeVisible();
  await captureScreen(page, 'visit-note');

  await pressButton(page, 'Return to the visit');
  await caregiverPage.close();
  await expect(page.getByText('The visit ends in')).toBeVisible();
  await captureScreen(page, 'visit-reconnecting');

  await pressButton(page, 'End');
  await captureScreen(page, 'visit-confirm-end');

  await pressButton(page, 'End visit');
  await expect(page.getByText('Visit ended')).toBeVisible();
  await captureScreen(page, 'visit-ended');
});

test('captures a denied camera on both sides', async ({ joinVisit }) => {
  const [caregiverPage, clinicianPage] = await Promise.all([
    joinVisit('caregiver'),
    joinVisit('clinician', 'camera'),
  ]);
  await expectDecodedFrames(clinicianPage);

  await captureScreen(clinicianPage, 'visit-camera-denied');
  await captureScreen(caregiverPage, 'visit-audio-only');
});

test('captures a denied microphone', async ({ joinVisit }) => {
  const page = await joinVisit('caregiver', 'microphone');
  await expect(page.getByText('Microphone access is off')).toBeVisible();

  await captureScreen(page, 'visit-microphone-denied');
});

test('captures a failed connection', async ({ joinVisit }) => {
  const page = await joinVisit('caregiver');
  await expect(page.getByText('Waiting for Priya Nair')).toBeVisible();
  await page.route('**/room-token', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('The video could not connect')).toBeVisible();

  await captureScreen(page, 'visit-failed');
});
