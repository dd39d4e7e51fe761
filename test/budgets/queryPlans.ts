import { MIGRATIONS } from '../../src/database/migrate';

const LARGE_TABLE_NAMES = [
  'visits',
  'checklist_items',
  'photos',
  'attendances',
];
const ALIAS_PATTERN = new RegExp(
  `\\b(?:${LARGE_TABLE_NAMES.join('|')}) AS (\\w+)`,
  'g',
);
const QUERY_PATTERN = /^\s*(select|update|delete|with)\b/i;
/** SQLite builds an automatic index by scanning the table. */
const SCAN_PATTERN =
  /^(?:SCAN (?:TABLE )?(\w+)|SEARCH (?:TABLE )?(\w+).* USING AUTOMATIC)/;

/** Current SQLite names a table by its alias, and 3.8.7 by its name. */
function isFullScan(planStep, sql) {
  const [, scannedName, indexedName] = SCAN_PATTERN.exec(planStep) ?? [];
  const aliases = [...sql.matchAll(ALIAS_PATTERN)].map(([, alias]) => alias);
  return [...LARGE_TABLE_NAMES, ...aliases].includes(
    scannedName ?? indexedName,
  );
}

/** The app never runs ANALYZE, so a plan depends on the schema and not on the rows. */
function findFullScansWith(engine, queries) {
  const database = new engine.Database();
  MIGRATIONS.flat().forEach(statement => database.run(statement));
  const scans = queries.flatMap(sql =>
    (database.exec(`EXPLAIN QUERY PLAN ${sql}`)[0]?.values ?? [])
      .map(row => row.at(-1))
      .filter(planStep => isFullScan(planStep, sql))
      .map(planStep => ({ planStep, sql })),
  );
  database.close();
  return scans;
}

/** The plan steps of `statements` that read a whole large table, on the current SQLite and on 3.8.7. */
export function findFullScans(statements) {
  const queries = statements
    .map(({ sql }) => sql)
    .filter(sql => QUERY_PATTERN.test(sql));
  return [SqlJs, Android7SqlJs].flatMap(engine =>
    findFullScansWith(engine, queries),
  );
}
