import { buildBranchingContent } from '@/test/templateBuilders';

import { createPatient } from '../steps/calls';
import { pressButton } from '../steps/controls';
import { publishTemplate } from '../steps/forms';
import { openChart } from '../steps/patients';
import { captureScreen, expect, test } from '../support/screenshots';

const ENCOUNTER_URL_PATTERN = /\/encounters\/[^/]+$/;

test.use({ organizationOptions: {} });

test('no form to pick', async ({ openApp, createApi, organization }) => {
  await createPatient(await createApi(organization.admin), organization);
  const page = await openApp(organization.caregivers[0]);
  // The server never retires the default form.
  await page.route(/\/templates(\?|$)/, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [], nextCursor: null } }),
  );
  await page.reload();
  await openChart(page, 'Alvarez, Rosa');

  await pressButton(page, 'New encounter');

  await expect(page.getByRole('heading', { name: 'No forms yet' })).toBeVisible();
  await captureScreen(page, 'form-picker-empty');
});

test('a search without a match', async ({ openApp, createApi, organization }) => {
  const api = await createApi(organization.admin);
  await createPatient(api, organization);
  for (const name of ['Admission', 'Night round', 'Pain check', 'Skin check']) {
    await publishTemplate(api, name, buildBranchingContent());
  }
  const page = await openApp(organization.caregivers[0]);
  await openChart(page, 'Alvarez, Rosa');
  await pressButton(page, 'New encounter');

  await page.getByRole('searchbox').last().fill('Seizure');

  await captureScreen(page, 'form-picker-no-match');
});

test("another device's draft that does not load", async ({ openApp, createApi, organization }) => {
  const [caregiver] = organization.caregivers;
  const api = await createApi(caregiver);
  const page = await openApp(caregiver);
  const patientId = await createPatient(api, organization);
  // The route never answers, so the draft is not downloaded ahead of need either.
  await page.route(ENCOUNTER_URL_PATTERN, () => undefined);
  await api.post('/encounters', { body: { patientId } });
  await page.reload();

  await pressButton(page, /Alvarez, Rosa.*General visit/);
  await captureScreen(page, 'form-loading');

  await page.route(ENCOUNTER_URL_PATTERN, (route) => route.abort());
  await page.reload();
  await pressButton(page, /Alvarez, Rosa.*General visit/);
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await captureScreen(page, 'form-unavailable');
});
