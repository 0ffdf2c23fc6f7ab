import {
  assessVital,
  convertToMeasurement,
  getFlagSeverity,
  getStoredUnit,
  getVitalFlag,
  type VitalThresholds,
} from '@tendline/clinical-rules';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

import type { Chart, PatientListItem, User, VitalReading } from '@/lib/api/types';
import { getServerNow } from '@/lib/calls/serverClock';
import type { OutboxSnapshot, ReadingWrite } from '@/lib/outbox/types';

import { mergeReadings } from './readingLists';
import { getRangeStartMs } from './trendRange';

/** `uploading` lasts a moment on a good connection and is not marked. It becomes `pending` when uploads are delayed. */
export type UploadStatus = 'uploading' | 'pending' | 'rejected';

/** `uploadStatus` is absent once the server has the reading. */
export type DisplayedReading = VitalReading & { uploadStatus?: UploadStatus };

export type AlertReading = NonNullable<PatientListItem['alertReading']> & { uploadStatus?: UploadStatus };

export interface ReadingContext {
  author: Pick<User, 'id' | 'name'>;
  thresholds: VitalThresholds;
}

/** Whether the reading is marked as missing from the server. */
export function isOnDeviceOnly({ uploadStatus }: { uploadStatus?: UploadStatus }): boolean {
  return uploadStatus === 'pending' || uploadStatus === 'rejected';
}

/** An uploaded reading has the server's flag, whose thresholds can be newer than the cached `thresholds`. */
export function isUrgentReading(reading: VitalReading, thresholds: VitalThresholds): boolean {
  return reading.flag === 'critical' || assessVital(reading, thresholds).requiresPrompt;
}

/** The reading that the server is expected to store for `body`. */
export function buildLocalReading(
  body: ReadingWrite['body'],
  { author, thresholds }: ReadingContext,
): VitalReading {
  const measurement = convertToMeasurement(body);
  return {
    id: body.id,
    patientId: body.patientId,
    encounterId: null,
    type: body.type,
    value: measurement.value,
    value2: measurement.value2 ?? null,
    unit: getStoredUnit(body.type),
    enteredValue: body.value,
    enteredUnit: body.unit,
    oxygenFlowLpm: body.oxygenFlowLpm ?? null,
    method: body.method ?? 'manual',
    takenBy: author.id,
    takenByName: author.name,
    // It is ordered among readings whose times are on the server's clock.
    takenAt: new Date(getServerNow(Date.parse(body.takenAt))).toISOString(),
    flag: getVitalFlag(measurement, thresholds),
  };
}

/** The unsent and the uploaded readings as one list, newest first. */
export function buildLocalReadings(
  outbox: Pick<OutboxSnapshot, 'entries' | 'uploadedReadings' | 'isDelayed'>,
  context: ReadingContext,
): DisplayedReading[] {
  const uploadedReadings = outbox.uploadedReadings.map(({ reading }) => reading);
  const pendingStatus = outbox.isDelayed ? 'pending' : 'uploading';
  const unsentReadings = outbox.entries.flatMap(({ write, state }): DisplayedReading[] => {
    if (write.type !== 'reading') return [];
    const uploadStatus = state.status === 'rejected' ? 'rejected' : pendingStatus;
    return [{ ...buildLocalReading(write.body, context), uploadStatus }];
  });
  return mergeReadings([...uploadedReadings, ...unsentReadings]);
}

/** The chart's copy of a reading wins: the server can have one whose acknowledgement was lost. */
export function addLocalReadings(chart: Chart, localReadings: DisplayedReading[]): Chart {
  if (localReadings.length === 0) return chart;
  const vitals = mergeReadings([...chart.vitals, ...localReadings]);
  return {
    ...chart,
    vitals,
    latestVitals: uniqBy(mergeReadings([...chart.latestVitals, ...vitals]), 'type'),
  };
}

/** A patient row's alert, chosen as the server does: the worst of each type's latest reading within a day. */
export function findAlertReading(
  storedAlert: AlertReading | null,
  localReadings: DisplayedReading[],
  nowMs: number,
): AlertReading | null {
  const getTimeMs = ({ takenAt }: AlertReading) => Date.parse(takenAt);
  const candidates = localReadings.filter((reading) => getTimeMs(reading) >= getRangeStartMs('day', nowMs));
  const readings: AlertReading[] = storedAlert ? [storedAlert, ...candidates] : candidates;
  const latestReadings = uniqBy(orderBy(readings, getTimeMs, 'desc'), 'type');
  const [worst] = orderBy(latestReadings, ({ flag }) => getFlagSeverity(flag), 'desc');
  return worst && worst.flag !== 'normal' ? worst : null;
}
