import type { SqlExecutor } from '../database/executor';
import type { PageRange } from '../domain/paging';
import { visitSummarySchema } from '../domain/summaries';
import { selectRow, selectRows } from './rows';

const NEWEST_FIRST = 'ORDER BY started_at DESC, number DESC';

function countItems(condition: string): string {
  return `(SELECT count(*) FROM checklist_items WHERE visit_id = v.id AND ${condition})`;
}

const SUMMARY_COLUMNS = `v.*,
  ${countItems('1')} AS item_count,
  ${countItems('done = 1')} AS done_count,
  ${countItems('done = 0 AND issue_id IS NOT NULL')} AS issue_count,
  ${countItems('done = 1 AND issue_id IS NOT NULL')} AS fixed_issue_count,
  (SELECT count(*) FROM photos WHERE visit_id = v.id) AS photo_count,
  (SELECT count(*) FROM attendances WHERE visit_id = v.id) AS attendee_count,
  (SELECT min(signed_at) FROM attendances WHERE visit_id = v.id) AS first_signed_at`;

export function listVisitSummaries(
  executor: SqlExecutor,
  projectId: string,
  page: PageRange,
) {
  return selectRows(
    executor,
    visitSummarySchema,
    `SELECT ${SUMMARY_COLUMNS}
     FROM (SELECT * FROM visits WHERE project_id = ? ${NEWEST_FIRST} LIMIT ? OFFSET ?) AS v
     ${NEWEST_FIRST}`,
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
