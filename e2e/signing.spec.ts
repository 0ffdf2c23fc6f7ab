import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { Encounter } from '@/lib/api/types';

import { createPatient } from './steps/calls';
import { pressButton } from './steps/controls';
import {
  confirmSignature,
  createSubmittedNote,
  getNoteInput,
  signNote,
  writeConclusion,
} from './steps/notes';
import { expect, test as baseTest } from './support/fixtures';

const CONCLUSION = { assessment: 'Likely bronchitis.', plan: 'Guaifenesin 200 mg every 4 hours.' };

/** `review` is a submitted note that the first clinician has opened from Home. */
const test = baseTest.extend<{ review: { page: Page; note: Encounter } }>({
  review: async ({ organization, createApi, openApp }, use) => {
    const caregiverApi = await createApi(organization.caregivers[0]);
    const note = await createSubmittedNote(caregiverApi, await createPatient(caregiverApi, organization));
    const page = await openApp(organization.clinicians[0]);
    await pressButton(page, /Alvarez, Rosa.*General visit/);
    await use({ page, note });
  },
});

test(
  'editing a signed note creates an amended version and an audit event',
  { tag: '@acceptance-12' },
  async ({ review: { page, note }, organization, createApi }) => {
    const adminApi = await createApi(organization.admin);
    const path = { id: note.id };
    await signNote(page, CONCLUSION);
    const original = await adminApi.get('/encounters/{id}', { path });

    await test.step('the clinician amends the plan', async () => {
      await pressButton(page, 'Amend');
      await getNoteInput(page, 'Reason for the amendment').fill('Wrong dose.');
      await getNoteInput(page, 'Plan').fill('Guaifenesin 400 mg every 4 hours.');
      await pressButton(page, 'Review amendment');
      await pressButton(page, 'Sign amendment');

      await expect(page.getByText('Amended by Priya Nair, NP')).toBeVisible();
    });

    const { items: versions } = await adminApi.get('/encounters/{id}/versions', { path });
    const amendmentId = versions[1]?.id;

    await test.step('the amendment is a new version, and the original is unchanged', () => {
      expect(versions).toEqual([
        { ...original, nextVersionId: amendmentId },
        expect.objectContaining({
          status: 'amended',
          version: 2,
          previousVersionId: original.id,
          amendmentReason: 'Wrong dose.',
          plan: 'Guaifenesin 400 mg every 4 hours.',
        }),
      ]);
    });

    await test.step('the audit log names the clinician and the new version', async () => {
      const { items } = await adminApi.get('/audit-events', { query: { patientId: note.patientId } });

      expect(items.filter(({ action }) => action === 'encounter.amend')).toMatchObject([
        { entityId: amendmentId, userId: organization.clinicians[0].id },
      ]);
    });

    await test.step('the history opens the original, marked as superseded', async () => {
      await pressButton(page, /Version history/);
      await pressButton(page, 'Open version 1');

      await expect(page.getByText('Superseded: this is version 1')).toBeVisible();
      await expect(page.getByText(CONCLUSION.plan).filter({ visible: true })).toBeVisible();
    });
  },
);

test('a signature of a stale revision is refused and keeps the text', async ({
  review: { page, note },
  organization,
  createApi,
}) => {
  const colleagueApi = await createApi(organization.clinicians[1]);
  await writeConclusion(page, CONCLUSION);
  // The colleague's change lands while the signature is on its way.
  await page.route(
    '**/sign',
    async (route) => {
      await colleagueApi.patch('/encounters/{id}', {
        path: { id: note.id },
        body: { revision: note.revision, answers: { concern: 'New cough, and now chest pain.' } },
      });
      await route.continue();
    },
    { times: 1 },
  );

  await confirmSignature(page);

  await expect(page.getByText(/^Not signed: the note changed/)).toBeVisible();
  await expect(getNoteInput(page, 'Plan')).toHaveValue(CONCLUSION.plan);

  await test.step('after reading the change, the clinician signs both', async () => {
    await pressButton(page, 'Sign note');
    await expect(page.getByRole('dialog', { name: 'This note has changed' })).toContainText('chest pain');
    await pressButton(page, 'I have read them');
    await pressButton(page, 'Sign');

    await expect(page.getByText('Signed by Priya Nair, NP')).toBeVisible();
    await expect(page.getByText('New cough, and now chest pain.')).toBeVisible();
  });
});

test('a signed note downloads as a PDF', async ({ review: { page, note } }) => {
  await signNote(page, CONCLUSION);

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share PDF')]);

  expect(download.suggestedFilename()).toBe(`tendline-note-${note.id.slice(0, 8)}-v1.pdf`);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-[^]*%%EOF\s*$/);
});
