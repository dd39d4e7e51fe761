import fs from 'node:fs';
import path from 'node:path';

const TYPED_BINDING_PATTERN = /^\s*(insert|update|delete)\b/i;

/** Android binds real types only for INSERT, UPDATE and DELETE. */
function bindAsAndroid(sql, parameters) {
  if (TYPED_BINDING_PATTERN.test(sql)) {
    return parameters;
  }
  return parameters.map(value => String(value ?? ''));
}

export function runStatement(database, sql, parameters) {
  const statement = database.prepare(sql);
  try {
    statement.bind(bindAsAndroid(sql, parameters));
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}

/**
 * The native half of react-native-sqlite-storage, on a sql.js `engine`. A
 * database is read from `resolvePath(name)` on open and written there on close.
 */
export function createSqliteBridge(engine, resolvePath) {
  const databases = new Map();

  return {
    /** As on both platforms, a file whose schema cannot be read does not open. */
    open({ name }, onSuccess, onError) {
      if (!databases.has(name)) {
        const filePath = resolvePath(name);
        const bytes = fs.existsSync(filePath)
          ? fs.readFileSync(filePath)
          : undefined;
        const database = new engine.Database(bytes);
        try {
          database.run('SELECT count(*) FROM sqlite_master');
        } catch {
          database.close();
          onError('Unable to open database');
          return;
        }
        databases.set(name, database);
      }
      onSuccess('Database opened');
    },

    /** As when a process dies, an open transaction is rolled back. */
    close({ path: name }, onSuccess) {
      const database = databases.get(name);
      const filePath = resolvePath(name);
      databases.delete(name);
      try {
        database.run('ROLLBACK');
      } catch {
        // No transaction was open.
      }
      fs.mkdirSync(path.dirname(filePath), { recursive: true });
      fs.writeFileSync(filePath, database.export());
      database.close();
      onSuccess('Database closed');
    },

    backgroundExecuteSqlBatch({ dbargs, executes }, onSuccess) {
      const results = executes.map(({ qid, sql, params }) => {
        try {
          const rows = runStatement(databases.get(dbargs.dbname), sql, params);
          return { qid, type: 'success', result: { rows } };
        } catch (error) {
          const message = error.message ?? String(error);
          return { qid, type: 'error', result: { message } };
        }
      });
      onSuccess(results);
    },
  };
}
