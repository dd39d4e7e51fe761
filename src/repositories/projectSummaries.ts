import { z } from 'zod';
import type { SqlExecutor } from '../database/executor';
import type { PageRange } from '../domain/paging';
import type { ProjectFilter, ProjectSummary } from '../domain/summaries';
import {
  projectOverviewSchema,
  projectSummarySchema,
} from '../domain/summaries';
import { ANY_ROW, matchSearchText } from './conditions';
import type { Condition } from './conditions';
import { buildOpenIssueIdsSql } from './issues';
import { booleanColumn, selectColumn, selectRow, selectRows } from './rows';

const LAST_ACTIVITY = 'coalesce(last_visit_at, created_at)';
/** Its parameter is the result of getStaleCutoff. */
const IS_STALE = `(status = 'active' AND ${LAST_ACTIVITY} <= ?)`;

/** The company, else the name, of the first linked client of the project `p`. */
const CLIENT_NAME = `(
  SELECT coalesce(people.company, people.name)
  FROM project_people CROSS JOIN people ON people.id = project_people.person_id
  WHERE project_people.project_id = p.id AND people.kind = 'client'
  ORDER BY project_people.rowid LIMIT 1)`;

function buildLastVisitSql(columnName: string): string {
  return `(SELECT ${columnName} FROM visits WHERE project_id = p.id
    ORDER BY started_at DESC, number DESC LIMIT 1)`;
}

interface ProjectQuery {
  filter: ProjectFilter;
  searchText: string;
  staleCutoff: string;
}

function matchFilter({ filter, staleCutoff }: ProjectQuery): Condition {
  if (filter === 'all') {
    return ANY_ROW;
  }
  return filter === 'stale'
    ? { sql: IS_STALE, parameters: [staleCutoff] }
    : { sql: 'status = ?', parameters: [filter] };
}

const summaryRowSchema = projectSummarySchema.extend({
  isStale: booleanColumn,
  lastVisitUtcOffsetMinutes: z.int().nullable(),
});

/** Most recently visited first; longest unvisited first under the stale filter. */
export function listProjectSummaries(
  executor: SqlExecutor,
  query: ProjectQuery,
  page: PageRange,
): Promise<ProjectSummary[]> {
  const search = matchSearchText(query.searchText);
  const filter = matchFilter(query);
  const order = `${LAST_ACTIVITY} ${query.filter === 'stale' ? 'ASC' : 'DESC'}, id`;
  // The inner LIMIT keeps the subqueries from running for rows outside the page.
  return selectRows(
    executor,
    summaryRowSchema,
    `SELECT p.*, ${IS_STALE} AS is_stale, ${CLIENT_NAME} AS client_name,
       ${buildLastVisitSql('utc_offset_minutes')} AS last_visit_utc_offset_minutes,
       (SELECT count(*) FROM (${buildOpenIssueIdsSql('p.id')})) AS open_issue_count
     FROM (
       SELECT id, name, code, status, created_at, last_visit_at FROM projects
       WHERE ${filter.sql} AND ${search.sql}
       ORDER BY ${order} LIMIT ? OFFSET ?
     ) AS p
     ORDER BY ${order}`,
    [
      query.staleCutoff,
      ...filter.parameters,
      ...search.parameters,
      page.limit,
      page.offset,
    ],
  );
}

const statusCountSchema = z.object({
  status: projectSummarySchema.shape.status,
  projectCount: z.int(),
  staleCount: z.int(),
});

/** The number of projects under each filter. */
export async function countProjects(
  executor: SqlExecutor,
  staleCutoff: string,
): Promise<Record<ProjectFilter, number>> {
  const rows = await selectRows(
    executor,
    statusCountSchema,
    `SELECT status, count(*) AS project_count, sum(${IS_STALE}) AS stale_count
     FROM projects GROUP BY status`,
    [staleCutoff],
  );
  const counts = { all: 0, stale: 0, active: 0, on_hold: 0, completed: 0 };
  for (const { status, projectCount, staleCount } of rows) {
    counts[status] = projectCount;
    counts.all += projectCount;
    counts.stale += staleCount;
  }
  return counts;
}

export function listStaleProjectIds(
  executor: SqlExecutor,
  staleCutoff: string,
) {
  return selectColumn(
    executor,
    z.string(),
    `SELECT id FROM projects WHERE ${IS_STALE}`,
    [staleCutoff],
  );
}

export function findProjectOverview(executor: SqlExecutor, projectId: string) {
  return selectRow(
    executor,
    projectOverviewSchema,
    `SELECT p.*, ${CLIENT_NAME} AS client_name,
       (SELECT count(*) FROM visits WHERE project_id = p.id) AS visit_count,
       (SELECT count(*) FROM photos WHERE project_id = p.id) AS photo_count,
       ${buildLastVisitSql('utc_offset_minutes')} AS last_visit_utc_offset_minutes,
       ${buildLastVisitSql('visit_type_id')} AS last_visit_type_id
     FROM projects AS p WHERE id = ?`,
    [projectId],
  );
}

const contentCountsSchema = z.object({
  visits: z.int(),
  photos: z.int(),
  signatures: z.int(),
});

/** What would be deleted with the project; null when it does not exist. */
export function countProjectContents(executor: SqlExecutor, projectId: string) {
  return selectRow(
    executor,
    contentCountsSchema,
    `SELECT (SELECT count(*) FROM visits WHERE project_id = p.id) AS visits,
       (SELECT count(*) FROM photos WHERE project_id = p.id) AS photos,
       (SELECT count(*) FROM visits CROSS JOIN attendances ON attendances.visit_id = visits.id
        WHERE visits.project_id = p.id) AS signatures
     FROM projects AS p WHERE id = ?`,
    [projectId],
  );
}
