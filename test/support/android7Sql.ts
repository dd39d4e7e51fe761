import { MIGRATIONS } from '../../src/database/migrate';

const QUERY_PATTERN = /^\s*(select|insert|update|delete|with)\b/i;
const checkedStatements = new Set();
let android7Database;

/** Throws when SQLite 3.8.7, which is older than Android 7's, cannot compile `sql` against the current schema. */
export function assertAndroid7AcceptsSql(sql) {
  if (!QUERY_PATTERN.test(sql) || checkedStatements.has(sql)) {
    return;
  }
  if (!android7Database) {
    android7Database = new Android7SqlJs.Database();
    MIGRATIONS.flat().forEach(statement => android7Database.run(statement));
  }
  try {
    android7Database.prepare(sql).free();
  } catch (error) {
    throw new Error(`SQLite 3.8.7 rejects the statement: ${error}\n${sql}`);
  }
  checkedStatements.add(sql);
}

// The engine has a fixed 16 MB heap, which every test file of a worker shares.
afterAll(() => android7Database?.close());
