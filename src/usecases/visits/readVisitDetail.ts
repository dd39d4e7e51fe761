import type { SqlExecutor } from '../../database/executor';
import type { VisitDetail } from '../../domain/summaries';
import { listChecklistEntries } from '../../repositories/checklistItems';
import { listPhotos } from '../../repositories/photos';
import { findProject } from '../../repositories/projects';
import { findVisitSummary } from '../../repositories/visitSummaries';

/** Resolves to null when the visit has been deleted. */
export async function readVisitDetail(
  executor: SqlExecutor,
  visitId: string,
): Promise<VisitDetail | null> {
  const visit = await findVisitSummary(executor, visitId);
  const project = visit && (await findProject(executor, visit.projectId));
  if (!visit || !project) {
    return null;
  }
  return {
    visit,
    projectName: project.name,
    entries: await listChecklistEntries(executor, visitId),
    photos: await listPhotos(executor, visitId),
  };
}
