import type { SqlExecutor } from '../database/executor';
import type { Attendance } from '../domain/entities';
import { attendanceSchema } from '../domain/entities';
import { requireRecord } from '../domain/errors';
import { insertRows, selectCount, selectRow, selectRows } from './rows';

const table = { name: 'attendances', schema: attendanceSchema };

export function listAttendances(executor: SqlExecutor, visitId: string) {
  return selectRows(
    executor,
    attendanceSchema,
    'SELECT * FROM attendances WHERE visit_id = ? ORDER BY signed_at, rowid',
    [visitId],
  );
}

export function insertAttendances(
  executor: SqlExecutor,
  attendances: readonly Attendance[],
) {
  return insertRows(executor, table, attendances);
}

/** Rejects with RecordNotFoundError when the attendance has been deleted. */
export async function getAttendance(
  executor: SqlExecutor,
  attendanceId: string,
) {
  const attendance = await selectRow(
    executor,
    attendanceSchema,
    'SELECT * FROM attendances WHERE id = ?',
    [attendanceId],
  );
  return requireRecord(attendance, 'attendance', attendanceId);
}

export function countAttendances(executor: SqlExecutor, visitId: string) {
  return selectCount(
    executor,
    'SELECT count(*) FROM attendances WHERE visit_id = ?',
    [visitId],
  );
}

export async function deleteAttendanceRow(
  executor: SqlExecutor,
  attendanceId: string,
) {
  await executor.execute('DELETE FROM attendances WHERE id = ?', [
    attendanceId,
  ]);
}
