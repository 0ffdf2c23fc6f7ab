import { CHART_DOWNLOAD_BATCH_SIZE } from '@tendline/clinical-rules';
import { z } from 'zod';
import { encounterSummarySchema } from '../encounters/schemas';
import { idSchema } from '../http/schemas';
import { patientSchema } from '../patients/schemas';
import { vitalReadingSchema } from '../vitals/schemas';

export const chartSchema = z
  .object({
    patient: patientSchema,
    latestVitals: z.array(vitalReadingSchema).describe('The newest reading of each type, however old'),
    vitals: z.array(vitalReadingSchema).describe('The newest 50 readings'),
    encounters: z.array(encounterSummarySchema).describe('The newest 20 encounters'),
  })
  .meta({ id: 'Chart' });

const versionSchema = z.string().max(64).describe("A hash of the chart's content");

export const chartDownloadRequestSchema = z
  .object({
    charts: z
      .array(z.object({ patientId: idSchema, version: versionSchema.optional() }))
      .max(CHART_DOWNLOAD_BATCH_SIZE)
      .describe('Each with the version that the device has, if any'),
  })
  .meta({ id: 'ChartDownloadRequest' });

export const chartDownloadSchema = z
  .object({
    changed: z.array(z.object({ chart: chartSchema, version: versionSchema })),
    unchangedPatientIds: z.array(idSchema),
    unavailablePatientIds: z.array(idSchema).describe("Unknown, or outside the user's scope"),
  })
  .meta({ id: 'ChartDownload' });

export type Chart = z.infer<typeof chartSchema>;
export type ChartDownloadRequest = z.infer<typeof chartDownloadRequestSchema>;
export type ChartDownload = z.infer<typeof chartDownloadSchema>;
