import type { Answers, FormField, FormSection, VitalThresholds } from '@tendline/clinical-rules';
import type { ColumnType } from 'kysely';
import type { QueueHours } from '../queues/hours';
import type { EscalationStep } from '../routing/callState';
import type { SkipReason } from '../routing/timeline';

// The types that scripts/generateDatabaseTypes.ts gives to columns. JSON is written as a string, because pg
// would encode a JavaScript array as a PostgreSQL array.
type JsonColumn<Value> = ColumnType<Value, string, string>;
type OptionalJsonColumn<Value> = ColumnType<Value, string | null | undefined, string | null>;

/** Read as an ISO 8601 UTC string. */
export type Instant = ColumnType<string, Date | string, Date | string>;

export type VitalThresholdsColumn = OptionalJsonColumn<VitalThresholds | null>;
export type MedicationsColumn = OptionalJsonColumn<{ name: string; dose: string; ndc: string | null }[]>;
export type RepresentativeColumn = OptionalJsonColumn<{
  name: string;
  relationship: string;
  phone: string;
} | null>;
export type AnswersColumn = OptionalJsonColumn<Answers>;
export type TemplateSectionsColumn = JsonColumn<FormSection[]>;
export type TemplateFieldsColumn = JsonColumn<FormField[]>;
export type EscalationColumn = OptionalJsonColumn<EscalationStep[]>;
export type QueueHoursColumn = OptionalJsonColumn<QueueHours | null>;
export type SkipReasonColumn = SkipReason | null;
