import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'node:crypto';
import range from 'lodash/range';
import sum from 'lodash/sum';

import { getSavedChartIds } from '@/lib/cache/patientEntries';
import { openOutbox } from '@/lib/outbox/outbox';
import { openUserStorage } from '@/lib/storage/userStorage';
import { buildPatient, buildReading } from '@/test/builders';
import { createDownloadFixture } from '@/test/downloadFixture';
import { buildEncounter, buildSignature } from '@/test/encounterBuilders';

const ANDROID_VALUE_BYTE_LIMIT = 2 * 1024 * 1024;
const ANDROID_TOTAL_BYTE_LIMIT = 6 * 1024 * 1024;

/** Charts with as many readings and notes as the server sends. */
function buildFullCharts(chartCount: number) {
  const patients = range(chartCount).map(() => buildPatient());
  return {
    patients,
    vitals: patients.flatMap(({ id }) => range(50).map(() => buildReading({ patientId: id }))),
    encounters: patients.flatMap((patient) => range(20).map(() => buildEncounter(patient, buildSignature()))),
  };
}

test("500 pending readings and 200 full charts stay within Android's AsyncStorage limits", async () => {
  const { cache, services, userId, runPass } = await createDownloadFixture(buildFullCharts(200));
  const storage = await openUserStorage(services, userId);
  const outbox = await openOutbox(storage, { authorId: userId, createUuid: randomUUID });

  await runPass();
  for (const { id, patientId, takenAt } of range(500).map(() => buildReading())) {
    await outbox.addEntry({
      patient: { id: patientId, displayName: 'Alvarez, Rosa' },
      write: {
        type: 'reading',
        body: { id, patientId, takenAt, type: 'bp', value: 138, value2: 84, unit: 'mmHg' },
      },
    });
  }

  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const byteCounts = rows.map(([key, value]) => Buffer.byteLength(key + value));
  expect([getSavedChartIds(cache).length, outbox.getEntries().length]).toEqual([200, 500]);
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_VALUE_BYTE_LIMIT);
  expect(sum(byteCounts)).toBeLessThan(ANDROID_TOTAL_BYTE_LIMIT);
});
