import { screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '@/test/builders';
import { buildSignature } from '@/test/encounterBuilders';
import { openScreen, pressControl } from '@/test/renderApp';
import { renderNote } from '@/test/renderNote';

test("a clinician cannot sign the draft of a colleague's call", async () => {
  await renderNote({ status: 'draft', callRequestId: 'call-1', clinicianId: 'colleague-1' });

  expect(screen.getByText('Waiting for a clinician to sign')).toBeOnTheScreen();
});

describe('a caregiver', () => {
  test('continues their draft in the form', async () => {
    await renderNote({ status: 'draft' }, { user: buildUser() });

    expect(await screen.findByLabelText('What has changed?')).toBeOnTheScreen();
  });

  test("adds to a call's note", async () => {
    await renderNote({ status: 'draft', callRequestId: 'call-1' }, { user: buildUser() });

    await pressControl('Add what you saw');

    expect(await screen.findByLabelText('What has changed?')).toBeOnTheScreen();
  });

  test('does not see an unsigned plan', async () => {
    await renderNote(
      { status: 'in_review', reviewerName: 'Marcus Hale', plan: 'Undecided.' },
      { user: buildUser() },
    );

    expect(screen.getByText('In review with Marcus Hale')).toBeOnTheScreen();
    expect(screen.queryByText('Undecided.')).toBeNull();
  });

  test('reads a signed plan, and cannot amend it', async () => {
    await renderNote(buildSignature(), { user: buildUser() });

    expect(screen.getByText('Chest film today.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Amend' })).toBeNull();
  });
});

describe('Share PDF', () => {
  test('hands the PDF to the share sheet', async () => {
    const { services } = await renderNote(buildSignature());

    await pressControl('Share PDF');

    await waitFor(() =>
      expect(services.fileSharing.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]),
    );
  });

  test('does not share a PDF that arrives after its screen has closed', async () => {
    const { api, services, encounter } = await renderNote(buildSignature());
    api.setFault({ type: 'delay', delayMs: 1_000, requestPrefix: `GET /encounters/${encounter.id}/pdf` });
    await pressControl('Share PDF');
    await pressControl('Back');

    // The second response follows the first.
    await openScreen('Encounter', { encounterId: encounter.id });
    await pressControl('Share PDF');
    await screen.findByRole('button', { name: 'Share PDF', busy: true });
    await screen.findByRole('button', { name: 'Share PDF', busy: false });

    await waitFor(() => expect(services.fileSharing.sharedFiles).toHaveLength(1));
  });

  test('says that it needs a connection', async () => {
    const { api } = await renderNote(buildSignature());
    api.setFault({ type: 'disconnect' });

    await pressControl('Share PDF');

    expect(await screen.findByText(/^Sharing a PDF needs a connection/)).toBeOnTheScreen();
  });

  test('shows a failure of the share sheet', async () => {
    const { services } = await renderNote(buildSignature());
    services.fileSharing.shouldFail = true;

    await pressControl('Share PDF');

    expect(await screen.findByText('The PDF could not be shared. Try again.')).toBeOnTheScreen();
  });
});
