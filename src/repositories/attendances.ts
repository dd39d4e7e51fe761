import type { SqlExecutor } from '../database/executor';
import type { Attendance } from '../domain/entities';
import { attendanceSchema } from '../domain/entities';
import { insertRows, selectRows } from './rows';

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
