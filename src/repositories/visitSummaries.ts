import { z } from 'zod';
import type { SqlExecutor } from '../database/executor';
import type { PageRange } from '../domain/paging';
import type { TimelineVisit } from '../domain/summaries';
import {
  TIMELINE_THUMBNAIL_COUNT,
  visitSummarySchema,
} from '../domain/summaries';
import { OLDEST_FIRST } from './photos';
import { selectRow, selectRows } from './rows';

const NEWEST_FIRST = 'ORDER BY started_at DESC, number DESC';

function buildItemCountSql(condition: string): string {
  return `(SELECT count(*) FROM checklist_items WHERE visit_id = v.id AND ${condition})`;
}

const SUMMARY_COLUMNS = `v.*,
  ${buildItemCountSql('1')} AS item_count,
  ${buildItemCountSql('done = 1')} AS done_count,
  ${buildItemCountSql('done = 0 AND issue_id IS NOT NULL')} AS issue_count,
  ${buildItemCountSql('done = 1 AND issue_id IS NOT NULL')} AS fixed_issue_count,
  (SELECT count(*) FROM photos WHERE visit_id = v.id) AS photo_count,
  (SELECT count(*) FROM attendances WHERE visit_id = v.id) AS attendee_count,
  (SELECT min(signed_at) FROM attendances WHERE visit_id = v.id) AS first_signed_at`;

/** Its parameters are the project's id, the limit and the offset. */
const FROM_VISIT_PAGE = `FROM (SELECT * FROM visits WHERE project_id = ? ${NEWEST_FIRST} LIMIT ? OFFSET ?) AS v
  ${NEWEST_FIRST}`;

/** Separated by commas, which no media path contains. */
const THUMBNAIL_PATHS = `(SELECT group_concat(path) FROM (
  SELECT coalesce(marked_path, original_path) AS path FROM photos
  WHERE visit_id = v.id ${OLDEST_FIRST} LIMIT ${TIMELINE_THUMBNAIL_COUNT}))`;

const timelineRowSchema = visitSummarySchema.extend({
  thumbnailPaths: z
    .string()
    .nullable()
    .transform(paths => paths?.split(',') ?? []),
});

export function listVisitSummaries(
  executor: SqlExecutor,
  projectId: string,
  page: PageRange,
) {
  return selectRows(
    executor,
    visitSummarySchema,
    `SELECT ${SUMMARY_COLUMNS} ${FROM_VISIT_PAGE}`,
    [projectId, page.limit, page.offset],
  );
}

export function listTimelineVisits(
  executor: SqlExecutor,
  projectId: string,
  page: PageRange,
): Promise<TimelineVisit[]> {
  return selectRows(
    executor,
    timelineRowSchema,
    `SELECT ${SUMMARY_COLUMNS}, ${THUMBNAIL_PATHS} AS thumbnail_paths ${FROM_VISIT_PAGE}`,
    [projectId, page.limit, page.offset],
  );
}

export function findVisitSummary(executor: SqlExecutor, visitId: string) {
  return selectRow(
    executor,
    visitSummarySchema,
    `SELECT ${SUMMARY_COLUMNS} FROM visits AS v WHERE id = ?`,
    [visitId],
  );
}
