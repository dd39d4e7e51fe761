import { z } from 'zod';
import type { SqlExecutor } from '../database/executor';
import type { Project } from '../domain/entities';
import { projectSchema } from '../domain/entities';
import { requireRecord } from '../domain/errors';
import { joinSearchFields } from '../domain/text';
import { insertRows, selectRow, updateRow } from './rows';

const table = {
  name: 'projects',
  schema: projectSchema.extend({ searchText: z.string() }),
};

type ProjectChanges = Omit<
  Project,
  'id' | 'createdAt' | 'lastVisitAt' | 'lastVisitNumber'
>;

function addSearchText<Fields extends ProjectChanges>(project: Fields) {
  return {
    ...project,
    searchText: joinSearchFields([project.name, project.code]),
  };
}

export function findProject(executor: SqlExecutor, projectId: string) {
  return selectRow(
    executor,
    projectSchema,
    'SELECT * FROM projects WHERE id = ?',
    [projectId],
  );
}

/** Rejects with RecordNotFoundError when the project has been deleted. */
export async function getProject(executor: SqlExecutor, projectId: string) {
  return requireRecord(
    await findProject(executor, projectId),
    'project',
    projectId,
  );
}

export function insertProjects(
  executor: SqlExecutor,
  projects: readonly Project[],
) {
  return insertRows(executor, table, projects.map(addSearchText));
}

export function updateProject(
  executor: SqlExecutor,
  projectId: string,
  changes: ProjectChanges,
) {
  return updateRow(executor, table, projectId, addSearchText(changes));
}

/** Brings `lastVisitAt` and `lastVisitNumber` up to date after a visit is added, re-dated or deleted. */
export async function refreshLastVisit(
  executor: SqlExecutor,
  projectId: string,
) {
  await executor.execute(
    `UPDATE projects SET
       last_visit_at = (SELECT max(started_at) FROM visits WHERE project_id = projects.id),
       last_visit_number = max(
         last_visit_number,
         coalesce((SELECT max(number) FROM visits WHERE project_id = projects.id), 0))
     WHERE id = ?`,
    [projectId],
  );
}

export async function deleteProjectRow(
  executor: SqlExecutor,
  projectId: string,
) {
  await executor.execute('DELETE FROM projects WHERE id = ?', [projectId]);
}
