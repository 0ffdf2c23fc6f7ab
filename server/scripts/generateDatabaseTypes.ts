import { fileURLToPath } from 'node:url';
import { generate, PostgresDialect } from 'kysely-codegen';
import { createTemporaryDatabase, requirePostgres } from '../dev/databases';
import { createDatabase } from '../src/database/database';
import { createPool } from '../src/database/pool';
import { createLogger } from '../src/logger';
import { migrateDatabase } from '../src/migrate';

const RULES_PACKAGE = '@tendline/clinical-rules';
const COLUMN_TYPES_MODULE = './columnTypes';

/** Columns whose SQL type is less specific than their content: the type's name and its module. */
const COLUMN_TYPES: Record<string, [typeName: string, module: string]> = {
  'call_events.reason': ['SkipReasonColumn', COLUMN_TYPES_MODULE],
  'call_events.type': ['CallEventType', '../routing/timeline'],
  'call_queues.escalation': ['EscalationColumn', COLUMN_TYPES_MODULE],
  'call_queues.hours': ['QueueHoursColumn', COLUMN_TYPES_MODULE],
  'encounters.answers': ['AnswersColumn', COLUMN_TYPES_MODULE],
  'form_templates.fields': ['TemplateFieldsColumn', COLUMN_TYPES_MODULE],
  'form_templates.sections': ['TemplateSectionsColumn', COLUMN_TYPES_MODULE],
  'organizations.vital_thresholds': ['VitalThresholdsColumn', COLUMN_TYPES_MODULE],
  'patients.medications': ['MedicationsColumn', COLUMN_TYPES_MODULE],
  'patients.representative': ['RepresentativeColumn', COLUMN_TYPES_MODULE],
  'push_tokens.platform': ['PushPlatform', '../push/provider'],
  'vital_readings.entered_unit': ['VitalUnit', RULES_PACKAGE],
  'vital_readings.type': ['VitalType', RULES_PACKAGE],
  'vital_readings.unit': ['VitalUnit', RULES_PACKAGE],
};

await requirePostgres();
const database = await createTemporaryDatabase();
const db = createDatabase(createPool(database.url, 2, createLogger('error')));
try {
  await migrateDatabase(db);
  await generate({
    db: db.withoutPlugins(),
    dialect: new PostgresDialect({ dateParser: 'string' }),
    outFile: fileURLToPath(new URL('../src/database/types.generated.ts', import.meta.url)),
    camelCase: true,
    customImports: { Instant: COLUMN_TYPES_MODULE, ...Object.fromEntries(Object.values(COLUMN_TYPES)) },
    overrides: {
      columns: Object.fromEntries(
        Object.entries(COLUMN_TYPES).map(([column, [typeName]]) => [column, typeName]),
      ),
    },
    typeMapping: { timestamptz: 'Instant' },
  });
} finally {
  await db.destroy();
  await database.drop();
}
