import { listAttendances } from '../repositories/attendances';
import { countStoredAndPendingPhotos } from '../repositories/pendingPhotos';
import { listLinkedPeople } from '../repositories/projectPeople';
import { findProject } from '../repositories/projects';
import { findVisitSummary } from '../repositories/visitSummaries';
import { addSignature } from '../usecases/signatures/addSignature';
import { deleteAttendance } from '../usecases/signatures/deleteAttendance';
import { useRecordMutation } from './useRecordMutation';
import { useRecordQuery } from './useRecordQuery';

export function useAttendances(visitId: string) {
  return useRecordQuery(['attendances', visitId], ({ database }) =>
    listAttendances(database, visitId),
  );
}

/** The visit as its signer sees it, with the photos that are still being saved; null when it has been deleted. */
export function useVisitToSign(visitId: string) {
  return useRecordQuery(['visitToSign', visitId], async ({ database }) => {
    const visit = await findVisitSummary(database, visitId);
    const project = visit && (await findProject(database, visit.projectId));
    if (!visit || !project) {
      return null;
    }
    const photoCount = await countStoredAndPendingPhotos(database, visitId);
    return {
      visit: { ...visit, photoCount },
      projectName: project.name,
      linkedPeople: await listLinkedPeople(database, project.id),
    };
  });
}

export function useAddSignature() {
  return useRecordMutation(addSignature, { refetchType: 'none' });
}

export function useDeleteAttendance() {
  return useRecordMutation(deleteAttendance);
}
