import type { SqliteConnection } from '../services/sqliteDriver';

/** Runs statements: either the database, or one of its open transactions. */
export type SqlExecutor = Pick<SqliteConnection, 'execute'>;
