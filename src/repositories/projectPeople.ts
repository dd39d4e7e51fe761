import type { SqlExecutor } from '../database/executor';
import type { ProjectPerson } from '../domain/entities';
import { personSchema, projectPersonSchema } from '../domain/entities';
import type { LinkedPerson } from '../domain/summaries';
import { insertRows, selectRows } from './rows';

const table = { name: 'project_people', schema: projectPersonSchema };

const linkedPersonSchema = personSchema.extend({
  role: projectPersonSchema.shape.role,
});

/** In the order in which they were linked. */
export function listLinkedPeople(
  executor: SqlExecutor,
  projectId: string,
): Promise<LinkedPerson[]> {
  return selectRows(
    executor,
    linkedPersonSchema,
    `SELECT people.*, role
     FROM project_people CROSS JOIN people ON people.id = project_people.person_id
     WHERE project_id = ? ORDER BY project_people.rowid`,
    [projectId],
  );
}

export function insertProjectPeople(
  executor: SqlExecutor,
  links: readonly ProjectPerson[],
) {
  return insertRows(executor, table, links);
}
