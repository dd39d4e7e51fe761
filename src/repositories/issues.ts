import type { SqlExecutor } from '../database/executor';
import { openIssueSchema } from '../domain/summaries';
import { selectRows } from './rows';

/** SQL for the ids of a project's issues that have no ticked item. */
export function buildOpenIssueIdsSql(projectIdExpression: string): string {
  return `SELECT issue_id FROM checklist_items
    WHERE project_id = ${projectIdExpression} AND issue_id IS NOT NULL
    GROUP BY issue_id HAVING max(done) = 0`;
}

/** SQL for `column` of the earliest item that shares the issue of `item` and meets `condition`. */
function buildFirstCopySql(column: string, condition = '1'): string {
  return `(SELECT ${column}
    FROM checklist_items AS copy CROSS JOIN visits ON visits.id = copy.visit_id
    WHERE copy.project_id = item.project_id AND copy.issue_id = item.issue_id
      AND copy.issue_id IS NOT NULL AND ${condition}
    ORDER BY visits.number LIMIT 1)`;
}

/** SQL for the lowest visit number among the items that share the issue of `item`. */
export function buildFirstVisitNumberSql(condition?: string): string {
  return buildFirstCopySql('visits.number', condition);
}

const NEWEST_PHOTO_PATH = `(
  SELECT coalesce(marked_path, original_path)
  FROM checklist_items AS copy CROSS JOIN photos ON photos.checklist_item_id = copy.id
  WHERE copy.project_id = item.project_id AND copy.issue_id = item.issue_id
    AND copy.issue_id IS NOT NULL
  ORDER BY taken_at DESC LIMIT 1)`;

/** Oldest first; issues raised in the same visit keep that visit's order. */
export function listOpenIssues(executor: SqlExecutor, projectId: string) {
  // With max(), SQLite takes the other columns from the row that has the maximum.
  return selectRows(
    executor,
    openIssueSchema,
    `SELECT item.issue_id AS issue_id, item.id AS checklist_item_id,
       item.label AS label, item.note AS note,
       item.visit_id AS latest_visit_id, max(visits.number) AS latest_visit_number,
       ${buildFirstVisitNumberSql()} AS first_visit_number, ${NEWEST_PHOTO_PATH} AS photo_path
     FROM (${buildOpenIssueIdsSql('?')}) AS open_issue
     CROSS JOIN checklist_items AS item
       ON item.project_id = ? AND item.issue_id = open_issue.issue_id AND item.issue_id IS NOT NULL
     CROSS JOIN visits ON visits.id = item.visit_id
     GROUP BY item.issue_id
     ORDER BY first_visit_number, ${buildFirstCopySql('copy.sort_order')}`,
    [projectId, projectId],
  );
}
