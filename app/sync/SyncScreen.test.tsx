import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import type { Fault } from '@/dev/fake-api/faults';
import { openScreen, pressControl, pressDialogButton, renderApp, restartApp } from '@/test/renderApp';
import { renderCapture, submitValue } from '@/test/renderVitals';

const OFFLINE = { type: 'disconnect' } as const;
const NO_ACCESS = { type: 'error', status: 404, code: 'not_found' } as const;
const REMOVAL_TITLE = 'Remove without uploading?';

/** Ends on Home, with one reading whose upload met `fault`. */
async function saveReadingWithFault(fault: Fault) {
  const environment = await renderCapture();
  environment.api.setFault({ ...fault, requestPrefix: 'POST /vitals' });
  await submitValue('Oxygen saturation', '93');
  await screen.findByText('Saved 93 % on this device');
  await pressControl('Done');
  return environment;
}

async function renderSync(fault: Fault) {
  const environment = await saveReadingWithFault(fault);
  await openScreen('Sync', undefined);
  return environment;
}

test('opens from Settings, and says when nothing is waiting', async () => {
  await renderApp();
  await pressControl('Settings', 'tab');

  await pressControl(/^Sync/);

  expect(await screen.findByRole('heading', { name: 'Nothing to upload' })).toBeOnTheScreen();
});

test('lists a pending reading with its value, patient and time', async () => {
  await renderSync(OFFLINE);

  expect(await screen.findByText('SpO₂ 93 %')).toBeOnTheScreen();
  expect(screen.getByText(/^Rosa Alvarez · \d+:\d\d/)).toBeOnTheScreen();
});

test('says when Upload now fails', async () => {
  await renderSync(OFFLINE);

  await pressControl('Upload now');

  expect(await screen.findByText(/^Could not upload at /)).toBeOnTheScreen();
});

test('says that a suspension keeps the reading', async () => {
  await renderSync({ type: 'error', status: 403, code: 'organization_suspended' });

  expect(await screen.findByText('1 reading will upload once it is active again')).toBeOnTheScreen();
});

test('reports an entry that cannot be decrypted', async () => {
  const { services } = await saveReadingWithFault(OFFLINE);
  const entryKey = (await AsyncStorage.getAllKeys()).find((key) => key.includes('outbox/entries/'));
  await AsyncStorage.setItem(entryKey ?? '', 'damaged');
  const warn = jest.spyOn(console, 'warn').mockImplementation();

  await restartApp(services);
  await pressControl('Review');

  expect(await screen.findByText('1 saved item cannot be read')).toBeOnTheScreen();
  warn.mockRestore();
});

describe('a rejected reading', () => {
  test('is announced on Home, which leads to its reason', async () => {
    await saveReadingWithFault(NO_ACCESS);
    await screen.findByText('1 item was not uploaded');

    await pressControl('Review');

    expect(await screen.findByText(/^You no longer have access to this patient/)).toBeOnTheScreen();
  });

  test('uploads after Retry', async () => {
    const { api } = await renderSync(NO_ACCESS);
    api.setFault(null);

    await pressControl('Retry: SpO₂ 93 %, Rosa Alvarez');

    await screen.findByText('Nothing to upload');
    expect(api.records.vitals).toMatchObject([{ value: 93 }]);
  });

  test('stays when its removal is not confirmed', async () => {
    await renderSync(NO_ACCESS);
    await pressControl(/^Remove: /);

    await pressDialogButton(REMOVAL_TITLE, 'Keep it');

    expect(await screen.findByText('SpO₂ 93 %')).toBeOnTheScreen();
  });

  test('is removed after a confirmation', async () => {
    await renderSync(NO_ACCESS);
    await pressControl(/^Remove: /);

    await pressDialogButton(REMOVAL_TITLE, 'Remove');

    expect(await screen.findByText('Nothing to upload')).toBeOnTheScreen();
  });
});
