import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import type { FakeApi } from '@/dev/fake-api/server';
import type { Encounter } from '@/lib/api/types';
import { buildSignature } from '@/test/encounterBuilders';
import { openScreen, pressControl, restartApp } from '@/test/renderApp';
import { renderNote, typeNoteText } from '@/test/renderNote';

const AMENDED_PLAN = 'Chest film tomorrow.';

async function renderAmendment() {
  const environment = await renderNote(buildSignature());
  await pressControl('Amend');
  return environment;
}

async function writeAmendment() {
  await typeNoteText('Reason for the amendment', 'No transport.');
  await typeNoteText('Plan', AMENDED_PLAN);
}

async function signAmendment() {
  await pressControl('Review amendment');
  await pressControl('Sign amendment');
}

/** A colleague's amendment, of which the app is not told. */
function supersedeNote(api: FakeApi, encounter: Encounter, changes: Partial<Encounter>) {
  const id = randomUUID();
  api.records.encounters.push({
    ...encounter,
    ...changes,
    id,
    status: 'amended',
    version: 2,
    previousVersionId: encounter.id,
  });
  encounter.nextVersionId = id;
}

test('asks for a reason', async () => {
  await renderAmendment();
  await typeNoteText('Plan', AMENDED_PLAN);

  await pressControl('Review amendment');

  expect(await screen.findByText('Say why you are amending this note')).toBeOnTheScreen();
});

test('offers no signature while nothing has changed', async () => {
  await renderAmendment();
  await typeNoteText('Reason for the amendment', 'No transport.');

  await pressControl('Review amendment');

  expect(await screen.findByText('Nothing has changed yet')).toBeOnTheScreen();
});

test('shows the changed words before the signature', async () => {
  await renderAmendment();
  await writeAmendment();

  await pressControl('Review amendment');

  expect(await screen.findByText('today.')).toHaveStyle({ textDecorationLine: 'line-through' });
});

test('the history shows the reason and the change', async () => {
  await renderAmendment();
  await writeAmendment();
  await signAmendment();

  await pressControl(/Version history/);

  expect(await screen.findByText('tomorrow.')).toBeOnTheScreen();
  expect(screen.getByText('No transport.')).toBeOnTheScreen();
});

test('keeps the text across a restart', async () => {
  const { services, encounter } = await renderAmendment();
  await writeAmendment();
  await screen.findByText('Saved');

  await restartApp(services);
  await openScreen('Encounter', { encounterId: encounter.id });
  await pressControl('Resume');

  expect(await screen.findByLabelText('Plan')).toHaveDisplayValue(AMENDED_PLAN);
});

test('shows the amended note when only the response was lost', async () => {
  const { api } = await renderAmendment();
  await writeAmendment();
  api.setFault({ type: 'drop_response', requestPrefix: 'POST' });

  await signAmendment();

  expect(await screen.findByText('Amended by Priya Nair, NP')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Amend' })).toBeOnTheScreen();
});

test("moves the text onto a colleague's newer version", async () => {
  const { api, encounter } = await renderAmendment();
  await writeAmendment();
  supersedeNote(api, encounter, { assessment: 'Confirmed pneumonia.' });
  await signAmendment();
  await screen.findByText('Marcus Hale, MD amended this note meanwhile');

  await signAmendment();

  await screen.findByText('Amended by Priya Nair, NP');
  expect(api.records.encounters[0]).toMatchObject({
    version: 3,
    assessment: 'Confirmed pneumonia.',
    plan: AMENDED_PLAN,
  });
});

test("shows both plans when a colleague's newer version changed it too", async () => {
  const { api, encounter } = await renderAmendment();
  await writeAmendment();
  supersedeNote(api, encounter, { plan: 'Transfer to the hospital.' });

  await signAmendment();

  expect(await screen.findByText('Transfer to the hospital.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Plan')).toHaveDisplayValue(AMENDED_PLAN);
});
