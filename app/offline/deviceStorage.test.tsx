import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { buildTemplate } from '@/test/encounterBuilders';
import type { FakeServices } from '@/test/fakeServices';
import { openScreen, pressControl } from '@/test/renderApp';
import { typeAnswer } from '@/test/renderNoteForm';
import { goOffline, renderDownloadedApp, ROSA } from '@/test/renderOffline';
import { submitValue } from '@/test/renderVitals';

const ANSWER = 'Short of breath since supper';

/** Every key, path and value on the device, both as stored and decoded from base64. */
async function readRawStorage({ files, secureStorage }: FakeServices): Promise<string> {
  const values = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const texts = [...values, ...files.contents, ...secureStorage.items].flat().map(String);
  return [...texts, ...texts.map((text) => Buffer.from(text, 'base64').toString())].join('\n');
}

test('raw storage holds no patient data after a chart, a reading and a draft', async () => {
  const template = buildTemplate();
  const environment = await renderDownloadedApp({ templates: [template] });
  await goOffline(environment);
  await openScreen('PatientChart', { patientId: ROSA.id });
  await pressControl('Take vitals');
  await screen.findByRole('button', { name: 'Save reading' });
  await submitValue('Oxygen saturation', '96');
  await pressControl('Done');
  await openScreen('EncounterForm', {
    encounterId: 'note',
    patientId: ROSA.id,
    templateId: template.id,
    isNew: true,
  });
  await screen.findByText('What has changed?', { exact: false });
  typeAnswer('What has changed?', ANSWER);
  // The view, the reading and the draft.
  await waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('outbox')).length).toBeGreaterThan(
      2,
    ),
  );

  const rawStorage = await readRawStorage(environment.services);

  for (const text of [
    'Alvarez',
    'alvarez',
    'Brennan',
    'Harold',
    ROSA.birthDate,
    ROSA.id,
    'Heart failure',
    ANSWER,
  ]) {
    expect(rawStorage).not.toContain(text);
  }
});
