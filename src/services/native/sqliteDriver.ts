import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import type { ResultSet, SQLiteDatabase } from 'react-native-sqlite-storage';
import SQLite from 'react-native-sqlite-storage';
import type { SqliteConnection, SqliteDriver, SqlValue } from '../sqliteDriver';
import { translateStorageError } from './storageError';

declare module 'react-native-sqlite-storage' {
  // The published types pass a transaction to these callbacks; the runtime does not.
  interface SQLiteDatabase {
    executeSql(
      statement: string,
      parameters: unknown[],
      onSuccess: (result: ResultSet) => void,
      onError: (error: unknown) => void,
    ): void;
  }
}

/** iOS never calls back when sqlite3_open_v2 fails. */
const OPEN_TIMEOUT_MS = 15_000;

/** Matches a whole surrogate pair first, so that a match of one code unit is a lone surrogate or NUL. */
const SURROGATE_OR_NUL_PATTERN =
  /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF\0]/g;

/**
 * React Native passes text to iOS as a UTF-8 C string: NUL would cut off the rest,
 * and a lone surrogate has no UTF-8 form. Each becomes one replacement character.
 */
function toBindableValue(value: SqlValue): SqlValue {
  return typeof value === 'string'
    ? value.replace(SURROGATE_OR_NUL_PATTERN, match =>
        match.length === 2 ? match : '\uFFFD',
      )
    : value;
}

function wrapConnection(database: SQLiteDatabase): SqliteConnection {
  return {
    execute: (sql, parameters = []) =>
      new Promise((resolve, reject) => {
        database.executeSql(
          sql,
          parameters.map(toBindableValue),
          (result: ResultSet) => resolve(result.rows.raw()),
          (error: unknown) => reject(translateStorageError(error)),
        );
      }),
    close: () =>
      new Promise((resolve, reject) => {
        database.close(resolve, error => reject(translateStorageError(error)));
      }),
  };
}

/** Uses the callback API: the library's promise API resolves even when opening fails. */
export function createNativeSqliteDriver(
  documentDirectory: string,
): SqliteDriver {
  const databaseDirectory = documentDirectory.replace(
    /[^/]+$/,
    Platform.OS === 'ios' ? 'Library/LocalDatabase' : 'databases',
  );
  return {
    async open(databaseName) {
      const opening = new Promise<SQLiteDatabase>((resolve, reject) => {
        SQLite.openDatabase(
          { name: databaseName, location: 'default' },
          resolve,
          error => reject(translateStorageError(error)),
        );
      });
      return wrapConnection(
        await pTimeout(opening, { milliseconds: OPEN_TIMEOUT_MS }),
      );
    },
    getDatabasePath: databaseName => `${databaseDirectory}/${databaseName}`,
  };
}
