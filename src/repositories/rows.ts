import { z } from 'zod';
import type { SqlExecutor } from '../database/executor';
import { splitIntoChunks } from '../domain/arrays';
import type { SqlRow, SqlValue } from '../services/sqliteDriver';

/** The limits of Android 7's SQLite on variables and on terms in one VALUES list. */
const MAX_VARIABLE_COUNT = 999;
const MAX_VALUES_TERM_COUNT = 500;

type FieldValues = Record<string, SqlValue | boolean | undefined>;

/** A table whose snake_case columns are the camelCase fields of `schema`. */
interface Table<Schema extends z.ZodObject> {
  name: string;
  schema: Schema;
}

export const booleanColumn = z.number().transform(value => value !== 0);

function toColumnName(fieldName: string): string {
  return fieldName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

function toFieldName(columnName: string): string {
  return columnName.replace(/_(.)/g, (_match, letter: string) =>
    letter.toUpperCase(),
  );
}

function toSqlValue(value: FieldValues[string]): SqlValue {
  return typeof value === 'boolean' ? Number(value) : (value ?? null);
}

function parseRows<Row>(schema: z.ZodType<Row>, rows: SqlRow[]): Row[] {
  const names = Object.keys(rows[0] ?? {}).map(columnName => ({
    columnName,
    fieldName: toFieldName(columnName),
  }));
  return rows.map(row => {
    const fields: FieldValues = {};
    for (const { columnName, fieldName } of names) {
      fields[fieldName] = row[columnName];
    }
    return schema.parse(fields);
  });
}

/** "?, ?, ?" for `count` 3. */
export function createPlaceholders(count: number): string {
  return Array(count).fill('?').join(', ');
}

/**
 * Android binds every parameter of a SELECT as text and null as ''. Write
 * `IS NULL` literally, and CAST a number that is compared with an expression.
 */
export async function selectRows<Row>(
  executor: SqlExecutor,
  schema: z.ZodType<Row>,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<Row[]> {
  return parseRows(schema, await executor.execute(sql, parameters));
}

export async function selectRow<Row>(
  executor: SqlExecutor,
  schema: z.ZodType<Row>,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<Row | null> {
  const [row] = await selectRows(executor, schema, sql, parameters);
  return row ?? null;
}

/** The values of a query with one column. */
export async function selectColumn<Value>(
  executor: SqlExecutor,
  schema: z.ZodType<Value>,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<Value[]> {
  const rows = await executor.execute(sql, parameters);
  return rows.map(row => schema.parse(Object.values(row)[0]));
}

export async function selectCount(
  executor: SqlExecutor,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<number> {
  const [count = 0] = await selectColumn(executor, z.int(), sql, parameters);
  return count;
}

/** Validates each row, so that what is stored can always be read and restored from a backup. */
export async function insertRows<Schema extends z.ZodObject>(
  executor: SqlExecutor,
  table: Table<Schema>,
  rows: readonly (z.infer<Schema> & FieldValues)[],
): Promise<void> {
  const fieldNames = Object.keys(table.schema.shape);
  const columnList = fieldNames.map(toColumnName).join(', ');
  const valuesTerm = `(${createPlaceholders(fieldNames.length)})`;
  const batchSize = Math.min(
    Math.floor(MAX_VARIABLE_COUNT / fieldNames.length),
    MAX_VALUES_TERM_COUNT,
  );
  for (const batch of splitIntoChunks(rows, batchSize)) {
    batch.forEach(row => table.schema.parse(row));
    await executor.execute(
      `INSERT INTO ${table.name} (${columnList}) VALUES ${batch.map(() => valuesTerm).join(', ')}`,
      batch.flatMap(row => fieldNames.map(name => toSqlValue(row[name]))),
    );
  }
}

/** Validates and writes only the fields in `changes`. */
export async function updateRow<Schema extends z.ZodObject>(
  executor: SqlExecutor,
  table: Table<Schema>,
  id: string | number,
  changes: Partial<z.infer<Schema>> & FieldValues,
): Promise<void> {
  const fieldNames = Object.keys(table.schema.shape).filter(
    name => changes[name] !== undefined,
  );
  fieldNames.forEach(name => table.schema.shape[name].parse(changes[name]));
  const assignments = fieldNames.map(name => `${toColumnName(name)} = ?`);
  await executor.execute(
    `UPDATE ${table.name} SET ${assignments.join(', ')} WHERE id = ?`,
    [...fieldNames.map(name => toSqlValue(changes[name])), id],
  );
}
