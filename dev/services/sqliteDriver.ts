import type { Database, SqlJsStatic } from 'sql.js';
import type {
  SqliteDriver,
  SqlRow,
  SqlValue,
} from '../../src/services/sqliteDriver';
import type { BrowserFileStore } from './fileStore';

const DATABASE_DIRECTORY = '/databases';
const WRITE = /\b(INSERT|UPDATE|DELETE|CREATE|ALTER|DROP)\b|user_version\s*=/i;
const CONNECTION_PRAGMA = /^\s*PRAGMA\s+(foreign_keys|synchronous)\s*=/i;

/** A committed write resolves only once the database file is stored. */
export function createSqliteDriver(
  sqlJs: SqlJsStatic,
  fileStore: BrowserFileStore,
): SqliteDriver {
  const getDatabasePath = (name: string) => `${DATABASE_DIRECTORY}/${name}`;

  async function loadDatabase(path: string): Promise<Database> {
    if ((await fileStore.getByteCount(path)) === null) {
      return new sqlJs.Database();
    }
    const blob = await fileStore.readBlob(path);
    return new sqlJs.Database(new Uint8Array(await blob.arrayBuffer()));
  }

  return {
    getDatabasePath,
    async open(databaseName) {
      await fileStore.makeDirectory(DATABASE_DIRECTORY);
      const path = getDatabasePath(databaseName);
      const database = await loadDatabase(path);
      const connectionPragmas = new Set<string>();
      let isInTransaction = false;
      let hasUnsavedWrite = false;

      async function saveDatabase(): Promise<void> {
        const bytes = new Uint8Array(database.export());
        // export() reopens the connection, which resets its pragmas.
        connectionPragmas.forEach(pragma => database.run(pragma));
        hasUnsavedWrite = false;
        await fileStore.writeBlob(path, new Blob([bytes]));
      }

      return {
        async execute(sql, parameters = []) {
          if (/^\s*ROLLBACK\b/i.test(sql)) {
            isInTransaction = false;
            hasUnsavedWrite = false;
          }
          const rows = runStatement(database, sql, parameters);
          if (/^\s*BEGIN\b/i.test(sql)) {
            isInTransaction = true;
          } else if (/^\s*COMMIT\b/i.test(sql)) {
            isInTransaction = false;
          } else if (CONNECTION_PRAGMA.test(sql)) {
            connectionPragmas.add(sql);
          } else if (WRITE.test(sql)) {
            hasUnsavedWrite = true;
          }
          if (hasUnsavedWrite && !isInTransaction) {
            await saveDatabase();
          }
          return rows;
        },
        close: async () => database.close(),
      };
    },
  };
}

function runStatement(
  database: Database,
  sql: string,
  parameters: readonly SqlValue[],
): SqlRow[] {
  const statement = database.prepare(sql, [...parameters]);
  try {
    const rows: SqlRow[] = [];
    while (statement.step()) {
      // The schema has no BLOB column.
      rows.push(statement.getAsObject() as SqlRow);
    }
    return rows;
  } finally {
    statement.free();
  }
}
