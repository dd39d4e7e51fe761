import type { SqlExecutor } from '../database/executor';
import type { LinkedProject } from '../domain/directory';
import { linkedProjectSchema } from '../domain/directory';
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

/** By project name. */
export function listLinkedProjects(
  executor: SqlExecutor,
  personId: string,
): Promise<LinkedProject[]> {
  return selectRows(
    executor,
    linkedProjectSchema,
    `SELECT id, name, status, role
     FROM project_people CROSS JOIN projects ON projects.id = project_people.project_id
     WHERE person_id = ? ORDER BY search_text, id`,
    [personId],
  );
}

export async function updateLinkRole(
  executor: SqlExecutor,
  link: ProjectPerson,
) {
  const { projectId, personId, role } = projectPersonSchema.parse(link);
  await executor.execute(
    'UPDATE project_people SET role = ? WHERE project_id = ? AND person_id = ?',
    [role, projectId, personId],
  );
}

export async function deleteLink(
  executor: SqlExecutor,
  projectId: string,
  personId: string,
) {
  await executor.execute(
    'DELETE FROM project_people WHERE project_id = ? AND person_id = ?',
    [projectId, personId],
  );
}
