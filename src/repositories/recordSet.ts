import type { z } from 'zod';
import type { SqlExecutor } from '../database/executor';
import type { RecordSet } from '../domain/entities';
import {
  attendanceSchema,
  personSchema,
  photoSchema,
  projectPersonSchema,
  projectSchema,
  visitSchema,
  visitTypeItemSchema,
} from '../domain/entities';
import { RecordNotFoundError } from '../domain/errors';
import { insertAttendances } from './attendances';
import { checklistItemRowSchema, insertChecklistItems } from './checklistItems';
import { insertPeople } from './people';
import { insertPhotos } from './photos';
import { insertProjectPeople } from './projectPeople';
import { insertProjects } from './projects';
import { selectRows } from './rows';
import { getSettings, updateSettings } from './settings';
import { insertVisits } from './visits';
import { insertVisitTypeItems } from './visitTypeItems';
import { insertVisitTypes, visitTypeRowSchema } from './visitTypes';

/** Children come before their parents, so no delete has to cascade. */
const RECORD_TABLE_NAMES = [
  'pending_photos',
  'attendances',
  'photos',
  'checklist_items',
  'visits',
  'visit_type_items',
  'visit_types',
  'project_people',
  'people',
  'projects',
];

/** Parsing a whole table at once would block the UI for seconds. */
const READ_BATCH_SIZE = 1_000;

/** Rows come in insertion order, which breaks ties in lists. Call it inside a transaction. */
export async function readRecordSet(executor: SqlExecutor): Promise<RecordSet> {
  async function readTable<Row>(tableName: string, schema: z.ZodType<Row>) {
    const rows: Row[] = [];
    let batch: Row[];
    do {
      batch = await selectRows(
        executor,
        schema,
        `SELECT * FROM ${tableName} ORDER BY rowid LIMIT ? OFFSET ?`,
        [READ_BATCH_SIZE, rows.length],
      );
      rows.push(...batch);
    } while (batch.length === READ_BATCH_SIZE);
    return rows;
  }

  return {
    projects: await readTable('projects', projectSchema),
    visitTypes: await readTable('visit_types', visitTypeRowSchema),
    visitTypeItems: await readTable('visit_type_items', visitTypeItemSchema),
    visits: await readTable('visits', visitSchema),
    checklistItems: await readTable('checklist_items', checklistItemRowSchema),
    photos: await readTable('photos', photoSchema),
    people: await readTable('people', personSchema),
    projectPeople: await readTable('project_people', projectPersonSchema),
    attendances: await readTable('attendances', attendanceSchema),
    settings: await getSettings(executor),
  };
}

/** Call it inside a transaction. */
export async function replaceRecordSet(
  executor: SqlExecutor,
  records: RecordSet,
): Promise<void> {
  const projectIdByVisitId = new Map(
    records.visits.map(visit => [visit.id, visit.projectId]),
  );
  function addProjectId<Row extends { visitId: string }>(row: Row) {
    const projectId = projectIdByVisitId.get(row.visitId);
    if (projectId === undefined) {
      throw new RecordNotFoundError('visit', row.visitId);
    }
    return { ...row, projectId };
  }

  for (const tableName of RECORD_TABLE_NAMES) {
    await executor.execute(`DELETE FROM ${tableName}`);
  }
  await insertProjects(executor, records.projects);
  await insertPeople(executor, records.people);
  await insertProjectPeople(executor, records.projectPeople);
  await insertVisitTypes(executor, records.visitTypes);
  await insertVisitTypeItems(executor, records.visitTypeItems);
  await insertVisits(executor, records.visits);
  await insertChecklistItems(
    executor,
    records.checklistItems.map(addProjectId),
  );
  await insertPhotos(executor, records.photos.map(addProjectId));
  await insertAttendances(executor, records.attendances);
  await updateSettings(executor, records.settings);
}
