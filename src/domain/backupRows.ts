import { z } from 'zod';
import {
  attendanceSchema,
  checklistItemSchema,
  personSchema,
  photoSchema,
  projectPersonSchema,
  projectSchema,
  settingsSchema,
  visitSchema,
  visitTypeItemSchema,
  visitTypeSchema,
} from './entities';

/** Accepts any offset and precision, and yields the stored form. */
export const backupDateTime = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text).toJSON())
  .pipe(projectSchema.shape.createdAt);

/** Reads an absent field as null wherever `schema` accepts null. */
function allowAbsentFields<Schema extends z.ZodObject>(schema: Schema) {
  const nullFields = Object.fromEntries(
    Object.entries(schema.shape)
      .filter(([, field]) => z.safeParse(field, null).success)
      .map(([name]) => [name, null]),
  );
  return z.preprocess(row => Object.assign({}, nullFields, row), schema);
}

/** The entity schemas as `data.json` may spell them. A null number or offset is derived afterwards. */
export const BACKUP_ROW_SCHEMAS = {
  projects: allowAbsentFields(
    projectSchema.omit({ lastVisitAt: true }).extend({
      createdAt: backupDateTime,
      updatedAt: backupDateTime,
      lastVisitNumber: projectSchema.shape.lastVisitNumber.nullable(),
    }),
  ),
  visitTypes: visitTypeSchema,
  visitTypeItems: visitTypeItemSchema,
  visits: allowAbsentFields(
    visitSchema.extend({
      number: visitSchema.shape.number.nullable(),
      startedAt: backupDateTime,
      utcOffsetMinutes: visitSchema.shape.utcOffsetMinutes.nullable(),
      updatedAt: backupDateTime,
    }),
  ),
  checklistItems: allowAbsentFields(
    checklistItemSchema.extend({ doneAt: backupDateTime.nullable() }),
  ),
  photos: allowAbsentFields(photoSchema.extend({ takenAt: backupDateTime })),
  people: allowAbsentFields(personSchema),
  projectPeople: allowAbsentFields(projectPersonSchema),
  attendances: allowAbsentFields(
    attendanceSchema.extend({
      signedAt: backupDateTime,
      utcOffsetMinutes: attendanceSchema.shape.utcOffsetMinutes.nullable(),
    }),
  ),
  settings: allowAbsentFields(
    settingsSchema.omit({ notifiedProjectIds: true }).extend({
      lastStaleCheckAt: backupDateTime.nullable(),
      lastBackupAt: backupDateTime.nullable(),
    }),
  ),
};

export type BackupTableName = keyof typeof BACKUP_ROW_SCHEMAS;

export type BackupRow<Name extends BackupTableName> = z.infer<
  (typeof BACKUP_ROW_SCHEMAS)[Name]
>;
