import {
  deleteAttendanceRow,
  getAttendance,
} from '../../repositories/attendances';
import { removeMediaFiles } from '../media/mediaFiles';
import type { StorageContext } from '../storageContext';

export function deleteAttendance(
  context: StorageContext,
  attendanceId: string,
): Promise<void> {
  return removeMediaFiles(context, async transaction => {
    const { signaturePath } = await getAttendance(transaction, attendanceId);
    await deleteAttendanceRow(transaction, attendanceId);
    return [signaturePath];
  });
}
