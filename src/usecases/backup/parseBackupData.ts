import { z } from 'zod';
import { CONSISTENCY_CHECKS } from '../../domain/backupConsistency';
import {
  deriveAttendances,
  deriveProjects,
  deriveVisits,
} from '../../domain/backupDerivation';
import { BackupRefusedError } from '../../domain/backupErrors';
import type { BackupContent } from '../../domain/backupFormat';
import { BACKUP_SCHEMA_VERSION } from '../../domain/backupFormat';
import type { BackupTableName } from '../../domain/backupRows';
import { BACKUP_ROW_SCHEMAS, backupDateTime } from '../../domain/backupRows';
import type { Clock } from '../../services/clock';

const ROWS_PER_YIELD = 1_000;

const versionSchema = z.looseObject({ schemaVersion: z.int().min(1) });

const headerSchema = z.object({
  exportedAt: backupDateTime,
  settings: z.tuple([BACKUP_ROW_SCHEMAS.settings]),
  missingFiles: z.array(z.string()).nullish(),
});

function yieldToUi(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

function parseValue<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  location: string,
): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new BackupRefusedError(
      'invalidRecords',
      `${location} is invalid at "${issue?.path.join('.')}": ${issue?.message}`,
    );
  }
  return result.data;
}

function parseVersionedData(json: unknown) {
  const { data } = versionSchema.safeParse(json);
  if (!data) {
    throw new BackupRefusedError('notBackup', 'data.json has no schemaVersion');
  }
  if (data.schemaVersion > BACKUP_SCHEMA_VERSION) {
    throw new BackupRefusedError(
      'newerVersion',
      `schemaVersion ${data.schemaVersion} exceeds supported version ${BACKUP_SCHEMA_VERSION}`,
    );
  }
  return data;
}

/** Validates the parsed `data.json` and derives absent fields. Rejects with BackupRefusedError. */
export async function parseBackupData(
  json: unknown,
  clock: Clock,
): Promise<BackupContent> {
  const data = parseVersionedData(json);
  const header = parseValue(headerSchema, data, 'data.json');

  async function parseTable<Row>(
    tableName: BackupTableName,
    schema: z.ZodType<Row>,
  ): Promise<Row[]> {
    const values = parseValue(z.array(z.unknown()), data[tableName], tableName);
    const rows: Row[] = [];
    for (const value of values) {
      rows.push(parseValue(schema, value, `${tableName}[${rows.length}]`));
      if (rows.length % ROWS_PER_YIELD === 0) {
        await yieldToUi();
      }
    }
    return rows;
  }

  // Offsets before time zones were standardized are not whole minutes.
  const getUtcOffset = (instant: Date) =>
    Math.round(clock.getUtcOffsetMinutes(instant));
  const schemas = BACKUP_ROW_SCHEMAS;
  const [settings] = header.settings;
  const visits = deriveVisits(
    await parseTable('visits', schemas.visits),
    getUtcOffset,
  );
  const records = {
    projects: deriveProjects(
      await parseTable('projects', schemas.projects),
      visits,
    ),
    visitTypes: await parseTable('visitTypes', schemas.visitTypes),
    visitTypeItems: await parseTable('visitTypeItems', schemas.visitTypeItems),
    visits,
    checklistItems: await parseTable('checklistItems', schemas.checklistItems),
    photos: await parseTable('photos', schemas.photos),
    people: await parseTable('people', schemas.people),
    projectPeople: await parseTable('projectPeople', schemas.projectPeople),
    attendances: deriveAttendances(
      await parseTable('attendances', schemas.attendances),
      getUtcOffset,
    ),
    settings: {
      ...settings,
      // This phone has not shown any reminder for the imported projects.
      notifiedProjectIds: [],
      lastBackupAt: settings.lastBackupAt ?? header.exportedAt,
    },
  };
  for (const assertConsistent of CONSISTENCY_CHECKS) {
    await yieldToUi();
    assertConsistent(records);
  }
  return {
    exportedAt: header.exportedAt,
    records,
    missingFiles: header.missingFiles ?? [],
  };
}
