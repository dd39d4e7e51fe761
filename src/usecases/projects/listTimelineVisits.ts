import type { SqlExecutor } from '../../database/executor';
import type { PageRange } from '../../domain/paging';
import type { TimelineVisit } from '../../domain/summaries';
import { TIMELINE_THUMBNAIL_COUNT } from '../../domain/summaries';
import { listFirstPhotos } from '../../repositories/photos';
import { listVisitSummaries } from '../../repositories/visitSummaries';

/** One page of a project's visits, newest first, in two statements. */
export async function listTimelineVisits(
  executor: SqlExecutor,
  projectId: string,
  page: PageRange,
): Promise<TimelineVisit[]> {
  const visits = await listVisitSummaries(executor, projectId, page);
  const photos = await listFirstPhotos(
    executor,
    visits.map(visit => visit.id),
    TIMELINE_THUMBNAIL_COUNT,
  );
  return visits.map(visit => ({
    ...visit,
    thumbnailPaths: photos
      .filter(photo => photo.visitId === visit.id)
      .map(photo => photo.markedPath ?? photo.originalPath),
  }));
}
