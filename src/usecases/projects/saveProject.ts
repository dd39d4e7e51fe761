import { v4 as createUuid } from 'uuid';
import type { ProjectFields } from '../../domain/projectInput';
import {
  getProject,
  insertProjects,
  updateProject,
} from '../../repositories/projects';
import { endStalePeriod } from '../reminders/endStalePeriod';
import type { StorageContext } from '../storageContext';

/** Resolves to the new project's id. */
export async function createProject(
  { database, services }: StorageContext,
  fields: ProjectFields,
): Promise<string> {
  const id = createUuid();
  const now = services.clock.getNow().toISOString();
  await insertProjects(database, [
    {
      ...fields,
      id,
      createdAt: now,
      updatedAt: now,
      lastVisitAt: null,
      lastVisitNumber: 0,
    },
  ]);
  return id;
}

export function editProject(
  { database, services }: StorageContext,
  projectId: string,
  fields: ProjectFields,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await getProject(transaction, projectId);
    const updatedAt = services.clock.getNow().toISOString();
    await updateProject(transaction, projectId, { ...fields, updatedAt });
    if (fields.status !== 'active') {
      await endStalePeriod(transaction, projectId);
    }
  });
}
