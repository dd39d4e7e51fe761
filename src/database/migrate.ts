import { NewerDatabaseError } from '../domain/errors';
import type { SqlExecutor } from './executor';
import { INITIAL_SCHEMA } from './migrations/001-initialSchema';
import { runInTransaction } from './transaction';

/** The migration at index N takes a database from version N to N + 1. Released entries never change. */
export const MIGRATIONS: readonly (readonly string[])[] = [INITIAL_SCHEMA];

export async function migrateDatabase(
  connection: SqlExecutor,
  migrations = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.execute('PRAGMA user_version');
  const storedVersion = Number(row?.user_version);
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }
  for (const [index, statements] of migrations.entries()) {
    if (index < storedVersion) {
      continue;
    }
    await runInTransaction(connection, async transaction => {
      for (const statement of statements) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
